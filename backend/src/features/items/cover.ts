import type { Transaction } from "../../shared/context";
import { refreshStanding } from "./standing";

/** Covers a starting pool's paid items from now. Values are fixed, so an unpaid raise is dropped. */
export async function startCover(tx: Transaction, poolId: string) {
  await tx.run("UPDATE items SET covered_from = $2 WHERE pool_id = $1 AND paid_at IS NOT NULL", [
    poolId,
    tx.now,
  ]);
  const dropped = await tx.rows<{ ownerId: string }>(
    `UPDATE items SET raised_value = NULL, raised_premium = NULL, payment_failed = false
     WHERE pool_id = $1 AND raised_value IS NOT NULL AND charge_id IS NULL
     RETURNING owner_id`,
    [poolId],
  );
  const ownerIds = dropped.map((item) => item.ownerId);
  await refreshStanding(tx, poolId, ownerIds);
}
