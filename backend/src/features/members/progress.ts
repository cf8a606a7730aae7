import type { MemberStage } from "@rainpot/contract";
import { nextReminderAt, payBy } from "@rainpot/rules";
import { millisecondsInDay } from "date-fns/constants";
import type { Context } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import type { PoolRow } from "../poolAccess/poolRow";
import { readPoolAsOrganizer } from "../poolAccess/read";
import { MEMBER_STAGE } from "./queries";

interface Headcount {
  stages: Partial<Record<MemberStage, number>>;
  unpaidIds: string[];
  invited: number;
  invitedNotReminded: number;
  lastRemindedAt: Date | null;
}

const HEADCOUNT = `
  WITH members AS (
    SELECT m.user_id, ${MEMBER_STAGE} AS stage FROM memberships m WHERE m.pool_id = $1
  ), invitees AS (
    SELECT reminded FROM invites WHERE pool_id = $1 AND email IS NOT NULL AND $3
  )
  SELECT
    (SELECT json_object_agg(stage, count)
     FROM (SELECT stage, count(*) FROM members GROUP BY stage) counted) AS stages,
    ARRAY(SELECT user_id FROM members
          WHERE stage IN ('joined', 'failed') AND user_id <> $2) AS unpaid_ids,
    (SELECT count(*) FROM invitees) AS invited,
    (SELECT count(*) FROM invitees WHERE NOT reminded) AS invited_not_reminded,
    (SELECT sent_at FROM payment_reminders WHERE pool_id = $1) AS last_reminded_at`;

export const countHeads = (db: Queryable, pool: PoolRow) =>
  db.one<Headcount>(HEADCOUNT, [pool.id, pool.organizerId, pool.status === "forming"]);

export async function getProgress(context: Context, poolId: string, userId: string) {
  const pool = await readPoolAsOrganizer(context, poolId, userId);
  const { stages, invited, ...heads } = await countHeads(context.db, pool);
  const now = context.clock.now();
  const deadline = payBy(pool, now);
  return {
    counts: { invited, joined: 0, pending: 0, failed: 0, paid: 0, refunded: 0, ...stages },
    membersNeeded: pool.status === "forming" ? Math.max(0, pool.minMembers - pool.paidMembers) : 0,
    payBy: deadline,
    daysLeft: deadline && Math.ceil((deadline.getTime() - now.getTime()) / millisecondsInDay),
    remindable: deadline ? heads.unpaidIds.length + heads.invitedNotReminded : 0,
    nextReminderAt: nextReminderAt(heads.lastRemindedAt, now),
  };
}
