import type { Transaction } from "../../shared/context";

export const isDue = (pool: { nextDueAt: Date | null }, now: Date) =>
  pool.nextDueAt !== null && pool.nextDueAt <= now;

/** Has the pool's calendar looked at again no later than `instant`. */
export const wakePoolAt = (tx: Transaction, poolId: string, instant: Date) =>
  tx.run(
    "UPDATE pools SET next_due_at = $2 WHERE id = $1 AND (next_due_at IS NULL OR next_due_at > $2)",
    [poolId, instant],
  );
