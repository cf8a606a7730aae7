import type { DecidedBy } from "@rainpot/contract";
import { decisionDeadline, tally } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { changeReserve } from "../ledger/reserve";
import { wakePoolAt } from "../poolAccess/due";
import type { PoolRow } from "../poolAccess/poolRow";
import type { ClaimRow } from "./claimRow";
import { aboutClaim, publishClaimChange } from "./news";
import { payApprovedClaims } from "./payouts";

/** Frees what was held for a claim that has ended, which may let others be paid or the pool close. */
export async function releaseHold(tx: Transaction, pool: PoolRow, claim: ClaimRow) {
  await changeReserve(tx, pool.id, -claim.amountRequested);
  await payApprovedClaims(tx, pool.id);
  if (pool.status === "closing") await wakePoolAt(tx, pool.id, tx.now);
  publishClaimChange(tx, claim);
}

interface Verdict {
  outcome: "approved" | "denied";
  by: DecidedBy;
  organizerReason?: string;
}

export async function passVerdict(
  tx: Transaction,
  pool: PoolRow,
  claim: ClaimRow,
  verdict: Verdict,
) {
  const { outcome, by, organizerReason } = verdict;
  await tx.run(
    `UPDATE claims
     SET status = $2, payout = CASE WHEN $2 = 'approved' THEN 0 END, decided_at = $3,
         decided_by = $4, deciding_organizer_id = $5, organizer_reason = $6
     WHERE id = $1`,
    [claim.id, outcome, tx.now, by, by === "organizer" ? pool.organizerId : null, organizerReason],
  );
  const about = aboutClaim(claim, { amount: claim.fullPayout });
  recordActivity(tx, { ...about, type: `own_claim_${outcome}`, to: [claim.claimantId] });
  recordActivity(tx, { ...about, type: `claim_${outcome}`, except: claim.claimantId });
  await releaseHold(tx, pool, claim);
}

export async function escalate(tx: Transaction, pool: PoolRow, claim: ClaimRow) {
  await tx.run("UPDATE claims SET status = 'escalated', escalated_at = $2 WHERE id = $1", [
    claim.id,
    tx.now,
  ]);
  if (claim.claimantId === pool.organizerId) {
    recordActivity(tx, { ...aboutClaim(claim, {}), type: "organizer_own_claim" });
    return passVerdict(tx, pool, claim, { outcome: "denied", by: "own_claim_rule" });
  }
  const deadline = decisionDeadline(tx.now);
  const about = aboutClaim(claim, { deadline });
  recordActivity(tx, { ...about, type: "decision_needed", to: [pool.organizerId] });
  recordActivity(tx, { ...about, type: "own_claim_escalated", to: [claim.claimantId] });
  publishClaimChange(tx, claim);
  await wakePoolAt(tx, pool.id, deadline);
}

/** Decides or escalates a claim if its jury and their votes, as they now stand, call for it. */
export async function countVotes(tx: Transaction, pool: PoolRow, claim: ClaimRow) {
  const outcome = tally(claim);
  if (outcome === "in_review") return;
  if (outcome === "escalated") return escalate(tx, pool, claim);
  return passVerdict(tx, pool, claim, { outcome, by: "jury" });
}
