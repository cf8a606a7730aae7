import type { Queryable } from "../database/queries";

// The queue waits e^attempts seconds and gives up after 25. Held here, it retries for ever, about
// every seven minutes.
const MAX_COUNTED_ATTEMPTS = 5;

/**
 * Frees the jobs of workers that died or hang, which the queue alone does only after four hours.
 * A live worker is known by its listening connection, which carries its name.
 */
export async function rescueJobs(db: Queryable) {
  await db.run(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_by IS NOT NULL
       AND (locked_at < now() - interval '15 minutes'
            OR NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = locked_by))`,
  );
  await db.run(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > $1::int), attempts => $1::int)`,
    [MAX_COUNTED_ATTEMPTS],
  );
}
