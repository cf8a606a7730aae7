import type { Job } from "../../shared/jobs/job";
import { rescueJobs } from "../../shared/jobs/rescue";

export const systemJobs: Job[] = [
  { name: "rescue_jobs", schedule: "* * * * *", run: ({ db }) => rescueJobs(db) },
  {
    name: "sweep_requests",
    schedule: "7 * * * *",
    async run({ db }) {
      await db.run("DELETE FROM request_records WHERE created_at < now() - interval '24 hours'");
      await db.run("DELETE FROM rate_limits WHERE expire < $1", [Date.now()]);
    },
  },
];
