import type { Job } from "../../shared/jobs/job";

export const paymentJobs: Job[] = [];
