import { forEachAsync } from "es-toolkit";
import type { Job } from "../../shared/jobs/job";
import { runDueSteps } from "../poolAccess/read";

// Leaves most of the database connections to requests.
const POOLS_AT_ONCE = 2;

const advanceDuePools: Job = {
  name: "advance_due_pools",
  schedule: "* * * * *",
  async run(context) {
    const due = await context.db.rows<{ poolId: string }>(
      "SELECT id AS pool_id FROM pools WHERE next_due_at <= $1 ORDER BY next_due_at",
      [context.clock.now()],
    );
    // A pool that fails stays due, so the next run tries it again.
    const advance = async ({ poolId }: { poolId: string }) => {
      await runDueSteps(context, poolId).catch((err: unknown) => {
        context.log.error({ err, poolId }, "a pool's due steps failed");
      });
    };
    await forEachAsync(due, advance, { concurrency: POOLS_AT_ONCE });
  },
};

export const lifecycleJobs: Job[] = [advanceDuePools];
