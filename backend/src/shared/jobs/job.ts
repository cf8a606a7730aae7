import { addSeconds } from "date-fns/addSeconds";
import type { Context, Transaction } from "../context";
import type { Queryable } from "../database/queries";

/** Background work that is retried until it returns, so it must be safe to run twice. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab schedule, for a job that recurs instead of being queued. */
  schedule?: string;
  /** How long a queued job waits before its first run. */
  delaySeconds?: number;
  /** Higher numbers wait for lower ones. The default is 0. */
  priority?: number;
  /** Without it, a job that fails is retried for ever. */
  giveUpAfterDays?: number;
  run: (context: Context, payload: Payload) => Promise<void>;
}

/** Has a job run again later, although nothing has gone wrong. */
export class NotYet extends Error {}

/** Mail to a whole club gives way to requests, payments and codes that someone is waiting for. */
export const MAILING_PRIORITY = 10;

interface QueuedJob {
  identifier: string;
  payload: unknown;
  run_at?: Date;
  priority?: number;
}

const addJobs = (db: Queryable, jobs: QueuedJob[]) =>
  db.run(
    `SELECT FROM graphile_worker.add_jobs(
       ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)))`,
    [JSON.stringify(jobs)],
  );

/** Queues the job if, and only if, the transaction commits. Payloads hold ids, not personal data. */
export function enqueue<Payload>(tx: Transaction, job: Job<Payload>, payload: Payload) {
  const runAt = job.delaySeconds ? addSeconds(new Date(), job.delaySeconds) : undefined;
  tx.collect(addJobs, { identifier: job.name, payload, run_at: runAt, priority: job.priority });
}
