import { daysBefore } from "@rainpot/rules";
import { orderBy } from "es-toolkit";
import { isDue } from "../../backend/src/features/poolAccess/due";
import { runDueSteps } from "../../backend/src/features/poolAccess/read";
import { followTransfer } from "../../backend/src/features/transfers/follow";
import type { Context } from "../../backend/src/shared/context";

export interface Scene {
  daysAgo: number;
  play: (context: Context) => Promise<unknown>;
}

const asOf = (context: Context, instant: Date): Context => ({
  ...context,
  clock: { now: () => instant },
});

/** The same server on a clock of its own, so that several clubs can live their pasts at once. */
export const backInTime = (context: Context, daysAgo: number) =>
  asOf(context, daysBefore(context.clock.now(), daysAgo));

/** Does the worker's part: sends the money that is owed, and meets each deadline on its day. */
async function passTime(context: Context, poolId: string, until: Date) {
  const pool = await context.db.one<{ nextDueAt: Date; owed: string[] }>(
    `SELECT next_due_at,
            ARRAY(SELECT id FROM transfers WHERE pool_id = $1 AND status = 'pending') AS owed
     FROM pools WHERE id = $1`,
    [poolId],
  );
  for (const transferId of pool.owed) await followTransfer(context, transferId);
  if (!isDue(pool, until)) return;
  const whenDue = asOf(context, pool.nextDueAt);
  await runDueSteps(whenDue, poolId);
  await passTime(whenDue, poolId, until);
}

/** Plays a pool's scenes, the oldest first, and brings it up to the present. */
export async function playScenes(context: Context, poolId: string, scenes: Scene[]) {
  const timeline = orderBy(scenes, ["daysAgo"], ["desc"]).map(({ daysAgo, play }) => ({
    past: backInTime(context, daysAgo),
    play,
  }));
  for (const [index, { past, play }] of timeline.entries()) {
    await play(past);
    const next = timeline[index + 1]?.past ?? context;
    await passTime(past, poolId, next.clock.now());
  }
}
