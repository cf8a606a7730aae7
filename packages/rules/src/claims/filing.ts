import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { calendarDay, daysAfter, filingDeadline, type PoolStatus } from "../lifecycle";
import { total } from "../money";

export const APPEAL_DAYS = 7;
export const EARLY_COVER_DAYS = 7;
export const MAX_CLAIMS_PER_ITEM = 20;

/** Each new day begins first on Kiritimati, 14 hours ahead of UTC. */
const newestDateOnEarth = (now: Date) => addHours(now, 14).toISOString().slice(0, 10);

export type ClaimState = "in_review" | "escalated" | "approved" | "denied" | "withdrawn";

export const isUndecided = (status: string) => status === "in_review" || status === "escalated";

export interface CoverPeriod {
  endAt: Date;
  timeZone: string;
}

export const takesClaims = <Pool extends { endAt: Date | null }>(
  pool: Pool,
  now: Date,
): pool is Pool & { endAt: Date } => pool.endAt !== null && now < filingDeadline(pool.endAt);

export const whyNoClaims = (status: PoolStatus) =>
  status === "forming" ? "claims_not_open" : "claims_closed";

interface Appealable {
  status: string;
  decidedAt: Date | null;
  appealOf: string | null;
  appealId: string | null;
}

export function appealChance(claim: Appealable, endAt: Date | null, now: Date) {
  const refused = <Problem extends string>(problem: Problem) => ({ problem, deadline: null });
  if (claim.status !== "denied" || !claim.decidedAt || !endAt) return refused("claim_not_denied");
  if (claim.appealOf || claim.appealId) return refused("appeal_used");
  const deadline = min([daysAfter(claim.decidedAt, APPEAL_DAYS), filingDeadline(endAt)]);
  return now < deadline ? { problem: null, deadline } : refused("appeal_too_late");
}

interface CoveredItem {
  declaredValue: number;
  coveredFrom: Date;
}

interface PastClaim extends Appealable {
  id: string;
  amountRequested: number;
  createdAt: Date;
  barsRefiling: boolean;
}

export function coverLeft(item: CoveredItem, claims: PastClaim[]) {
  const approved = claims.filter((claim) => claim.status === "approved");
  return item.declaredValue - total(approved.map((claim) => claim.amountRequested));
}

const dayAfter = (date: string) => calendarDay(daysAfter(new Date(date), 1), "UTC");

/** What can still be claimed for an item, given all its claims so far. */
export function claimRoom(item: CoveredItem, claims: PastClaim[], pool: CoverPeriod, now: Date) {
  const barredAt = claims.filter((claim) => claim.barsRefiling).map((claim) => claim.createdAt);
  const heardUntil = barredAt.length > 0 ? calendarDay(max(barredAt), pool.timeZone) : null;
  const firstCoveredDate = calendarDay(item.coveredFrom, pool.timeZone);
  const lastCoveredDate = calendarDay(pool.endAt, pool.timeZone);
  const newestDate = newestDateOnEarth(now);
  const appealable = claims.filter((claim) => appealChance(claim, pool.endAt, now).deadline);
  return {
    coverStarted: item.coveredFrom <= now,
    coverLeft: coverLeft(item, claims),
    openClaimId: claims.find((claim) => isUndecided(claim.status))?.id ?? null,
    appealableClaimId: appealable.at(-1)?.id ?? null,
    firstCoveredDate,
    lastCoveredDate,
    heardUntil,
    earliestDate: heardUntil ? dayAfter(heardUntil) : firstCoveredDate,
    latestDate: newestDate < lastCoveredDate ? newestDate : lastCoveredDate,
  };
}
export type ClaimRoom = ReturnType<typeof claimRoom>;

/** Why no claim at all fits into the room. */
export function claimObstacle(room: ClaimRoom) {
  if (room.openClaimId) return "claim_open";
  if (!room.coverStarted) return "cover_not_started";
  if (room.coverLeft === 0) return "cover_used_up";
  return room.earliestDate > room.latestDate ? "already_heard" : null;
}

/** Which of the first days of cover an incident fell on, counting from 1, or null for a later one. */
export function earlyDayOfCover(incidentDate: string, coveredFrom: Date, timeZone: string) {
  const firstDate = calendarDay(coveredFrom, timeZone);
  const day = differenceInHours(new Date(incidentDate), new Date(firstDate)) / 24 + 1;
  return day <= EARLY_COVER_DAYS ? day : null;
}
