import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { endMemberships } from "../pools/membership";

/**
 * Takes the person out of live pools. They have paid into none, or the deletion would be blocked.
 * Memberships of finished pools stay, so that those pools' totals do not change.
 */
export async function forgetMemberships(tx: Transaction, userId: string) {
  const livePools = await tx.rows<{ id: string }>(
    `SELECT p.id FROM memberships m JOIN pools p ON p.id = m.pool_id
     WHERE m.user_id = $1 AND p.finished_at IS NULL`,
    [userId],
  );
  for (const { id: poolId } of livePools) {
    await endMemberships(tx, poolId, [userId], "left");
    recordActivity(tx, { type: "member_left", poolId, actorId: userId });
  }
}
