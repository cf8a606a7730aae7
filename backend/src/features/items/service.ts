import { MAX_ITEMS_PER_MEMBER, type ItemChanges, type ItemInput } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { attachPhotos } from "../photos/attach";
import { lockPoolAsMember } from "../poolAccess/lock";
import type { PoolRow } from "../poolAccess/poolRow";
import { sendTransfers } from "../transfers/send";
import { loadItem, type OwnItem } from "./queries";
import { quoteItem } from "./quote";
import { refreshStanding } from "./standing";

/** What a member owns is their own affair until they claim for it. */
const forOwner = (poolId: string, ownerId: string) => ({ poolId, actorId: ownerId, to: [ownerId] });

export async function addItem(tx: Transaction, userId: string, poolId: string, input: ItemInput) {
  const pool = await lockPoolAsMember(tx, poolId, userId);
  const { declaredValue, premium } = quoteItem(pool, tx.now, input.declaredValue);
  const photoIds = await attachPhotos(tx, userId, input.photoUrls);
  const added = await tx.first<{ id: string }>(
    `INSERT INTO items
       (pool_id, owner_id, name, serial_number, photo_ids, declared_value, premium, created_at)
     SELECT $1, $2, $3, nullif($4, ''), $5, $6, $7, $8
     FROM items WHERE pool_id = $1 AND owner_id = $2 HAVING count(*) < ${MAX_ITEMS_PER_MEMBER}
     RETURNING id`,
    [poolId, userId, input.name, input.serialNumber, photoIds, declaredValue, premium, tx.now],
  );
  if (!added) throw new Refusal("too_many_items", { params: { max: MAX_ITEMS_PER_MEMBER } });
  await refreshStanding(tx, poolId, [userId]);
  recordActivity(tx, {
    ...forOwner(poolId, userId),
    type: "item_added",
    params: { declaredValue },
  });
  return loadItem(tx, userId, added.id);
}

/** The item is read again once its pool is locked, as it may have changed during the wait. */
export async function lockItem(tx: Transaction, userId: string, itemId: string) {
  const { poolId } = await loadItem(tx, userId, itemId);
  const pool = await lockPoolAsMember(tx, poolId, userId);
  return { pool, item: await loadItem(tx, userId, itemId) };
}

export async function editItem(
  tx: Transaction,
  pool: PoolRow,
  item: OwnItem,
  changes: ItemChanges,
) {
  if (!item.can.edit) throw new Refusal("item_locked");
  const { name = item.name, serialNumber = item.serialNumber, declaredValue, photoUrls } = changes;
  const photoIds = photoUrls && (await attachPhotos(tx, item.ownerId, photoUrls));
  await tx.run(
    `UPDATE items SET name = $2, serial_number = nullif($3, ''), photo_ids = coalesce($4, photo_ids)
     WHERE id = $1`,
    [item.id, name, serialNumber, photoIds],
  );
  if (declaredValue && declaredValue !== (item.raisedValue ?? item.declaredValue)) {
    await changeValue(tx, pool, item, declaredValue);
  }
  recordActivity(tx, { ...forOwner(pool.id, item.ownerId), type: "item_edited" });
  return loadItem(tx, item.ownerId, item.id);
}

async function changeValue(tx: Transaction, pool: PoolRow, item: OwnItem, value: number) {
  const { premium } = quoteItem(pool, tx.now, value);
  if (item.paymentStatus === "pending") {
    throw new Refusal("item_payment_pending", { field: "declaredValue" });
  }
  const values = [item.id, value, premium];
  if (item.paidAt && premium > item.premium) {
    await tx.run("UPDATE items SET raised_value = $2, raised_premium = $3 WHERE id = $1", values);
  } else {
    await tx.run(
      `UPDATE items
       SET declared_value = $2, premium = $3, raised_value = NULL, raised_premium = NULL,
           payment_failed = payment_failed AND paid_at IS NULL
       WHERE id = $1`,
      values,
    );
    await refundIfPaid(tx, item, item.premium - premium);
  }
  await refreshStanding(tx, pool.id, [item.ownerId]);
}

export async function removeItem(tx: Transaction, item: OwnItem) {
  if (!item.can.delete) throw new Refusal("item_locked");
  await tx.run("DELETE FROM items WHERE id = $1", [item.id]);
  await refundIfPaid(tx, item, item.premium);
  const { poolId, ownerId, declaredValue } = item;
  await refreshStanding(tx, poolId, [ownerId]);
  recordActivity(tx, {
    ...forOwner(poolId, ownerId),
    type: "item_removed",
    params: { declaredValue },
  });
}

async function refundIfPaid(tx: Transaction, item: OwnItem, amount: number) {
  if (!item.paidAt) return;
  await sendTransfers(tx, item.poolId, [{ kind: "refund", userId: item.ownerId, amount }]);
}
