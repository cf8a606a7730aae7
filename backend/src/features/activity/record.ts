import { eventTable, type ActivityParams, type ActivityType } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { MAILING_PRIORITY } from "../../shared/jobs/job";
import { publish } from "../realtime/publish";
import { mailActivity } from "./jobs";

interface NewsDetails<Type extends ActivityType> {
  type: Type;
  poolId: string;
  params?: ActivityParams[Type];
  actorId?: string;
  memberId?: string;
  itemId?: string;
  /** Without it, the news is for the whole pool. */
  to?: string[];
  /** A member who is told in other words. */
  except?: string;
}

type News<Type extends ActivityType> = NewsDetails<Type> &
  (keyof ActivityParams[Type] extends never ? unknown : { params: ActivityParams[Type] });

// Given a join to users, PostgreSQL would read them all, as it cannot tell how few entries there are.
const STORE_AND_QUEUE_MAIL = `
  WITH entries AS (
    SELECT gen_random_uuid() AS id, "recipientId", news.*
    FROM json_to_recordset($1) AS news (
      type text, "poolId" uuid, "to" uuid[], "except" uuid, "actorId" uuid, "memberId" uuid,
      "itemId" uuid, params jsonb, path text, "createdAt" timestamptz, policy text
    ), unnest("to") AS "recipientId"
  ), stored AS (
    INSERT INTO activity (id, type, pool_id, recipient_id, hidden_from_id, actor_id, member_id,
                          item_id, params, path, created_at)
    SELECT id, type, "poolId", "recipientId", "except", "actorId", "memberId",
           "itemId", params, path, "createdAt"
    FROM entries
  ), mails AS (
    SELECT id, policy, "recipientId" AS user_id FROM entries WHERE policy IS NOT NULL
    UNION ALL
    SELECT e.id, e.policy, m.user_id
    FROM entries e JOIN memberships m ON m.pool_id = e."poolId"
    WHERE e.policy IS NOT NULL AND e."recipientId" IS NULL
      AND m.user_id IS DISTINCT FROM e."actorId" AND m.user_id IS DISTINCT FROM e."except"
  ), jobs AS (
    SELECT array_agg(json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
      'identifier', '${mailActivity.name}', 'priority', ${MAILING_PRIORITY},
      'payload', json_build_object('activityId', id, 'userId', user_id)))) AS specs
    FROM mails
    WHERE policy = 'always' OR (SELECT optional_mail FROM users WHERE users.id = user_id)
    HAVING count(*) > 0
  )
  SELECT FROM jobs, graphile_worker.add_jobs(jobs.specs)`;

const storeEntries = (db: Queryable, entries: object[]) =>
  db.run(STORE_AND_QUEUE_MAIL, [JSON.stringify(entries)]);

/** Adds news to people's feeds, and queues its mail, if the transaction commits. */
export function recordActivity<Type extends ActivityType>(tx: Transaction, news: News<Type>) {
  const { to, params = {} as ActivityParams[Type], ...details }: NewsDetails<Type> = news;
  const { poolId, type } = details;
  tx.collect(storeEntries, {
    to: to ?? [null],
    params,
    path: eventTable[type].path(Object.assign({ poolId }, params)),
    policy: eventTable[type].mail?.policy,
    createdAt: tx.now,
    ...details,
  });
  publish(tx, { type: "activity.created", poolId }, to);
}
