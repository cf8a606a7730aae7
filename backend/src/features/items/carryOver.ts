import { premiumFor } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import type { PoolRow } from "../poolAccess/poolRow";
import { refreshStanding } from "./standing";

/**
 * Gives a renewal's members unpaid copies of their items, priced at its rate. Items that are
 * reported lost or stolen stay behind, and so do unpaid ones, unless the old pool never started.
 */
export async function carryItemsOver(tx: Transaction, oldPool: PoolRow, renewal: PoolRow) {
  const kept = await tx.rows<{ id: string; ownerId: string; declaredValue: number }>(
    `SELECT i.id, i.owner_id, i.declared_value
     FROM items i JOIN memberships m ON m.pool_id = $2 AND m.user_id = i.owner_id
     WHERE i.pool_id = $1 AND (i.paid_at IS NOT NULL OR $3)
       AND NOT EXISTS (
         SELECT FROM claims c
         WHERE c.item_id = i.id AND c.type <> 'damage' AND c.status NOT IN ('denied', 'withdrawn'))`,
    [oldPool.id, renewal.id, oldPool.status === "cancelled"],
  );
  const prices = kept.map(({ id, declaredValue }) => ({
    id,
    premium: premiumFor(declaredValue, renewal),
  }));
  await tx.run(
    `INSERT INTO items (pool_id, owner_id, name, serial_number, photo_ids, declared_value, premium,
                        carried_from_id, created_at)
     SELECT $1, owner_id, name, serial_number, photo_ids, declared_value, price.premium, id, $3
     FROM items JOIN json_to_recordset($2) AS price (id uuid, premium bigint) USING (id)`,
    [renewal.id, JSON.stringify(prices), tx.now],
  );
  const ownerIds = kept.map((item) => item.ownerId);
  await refreshStanding(tx, renewal.id, ownerIds);
}
