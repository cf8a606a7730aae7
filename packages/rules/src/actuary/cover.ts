import { daysAfter, type PoolStatus } from "../lifecycle";

/** Without this wait, one could buy cover in a running pool after the loss. */
export const WAITING_DAYS = 14;

interface PoolPeriod {
  status: PoolStatus;
  startAt: Date | null;
  endAt: Date | null;
}

/**
 * The cover that a premium paid at this instant buys, or null where none would be left. A forming
 * pool has no dates yet.
 */
export function coverBought(pool: PoolPeriod, paidAt: Date, { begunWhileForming = false } = {}) {
  const { status, startAt, endAt } = pool;
  if (status === "forming") return { coveredFrom: null, coveredUntil: null };
  if (status !== "active" || !startAt || !endAt) return null;
  const coveredFrom = begunWhileForming ? startAt : daysAfter(paidAt, WAITING_DAYS);
  return coveredFrom < endAt ? { coveredFrom, coveredUntil: endAt } : null;
}
