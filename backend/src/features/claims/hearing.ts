import { drawJury, tally, upcomingClaimStep } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { changeReserve } from "../ledger/reserve";
import { isDue, wakePoolAt } from "../poolAccess/due";
import { loadPool, type PoolRow } from "../poolAccess/poolRow";
import { answerWith } from "./answer";
import type { Bench } from "./bench";
import type { ClaimRow } from "./claimRow";
import { addEvidence } from "./evidence";
import { newClaim, type Submission } from "./newClaim";
import { aboutClaim, publishClaimChange } from "./news";
import { appoint } from "./seats";
import { escalate } from "./verdict";

const insertClaim = (tx: Transaction, claim: ClaimRow, submission: Submission) =>
  tx.run(
    `INSERT INTO claims (
       id, pool_id, item_id, claimant_id, amount_requested, full_payout, created_at, juror_count,
       vote_deadline, appeal_of, type, incident_date, description, police_reference, appeal_reason)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, nullif($14, ''), $15)`,
    [
      claim.id,
      claim.poolId,
      claim.itemId,
      claim.claimantId,
      claim.amountRequested,
      claim.fullPayout,
      claim.createdAt,
      claim.jurorCount,
      claim.voteDeadline,
      claim.appealOf,
      submission.type,
      submission.incidentDate,
      submission.description,
      submission.policeReference,
      submission.appealReason,
    ],
  );

/** Puts an admissible claim or appeal before a jury, and holds its amount in reserve. */
export async function openHearing(
  tx: Transaction,
  pool: PoolRow,
  submission: Submission,
  bench: Bench,
) {
  const { claimantId, item } = submission;
  const jurorIds = drawJury(
    { claimantId, paidMemberIds: item.paidMemberIds, ...bench },
    tx.context.randomBelow,
  );
  const claim = newClaim(pool.id, submission, jurorIds.length, tx.now);
  recordActivity(tx, {
    type: claim.appealOf ? "claim_appealed" : "claim_filed",
    actorId: claimantId,
    ...aboutClaim(claim, { amount: claim.amountRequested }),
  });
  publishClaimChange(tx, claim);

  await tx.together(async (tx) => {
    await insertClaim(tx, claim, submission);
    await addEvidence(tx, claim, submission.photoIds);
    await appoint(tx, claim, jurorIds);
    await changeReserve(tx, pool.id, claim.amountRequested);
  });
  const { dueAt } = upcomingClaimStep(claim);
  if (!isDue(pool, dueAt)) await wakePoolAt(tx, pool.id, dueAt);
  if (tally(claim) === "escalated") await escalate(tx, await loadPool(tx, pool.id), claim);
  return answerWith(tx, pool, claim, { userId: claimantId, vote: null });
}
