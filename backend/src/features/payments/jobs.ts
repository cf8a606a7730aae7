import type { Job } from "../../shared/jobs/job";
import { followUpJob } from "../paymentProvider/followUp";
import { followCharge } from "./follow";

export const chargeFollowUp = followUpJob("follow_charge", followCharge);

export const paymentJobs: Job[] = [chargeFollowUp];
