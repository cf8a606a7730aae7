import { z } from "zod";
import { id, line, money, pageQuery, timestamp } from "../core";
import { memberRole, paymentStatus } from "../pools/schemas";

/** How far a member has come. "joined" has not begun to pay; "pending" has a payment under way. */
export const memberStage = z.enum(["joined", ...paymentStatus.options]);
export type MemberStage = z.input<typeof memberStage>;

export const member = z.object({
  userId: id,
  displayName: z.string().nullable(),
  role: memberRole,
  paymentStatus,
  joinedAt: timestamp,
  details: z
    .object({
      stage: memberStage,
      emailVerified: z.boolean(),
      declaredTotal: money.describe("Once a member has paid, only their paid items count."),
      premiumPaid: money.describe("What removing the member would refund."),
      invite: z
        .object({ code: z.string(), personal: z.boolean(), createdByName: z.string().nullable() })
        .nullable()
        .describe("Null for the pool's creator and for those carried over by a renewal."),
    })
    .nullable()
    .describe("For the organizer only."),
});
export type Member = z.input<typeof member>;

export const searchQuery = pageQuery.extend({ search: line(0, 254).optional() });

export const memberQuery = searchQuery.extend({ stage: memberStage.optional() });

export const poolProgress = z.object({
  counts: z.record(z.enum(["invited", ...memberStage.options]), z.int()),
  membersNeeded: z.int().describe("Paid members still missing for the minimum."),
  payBy: timestamp.nullable().describe("Null once the time to pay is over."),
  daysLeft: z.int().nullable(),
  remindable: z.int().describe("How many people a reminder would reach."),
  nextReminderAt: timestamp.nullable().describe("Set while the last reminder is too recent."),
});
export type PoolProgress = z.input<typeof poolProgress>;
