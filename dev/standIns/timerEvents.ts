import { randomUUID } from "node:crypto";
import type { PoolStatus } from "@rainpot/rules";
import { Router } from "express";
import { z } from "zod";
import { publish } from "../../backend/src/features/realtime/publish";
import type { Context, Transaction } from "../../backend/src/shared/context";
import { inTransaction } from "../../backend/src/shared/transaction";

const TICK_MS = 2000;

interface LivePool {
  poolId: string;
  status: PoolStatus;
}

interface OpenClaim {
  poolId: string;
  claimId: string;
  voteCount: number;
  jurorCount: number;
}

const TIMER_POST = {
  id: randomUUID(),
  authorId: randomUUID(),
  authorName: "Timer",
  body: "This post comes and goes while timer events are on. It is not stored.",
};

/** Repeats each live pool's status and vote counts, and shows or removes a post. Stores nothing. */
async function emitEvents(tx: Transaction, showPost: boolean) {
  const pools = await tx.rows<LivePool>(
    "SELECT id AS pool_id, status FROM pools WHERE status IN ('forming', 'active', 'closing')",
  );
  for (const { poolId, status } of pools) {
    const post = { ...TIMER_POST, poolId, createdAt: tx.now.toISOString() };
    publish(tx, { type: "pool.status", poolId, status });
    if (showPost) publish(tx, { type: "post.created", poolId, postId: post.id, post });
    else publish(tx, { type: "post.deleted", poolId, postId: post.id });
  }

  const claims = await tx.rows<OpenClaim>(
    `SELECT pool_id, id AS claim_id, approvals + denials AS vote_count, juror_count
     FROM claims WHERE status = 'in_review'`,
  );
  for (const claim of claims) publish(tx, { type: "claim.vote_count", ...claim });
}

/** Socket traffic without a second person, for trying the app's live updates. */
export function timerEvents(context: Context) {
  let timer: NodeJS.Timeout | undefined;
  let showPost = false;

  function tick() {
    showPost = !showPost;
    inTransaction(context, (tx) => emitEvents(tx, showPost)).catch((err: unknown) =>
      context.log.warn({ err }, "timer events failed"),
    );
  }

  const stop = () => clearInterval(timer);

  const routes = Router().put("/timer-events", (request, response) => {
    const { on } = z.object({ on: z.boolean() }).parse(request.body);
    stop();
    if (on) timer = setInterval(tick, TICK_MS);
    else if (showPost) tick();
    response.json({ on });
  });

  return { routes, stop };
}
