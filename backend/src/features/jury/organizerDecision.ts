import type { Decision } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { lockClaimAsMember } from "../claims/lock";
import { viewClaim } from "../claims/queries";
import { passVerdict } from "../claims/verdict";

// An organizer's own claim never waits here: it is denied as it is escalated.
export async function decideClaim(
  tx: Transaction,
  claimId: string,
  userId: string,
  { decision, reason }: { decision: Decision; reason: string },
) {
  const { pool, claim } = await lockClaimAsMember(tx, claimId, userId);
  if (pool.organizerId !== userId) throw new Refusal("organizer_only");
  if (claim.status !== "escalated") throw new Refusal("claim_not_escalated");
  const outcome = decision === "approve" ? "approved" : "denied";
  await passVerdict(tx, pool, claim, { outcome, by: "organizer", organizerReason: reason });
  return viewClaim(tx, claimId, userId);
}
