export type ItemRoutes = {
  MyItems: { poolId: string };
  AddItem: { poolId: string };
  EditItem: { poolId: string; itemId: string };
  Pay: { poolId: string };
  Renewal: { poolId: string };
};
