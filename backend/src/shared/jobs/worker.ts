import { EventEmitter, once } from "node:events";
import { differenceInDays } from "date-fns/differenceInDays";
import { delay } from "es-toolkit";
import { parseCronItems, run, type Runner, type Task, type WorkerEvents } from "graphile-worker";
import type pg from "pg";
import type { Context } from "../context";
import { openPool } from "../database/connection";
import { withoutAddresses } from "../logging";
import { MAILING_PRIORITY, NotYet, type Job } from "./job";
import { queueLogger } from "./queueLogger";
import { rescueJobs } from "./rescue";

const JOBS_AT_ONCE = 4;
const RESTART_AFTER_MS = 1000;
const STOP_PATIENCE_MS = 3000;
export const GIVE_WAY_MS = 500;

/** While requests queue for the database, mailings slow down. They never stop. */
async function giveWay({ db }: Context, priority: number) {
  if (priority >= MAILING_PRIORITY && db.connections.waitingCount > 0) await delay(GIVE_WAY_MS);
}

const taskOf =
  (context: Context, job: Job): Task =>
  async (payload, { job: queued }) => {
    await giveWay(context, queued.priority);
    await job.run(context, payload as never).catch((err: unknown) => {
      if (differenceInDays(new Date(), queued.created_at) >= (job.giveUpAfterDays ?? Infinity)) {
        context.log.error({ err, job: job.name }, "job given up");
        return;
      }
      const level = err instanceof NotYet ? "debug" : "warn";
      context.log[level]({ err, job: job.name }, "job will be retried");
      // The queue stores this message.
      throw new Error(withoutAddresses(String(err)));
    });
  };

export const queueOptions = (context: Context, jobs: Job[]) => ({
  taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(context, job)])),
  logger: queueLogger(context.log),
  noHandleSignals: true,
});

// The key keeps runs from piling up, and the priority puts deadlines before a backlog of mail.
const schedulesOf = (jobs: Job[]) =>
  parseCronItems(
    jobs.flatMap(({ name, schedule }) =>
      schedule ? { task: name, match: schedule, options: { jobKey: name, priority: -1 } } : [],
    ),
  );

async function startRunner(context: Context, jobs: Job[], pgPool: pg.Pool) {
  const events = new EventEmitter() as WorkerEvents;
  // The name tells `rescueJobs` that this worker is alive.
  events.on("pool:listen:success", ({ client, workerPool }) => {
    client.once("drain", () => {
      client
        .query("SELECT set_config('application_name', $1, false)", [workerPool.id])
        .catch((err: unknown) => context.log.warn({ err }, "worker could not name its connection"));
    });
  });
  await rescueJobs(context.db);
  return run({
    ...queueOptions(context, jobs),
    parsedCronItems: schedulesOf(jobs),
    pgPool,
    concurrency: JOBS_AT_ONCE,
    events,
    // Only in batches does the queue catch a failure to record a job's outcome.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

async function runUntil(runner: Runner, stopRequested: Promise<unknown>) {
  const cutOff = once(runner.events, "worker:getJob:error");
  const unrecorded = once(runner.events, "pool:fatalError");
  if (!(await Promise.race([runner.promise, cutOff, unrecorded, stopRequested]))) return;
  // Once it has failed to record one job's end, and records another, the queue never finishes stopping.
  await Promise.race([runner.stop(), unrecorded.then(() => delay(STOP_PATIENCE_MS))]);
}

/**
 * Runs jobs in the background. A runner that loses the database may have locked a job without
 * hearing of it, so it is replaced, and its successor frees whatever it held.
 */
export function createWorker(context: Context, jobs: Job[]) {
  let stopping = new AbortController();
  let running = Promise.resolve();

  async function keepRunning(signal: AbortSignal) {
    const stopRequested = once(signal, "abort");
    while (!signal.aborted) {
      const connections = openPool(
        context.settings.databaseUrl,
        { max: JOBS_AT_ONCE },
        context.log,
      );
      try {
        await runUntil(await startRunner(context, jobs, connections), stopRequested);
      } catch (err) {
        context.log.warn({ err }, "worker stopped unexpectedly");
      }
      await connections.end();
      await Promise.race([delay(RESTART_AFTER_MS), stopRequested]);
    }
  }

  return {
    start() {
      stopping = new AbortController();
      running = keepRunning(stopping.signal);
    },
    stop() {
      stopping.abort();
      return running;
    },
  };
}
