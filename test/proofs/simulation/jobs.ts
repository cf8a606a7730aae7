import { pull, sortBy } from "es-toolkit";
import { runTaskListOnce } from "graphile-worker";
import { allJobs } from "../../../backend/src/allJobs";
import { queueLogger } from "../../../backend/src/shared/jobs/queueLogger";
import { ProviderTrouble } from "./provider";

const MONEY_JOBS = allJobs.filter(({ name }) => /_(mandate|charge|transfer)$/.test(name));

/**
 * Takes the worker's place, so that the seed decides which of the queued jobs runs when. As with
 * the worker, a job that throws stays queued. Mail is left unsent.
 */
export function jobRunner(context) {
  const waiting = [];
  const options = { logger: queueLogger(context.log), noHandleSignals: true };

  async function fetchNew() {
    const queued = await context.db.count(
      `SELECT FROM graphile_worker.reschedule_jobs(
         ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = ANY($1)), run_at => now())`,
      [MONEY_JOBS.map((job) => job.name)],
    );
    if (queued === 0) return;

    const fetched = [];
    const tasks = MONEY_JOBS.map((job) => [
      job.name,
      (payload, helpers) => void fetched.push({ ...job, payload, number: Number(helpers.job.id) }),
    ]);
    const connection = await context.db.connections.connect();
    await runTaskListOnce(options, Object.fromEntries(tasks), connection);
    connection.release();
    waiting.push(...sortBy(fetched, ["number"]));
  }

  async function run(job) {
    try {
      await job.run(context, job.payload);
      pull(waiting, [job]);
    } catch (error) {
      const isExpected = error instanceof ProviderTrouble || /^Pending/.test(error.message);
      if (!isExpected) throw error;
    }
  }

  const discardQueued = () =>
    context.db.run(
      "SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))",
    );

  return { waiting, fetchNew, run, discardQueued };
}
