import { daysBefore, FORMING_DAYS } from "./periods";
import type { PoolStatus } from "./status";

/** Any longer, and a renewal's time to form could run out before it is allowed to start. */
export const RENEWAL_WINDOW_DAYS = FORMING_DAYS;

interface Renewable {
  status: PoolStatus;
  endAt: Date | null;
  earliestStartAt: Date | null;
}

export const renewalOpensAt = (endAt: Date) => daysBefore(endAt, RENEWAL_WINDOW_DAYS);

export const isRenewable = ({ status, endAt }: Renewable, now: Date) =>
  status === "cancelled" || (endAt !== null && renewalOpensAt(endAt) <= now);

/**
 * The instant that a renewal has to wait for, or null if no cover is running any more. A renewal
 * that was cancelled while it waited passes its wait on.
 */
export function earliestRenewalStart(previous: Renewable, now: Date) {
  const coverEndsAt = previous.endAt ?? previous.earliestStartAt;
  return coverEndsAt && coverEndsAt > now ? coverEndsAt : null;
}
