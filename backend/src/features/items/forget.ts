import { uniq } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { refreshStanding } from "./standing";

/** A paid item keeps its figures, which the pool's books and claims rest on. */
export async function forgetItems(tx: Transaction, userId: string) {
  const unpaid = await tx.rows<{ poolId: string }>(
    "DELETE FROM items WHERE owner_id = $1 AND paid_at IS NULL RETURNING pool_id",
    [userId],
  );
  for (const poolId of uniq(unpaid.map((item) => item.poolId))) {
    await refreshStanding(tx, poolId, [userId]);
  }
  await tx.run(
    "UPDATE items SET name = '', serial_number = NULL, photo_ids = '{}' WHERE owner_id = $1",
    [userId],
  );
}
