import { hash, randomBytes } from "node:crypto";
import type { Caller } from "../../shared/accessTokens";
import type { Transaction } from "../../shared/context";
import { keyedHash } from "../../shared/keys";
import { endSockets } from "../realtime/publish";

export const SESSION_IDLE_DAYS = 180;
const REUSE_GRACE_SECONDS = 10;

export interface TokenPair {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

const hashOf = (refreshToken: string) => hash("sha256", refreshToken, "buffer");

const pairOf = (tx: Transaction, caller: Caller, refreshToken: string): TokenPair => ({
  userId: caller.userId,
  accessToken: tx.context.accessTokens.issue(caller),
  refreshToken,
});

export async function startSession(tx: Transaction, userId: string) {
  const refreshToken = randomBytes(32).toString("base64url");
  const { sessionId } = await tx.one<{ sessionId: string }>(
    `WITH session AS (
       INSERT INTO sessions (user_id, expires_at)
       VALUES ($1, now() + make_interval(days => $2)) RETURNING id)
     INSERT INTO refresh_tokens (token_hash, session_id) SELECT $3, id FROM session
     RETURNING session_id`,
    [userId, SESSION_IDLE_DAYS, hashOf(refreshToken)],
  );
  return pairOf(tx, { userId, sessionId }, refreshToken);
}

// Each token is derived from the one before, so two tabs that refresh at once get the same one.
async function newestTokenAfter(
  tx: Transaction,
  sessionId: string,
  token: string,
): Promise<string> {
  const next = keyedHash(tx.context.settings.secret, "refresh token", token).toString("base64url");
  const { isReplaced } = await tx.one<{ isReplaced: boolean }>(
    `INSERT INTO refresh_tokens (token_hash, session_id) VALUES ($1, $2)
     ON CONFLICT (token_hash) DO UPDATE SET session_id = $2
     RETURNING replaced_at IS NOT NULL AS is_replaced`,
    [hashOf(next), sessionId],
  );
  return isReplaced ? newestTokenAfter(tx, sessionId, next) : next;
}

/** Gives nothing for a token that is of no use. One that was replaced a while ago was copied. */
export async function renewSession(tx: Transaction, refreshToken: string) {
  const caller = await tx.first<Caller>(
    `UPDATE sessions s SET expires_at = now() + make_interval(days => $2)
     FROM refresh_tokens t
     WHERE t.token_hash = $1 AND s.id = t.session_id AND s.ended_at IS NULL AND s.expires_at > now()
     RETURNING s.id AS session_id, s.user_id`,
    [hashOf(refreshToken), SESSION_IDLE_DAYS],
  );
  if (!caller) return undefined;

  const { wasCopied } = await tx.one<{ wasCopied: boolean }>(
    `UPDATE refresh_tokens SET replaced_at = coalesce(replaced_at, now()) WHERE token_hash = $1
     RETURNING replaced_at < now() - make_interval(secs => $2) AS was_copied`,
    [hashOf(refreshToken), REUSE_GRACE_SECONDS],
  );
  if (wasCopied) {
    await endSession(tx, refreshToken);
    return undefined;
  }
  return pairOf(tx, caller, await newestTokenAfter(tx, caller.sessionId, refreshToken));
}

export async function endSession(tx: Transaction, refreshToken: string) {
  await tx.run(
    `UPDATE sessions s SET ended_at = now() FROM refresh_tokens t
     WHERE t.token_hash = $1 AND s.id = t.session_id AND s.ended_at IS NULL`,
    [hashOf(refreshToken)],
  );
  tx.onCommit(tx.context.accessTokens.recheck);
}

export async function endSessionsOf(tx: Transaction, userId: string, keptSessionId?: string) {
  await tx.run(
    `UPDATE sessions SET ended_at = now()
     WHERE user_id = $1 AND ended_at IS NULL AND id IS DISTINCT FROM $2`,
    [userId, keptSessionId],
  );
  tx.onCommit(tx.context.accessTokens.recheck);
  endSockets(tx, userId);
}
