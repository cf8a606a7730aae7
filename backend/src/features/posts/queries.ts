import type { Context } from "../../shared/context";
import { isoInstant, objectOf } from "../../shared/database/json";
import { pageReply, readCursor, serialKey } from "../../shared/database/paging";
import { pageForMember, readPageAsMember } from "../poolAccess/read";

export const POST = objectOf(`
  id, pool_id AS "poolId", author_id AS "authorId", body, ${isoInstant("created_at")} AS "createdAt",
  (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName"`);

const THREAD_PAGE = pageForMember(`
  SELECT position AS sort_key, ${POST} AS item
  FROM posts WHERE pool_id = p.id AND position < $3 ORDER BY position DESC`);

export async function listPosts(context: Context, poolId: string, userId: string, cursor?: string) {
  const before = readCursor(cursor, serialKey) ?? Number.MAX_SAFE_INTEGER;
  const page = await readPageAsMember(context, THREAD_PAGE, [poolId, userId, before]);
  return pageReply(page, { can: { moderate: page.organizerId === userId } });
}
