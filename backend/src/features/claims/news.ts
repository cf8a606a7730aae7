import type { Transaction } from "../../shared/context";
import { publish } from "../realtime/publish";
import type { ClaimRow } from "./claimRow";

/** What all activity about a claim carries. It names the claimant and the item, never a juror. */
export const aboutClaim = <Params extends object>(claim: ClaimRow, params: Params) => ({
  poolId: claim.poolId,
  memberId: claim.claimantId,
  itemId: claim.itemId,
  params: { claimId: claim.id, ...params },
});

export function publishClaimChange(tx: Transaction, claim: { id: string; poolId: string }) {
  publish(tx, { type: "claim.changed", poolId: claim.poolId, claimId: claim.id });
}
