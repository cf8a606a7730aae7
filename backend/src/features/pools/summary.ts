import type { poolSummary } from "@rainpot/contract";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { readAsMember } from "../poolAccess/read";

const SUMMARY = `
  SELECT m.pool_id, p.next_due_at, p.name AS pool_name, p.currency, p.time_zone, p.status,
    p.finished_at, paid.premiums, p.paid_out AS payouts, paid.premiums - p.paid_out AS surplus,
    m.premium_paid,
    CASE WHEN p.finished_at IS NOT NULL THEN coalesce(m.refund_amount, 0) END AS refund,
    (SELECT t.status FROM transfers t
     WHERE t.user_id = m.user_id AND t.pool_id = p.id
       AND t.kind <> 'payout' AND t.created_at >= p.finished_at
     ORDER BY t.status = 'paid' LIMIT 1) AS refund_status
  FROM ${POOL_OF_MEMBER},
  LATERAL (SELECT sum(premium_paid) AS premiums FROM memberships WHERE pool_id = p.id) paid`;

export async function getPoolSummary(context: Context, poolId: string, userId: string) {
  const row = await readAsMember<z.output<typeof poolSummary>>(context, SUMMARY, [poolId, userId]);
  const { nextDueAt, ...summary } = row;
  return summary;
}
