import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { isDue } from "./due";
import { POOL_COLUMNS, POOL_OF_MEMBER, requireOrganizer, type PoolRow } from "./poolRow";

const LOCK_POOL = `SELECT ${POOL_COLUMNS} FROM pools p WHERE p.id = $1 FOR NO KEY UPDATE`;

// Locking the membership too makes PostgreSQL check it again after waiting for the pool.
const LOCK_POOL_OF_MEMBER = `
  SELECT ${POOL_COLUMNS} FROM ${POOL_OF_MEMBER} FOR NO KEY UPDATE OF p, m`;

async function lockCaughtUp(tx: Transaction, sql: string, values: string[]) {
  let pool = await tx.first<PoolRow>(sql, values);
  if (pool && isDue(pool, tx.now)) {
    await tx.context.catchUpPool(tx, pool.id);
    pool = await tx.first<PoolRow>(sql, values);
  }
  if (!pool) throw new Refusal("access_denied");
  return pool;
}

/** Every write to a pool starts with its lock, which also runs whatever has fallen due. */
export const lockPool = (tx: Transaction, poolId: string) => lockCaughtUp(tx, LOCK_POOL, [poolId]);

export const lockPoolAsMember = (tx: Transaction, poolId: string, userId: string) =>
  lockCaughtUp(tx, LOCK_POOL_OF_MEMBER, [poolId, userId]);

export async function lockPoolAsOrganizer(tx: Transaction, poolId: string, userId: string) {
  const pool = await lockPoolAsMember(tx, poolId, userId);
  requireOrganizer(pool, userId);
  return pool;
}
