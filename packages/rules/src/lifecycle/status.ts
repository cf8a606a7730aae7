export const POOL_STATUSES = ["forming", "active", "closing", "closed", "cancelled"] as const;
export type PoolStatus = (typeof POOL_STATUSES)[number];

export const MAX_TARGET_MEMBERS = 5_000;

export const isFinished = (status: PoolStatus) => status === "closed" || status === "cancelled";

interface PoolSize {
  minMembers: number;
  targetMembers: number | null;
}

interface StartConditions {
  status: PoolStatus;
  minMembers: number;
  paidMembers: number;
  earliestStartAt: Date | null;
}

/** The number of paid members at which a pool starts by itself. */
export const memberGoal = (pool: PoolSize) => pool.targetMembers ?? pool.minMembers;

/** Whether a deadline or the organizer could start the pool: for them the minimum is enough. */
export const mayStart = (pool: StartConditions, now: Date) =>
  pool.status === "forming" &&
  pool.paidMembers >= pool.minMembers &&
  (pool.earliestStartAt === null || pool.earliestStartAt <= now);

export const startsByItself = (pool: StartConditions & PoolSize, now: Date) =>
  mayStart(pool, now) && pool.paidMembers >= memberGoal(pool);
