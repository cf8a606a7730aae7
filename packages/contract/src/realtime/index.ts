import type { PoolStatus } from "@rainpot/rules/lifecycle";
import type { Post } from "../posts";

export const SOCKET_PATH = "/ws";

/** The close code for a token that has expired or was revoked. Reconnect with a fresh one. */
export const CLOSE_TOKEN_ENDED = 4401;

/** One message on the socket. Events are not replayed: after a gap, read the data again. */
export type SocketEvent = { poolId: string } & (
  | { type: "post.created"; postId: string; post: Post }
  | { type: "post.deleted"; postId: string }
  | { type: "claim.vote_count"; claimId: string; voteCount: number; jurorCount: number }
  | { type: "claim.changed"; claimId: string }
  | { type: "pool.status"; status: PoolStatus }
  | { type: "pool.changed" }
  | { type: "member.joined" | "member.left"; userId: string }
  | { type: "payment.changed" }
  | { type: "activity.created" }
);
