import type { ClaimType } from "@rainpot/contract";
import { drawJury, firstVoteDeadline, fullPayout, upcomingClaimStep } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { changeReserve } from "../ledger/reserve";
import { wakePoolAt } from "../poolAccess/due";
import type { PoolRow } from "../poolAccess/poolRow";
import type { Bench } from "./bench";
import { CLAIM_COLUMNS, type ClaimRow } from "./claimRow";
import { addEvidence } from "./evidence";
import { aboutClaim, publishClaimChange } from "./news";
import { viewClaim } from "./queries";
import { appoint } from "./seats";
import { countVotes } from "./verdict";

export interface Submission {
  itemId: string;
  claimantId: string;
  type: ClaimType;
  incidentDate: string;
  description: string;
  policeReference?: string | null;
  amountRequested: number;
  photoIds: string[];
  appealOf?: string;
  appealReason?: string;
}

const insertClaim = (tx: Transaction, poolId: string, submission: Submission, jurorCount: number) =>
  tx.one<ClaimRow>(
    `INSERT INTO claims AS c (
       pool_id, item_id, claimant_id, type, incident_date, description, police_reference,
       amount_requested, full_payout, appeal_of, appeal_reason, juror_count, created_at, vote_deadline)
     VALUES ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8, $9, $10, $11, $12, $13, $14)
     RETURNING ${CLAIM_COLUMNS}`,
    [
      poolId,
      submission.itemId,
      submission.claimantId,
      submission.type,
      submission.incidentDate,
      submission.description,
      submission.policeReference,
      submission.amountRequested,
      fullPayout(submission.amountRequested),
      submission.appealOf,
      submission.appealReason,
      jurorCount,
      tx.now,
      firstVoteDeadline(tx.now),
    ],
  );

/** Puts an admissible claim or appeal before a jury, and holds its amount in reserve. */
export async function openHearing(
  tx: Transaction,
  pool: PoolRow,
  submission: Submission,
  bench: Bench & { paidMemberIds: string[] },
) {
  const { claimantId } = submission;
  const jurorIds = drawJury({ claimantId, ...bench }, tx.context.randomBelow);
  const claim = await insertClaim(tx, pool.id, submission, jurorIds.length);
  await addEvidence(tx, claim, submission.photoIds);
  await changeReserve(tx, pool.id, claim.amountRequested);
  recordActivity(tx, {
    ...aboutClaim(claim, { amount: claim.amountRequested }),
    type: claim.appealOf ? "claim_appealed" : "claim_filed",
    actorId: claimantId,
  });
  publishClaimChange(tx, claim);

  await appoint(tx, claim, jurorIds);
  await wakePoolAt(tx, pool.id, upcomingClaimStep(claim).dueAt);
  await countVotes(tx, pool, claim);
  return viewClaim(tx, claim.id, claimantId);
}
