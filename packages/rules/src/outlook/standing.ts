import type { Tariff } from "../actuary";
import { periodEnd, type PoolStatus } from "../lifecycle";
import { convolve } from "./convolution";
import { payoutBands, project, type Funding } from "./projection";
import { riskOf } from "./risks";

interface CoveringPool extends Tariff, Funding {
  status: PoolStatus;
  timeZone: string;
  startAt: Date | null;
  endAt: Date | null;
}

export interface CoveredItem {
  /** The declared value, less the approved and undecided requests. */
  remainingCover: number;
  coveredFrom: Date | null;
}

/** A pool as it stands: the items that are paid for, over the time that is left. */
export function projectStanding(pool: CoveringPool, items: readonly CoveredItem[], now: Date) {
  const shareLeftFrom = shareOfPeriodLeft(pool);
  const losses = convolve(
    items.map(({ remainingCover, coveredFrom }) => {
      const exposedFrom = coveredFrom && coveredFrom > now ? coveredFrom : now;
      return riskOf(remainingCover, pool, shareLeftFrom(exposedFrom));
    }),
  );
  return { ...project(losses, pool), payoutBands: payoutBands(losses, pool) };
}

function shareOfPeriodLeft(pool: CoveringPool): (from: Date) => number {
  const { startAt, endAt } = pool;
  if (pool.status === "forming") return () => 1;
  if (pool.status !== "active" || !startAt || !endAt) return () => 0;
  // An early end moves endAt, so the length that was priced is worked out afresh.
  const period = periodEnd(startAt, pool.periodMonths, pool.timeZone).getTime() - startAt.getTime();
  return (from) => Math.max(0, endAt.getTime() - from.getTime()) / period;
}
