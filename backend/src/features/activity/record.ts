import { randomUUID } from "node:crypto";
import { eventTable, type ActivityParams, type ActivityType } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { enqueue } from "../../shared/jobs/job";
import { publish } from "../realtime/publish";
import { mailActivity, mailWholePools } from "./jobs";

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

const STORE_NEWS = `
  INSERT INTO activity (id, recipient_id, type, pool_id, hidden_from_id, actor_id, member_id,
                        item_id, params, path, created_at)
  SELECT unnest(ids), unnest("to"), type, "poolId", "except", "actorId", "memberId",
         "itemId", params, path, "createdAt"
  FROM json_to_recordset($1) AS news (
    ids uuid[], "to" uuid[], type text, "poolId" uuid, "except" uuid, "actorId" uuid,
    "memberId" uuid, "itemId" uuid, params jsonb, path text, "createdAt" timestamptz)`;

const storeNews = (db: Queryable, news: object[]) => db.run(STORE_NEWS, [JSON.stringify(news)]);

/** Adds news to people's feeds, and queues its mail, if the transaction commits. */
export function recordActivity<Type extends ActivityType>(tx: Transaction, news: News<Type>) {
  const { poolId, type, actorId, memberId, itemId, to, except }: NewsDetails<Type> = news;
  const { params = {} as ActivityParams[Type] }: NewsDetails<Type> = news;
  const event = eventTable[type];
  const entries = (to ?? [null]).map((userId) => ({ activityId: randomUUID(), userId }));
  tx.collect(storeNews, {
    ids: entries.map((entry) => entry.activityId),
    to,
    type,
    poolId,
    except,
    actorId,
    memberId,
    itemId,
    params,
    path: event.path(Object.assign({ poolId }, params)),
    createdAt: tx.now.toISOString(),
  });
  for (const { activityId, userId } of event.mail ? entries : []) {
    if (userId) enqueue(tx, mailActivity, { activityId, userId });
    else tx.collect(mailWholePools, { activityId, poolId, actorId, except });
  }
  publish(tx, { type: "activity.created", poolId }, to);
}
