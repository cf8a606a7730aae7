export type MemberRoutes = {
  Invite: { poolId: string };
  Roster: { poolId: string };
  PoolSettings: { poolId: string };
  PoolTerms: { poolId: string };
};
