export type BookRoutes = {
  Books: { poolId: string };
  MyMoney: undefined;
};
