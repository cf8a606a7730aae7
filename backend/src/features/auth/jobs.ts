import type { Job } from "../../shared/jobs/job";

export const authJobs: Job[] = [
  {
    name: "sweep_sessions",
    schedule: "23 3 * * *",
    async run({ db }) {
      await db.run(
        "DELETE FROM sessions WHERE least(ended_at, expires_at) < now() - interval '1 day'",
      );
      await db.run("DELETE FROM refresh_tokens WHERE replaced_at < now() - interval '30 days'");
    },
  },
];
