import { memoize } from "es-toolkit";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "./database/connection";
import { keyedHash } from "./keys";
import { Refusal } from "./refusal";
import type { Settings } from "./settings";

export interface RateLimit {
  purpose: string;
  points: number;
  seconds: number;
}

/** Counts in PostgreSQL, so that all processes share them, and outside the caller's transaction. */
export function createRateLimits(db: Database, { secret, rateLimitFactor }: Settings) {
  const limiterOf = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: db.sideConnections,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.purpose,
        points: limit.points * rateLimitFactor,
        duration: limit.seconds,
      }),
    { getCacheKey: (limit) => limit.purpose },
  );
  const disguise = (key: string) => keyedHash(secret, "rate limit", key).toString("base64url");

  async function spend(limit: RateLimit, key: string, points = 1) {
    try {
      await limiterOf(limit).consume(disguise(key), points);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      await giveBack(limit, key, points);
      const minutes = Math.max(1, Math.ceil(outcome.msBeforeNext / 60_000));
      throw new Refusal("too_many_attempts", { params: { minutes } });
    }
  }

  const giveBack = (limit: RateLimit, key: string, points: number) =>
    limiterOf(limit).reward(disguise(key), points);

  /** Counts only misses. The point is taken first, or guesses sent together would all pass. */
  async function guess<Hit>(limit: RateLimit, key: string, attempt: () => Promise<Hit>) {
    await spend(limit, key);
    const hit = await attempt();
    if (hit) await giveBack(limit, key, 1);
    return hit;
  }

  return { spend, guess };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
