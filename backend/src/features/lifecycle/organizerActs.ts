import { earlyEnd } from "@rainpot/rules";
import { invariant } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { POOL_COLUMNS, type PoolRow } from "../poolAccess/poolRow";
import { activatePool, scheduleNextStep } from "../pools/activation";
import { lockPoolTo, requireFitToOrganize } from "../pools/powers";
import { getChangedPool } from "../pools/queries";
import { publish } from "../realtime/publish";
import { cancelPool } from "./ending";

export async function startByHand(tx: Transaction, poolId: string, userId: string) {
  await activatePool(tx, await lockPoolTo(tx, "start", poolId, userId), userId);
  return getChangedPool(tx, poolId, userId);
}

export async function cancelByHand(tx: Transaction, poolId: string, userId: string) {
  await cancelPool(tx, await lockPoolTo(tx, "cancel", poolId, userId), userId);
  return getChangedPool(tx, poolId, userId);
}

/** A cancelled renewal passes its wait on. Going one by one locks the line oldest first. */
async function bringRenewalForward(tx: Transaction, poolId: string, endAt: Date): Promise<void> {
  const renewal = await tx.first<PoolRow>(
    `UPDATE pools p SET earliest_start_at = $2 WHERE renewal_of = $1 RETURNING ${POOL_COLUMNS}`,
    [poolId, endAt],
  );
  if (!renewal) return;
  if (renewal.status === "cancelled") return bringRenewalForward(tx, renewal.id, endAt);
  await scheduleNextStep(tx, renewal);
  publish(tx, { type: "pool.changed", poolId: renewal.id });
}

export async function endEarly(tx: Transaction, poolId: string, userId: string) {
  const pool = await lockPoolTo(tx, "endEarly", poolId, userId);
  invariant(pool.endAt, "An active pool has an end");
  const endAt = earlyEnd(pool.endAt, tx.now);
  const shortened = await tx.one<PoolRow>(
    `UPDATE pools p SET end_at = $2, ended_early = true WHERE id = $1 RETURNING ${POOL_COLUMNS}`,
    [poolId, endAt],
  );
  await scheduleNextStep(tx, shortened);
  await bringRenewalForward(tx, poolId, endAt);
  recordActivity(tx, { type: "pool_ending_early", poolId, actorId: userId, params: { endAt } });
  publish(tx, { type: "pool.changed", poolId });
  return getChangedPool(tx, poolId, userId);
}

export async function handOver(
  tx: Transaction,
  poolId: string,
  userId: string,
  successorId: string,
) {
  await lockPoolTo(tx, "handOver", poolId, userId);
  await requireFitToOrganize(tx, poolId, successorId);
  await tx.run("UPDATE pools SET organizer_id = $2 WHERE id = $1", [poolId, successorId]);

  const news = { poolId, actorId: userId, memberId: successorId };
  recordActivity(tx, { type: "organizer_changed", except: successorId, ...news });
  recordActivity(tx, { type: "you_are_organizer", to: [successorId], ...news });
  publish(tx, { type: "pool.changed", poolId });
  return getChangedPool(tx, poolId, userId);
}
