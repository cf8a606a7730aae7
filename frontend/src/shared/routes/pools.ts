export type PoolRoutes = {
  MyPools: undefined;
  CreatePool: undefined;
  JoinPool: { code?: string } | undefined;
  CloseSummary: { poolId: string };
};
