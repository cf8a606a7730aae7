import { id, timestamp, type transfer } from "@rainpot/contract";
import { z } from "zod";
import { PAGE_SIZE, readCursor, toPage } from "../../shared/database/paging";
import { unindexed } from "../../shared/database/plans";
import type { Queryable } from "../../shared/database/queries";
import { Refusal } from "../../shared/refusal";

type Transfer = z.output<typeof transfer>;

const OWN_TRANSFERS = `
  SELECT t.id, t.pool_id, p.name AS pool_name, t.kind, t.claim_id, t.amount, p.currency, t.status,
         t.created_at, t.paid_at
  FROM transfers t JOIN pools p ON p.id = t.pool_id
  WHERE t.user_id = $1`;

const sortKey = z.tuple([timestamp, id]);

export async function listTransfers(db: Queryable, userId: string, cursor?: string) {
  const after = readCursor(cursor, sortKey) ?? ["infinity", null];
  const rows = await db.rows<Transfer>(
    `${OWN_TRANSFERS} AND (t.created_at, t.id) < ($2, $3)
     ORDER BY t.created_at DESC, t.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, ...after],
  );
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

export const listFailedTransfers = (db: Queryable, userId: string) =>
  db.rows<Transfer>(
    `${OWN_TRANSFERS} AND ${unindexed("t.status")} = 'failed' ORDER BY t.created_at`,
    [userId],
  );

export async function getTransfer(db: Queryable, userId: string, transferId: string) {
  const found = await db.first<Transfer>(`${OWN_TRANSFERS} AND t.id = $2`, [userId, transferId]);
  if (!found) throw new Refusal("access_denied");
  return found;
}
