export type ClaimRoutes = {
  Claims: { poolId: string };
  FileClaim: { poolId: string; itemId?: string };
  Claim: { claimId: string };
  JuryDuty: undefined;
};
