import type { ledgerEntry } from "@rainpot/contract";
import { z } from "zod";
import type { Context } from "../../shared/context";
import { PAGE_SIZE, readCursor, toPage } from "../../shared/database/paging";
import type { Queryable } from "../../shared/database/queries";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { readCaughtUp, readPoolAsMember, type PoolStamp } from "../poolAccess/read";
import { ENTRY_COLUMNS, ENTRY_JOINS } from "./entrySql";

export type Entry = z.output<typeof ledgerEntry>;

const EXPORT_BATCH_SIZE = 100;
const AFTER_ALL_POSITIONS = 2 ** 31 - 1;

const ENTRIES = `
  SELECT ${ENTRY_COLUMNS}, u.display_name, e.fund_change AS amount, e.fund_balance AS balance
  FROM ledger_entries e JOIN users u ON u.id = e.user_id ${ENTRY_JOINS}
  WHERE e.kind <> 'arrival'`;

// The page takes its pool from the membership. With $1, a big pool's is planned anew on every call.
const PAGE_FOR_MEMBER = `
  SELECT m.pool_id, p.next_due_at, page.*
  FROM ${POOL_OF_MEMBER}, LATERAL (
    ${ENTRIES} AND e.pool_id = m.pool_id AND e.position < $3
    ORDER BY e.position DESC LIMIT ${PAGE_SIZE + 1}) page
  ORDER BY page.position DESC`;

const EXPORT_BATCH = `
  ${ENTRIES} AND e.pool_id = $1 AND e.position > $2 AND e.position <= $3
  ORDER BY e.position LIMIT ${EXPORT_BATCH_SIZE}`;

const sortKey = z.int32();

export async function listLedger(
  context: Context,
  poolId: string,
  userId: string,
  cursor?: string,
) {
  const before = readCursor(cursor, sortKey) ?? AFTER_ALL_POSITIONS;
  const rows = await readCaughtUp(context, () =>
    context.db.rows<Entry & PoolStamp>(PAGE_FOR_MEMBER, [poolId, userId, before]),
  );
  // No rows means either an empty ledger or an outsider.
  if (rows.length === 0) await readPoolAsMember(context, poolId, userId);
  const entries = rows.map(({ poolId, nextDueAt, ...entry }) => entry);
  return toPage(entries, (entry) => entry.position);
}

/**
 * Oldest first. The ledger is only ever added to, so batches up to a fixed position need no
 * transaction, and a slow download holds no connection.
 */
export async function* entriesUpTo(db: Queryable, poolId: string, lastPosition: number) {
  let batch: Entry[] = [];
  do {
    const after = batch.at(-1)?.position ?? 0;
    batch = await db.rows<Entry>(EXPORT_BATCH, [poolId, after, lastPosition]);
    yield* batch;
  } while (batch.length === EXPORT_BATCH_SIZE);
}
