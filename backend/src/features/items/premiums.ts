import { total } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";

export interface DueItem {
  id: string;
  amountDue: number;
}

export const totalDue = (items: DueItem[]) => total(items.map((item) => item.amountDue));

/** A member's items with something to pay that no charge is collecting yet. */
export const itemsToCharge = (tx: Transaction, poolId: string, userId: string) =>
  tx.rows<DueItem>(
    `SELECT id, amount_due FROM items
     WHERE pool_id = $1 AND owner_id = $2 AND amount_due > 0 AND charge_id IS NULL`,
    [poolId, userId],
  );

export const itemsInCharge = (tx: Transaction, chargeId: string) =>
  tx.rows<DueItem>("SELECT id, amount_due FROM items WHERE charge_id = $1", [chargeId]);

export const putInCharge = (tx: Transaction, chargeId: string, items: DueItem[]) =>
  tx.run("UPDATE items SET charge_id = $1 WHERE id = ANY($2)", [
    chargeId,
    items.map((item) => item.id),
  ]);

/** Registers a charge's items, or raises their values, and gives what was due on each. */
export const markPaid = (tx: Transaction, chargeId: string, coveredFrom: Date | null) =>
  tx.rows<DueItem>(
    `UPDATE items i
     SET charge_id = NULL, payment_failed = false,
         paid_at = coalesce(i.paid_at, $2), covered_from = coalesce(i.covered_from, $3),
         declared_value = coalesce(i.raised_value, i.declared_value), raised_value = NULL,
         premium = coalesce(i.raised_premium, i.premium), raised_premium = NULL
     FROM items unpaid
     WHERE unpaid.charge_id = $1 AND i.id = unpaid.id
     RETURNING i.id, unpaid.amount_due`,
    [chargeId, tx.now, coveredFrom],
  );

/** Leaves a charge's items unpaid. A raise can be tried again only while the pool is forming. */
export const markUnpaid = (
  tx: Transaction,
  chargeId: string,
  { failed, poolIsForming }: { failed: boolean; poolIsForming: boolean },
) =>
  tx.count(
    `UPDATE items
     SET charge_id = NULL, payment_failed = $2 AND (paid_at IS NULL OR $3),
         raised_value = CASE WHEN $3 THEN raised_value END,
         raised_premium = CASE WHEN $3 THEN raised_premium END
     WHERE charge_id = $1`,
    [chargeId, failed, poolIsForming],
  );
