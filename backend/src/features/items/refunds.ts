import { splitRefunds } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { loadPool } from "../poolAccess/poolRow";
import { sendTransfers } from "../transfers/send";

interface Refund {
  userId: string;
  amount: number;
}

/** Deletes the items of members who are about to leave a locked pool, and refunds them in full. */
export async function releaseMembers(tx: Transaction, poolId: string, userIds: string[]) {
  const premiums = await tx.rows<Refund>(
    `WITH deleted AS (DELETE FROM items WHERE pool_id = $1 AND owner_id = ANY($2) RETURNING *)
     SELECT owner_id AS user_id, sum(premium) AS amount
     FROM deleted WHERE paid_at IS NOT NULL GROUP BY owner_id`,
    [poolId, userIds],
  );
  await sendTransfers(
    tx,
    poolId,
    premiums.map((premium) => ({ ...premium, kind: "refund" })),
  );
}

/**
 * Shares out the whole fund of a locked pool by what each member paid. A pool that is cancelled
 * has paid no claim, so there everyone's share is their whole premium.
 */
export async function refundPool(tx: Transaction, poolId: string, kind: "refund" | "surplus") {
  const { fundBalance } = await loadPool(tx, poolId);
  const payers = await tx.rows<{ userId: string; premiumPaid: number }>(
    `SELECT user_id, premium_paid FROM memberships
     WHERE pool_id = $1 AND premium_paid > 0 ORDER BY join_order`,
    [poolId],
  );
  const refunds = splitRefunds(fundBalance, payers).map(({ userId, refund }) => ({
    kind,
    userId,
    amount: refund,
  }));
  await sendTransfers(tx, poolId, refunds);
  await tx.run(
    `UPDATE memberships
     SET payment_status = 'refunded', refund_amount = coalesce(refund_amount, 0) + amount
     FROM json_to_recordset($2) AS refund ("userId" uuid, amount bigint)
     WHERE pool_id = $1 AND user_id = "userId"`,
    [poolId, JSON.stringify(refunds)],
  );
}

/** Shows on a membership that a payment which came too late for any cover has gone back. */
export const noteLateRefund = (tx: Transaction, poolId: string, { userId, amount }: Refund) =>
  tx.run(
    `UPDATE memberships SET refund_amount = coalesce(refund_amount, 0) + $3
     WHERE pool_id = $1 AND user_id = $2`,
    [poolId, userId, amount],
  );
