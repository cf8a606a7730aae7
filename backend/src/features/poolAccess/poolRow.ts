import type { Category, PeriodMonths, PoolStatus, PoolStepName } from "@rainpot/rules";
import type { Queryable } from "../../shared/database/queries";
import { packed } from "../../shared/database/rows";
import { Refusal } from "../../shared/refusal";

/** A pool without its long texts. */
export interface PoolRow {
  id: string;
  name: string;
  organizerId: string;
  membersMayInvite: boolean;
  category: Category;
  coverCap: number;
  currency: string;
  periodMonths: PeriodMonths;
  timeZone: string;
  lossRatePpm: number;
  loadingPpm: number;
  minMembers: number;
  targetMembers: number | null;
  status: PoolStatus;
  formingDeadline: Date;
  startAt: Date | null;
  endAt: Date | null;
  endedEarly: boolean;
  renewalOf: string | null;
  earliestStartAt: Date | null;
  stepsDone: PoolStepName[];
  nextDueAt: Date | null;
  paidMembers: number;
  fundBalance: number;
  paidOut: number;
  reserved: number;
}

/** The columns of a `PoolRow`, from `pools p`. */
export const POOL_COLUMNS = packed(`
  p.id, p.name, p.organizer_id, p.members_may_invite, p.category, p.cover_cap, p.currency,
  p.period_months, p.time_zone, p.loss_rate_ppm, p.loading_ppm, p.min_members, p.target_members,
  p.status, p.forming_deadline, p.start_at, p.end_at, p.ended_early, p.renewal_of,
  p.earliest_start_at, p.steps_done, p.next_due_at, p.paid_members, p.fund_balance, p.paid_out,
  p.reserved`);

/** Pool $1 beside the membership of user $2. It gives an outsider no row. */
export const POOL_OF_MEMBER = `
  pools p JOIN memberships m ON m.pool_id = p.id AND p.id = $1 AND m.user_id = $2`;

/** The pool as it is now, for a transaction that already holds its lock. */
export const loadPool = (db: Queryable, poolId: string) =>
  db.one<PoolRow>(`SELECT ${POOL_COLUMNS} FROM pools p WHERE p.id = $1`, [poolId]);

export function requireOrganizer(pool: Pick<PoolRow, "organizerId">, userId: string) {
  if (pool.organizerId !== userId) throw new Refusal("organizer_only");
}
