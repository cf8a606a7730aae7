import { daysBefore } from "@rainpot/rules";
import type { Queryable } from "../../shared/database/queries";

const STUCK_AFTER_DAYS = 7;

export interface Finding {
  check: string;
  poolId: string;
  detail: string;
}

const sumOf = (column: string, table: string, condition = "true") =>
  `(SELECT coalesce(sum(${column}), 0) FROM ${table} WHERE pool_id = p.id AND ${condition})`;

const booked = (condition: string) => sumOf("amount", "ledger_entries", condition);

const balanceOf = (account: string) =>
  `${booked(`to_account = '${account}'`)} - ${booked(`from_account = '${account}'`)}`;

const IS_FINISHED = "p.status IN ('closed', 'cancelled')";

/** Each row is a check, the figure on record, and what it should be (null where it does not apply). */
const WRONG_TOTALS = `
  SELECT figure.name, p.id, format('is %s, but should be %s', recorded, expected)
  FROM pools p, LATERAL (VALUES
    ('fund balance', p.fund_balance, ${balanceOf("fund")}),
    ('paid out', p.paid_out, ${booked("kind = 'payout'")}),
    ('payouts on claims', ${sumOf("payout", "claims")}, ${booked("kind = 'payout'")}),
    ('money owed', ${sumOf("amount", "transfers", "status <> 'paid'")}, ${balanceOf("in_flight")}),
    ('premiums paid', ${sumOf("premium_paid", "memberships")},
      CASE WHEN p.status <> 'cancelled'
        THEN ${booked("kind = 'premium'")} - ${booked("kind = 'refund'")} END),
    ('reserve', p.reserved,
      ${sumOf("amount_requested", "claims", "status IN ('in_review', 'escalated')")}),
    ('paid members', p.paid_members,
      CASE WHEN NOT ${IS_FINISHED} THEN ${sumOf("1", "memberships", "payment_status = 'paid'")} END),
    ('fund of a finished pool', p.fund_balance, CASE WHEN ${IS_FINISHED} THEN 0 END)
  ) AS figure (name, recorded, expected)
  WHERE recorded <> expected`;

const UNBALANCED_ENTRIES = `
  SELECT 'running balance', pool_id,
         format('entry %s shows %s, but should show %s', position, fund_balance, expected)
  FROM (
    SELECT *, sum(amount * ((to_account = 'fund')::int - (from_account = 'fund')::int))
                OVER (PARTITION BY pool_id ORDER BY position) AS expected
    FROM ledger_entries
  ) AS entry
  WHERE fund_balance <> expected`;

const MISBOOKED_CHARGES = `
  SELECT 'booked charges', c.pool_id,
         format('charge %s of %s is %s, but %s is booked', c.id, c.amount, c.status, coalesce(e.amount, 0))
  FROM charges c LEFT JOIN ledger_entries e ON e.charge_id = c.id
  WHERE e.amount IS DISTINCT FROM CASE WHEN c.status = 'paid' THEN c.amount END`;

const STUCK = `
  SELECT 'stuck ' || kind, pool_id,
         format('%s %s of %s, from %s, is still %s', kind, id, amount, created_at::date, status)
  FROM (
    SELECT 'transfer' AS kind, id, pool_id, amount, status, created_at FROM transfers WHERE status <> 'paid'
    UNION ALL
    SELECT 'charge', id, pool_id, amount, status, created_at FROM charges WHERE status = 'pending'
  ) AS unfinished
  WHERE created_at < $1`;

/** Whatever is wrong with the books, in minor units. As one statement, it sees one moment. */
export const auditBooks = (db: Queryable, now: Date) =>
  db.rows<Finding>(
    `SELECT * FROM (${[WRONG_TOTALS, UNBALANCED_ENTRIES, MISBOOKED_CHARGES, STUCK].join(" UNION ALL ")})
       AS finding ("check", pool_id, detail)
     ORDER BY pool_id, "check"`,
    [daysBefore(now, STUCK_AFTER_DAYS)],
  );
