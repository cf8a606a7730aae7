import type { Job } from "../../shared/jobs/job";
import { followUpJob } from "../paymentProvider/followUp";
import { followMandate, recheckMandate } from "./follow";

export const mandateFollowUp = followUpJob("follow_mandate", followMandate);

export const mandateRecheck: Job<{ userId: string }> = {
  name: "recheck_mandate",
  run: (context, { userId }) => recheckMandate(context, userId),
};

export const mandateJobs: Job[] = [mandateFollowUp, mandateRecheck];
