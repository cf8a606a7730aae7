import type { Job } from "../../shared/jobs/job";
import { followUpJob } from "../paymentProvider/followUp";
import { followTransfer } from "./follow";

export const transferFollowUp = followUpJob("follow_transfer", followTransfer);

export const transferJobs: Job[] = [transferFollowUp];
