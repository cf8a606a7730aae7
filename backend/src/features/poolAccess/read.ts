import { uniq } from "es-toolkit";
import type { Context } from "../../shared/context";
import { jsonPageOf, type JsonPage } from "../../shared/database/paging";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { isDue } from "./due";
import { lockPool } from "./lock";
import { POOL_COLUMNS, POOL_OF_MEMBER, requireOrganizer, type PoolRow } from "./poolRow";

/** A read selects these beside its own columns, so that checking deadlines costs no query. */
export interface PoolStamp {
  poolId: string;
  nextDueAt: Date | null;
}

export const runDueSteps = (context: Context, poolId: string) =>
  inTransaction(context, (tx) => lockPool(tx, poolId));

/** Reads once, or, where a deadline has passed unnoticed, lets it take effect and reads again. */
export async function readCaughtUp<Row extends PoolStamp>(
  context: Context,
  read: () => Promise<Row[]>,
) {
  const rows = await read();
  const now = context.clock.now();
  const duePoolIds = uniq(rows.filter((row) => isDue(row, now)).map((row) => row.poolId));
  if (duePoolIds.length === 0) return rows;
  for (const poolId of duePoolIds) await runDueSteps(context, poolId);
  return read();
}

/** For a statement that joins the caller's membership, and so gives an outsider no row. */
export async function readAsMember<Row>(context: Context, sql: string, values: unknown[]) {
  const [row] = await readCaughtUp(context, () => context.db.rows<Row & PoolStamp>(sql, values));
  if (!row) throw new Refusal("access_denied");
  return row;
}

/** A page of a list that selects from the pool `p`. */
export const pageForMember = (select: string, size?: number) => `
  SELECT m.pool_id, p.next_due_at, p.organizer_id, page.*
  FROM ${POOL_OF_MEMBER}, LATERAL ${jsonPageOf(select, size)} page`;

export const readPageAsMember = readAsMember<JsonPage & { organizerId: string }>;

const READ_POOL = `SELECT ${POOL_COLUMNS}, m.pool_id FROM ${POOL_OF_MEMBER}`;

export const readPoolAsMember = (context: Context, poolId: string, userId: string) =>
  readAsMember<PoolRow>(context, READ_POOL, [poolId, userId]);

export async function readPoolAsOrganizer(context: Context, poolId: string, userId: string) {
  const pool = await readPoolAsMember(context, poolId, userId);
  requireOrganizer(pool, userId);
  return pool;
}
