import type { task } from "@rainpot/contract";
import { decisionDeadline, payBy, type PaymentCalendar } from "@rainpot/rules";
import { pick, sortBy } from "es-toolkit";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import { UNREAD_COUNT } from "../activity/queries";
import { readCaughtUp, type PoolStamp } from "../poolAccess/read";

// Each of these gives (kind, pool_id, claim_id, amount) for user $1 at instant $2.

const VOTES = `
  SELECT 'vote', c.pool_id, c.id, c.amount_requested
  FROM jury_seats seat JOIN claims c ON c.id = seat.claim_id
  WHERE seat.juror_id = $1 AND seat.decision IS NULL AND seat.recused_at IS NULL
    AND ${unindexed("c.status")} = 'in_review'`;

const DECISIONS = `
  SELECT 'decide', c.pool_id, c.id, c.amount_requested
  FROM pools p JOIN claims c ON c.pool_id = p.id
  WHERE p.organizer_id = $1 AND ${unindexed("c.status")} = 'escalated'`;

const QUESTIONS = `
  SELECT 'answer', c.pool_id, c.id, NULL
  FROM claims c
  WHERE c.claimant_id = $1 AND c.decided_at IS NULL
    AND EXISTS (SELECT FROM claim_questions WHERE claim_id = c.id AND answered_at IS NULL)`;

const PAYMENTS = `
  SELECT CASE WHEN m.payment_status = 'failed' THEN 'retry_payment'
              WHEN m.premium_paid = 0 AND unpaid.carried_over THEN 'renew'
              ELSE 'pay' END,
         p.id, NULL, unpaid.amount
  FROM (SELECT pool_id, sum(amount_due) AS amount, count(carried_from_id) > 0 AS carried_over
        FROM items WHERE owner_id = $1 AND amount_due > 0 AND charge_id IS NULL
        GROUP BY pool_id) unpaid
  JOIN memberships m ON m.pool_id = unpaid.pool_id AND m.user_id = $1
  JOIN pools p ON p.id = m.pool_id AND p.status IN ('forming', 'active')`;

const TRANSFERS = `
  SELECT 'retry_transfer', pool_id, NULL, sum(amount)
  FROM transfers WHERE user_id = $1 AND ${unindexed("status")} = 'failed' GROUP BY pool_id`;

// Not a task yet: a deadline that has passed unnoticed may turn out to bring one.
const OVERDUE_POOLS = `
  SELECT NULL, p.id, NULL, NULL
  FROM memberships m JOIN pools p ON p.id = m.pool_id
  WHERE m.user_id = $1 AND p.next_due_at <= $2`;

const ATTENTION = `
  WITH tasks (kind, pool_id, claim_id, amount) AS (
    ${[VOTES, DECISIONS, QUESTIONS, PAYMENTS, TRANSFERS, OVERDUE_POOLS].join(" UNION ALL ")})
  SELECT unread.count AS unread_count, tasks.*, p.name AS pool_name, p.currency, p.next_due_at,
         p.status, p.forming_deadline, p.earliest_start_at, p.start_at, c.vote_deadline,
         c.escalated_at, (SELECT name FROM items WHERE id = c.item_id) AS item_name,
         (SELECT premium_paid FROM memberships WHERE pool_id = p.id AND user_id = $1)
  FROM (${UNREAD_COUNT}) unread
  LEFT JOIN (tasks JOIN pools p ON p.id = tasks.pool_id) ON true
  LEFT JOIN claims c ON c.id = tasks.claim_id
  ORDER BY p.name`;

interface TaskRow extends Omit<z.output<typeof task>, "dueAt">, PaymentCalendar {
  voteDeadline: Date | null;
  escalatedAt: Date | null;
  premiumPaid: number | null;
}

type Row = PoolStamp & { unreadCount: number } & (TaskRow | { kind: null });

function deadlineOf(row: TaskRow, now: Date) {
  if (row.escalatedAt) return decisionDeadline(row.escalatedAt);
  if (row.claimId) return row.voteDeadline;
  const mayLapse = row.kind !== "retry_transfer" && row.premiumPaid === 0;
  return mayLapse ? payBy(row, now) : null;
}

export async function getAttention(context: Context, userId: string) {
  const now = context.clock.now();
  const rows = await readCaughtUp(context, () => context.db.rows<Row>(ATTENTION, [userId, now]));
  const tasks = rows
    .filter((row) => row.kind !== null)
    .map((row) => ({
      ...pick(row, ["kind", "poolId", "poolName", "currency", "claimId", "itemName", "amount"]),
      dueAt: deadlineOf(row, now),
    }));
  return {
    unreadCount: rows[0]?.unreadCount ?? 0,
    votesWaiting: tasks.filter(({ kind }) => kind === "vote").length,
    tasks: sortBy(tasks, [({ dueAt }) => dueAt?.getTime() ?? Infinity]),
  };
}
