import type { LedgerEntry } from "@rainpot/contract";
import { z } from "zod";
import type { Context } from "../../shared/context";
import { objectOf } from "../../shared/database/json";
import { pageReply, readCursor } from "../../shared/database/paging";
import type { Queryable } from "../../shared/database/queries";
import { pageForMember, readPageAsMember } from "../poolAccess/read";
import { ENTRY_COLUMNS, ENTRY_JOINS } from "./entrySql";

const EXPORT_BATCH_SIZE = 100;
const AFTER_ALL_POSITIONS = 2 ** 31 - 1;

const COLUMNS = `
  ${ENTRY_COLUMNS}, u.display_name AS "displayName", e.fund_change AS amount,
  e.fund_balance AS balance`;

const FROM_FUND_MOVEMENTS = `
  FROM ledger_entries e JOIN users u ON u.id = e.user_id ${ENTRY_JOINS} WHERE e.kind <> 'arrival'`;

const LEDGER_PAGE = pageForMember(`
  SELECT e.position AS sort_key, ${objectOf(COLUMNS)} AS item
  ${FROM_FUND_MOVEMENTS} AND e.pool_id = p.id AND e.position < $3 ORDER BY e.position DESC`);

const EXPORT_BATCH = `
  SELECT ${COLUMNS} ${FROM_FUND_MOVEMENTS} AND e.pool_id = $1 AND e.position > $2 AND e.position <= $3
  ORDER BY e.position LIMIT ${EXPORT_BATCH_SIZE}`;

const sortKey = z.int32();

export async function listLedger(
  context: Context,
  poolId: string,
  userId: string,
  cursor?: string,
) {
  const before = readCursor(cursor, sortKey) ?? AFTER_ALL_POSITIONS;
  return pageReply(await readPageAsMember(context, LEDGER_PAGE, [poolId, userId, before]));
}

/**
 * Oldest first. The ledger is only ever added to, so batches up to a fixed position need no
 * transaction, and a slow download holds no connection.
 */
export async function* entriesUpTo(db: Queryable, poolId: string, lastPosition: number) {
  let batch: LedgerEntry[] = [];
  do {
    const after = batch.at(-1)?.position ?? 0;
    batch = await db.rows<LedgerEntry>(EXPORT_BATCH, [poolId, after, lastPosition]);
    yield* batch;
  } while (batch.length === EXPORT_BATCH_SIZE);
}
