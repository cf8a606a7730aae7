import type { DeletionBlocker } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import type { Queryable } from "../../shared/database/queries";
import { forgetItems } from "../items/forget";

export const moneyBlockers = (db: Queryable, userId: string) =>
  db.rows<DeletionBlocker>(
    `SELECT reason, pool_id, p.name AS pool_name, NULL AS claim_id
     FROM (
       SELECT 'paid_cover', pool_id FROM memberships
       WHERE user_id = $1 AND premium_paid > 0 AND payment_status <> 'refunded'
       UNION SELECT 'money_in_transit', pool_id FROM charges
       WHERE user_id = $1 AND ${unindexed("status")} = 'pending'
       UNION SELECT 'money_in_transit', pool_id FROM transfers
       WHERE user_id = $1 AND ${unindexed("status")} <> 'paid'
     ) AS blocker (reason, pool_id)
     JOIN pools p ON p.id = pool_id
     ORDER BY p.name, reason`,
    [userId],
  );

/** The amounts stay. What goes is whatever describes the person's things or reaches their bank. */
export async function forgetMoney(tx: Transaction, userId: string) {
  await forgetItems(tx, userId);
  await tx.run("UPDATE users SET mandate_id = NULL, mandate_status = 'none' WHERE id = $1", [
    userId,
  ]);
  await tx.run("DELETE FROM mandates WHERE user_id = $1", [userId]);
  await tx.run("UPDATE charges SET mandate_id = NULL WHERE user_id = $1", [userId]);
  await tx.run("UPDATE transfers SET mandate_id = NULL WHERE user_id = $1", [userId]);
}
