import { noop } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { isDue } from "./due";
import { POOL_COLUMNS, requireOrganizer, type PoolRow } from "./poolRow";

const LOCK_POOL = `SELECT ${POOL_COLUMNS} FROM pools p WHERE p.id = $1 FOR NO KEY UPDATE`;

// Locking the membership too makes PostgreSQL check it again after waiting for the pool.
const lockForMember = (poolId: string) => `
  SELECT ${POOL_COLUMNS} FROM pools p JOIN memberships m ON m.pool_id = p.id
  WHERE p.id = ${poolId} AND m.user_id = $2 FOR NO KEY UPDATE OF p, m`;

const LOCK_BY_ID_OF = {
  pool: lockForMember("$1"),
  claim: lockForMember("(SELECT pool_id FROM claims WHERE id = $1)"),
};

async function lockCaughtUp<Found>(
  tx: Transaction,
  sql: string,
  values: string[],
  read: () => Found,
) {
  const lockThenRead = () => Promise.all([tx.first<PoolRow>(sql, values), read()]);
  let [pool, found] = await lockThenRead();
  if (pool && isDue(pool, tx.now)) {
    await tx.context.catchUpPool(tx, pool.id);
    [pool, found] = await lockThenRead();
  }
  if (!pool) throw new Refusal("access_denied");
  return [pool, found] as const;
}

/** Every write to a pool starts with its lock, which also runs whatever has fallen due. */
export async function lockPool(tx: Transaction, poolId: string) {
  const [pool] = await lockCaughtUp(tx, LOCK_POOL, [poolId], noop);
  return pool;
}

/**
 * Sends `read` right behind the lock, which saves a round trip. It runs for outsiders too, and again
 * if something had fallen due, so it must neither write nor refuse.
 */
export const lockAndRead = <Found>(
  tx: Transaction,
  { by, id, userId }: { by: keyof typeof LOCK_BY_ID_OF; id: string; userId: string },
  read: () => Found,
) => lockCaughtUp(tx, LOCK_BY_ID_OF[by], [id, userId], read);

export async function lockPoolAsMember(tx: Transaction, poolId: string, userId: string) {
  const [pool] = await lockAndRead(tx, { by: "pool", id: poolId, userId }, noop);
  return pool;
}

export async function lockPoolAsOrganizer(tx: Transaction, poolId: string, userId: string) {
  const pool = await lockPoolAsMember(tx, poolId, userId);
  requireOrganizer(pool, userId);
  return pool;
}
