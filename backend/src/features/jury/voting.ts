import type { Decision } from "@rainpot/contract";
import { isUndecided, tally } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { answerWith } from "../claims/answer";
import { countVotes } from "../claims/verdict";
import { publish } from "../realtime/publish";
import { lockClaimAsJuror } from "./seat";

const STORE_VOTE = `
  UPDATE jury_seats SET decision = $3, reason = $4, share_reason = $5
  WHERE claim_id = $1 AND juror_id = $2`;

const STORE_VOTE_AND_TALLY = `
  WITH vote AS (${STORE_VOTE}) UPDATE claims SET approvals = $6, denials = $7 WHERE id = $1`;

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
  const vote = [claimId, userId, decision, reason, shareReason];
  // A verdict stores the tally itself.
  if (isUndecided(tally(claim))) await tx.run(STORE_VOTE_AND_TALLY, [...vote, approvals, denials]);
  else await tx.run(STORE_VOTE, vote);
  publish(tx, {
    type: "claim.vote_count",
    poolId: pool.id,
    claimId,
    voteCount: approvals + denials,
    jurorCount: claim.jurorCount,
  });
  await countVotes(tx, pool, claim);
  return answerWith(tx, pool, claim, { userId, vote: { decision, reason } });
}
