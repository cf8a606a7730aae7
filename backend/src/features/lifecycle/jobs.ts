import type { Job } from "../../shared/jobs/job";

export const lifecycleJobs: Job[] = [];
