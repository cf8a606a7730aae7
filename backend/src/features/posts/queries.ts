import type { Post } from "@rainpot/contract";
import type { Context } from "../../shared/context";
import { isoInstant, listOf } from "../../shared/database/json";
import { PAGE_SIZE, readCursor, serialKey, toPage } from "../../shared/database/paging";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { readAsMember } from "../poolAccess/read";

interface Thread {
  organizerId: string;
  posts: (Post & { position: number })[];
}

const POSTS = `
  SELECT position, id, pool_id AS "poolId", author_id AS "authorId", body,
         ${isoInstant("created_at")} AS "createdAt",
         (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName"
  FROM posts WHERE pool_id = p.id AND position < $3
  ORDER BY position DESC LIMIT ${PAGE_SIZE + 1}`;

const THREAD_PAGE = `
  SELECT m.pool_id, p.next_due_at, p.organizer_id, ${listOf(POSTS)} AS posts FROM ${POOL_OF_MEMBER}`;

export async function listPosts(context: Context, poolId: string, userId: string, cursor?: string) {
  const before = readCursor(cursor, serialKey) ?? Number.MAX_SAFE_INTEGER;
  const thread = await readAsMember<Thread>(context, THREAD_PAGE, [poolId, userId, before]);
  const { items, nextCursor } = toPage(thread.posts, ({ position }) => position);
  return {
    items: items.map(({ position, ...shown }) => shown),
    nextCursor,
    can: { moderate: thread.organizerId === userId },
  };
}
