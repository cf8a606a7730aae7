import { z } from "zod";
import { money, timestamp } from "../core";

/** The pool that renewing would create today. */
export const renewalPreview = z.object({
  lossRate: z.number(),
  minMembers: z.int(),
  targetMembers: z.int().nullable(),
  premiumAtCap: money,
  previousPremiumAtCap: money,
  earliestStartAt: timestamp.nullable(),
  formingDeadline: timestamp,
  invitedMembers: z.int(),
});
export type RenewalPreview = z.input<typeof renewalPreview>;
