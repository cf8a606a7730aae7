import { delay } from "es-toolkit";
import { runOnce } from "graphile-worker";
import { allJobs } from "../backend/src/allJobs";
import type { Context } from "../backend/src/shared/context";
import { rescueJobs } from "../backend/src/shared/jobs/rescue";
import { queueOptions } from "../backend/src/shared/jobs/worker";

const POLL_MS = 10;

const queueState = ({ db }: Context) =>
  db.one<{ running: number; ready: number }>(
    `SELECT count(locked_at) AS running,
            count(*) FILTER (WHERE locked_at IS NULL AND run_at <= now() AND attempts < max_attempts) AS ready
     FROM graphile_worker.jobs`,
  );

const bringForward = ({ db }: Context, { failedToo }: { failedToo: boolean }) =>
  db.run(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now() AND (attempts = 0 OR $1)),
       run_at => now())`,
    [failedToo],
  );

/** Tells whether there was anything to do. Jobs that a background worker holds are waited for. */
async function emptyQueue(context: Context) {
  const options = { ...queueOptions(context, allJobs), pgPool: context.db.connections };
  for (let round = 0; ; round++) {
    await bringForward(context, { failedToo: false });
    const { running, ready } = await queueState(context);
    if (ready > 0) await runOnce(options);
    else if (running > 0) await delay(POLL_MS);
    else return round > 0;
  }
}

/**
 * Does now what the worker would do in time: queued jobs, one more try of those that failed, and
 * the recurring ones, until none of them leaves work for another.
 */
export async function finishJobs(context: Context) {
  await rescueJobs(context.db);
  await bringForward(context, { failedToo: true });
  await emptyQueue(context);
  do {
    for (const job of allJobs) if (job.schedule) await job.run(context, undefined as never);
  } while (await emptyQueue(context));
}

export const dropJobs = ({ db }: Context) =>
  db.run("SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))");
