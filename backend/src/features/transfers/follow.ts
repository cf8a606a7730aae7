import type { Context, Transaction } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import type { MoneyOrder } from "../../shared/services/payments";
import { recordActivity } from "../activity/record";
import { book } from "../ledger/entries";
import type { Progress } from "../paymentProvider/followUp";
import { followOrder, type OrderAnswer } from "../paymentProvider/order";
import { lockPool } from "../poolAccess/lock";
import { publish } from "../realtime/publish";

interface Attempt extends MoneyOrder {
  transferId: string;
  poolId: string;
  userId: string;
  claimId: string | null;
  providerId: string | null;
}

/** Takes a pending transfer as far as the provider's answer allows. */
export async function followTransfer(context: Context, transferId: string): Promise<Progress> {
  const attempt = await context.db.first<Attempt>(
    `SELECT t.id AS transfer_id, t.pool_id, t.user_id, t.claim_id, t.provider_id,
            t.mandate_id, t.amount, p.currency, t.attempt_key AS key
     FROM transfers t JOIN pools p ON p.id = t.pool_id
     WHERE t.id = $1 AND ${unindexed("t.status")} = 'pending'`,
    [transferId],
  );
  if (!attempt) return "ended";

  const { mandateId, amount, currency, key } = attempt;
  return followOrder(context, {
    providerId: attempt.providerId,
    send: (service) => service.payOut({ mandateId, amount, currency, key }),
    record: (tx, answer) => recordAnswer(tx, attempt, answer),
  });
}

async function recordAnswer(
  tx: Transaction,
  attempt: Attempt,
  { status, providerId }: OrderAnswer,
) {
  const { transferId, poolId, userId, claimId, amount } = attempt;
  await lockPool(tx, poolId);
  // The key keeps a late answer about an earlier attempt away from its retry.
  const recorded = await tx.count(
    `UPDATE transfers SET status = $3, provider_id = $4, paid_at = $5
     WHERE id = $1 AND attempt_key = $2 AND ${unindexed("status")} = 'pending'`,
    [transferId, attempt.key, status, providerId, status === "paid" ? tx.now : null],
  );
  if (!recorded || status === "pending") return;

  const news = { poolId, to: [userId], params: { amount } };
  if (status === "failed") {
    recordActivity(tx, { type: "transfer_failed", ...news });
  } else {
    await book(tx, poolId, [{ kind: "arrival", transferId, userId, amount }]);
    if (claimId) recordActivity(tx, { ...news, type: "payout_sent", params: { amount, claimId } });
    else recordActivity(tx, { type: "refund_sent", ...news });
  }
  publish(tx, { type: "payment.changed", poolId }, [userId]);
  if (claimId) publish(tx, { type: "claim.changed", poolId, claimId });
}
