import { systemJobs } from "./features/system/jobs";
import { authJobs } from "./features/auth/jobs";
import { accountJobs } from "./features/accounts/jobs";
import { photoJobs } from "./features/photos/jobs";
import { rosterJobs } from "./features/roster/jobs";
import { mandateJobs } from "./features/mandates/jobs";
import { paymentJobs } from "./features/payments/jobs";
import { transferJobs } from "./features/transfers/jobs";
import { lifecycleJobs } from "./features/lifecycle/jobs";
import { activityJobs } from "./features/activity/jobs";
import type { Job } from "./shared/jobs/job";

export const allJobs: Job[] = [
  ...systemJobs,
  ...authJobs,
  ...accountJobs,
  ...photoJobs,
  ...rosterJobs,
  ...mandateJobs,
  ...paymentJobs,
  ...transferJobs,
  ...lifecycleJobs,
  ...activityJobs,
];
