import type { post } from "@rainpot/contract";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { PAGE_SIZE, readCursor, serialKey, toPage } from "../../shared/database/paging";
import { Refusal } from "../../shared/refusal";
import { readCaughtUp, type PoolStamp } from "../poolAccess/read";

type PostRow = z.output<typeof post> & { position: number };
type ThreadRow = PoolStamp & { organizerId: string } & (PostRow | { id: null });

// A member of a pool without posts gets one row with no post in it; an outsider gets no row.
const THREAD_PAGE = `
  SELECT m.pool_id, p.next_due_at, p.organizer_id, post.*
  FROM memberships m JOIN pools p ON p.id = m.pool_id
  LEFT JOIN LATERAL (
    SELECT id, position, author_id, body, created_at,
           (SELECT display_name FROM users WHERE users.id = author_id) AS author_name
    FROM posts WHERE pool_id = m.pool_id AND position < $3
    ORDER BY position DESC LIMIT ${PAGE_SIZE + 1}) post ON true
  WHERE m.pool_id = $1 AND m.user_id = $2
  ORDER BY post.position DESC`;

export async function listPosts(context: Context, poolId: string, userId: string, cursor?: string) {
  const before = readCursor(cursor, serialKey) ?? Number.MAX_SAFE_INTEGER;
  const rows = await readCaughtUp(context, () =>
    context.db.rows<ThreadRow>(THREAD_PAGE, [poolId, userId, before]),
  );
  const [pool] = rows;
  if (!pool) throw new Refusal("access_denied");
  const posts = rows.filter((row) => row.id !== null);
  const { items, nextCursor } = toPage(posts, ({ position }) => position);
  return {
    items: items.map(({ nextDueAt, organizerId, position, ...shown }) => shown),
    nextCursor,
    can: { moderate: pool.organizerId === userId },
  };
}
