import {
  id,
  MAX_UNREAD_COUNT,
  type ActivityEntry,
  type Language,
  type SentenceParts,
} from "@rainpot/contract";
import { isoInstant, objectOf } from "../../shared/database/json";
import {
  jsonPageOf,
  PAGE_SIZE,
  pageReply,
  readCursor,
  type JsonPage,
} from "../../shared/database/paging";
import type { Queryable } from "../../shared/database/queries";

/**
 * The newest entries of user $1 whose sort key is `inRange`. Each source is cut short along its own
 * index before they are merged, so the cost does not grow with a pool's size or history.
 */
function newestEntries(inRange: string, limit: number) {
  const newestFirst = `ORDER BY created_at DESC, position DESC LIMIT ${limit}`;
  return `
    SELECT shared.* FROM memberships m, LATERAL (
      SELECT * FROM activity
      WHERE pool_id = m.pool_id AND recipient_id IS NULL AND hidden_from_id IS DISTINCT FROM $1
        AND created_at >= m.joined_at AND ${inRange}
      ${newestFirst}) shared
    WHERE m.user_id = $1
    UNION ALL (SELECT * FROM activity WHERE recipient_id = $1 AND ${inRange} ${newestFirst})
    ${newestFirst}`;
}

const IS_UNREAD = `actor_id IS DISTINCT FROM $1 AND (created_at, position) > (
  SELECT coalesce(max(created_at), '-infinity'), coalesce(max(position), 0)
  FROM activity_marks WHERE user_id = $1)`;

const IS_BEFORE_CURSOR = `(created_at, position) < (
  SELECT created_at, position FROM activity WHERE id = $2
  UNION ALL SELECT 'infinity', 0 WHERE $2 IS NULL)`;

const ENTRY_COLUMNS = `
  a.id, a.type, a.pool_id AS "poolId", a.params, a.path,
  ${isoInstant("a.created_at")} AS "createdAt", p.name AS "poolName", p.currency,
  (SELECT display_name FROM users WHERE id = a.actor_id) AS "actorName",
  (SELECT display_name FROM users WHERE id = a.member_id) AS "memberName",
  (SELECT name FROM items WHERE id = a.item_id) AS "itemName"`;

const FEED = `
  SELECT a.id AS sort_key, ${objectOf(`${ENTRY_COLUMNS}, a.unread`)} AS item
  FROM (SELECT *, ${IS_UNREAD} AS unread
        FROM (${newestEntries(IS_BEFORE_CURSOR, PAGE_SIZE + 1)}) page) a
  JOIN pools p ON p.id = a.pool_id
  ORDER BY a.created_at DESC, a.position DESC`;

const FEED_PAGE = jsonPageOf(FEED);

/** A subquery for the unread count of user $1. */
export const UNREAD_COUNT = `SELECT count(*) FROM (${newestEntries(IS_UNREAD, MAX_UNREAD_COUNT)}) a`;

export async function listActivity(db: Queryable, userId: string, cursor?: string) {
  return pageReply(await db.one<JsonPage>(FEED_PAGE, [userId, readCursor(cursor, id)]));
}

interface EntryToMail extends SentenceParts, Pick<ActivityEntry, "type" | "path"> {
  email: string;
  language: Language;
  timeZone: string;
  optionalMail: boolean;
}

export const findEntryToMail = (db: Queryable, activityId: string, userId: string) =>
  db.first<EntryToMail>(
    `SELECT ${ENTRY_COLUMNS}, p.time_zone, u.email, u.language, u.optional_mail
     FROM activity a JOIN pools p ON p.id = a.pool_id, users u
     WHERE a.id = $1 AND u.id = $2 AND u.deleted_at IS NULL`,
    [activityId, userId],
  );
