import type { ItemChanges } from "@rainpot/contract";
import { coverBought } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { enqueue } from "../../shared/jobs/job";
import { Refusal } from "../../shared/refusal";
import { itemsToCharge, putInCharge, totalDue, type DueItem } from "../items/premiums";
import { editItem, lockItem, removeItem } from "../items/service";
import { refreshStanding } from "../items/standing";
import { requestMandate } from "../mandates/request";
import { requirePayments } from "../paymentProvider/ask";
import { lockAndRead } from "../poolAccess/lock";
import { recountPaidMembers } from "../pools/activation";
import { getMembership } from "../pools/membership";
import { chargeFollowUp } from "./jobs";

/** Records a charge for what is due. With nothing due, it is a repeat and changes nothing. */
export async function pay(tx: Transaction, userId: string, poolId: string, confirmed?: number) {
  const [pool, items] = await lockAndRead(tx, { by: "pool", id: poolId, userId }, () =>
    itemsToCharge(tx, poolId, userId),
  );
  if (totalDue(items) === 0) {
    const { premiumDue, premiumPaid } = await getMembership(tx, poolId, userId);
    if (premiumDue + premiumPaid === 0) throw new Refusal("nothing_to_pay");
    return;
  }
  if (!coverBought(pool, tx.now)) throw new Refusal("no_cover_left");
  requireConfirmed(totalDue(items), pool.currency, confirmed);
  await openCharge(tx, userId, poolId, items);
}

/** Giving a paid item a higher value confirms the difference, and nothing else that may be due. */
export async function updateItem(
  tx: Transaction,
  userId: string,
  itemId: string,
  changes: ItemChanges,
) {
  const { pool, item } = await lockItem(tx, userId, itemId);
  const edited = await editItem(tx, pool, item, changes);
  if (edited.raisedValue === changes.declaredValue && edited.paymentStatus !== "pending") {
    requireConfirmed(edited.amountDue, pool.currency, changes.amount);
    await openCharge(tx, userId, pool.id, [edited]);
  }
  await recountPaidMembers(tx, pool.id);
}

export async function deleteItem(tx: Transaction, userId: string, itemId: string) {
  const { pool, item } = await lockItem(tx, userId, itemId);
  await removeItem(tx, item);
  await recountPaidMembers(tx, pool.id);
}

function requireConfirmed(amount: number, currency: string, confirmed = Infinity) {
  if (amount > confirmed) throw new Refusal("amount_changed", { params: { amount, currency } });
}

async function openCharge(tx: Transaction, userId: string, poolId: string, items: DueItem[]) {
  requirePayments(tx.context);
  const { id, mandateId } = await tx.one<{ id: string; mandateId: string | null }>(
    `INSERT INTO charges (pool_id, user_id, membership_id, amount, accepted_terms,
                          begun_while_forming, mandate_id, created_at)
     SELECT p.id, u.id, m.id, $3, p.terms,
            p.status = 'forming', CASE WHEN u.mandate_status = 'active' THEN u.mandate_id END, $4
     FROM memberships m JOIN pools p ON p.id = m.pool_id JOIN users u ON u.id = m.user_id
     WHERE m.pool_id = $1 AND m.user_id = $2
     RETURNING id, mandate_id`,
    [poolId, userId, totalDue(items), tx.now],
  );
  if (!mandateId) await requestMandate(tx, userId, `pools/${poolId}/pay`);
  await putInCharge(tx, id, items);
  await refreshStanding(tx, poolId, [userId]);
  enqueue(tx, chargeFollowUp, { id });
}
