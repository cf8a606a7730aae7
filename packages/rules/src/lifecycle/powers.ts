import { isRenewable } from "./renewal";
import { isFinished, mayStart, type PoolStatus } from "./status";

/** What decides which acts one member may take on a pool. */
export interface PoolSituation {
  status: PoolStatus;
  minMembers: number;
  paidMembers: number;
  earliestStartAt: Date | null;
  endAt: Date | null;
  endedEarly: boolean;
  membersMayInvite: boolean;
  isOrganizer: boolean;
  othersHavePaid: boolean;
  hasClaims: boolean;
  hasOwnUndecidedClaim: boolean;
  renewed: boolean;
}

export const OBSTACLES = [
  "organizer_only",
  "pool_started",
  "pool_not_active",
  "pool_finished",
  "terms_locked",
  "too_few_members",
  "previous_period_running",
  "already_ending",
  "claim_filed",
  "claim_undecided",
  "organizer_cannot_leave",
  "too_early_to_renew",
  "already_renewed",
] as const;
export type Obstacle = (typeof OBSTACLES)[number];

type Condition = [obstacle: Obstacle, holds: (pool: PoolSituation, now: Date) => boolean];

const organizer: Condition = ["organizer_only", (pool) => pool.isOrganizer];
const live: Condition = ["pool_finished", (pool) => !isFinished(pool.status)];
const forming: Condition = ["pool_started", (pool) => pool.status === "forming"];

const CONDITIONS = {
  invite: [["organizer_only", (pool) => pool.isOrganizer || pool.membersMayInvite], live, forming],
  manageMembers: [organizer, live, forming],
  edit: [organizer, live],
  editTerms: [organizer, live, ["terms_locked", (pool) => !pool.othersHavePaid]],
  start: [
    organizer,
    live,
    forming,
    ["too_few_members", (pool) => pool.paidMembers >= pool.minMembers],
    ["previous_period_running", mayStart],
  ],
  cancel: [organizer, live, forming],
  endEarly: [
    organizer,
    ["pool_not_active", (pool) => pool.status === "active"],
    ["already_ending", (pool) => !pool.endedEarly],
    // Otherwise someone could collect a payout and then end everyone else's cover.
    ["claim_filed", (pool) => !pool.hasClaims],
  ],
  handOver: [organizer, live, ["claim_undecided", (pool) => !pool.hasOwnUndecidedClaim]],
  leave: [live, forming, ["organizer_cannot_leave", (pool) => !pool.isOrganizer]],
  renew: [
    organizer,
    ["already_renewed", (pool) => !pool.renewed],
    ["too_early_to_renew", isRenewable],
  ],
} satisfies Record<string, Condition[]>;

export type Power = keyof typeof CONDITIONS;
export const POWERS = Object.keys(CONDITIONS) as Power[];

/** The first thing that stands in the way of the act, or null if the member may take it. */
export const obstacleTo = (power: Power, pool: PoolSituation, now: Date): Obstacle | null =>
  CONDITIONS[power].find(([, holds]) => !holds(pool, now))?.[0] ?? null;

export const powersIn = (pool: PoolSituation, now: Date) =>
  Object.fromEntries(
    POWERS.map((power) => [power, obstacleTo(power, pool, now) === null]),
  ) as Record<Power, boolean>;
