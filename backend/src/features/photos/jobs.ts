import type { Job } from "../../shared/jobs/job";

export const photoJobs: Job[] = [];
