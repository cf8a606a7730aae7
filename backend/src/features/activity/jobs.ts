import type { Job } from "../../shared/jobs/job";

export const activityJobs: Job[] = [];
