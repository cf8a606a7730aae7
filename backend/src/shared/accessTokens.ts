import { ACCESS_TOKEN_MINUTES } from "@rainpot/contract";
import { attempt } from "es-toolkit";
import { createSigner, createVerifier } from "fast-jwt";
import type { Queryable } from "./database/queries";
import { keyedHash } from "./keys";
import { Refusal } from "./refusal";

const RECHECK_AFTER_MS = 1000;

export interface Caller {
  userId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

// Twice a token's life, which allows for clocks that differ between machines.
async function recentlyEndedSessions(db: Queryable) {
  const sessions = await db.rows<{ id: string }>(
    "SELECT id FROM sessions WHERE ended_at > now() - make_interval(mins => $1)",
    [2 * ACCESS_TOKEN_MINUTES],
  );
  return new Set(sessions.map((session) => session.id));
}

/**
 * A token stops working when its sign-in ends. Rather than ask on every request, each process
 * reads the short list of recently ended sign-ins at most once a second.
 */
export function createAccessTokens(db: Queryable, secret: string) {
  const key = keyedHash(secret, "access token", "").toString("hex");
  const sign = createSigner({ key, algorithm: "HS256", expiresIn: ACCESS_TOKEN_MINUTES * 60_000 });
  const readClaims = createVerifier({ key, algorithms: ["HS256"] });
  let ended = Promise.resolve(new Set<string>());
  let checkedAt = -Infinity;

  function recheck() {
    checkedAt = -Infinity;
  }

  function endedSessions() {
    if (performance.now() - checkedAt > RECHECK_AFTER_MS) {
      checkedAt = performance.now();
      ended = recentlyEndedSessions(db);
      ended.catch(recheck);
    }
    return ended;
  }

  return {
    issue: ({ userId, sessionId }: Caller) => sign({ sub: userId, sid: sessionId }),
    async verify(token: string): Promise<Caller & { expiresAt: Date }> {
      const [, claims] = attempt(() => readClaims(token) as Claims);
      if (!claims || (await endedSessions()).has(claims.sid)) throw new Refusal("not_signed_in");
      return { userId: claims.sub, sessionId: claims.sid, expiresAt: new Date(claims.exp * 1000) };
    },
    /** Makes this process notice at once that a sign-in has ended. */
    recheck,
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
