import { id, timestamp, type statementEntry, type statementTotals } from "@rainpot/contract";
import { z } from "zod";
import { PAGE_SIZE, readCursor, toPage } from "../../shared/database/paging";
import type { Queryable } from "../../shared/database/queries";
import { listFailedTransfers } from "../transfers/queries";
import { ENTRY_COLUMNS, ENTRY_JOINS, FLOW_SUMS } from "./entrySql";

type Totals = z.output<typeof statementTotals>;

const PAGE = `
  SELECT ${ENTRY_COLUMNS}, e.pool_id, p.name AS pool_name, p.currency, p.time_zone,
         -e.fund_change AS amount
  FROM ledger_entries e JOIN pools p ON p.id = e.pool_id ${ENTRY_JOINS}
  WHERE e.user_id = $1 AND e.kind <> 'arrival'
    AND (e.created_at, e.pool_id, e.position) < ($2, $3, $4)
  ORDER BY e.created_at DESC, e.pool_id DESC, e.position DESC
  LIMIT ${PAGE_SIZE + 1}`;

const SUMS_BY_CURRENCY = `
  SELECT p.currency, ${FLOW_SUMS}
  FROM ledger_entries e JOIN pools p ON p.id = e.pool_id
  WHERE e.user_id = $1 AND e.kind <> 'arrival'
  GROUP BY p.currency ORDER BY p.currency`;

const sortKey = z.tuple([timestamp, id, z.int32()]);

/** Includes pools that the person has left: the money was theirs all the same. */
export async function listStatement(db: Queryable, userId: string, cursor?: string) {
  const before = readCursor(cursor, sortKey) ?? ["infinity", null, null];
  const rows = await db.rows<z.input<typeof statementEntry>>(PAGE, [userId, ...before]);
  return toPage(rows, (row) => [row.createdAt, row.poolId, row.position]);
}

export async function getStatementTotals(db: Queryable, userId: string): Promise<Totals> {
  const [currencies, failedTransfers] = await Promise.all([
    db.rows<Totals["currencies"][number]>(SUMS_BY_CURRENCY, [userId]),
    listFailedTransfers(db, userId),
  ]);
  return { currencies, failedTransfers };
}
