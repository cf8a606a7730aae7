import { nextPoolStep, paymentDeadline, periodEnd, startsByItself } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { startCover } from "../items/cover";
import { wakePoolAt } from "../poolAccess/due";
import { POOL_COLUMNS, type PoolRow } from "../poolAccess/poolRow";
import { publish } from "../realtime/publish";
import { warnUnpaid } from "./unpaid";

const PAID_COUNT = `(
  SELECT count(*) FROM memberships m WHERE m.pool_id = p.id AND m.payment_status = 'paid')`;

/** Follows any change to a pool's dates, which may have brought its next step forward. */
export async function scheduleNextStep(tx: Transaction, pool: PoolRow) {
  const step = nextPoolStep(pool);
  if (step) await wakePoolAt(tx, pool.id, step.dueAt);
}

/** Starts a locked pool's period now, which also closes it to new members. */
export async function activatePool(tx: Transaction, pool: PoolRow, actorId?: string) {
  const endAt = periodEnd(tx.now, pool.periodMonths, pool.timeZone);
  await startCover(tx, pool.id);
  const started = await tx.one<PoolRow>(
    `UPDATE pools p SET status = 'active', start_at = $2, end_at = $3, paid_members = ${PAID_COUNT}
     WHERE id = $1 RETURNING ${POOL_COLUMNS}`,
    [pool.id, tx.now, endAt],
  );
  await scheduleNextStep(tx, started);
  recordActivity(tx, { type: "pool_started", poolId: pool.id, params: { endAt }, actorId });
  await warnUnpaid(tx, started, paymentDeadline(tx.now));
  publish(tx, { type: "pool.status", poolId: pool.id, status: "active" });
}

/** Follows any change in who has paid into a locked pool. */
export async function recountPaidMembers(tx: Transaction, poolId: string) {
  // A finished pool keeps its last count, although its members now show as refunded.
  const pool = await tx.first<PoolRow>(
    `UPDATE pools p SET paid_members = ${PAID_COUNT}
     WHERE id = $1 AND finished_at IS NULL RETURNING ${POOL_COLUMNS}`,
    [poolId],
  );
  if (!pool) return;
  publish(tx, { type: "pool.changed", poolId });
  if (startsByItself(pool, tx.now)) await activatePool(tx, pool);
}
