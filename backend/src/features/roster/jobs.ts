import type { Job } from "../../shared/jobs/job";

export const rosterJobs: Job[] = [];
