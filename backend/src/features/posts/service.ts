import type { Post } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { lockPoolAsMember } from "../poolAccess/lock";
import { publish } from "../realtime/publish";
import { POST } from "./queries";

export async function createPost(tx: Transaction, poolId: string, userId: string, body: string) {
  await lockPoolAsMember(tx, poolId, userId);
  const { post } = await tx.one<{ post: Post }>(
    `INSERT INTO posts (pool_id, author_id, body, created_at) VALUES ($1, $2, $3, $4)
     RETURNING ${POST} AS post`,
    [poolId, userId, body, tx.now],
  );
  // The event carries the post, or each one would bring a request from every open app.
  publish(tx, { type: "post.created", poolId: post.poolId, postId: post.id, post });
  return post;
}

export async function deletePost(tx: Transaction, postId: string, userId: string) {
  const found = await tx.first<{ id: string; poolId: string; authorId: string }>(
    "SELECT id, pool_id, author_id FROM posts WHERE id = $1",
    [postId],
  );
  if (!found) throw new Refusal("access_denied");
  const pool = await lockPoolAsMember(tx, found.poolId, userId);
  if (userId !== found.authorId && userId !== pool.organizerId) throw new Refusal("organizer_only");
  await tx.run("DELETE FROM posts WHERE id = $1", [found.id]);
  publish(tx, { type: "post.deleted", poolId: pool.id, postId: found.id });
  if (userId !== found.authorId) {
    recordActivity(tx, {
      type: "post_removed",
      poolId: pool.id,
      actorId: userId,
      to: [found.authorId],
    });
  }
}
