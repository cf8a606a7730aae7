import { randomUUID } from "node:crypto";
import type { ClaimType } from "@rainpot/contract";
import { drawJury, firstVoteDeadline, fullPayout, upcomingClaimStep } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { changeReserve } from "../ledger/reserve";
import { wakePoolAt } from "../poolAccess/due";
import type { PoolRow } from "../poolAccess/poolRow";
import type { Bench } from "./bench";
import type { ClaimRow } from "./claimRow";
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

/** The row as the table's defaults will make it, so that the insert need not be waited for. */
const newClaim = (
  poolId: string,
  { itemId, claimantId, amountRequested, appealOf }: Submission,
  jurorCount: number,
  now: Date,
): ClaimRow => ({
  id: randomUUID(),
  poolId,
  itemId,
  claimantId,
  amountRequested,
  fullPayout: fullPayout(amountRequested),
  createdAt: now,
  status: "in_review",
  jurorCount,
  approvals: 0,
  denials: 0,
  voteDeadline: firstVoteDeadline(now),
  reminded: false,
  extendedAt: null,
  escalatedAt: null,
  decidedAt: null,
  barsRefiling: false,
  appealOf: appealOf ?? null,
  appealId: null,
});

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
  bench: Bench & { paidMemberIds: string[] },
) {
  const { claimantId } = submission;
  const jurorIds = drawJury({ claimantId, ...bench }, tx.context.randomBelow);
  const claim = newClaim(pool.id, submission, jurorIds.length, tx.now);
  await insertClaim(tx, claim, submission);
  await addEvidence(tx, claim, submission.photoIds);
  await changeReserve(tx, pool.id, claim.amountRequested);
  recordActivity(tx, {
    type: claim.appealOf ? "claim_appealed" : "claim_filed",
    actorId: claimantId,
    ...aboutClaim(claim, { amount: claim.amountRequested }),
  });
  publishClaimChange(tx, claim);

  await appoint(tx, claim, jurorIds);
  await wakePoolAt(tx, pool.id, upcomingClaimStep(claim).dueAt);
  await countVotes(tx, pool, claim);
  return viewClaim(tx, claim.id, claimantId);
}
