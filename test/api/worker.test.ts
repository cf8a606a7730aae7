import { delay } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import { enqueue, MAILING_PRIORITY, NotYet } from "../../backend/src/shared/jobs/job";
import { rescueJobs } from "../../backend/src/shared/jobs/rescue";
import { createWorker, GIVE_WAY_MS } from "../../backend/src/shared/jobs/worker";
import { inTransaction } from "../../backend/src/shared/transaction";
import { administer } from "../../dev/database";
import { useServer } from "../support/server";

const server = useServer({ env: { LOG_LEVEL: "silent" } });

const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });
const queue = (job) => inTransaction(server.context, async (tx) => enqueue(tx, job, {}));
const queued = ({ name }) =>
  server.db.first(
    "SELECT attempts, locked_by, last_error FROM graphile_worker.jobs WHERE task_identifier = $1",
    [name],
  );
const alter = ({ name }, change) =>
  server.db.run(
    `UPDATE graphile_worker._private_jobs SET ${change}
     WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1)`,
    [name],
  );

function workOn(...jobs) {
  const worker = createWorker(server.context, jobs);
  worker.start();
  onTestFinished(worker.stop);
}

test("a job that keeps failing is never given up, and its error keeps no address", async () => {
  const job = { name: "failing", run: vi.fn().mockRejectedValue(new Error("no kim@example.org")) };
  await queue(job);
  await alter(job, "attempts = max_attempts");
  workOn(job);

  await eventually(async () =>
    expect(await queued(job)).toEqual({
      attempts: 6,
      lockedBy: null,
      lastError: "Error: no [address]",
    }),
  );
});

test("a job that only waits for something is retried without a warning", async () => {
  const warn = vi.spyOn(server.context.log, "warn");
  const job = { name: "waiting", run: vi.fn().mockRejectedValue(new NotYet()) };
  await queue(job);
  workOn(job);

  await eventually(async () => expect(await queued(job)).toMatchObject({ lastError: "Error" }));
  expect(warn).not.toHaveBeenCalled();
});

test("a job with a lifetime is given up once it fails after that", async () => {
  const job = { name: "stale", giveUpAfterDays: 30, run: vi.fn().mockRejectedValue(new Error()) };
  await queue(job);
  await alter(job, "created_at = now() - interval '29 days'");
  workOn(job);
  await eventually(async () => expect(await queued(job)).toMatchObject({ lastError: "Error" }));

  await alter(job, "created_at = now() - interval '31 days', run_at = now()");
  await eventually(async () => expect(await queued(job)).toBeUndefined());
});

test("a job that a dead worker held is taken over at once", async () => {
  const job = { name: "orphaned", run: vi.fn().mockResolvedValue(undefined) };
  await queue(job);
  await alter(job, "locked_at = now(), locked_by = 'a killed process'");
  workOn(job);

  await eventually(() => expect(job.run).toHaveBeenCalledOnce());
});

test("a job that a live worker holds is left to it", async () => {
  let afterRescue;
  const job = {
    name: "slow",
    async run() {
      await eventually(async () => {
        const { lockedBy } = await queued(job);
        await server.db.one("SELECT pid FROM pg_stat_activity WHERE application_name = $1", [
          lockedBy,
        ]);
      });
      await rescueJobs(server.db);
      afterRescue = await queued(job);
    },
  };
  await queue(job);
  workOn(job);

  await eventually(() =>
    expect(afterRescue).toMatchObject({ attempts: 1, lockedBy: expect.any(String) }),
  );
});

test("while requests queue for the database, a mailing pauses but is still sent", async () => {
  const job = { name: "mailing", priority: MAILING_PRIORITY, run: vi.fn(async () => Date.now()) };
  const queueing = vi.spyOn(server.db.connections, "waitingCount", "get").mockReturnValue(1);
  onTestFinished(() => queueing.mockRestore());
  await queue(job);
  const startedAt = Date.now();
  workOn(job);

  await eventually(() => expect(job.run).toHaveResolved());
  expect(job.run.mock.settledResults[0].value).toBeGreaterThanOrEqual(startedAt + GIVE_WAY_MS);
});

test("a job whose end cannot be recorded is run again, and leaves the queue", async () => {
  const { connections } = server.db;
  const block = () =>
    connections.query(`
      CREATE TABLE blocker (job_id bigint REFERENCES graphile_worker._private_jobs);
      INSERT INTO blocker SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'unrecorded'`);
  const unblock = () => connections.query("DROP TABLE blocker");
  const job = { name: "unrecorded", run: vi.fn(unblock).mockImplementationOnce(block) };
  // These end while the queue is shutting itself down.
  const others = [100, 200, 300].map((ms) => ({ name: `takes_${ms}`, run: () => delay(ms) }));
  await Promise.all([job, ...others].map(queue));
  workOn(job, ...others);

  await eventually(async () => expect(await queued(job)).toBeUndefined());
  expect(job.run).toHaveBeenCalledTimes(2);
});

test("jobs and requests carry on after every database connection is cut", async () => {
  const cutConnections = () =>
    administer(server.environment.DATABASE_URL, (postgres, name) =>
      postgres.query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", [
        name,
      ]),
    );
  const job = {
    name: "cut",
    run: vi.fn().mockImplementationOnce(cutConnections).mockResolvedValue(undefined),
  };
  await queue(job);
  workOn(job);
  await eventually(() => expect(job.run).toHaveResolved());

  await eventually(() => server.anonymous.getHealth());
  await eventually(() => queue(job));
  await eventually(async () => expect(await queued(job)).toBeUndefined());
});
