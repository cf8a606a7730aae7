import type { CoverTerms } from "@rainpot/contract";
import { fromPpm, isFinished, powersIn } from "@rainpot/rules";
import { z } from "zod";
import type { Context, Transaction } from "../../shared/context";
import { readCursor, toPage } from "../../shared/database/paging";
import { POOL_COLUMNS, POOL_OF_MEMBER, type PoolRow } from "../poolAccess/poolRow";
import { readAsMember, readCaughtUp } from "../poolAccess/read";
import { MEMBERSHIP_COLUMNS, toMembership, type MembershipRow } from "./membership";
import { SITUATION_COLUMNS, type SituatedPool } from "./powers";

const POOLS_PER_PAGE = 50;

type DescribedPool = PoolRow & { description: string };
type ListedRow = DescribedPool & MembershipRow;

interface DetailRow extends ListedRow, SituatedPool {
  organizerName: string | null;
  terms: CoverTerms;
  renewalId: string | null;
}

export const toPoolOffer = (row: DescribedPool) => ({
  id: row.id,
  name: row.name,
  description: row.description,
  category: row.category,
  coverCap: row.coverCap,
  currency: row.currency,
  periodMonths: row.periodMonths,
  timeZone: row.timeZone,
  lossRate: fromPpm(row.lossRatePpm),
  loading: fromPpm(row.loadingPpm),
  minMembers: row.minMembers,
  targetMembers: row.targetMembers,
  paidMembers: row.paidMembers,
  status: row.status,
  formingDeadline: row.formingDeadline,
  earliestStartAt: row.earliestStartAt,
});

// Spreads come last here: Node is ten times slower at adding keys after one.
const toListedPool = (row: ListedRow) => ({
  organizerId: row.organizerId,
  startAt: row.startAt,
  endAt: row.endAt,
  endedEarly: row.endedEarly,
  renewalOf: row.renewalOf,
  fundBalance: row.fundBalance,
  paidOut: row.paidOut,
  reserved: row.reserved,
  membership: toMembership(row),
  ...toPoolOffer(row),
});

const toPool = (row: DetailRow, now: Date) => ({
  organizerName: row.organizerName,
  terms: row.terms,
  membersMayInvite: row.membersMayInvite,
  renewalId: row.renewalId,
  can: powersIn(row, now),
  asOf: now,
  ...toListedPool(row),
});

const POOL_DETAIL = `
  SELECT ${SITUATION_COLUMNS}, ${MEMBERSHIP_COLUMNS}, p.description, p.terms,
    (SELECT display_name FROM users WHERE id = p.organizer_id) AS organizer_name,
    (SELECT renewal.id FROM pools renewal JOIN memberships ON pool_id = renewal.id
     WHERE renewal.renewal_of = p.id AND user_id = m.user_id) AS renewal_id
  FROM ${POOL_OF_MEMBER}`;

export async function getPool(context: Context, poolId: string, userId: string) {
  const row = await readAsMember<DetailRow>(context, POOL_DETAIL, [poolId, userId]);
  return toPool(row, context.clock.now());
}

/** The pool as the transaction leaves it. */
export const getChangedPool = async (tx: Transaction, poolId: string, userId: string) =>
  toPool(await tx.one<DetailRow>(POOL_DETAIL, [poolId, userId]), tx.now);

const POOLS_OF_USER = `
  SELECT ${POOL_COLUMNS}, ${MEMBERSHIP_COLUMNS}, p.description, m.join_order
  FROM memberships m JOIN pools p ON p.id = m.pool_id
  WHERE m.user_id = $1 AND ($2::boolean IS NULL OR (p.finished_at IS NULL, m.join_order) < ($2, $3))
  ORDER BY p.finished_at IS NULL DESC, m.join_order DESC
  LIMIT ${POOLS_PER_PAGE + 1}`;

const poolSortKey = z.tuple([z.boolean(), z.int()]);

export async function listPools(context: Context, userId: string, cursor?: string) {
  const [live, joinOrder] = readCursor(cursor, poolSortKey) ?? [];
  const rows = await readCaughtUp(context, () =>
    context.db.rows<ListedRow & { joinOrder: number }>(POOLS_OF_USER, [userId, live, joinOrder]),
  );
  const page = toPage(rows, (row) => [!isFinished(row.status), row.joinOrder], POOLS_PER_PAGE);
  return { ...page, items: page.items.map(toListedPool) };
}
