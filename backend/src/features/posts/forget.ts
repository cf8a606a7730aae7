import type { Transaction } from "../../shared/context";
import { publish } from "../realtime/publish";

export async function forgetPosts(tx: Transaction, userId: string) {
  const removed = await tx.rows<{ poolId: string; postId: string }>(
    "DELETE FROM posts WHERE author_id = $1 RETURNING pool_id, id AS post_id",
    [userId],
  );
  for (const post of removed) publish(tx, { type: "post.deleted", ...post });
}
