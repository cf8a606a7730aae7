import type { Decision } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { viewClaim } from "../claims/queries";
import { countVotes } from "../claims/verdict";
import { publish } from "../realtime/publish";
import { lockClaimAsJuror } from "./seat";

const RECORD_VOTE = `
  WITH vote AS (
    UPDATE jury_seats SET decision = $3, reason = $4, share_reason = $5
    WHERE claim_id = $1 AND juror_id = $2
  )
  UPDATE claims SET approvals = $6, denials = $7 WHERE id = $1`;

export async function castVote(
  tx: Transaction,
  claimId: string,
  userId: string,
  { decision, reason, shareReason }: { decision: Decision; reason: string; shareReason: boolean },
) {
  const { pool, claim, hasVoted } = await lockClaimAsJuror(tx, claimId, userId);
  if (hasVoted) throw new Refusal("already_voted");
  // Nobody else can count while the pool is locked.
  claim[decision === "approve" ? "approvals" : "denials"]++;
  const { approvals, denials } = claim;
  await tx.run(RECORD_VOTE, [claimId, userId, decision, reason, shareReason, approvals, denials]);
  publish(tx, {
    type: "claim.vote_count",
    poolId: pool.id,
    claimId,
    voteCount: approvals + denials,
    jurorCount: claim.jurorCount,
  });
  await countVotes(tx, pool, claim);
  return viewClaim(tx, claimId, userId);
}
