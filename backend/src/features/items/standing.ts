import type { Transaction } from "../../shared/context";

/**
 * Brings what members owe, have paid and count as into line with their items. After a failed
 * payment, a member counts again only once the retry has succeeded or the item is gone.
 */
export const refreshStanding = (tx: Transaction, poolId: string, userIds: string[]) =>
  tx.run(
    `UPDATE memberships m
     SET (premium_due, premium_paid, payment_status) = (
       SELECT coalesce(sum(amount_due), 0),
              coalesce(sum(premium) FILTER (WHERE paid_at IS NOT NULL), 0),
              CASE WHEN m.refund_amount IS NOT NULL
                        AND (p.finished_at IS NOT NULL OR count(paid_at) = 0) THEN 'refunded'
                   WHEN bool_or(payment_failed AND charge_id IS NULL) THEN 'failed'
                   WHEN count(paid_at) > 0 AND NOT bool_or(payment_failed) THEN 'paid'
                   ELSE 'pending' END
       FROM items WHERE pool_id = m.pool_id AND owner_id = m.user_id)
     FROM pools p
     WHERE p.id = $1 AND m.pool_id = p.id AND m.user_id = ANY($2)`,
    [poolId, userIds],
  );
