import { filingDeadline } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { refundPool } from "../items/refunds";
import type { PoolRow } from "../poolAccess/poolRow";
import { publish } from "../realtime/publish";

async function finish(tx: Transaction, poolId: string, status: "cancelled" | "closed") {
  await tx.run("UPDATE pools SET status = $2, finished_at = $3, next_due_at = NULL WHERE id = $1", [
    poolId,
    status,
    tx.now,
  ]);
  await refundPool(tx, poolId, status === "cancelled" ? "refund" : "surplus");
  publish(tx, { type: "pool.status", poolId, status });
}

/** Without an actor, it is the forming deadline that cancels. */
export async function cancelPool(tx: Transaction, pool: PoolRow, actorId?: string) {
  const type = actorId ? "pool_cancelled" : "pool_fell_short";
  recordActivity(tx, { type, poolId: pool.id, actorId });
  await finish(tx, pool.id, "cancelled");
}

export async function endCover(tx: Transaction, { id: poolId }: PoolRow) {
  await tx.run("UPDATE pools SET status = 'closing' WHERE id = $1", [poolId]);
  recordActivity(tx, { type: "cover_ended", poolId, params: { fileBy: filingDeadline(tx.now) } });
  publish(tx, { type: "pool.status", poolId, status: "closing" });
}

/** Payouts have already left the fund, so all that it still holds is surplus. */
export async function closePool(tx: Transaction, { id: poolId, fundBalance }: PoolRow) {
  recordActivity(tx, { type: "pool_closed", poolId, params: { surplus: fundBalance } });
  await finish(tx, poolId, "closed");
}
