import type { books } from "@rainpot/contract";
import { calendarDay, isFinished } from "@rainpot/rules";
import { omit } from "es-toolkit";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { readAsMember } from "../poolAccess/read";
import { FLOW_SUMS } from "./entrySql";

export type PoolBooks = z.output<typeof books>;

interface FundChange {
  at: Date | string;
  amount: number;
}

type BooksRow = Omit<PoolBooks, "history"> & { changes: FundChange[] };

// Every zone's midnight is on a quarter of an hour. Days are made from those afterwards, because
// PostgreSQL may not know the pool's zone by the same name.
const BOOKS = `
  SELECT p.id AS pool_id, p.next_due_at, p.name AS pool_name, p.status, p.currency, p.time_zone,
         p.start_at, p.end_at, p.fund_balance, p.reserved, ledger.*, owed.*,
         (SELECT coalesce(sum(full_payout - payout), 0) FROM claims
          WHERE pool_id = p.id AND payout < full_payout) AS shortfall,
         (SELECT coalesce(json_agg(quarters ORDER BY at), '[]') FROM (
            SELECT date_bin('15 minutes', created_at, 'epoch') AS at, sum(fund_change) AS amount
            FROM ledger_entries WHERE pool_id = p.id AND kind <> 'arrival' GROUP BY 1
          ) quarters) AS changes
  FROM ${POOL_OF_MEMBER},
  LATERAL (
    SELECT coalesce(max(e.position), 0) AS last_position, ${FLOW_SUMS}
    FROM ledger_entries e WHERE e.pool_id = p.id
  ) ledger,
  LATERAL (
    SELECT coalesce(sum(amount) FILTER (WHERE status = 'pending'), 0) AS pending_transfers,
           coalesce(sum(amount) FILTER (WHERE status = 'failed'), 0) AS failed_transfers
    FROM transfers WHERE pool_id = p.id AND status <> 'paid'
  ) owed`;

export async function getBooks(
  context: Context,
  poolId: string,
  userId: string,
): Promise<PoolBooks> {
  const { changes, ...row } = await readAsMember<BooksRow>(context, BOOKS, [poolId, userId]);
  if (!isFinished(row.status)) changes.push({ at: context.clock.now(), amount: 0 });
  return { ...omit(row, ["poolId", "nextDueAt"]), history: dailyBalances(changes, row.timeZone) };
}

function dailyBalances(changes: FundChange[], timeZone: string) {
  const balances = new Map<string, number>();
  let fund = 0;
  for (const { at, amount } of changes) {
    fund += amount;
    balances.set(calendarDay(new Date(at), timeZone), fund);
  }
  return Array.from(balances, ([day, balance]) => ({ day, balance }));
}
