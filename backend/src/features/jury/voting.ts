import type { Decision } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { CLAIM_COLUMNS, type ClaimRow } from "../claims/claimRow";
import { viewClaim } from "../claims/queries";
import { countVotes } from "../claims/verdict";
import { publish } from "../realtime/publish";
import { lockClaimAsJuror } from "./seat";

const RECORD_VOTE = `
  WITH vote AS (
    UPDATE jury_seats SET decision = $3, reason = $4, share_reason = $5
    WHERE claim_id = $1 AND juror_id = $2
  )
  UPDATE claims c
  SET approvals = approvals + ($3 = 'approve')::int, denials = denials + ($3 = 'deny')::int
  WHERE id = $1
  RETURNING ${CLAIM_COLUMNS}`;

export async function castVote(
  tx: Transaction,
  claimId: string,
  userId: string,
  { decision, reason, shareReason }: { decision: Decision; reason: string; shareReason: boolean },
) {
  const { pool, hasVoted } = await lockClaimAsJuror(tx, claimId, userId);
  if (hasVoted) throw new Refusal("already_voted");
  const claim = await tx.one<ClaimRow>(RECORD_VOTE, [
    claimId,
    userId,
    decision,
    reason,
    shareReason,
  ]);
  publish(tx, {
    type: "claim.vote_count",
    poolId: pool.id,
    claimId,
    voteCount: claim.approvals + claim.denials,
    jurorCount: claim.jurorCount,
  });
  await countVotes(tx, pool, claim);
  return viewClaim(tx, claimId, userId);
}
