import type { DecidedBy } from "@rainpot/contract";
import { decisionDeadline, payoutOnApproval, tally, type ClaimState } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { changeReserve } from "../ledger/reserve";
import { wakePoolAt } from "../poolAccess/due";
import type { PoolRow } from "../poolAccess/poolRow";
import { sendTransfers } from "../transfers/send";
import type { ClaimRow } from "./claimRow";
import { aboutClaim, publishClaimChange } from "./news";
import { payShortClaims } from "./payouts";

/**
 * Frees what was held for a claim that ends, which may let others be paid or the pool close. Pays
 * an approved claim after those, and gives that amount. The pool's totals must be current.
 */
export async function releaseHold(
  tx: Transaction,
  pool: PoolRow,
  claim: ClaimRow,
  outcome: ClaimState,
) {
  const { id: claimId, claimantId: userId, amountRequested: released } = claim;
  const earlierShortfall = await payShortClaims(tx, pool, released);
  const amount = outcome === "approved" ? payoutOnApproval(pool, claim, earlierShortfall) : null;
  if (amount) {
    await sendTransfers(tx, pool.id, [{ kind: "payout", claimId, userId, amount, released }]);
  } else {
    await changeReserve(tx, pool.id, -released);
  }
  if (pool.status === "closing") await wakePoolAt(tx, pool.id, tx.now);
  publishClaimChange(tx, claim);
  return amount;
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
  claim.payout = await releaseHold(tx, pool, claim, outcome);
  claim.status = outcome;
  claim.decidedAt = tx.now;
  claim.decidedBy = by;
  const { id, payout, approvals, denials } = claim;
  const organizerId = by === "organizer" ? pool.organizerId : null;
  await tx.run(
    `UPDATE claims
     SET status = $2, payout = $3, approvals = $4, denials = $5, decided_at = $6,
         decided_by = $7, deciding_organizer_id = $8, organizer_reason = $9
     WHERE id = $1`,
    [id, outcome, payout, approvals, denials, tx.now, by, organizerId, organizerReason],
  );
  const about = aboutClaim(claim, { amount: claim.fullPayout });
  recordActivity(tx, { type: `own_claim_${outcome}`, to: [claim.claimantId], ...about });
  recordActivity(tx, { type: `claim_${outcome}`, except: claim.claimantId, ...about });
}

export async function escalate(tx: Transaction, pool: PoolRow, claim: ClaimRow) {
  await tx.run("UPDATE claims SET status = 'escalated', escalated_at = $2 WHERE id = $1", [
    claim.id,
    tx.now,
  ]);
  claim.status = "escalated";
  claim.escalatedAt = tx.now;
  if (claim.claimantId === pool.organizerId) {
    recordActivity(tx, { type: "organizer_own_claim", ...aboutClaim(claim, {}) });
    return passVerdict(tx, pool, claim, { outcome: "denied", by: "own_claim_rule" });
  }
  const deadline = decisionDeadline(tx.now);
  const about = aboutClaim(claim, { deadline });
  recordActivity(tx, { type: "decision_needed", to: [pool.organizerId], ...about });
  recordActivity(tx, { type: "own_claim_escalated", to: [claim.claimantId], ...about });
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
