import { z } from "zod";
import { mandateStatus } from "../accounts";
import { id, money, positiveMoney, timestamp } from "../core";
import { coverOffer, item } from "../items";

export const mandate = z.object({
  mandateStatus: mandateStatus.describe("Of the mandate that was asked for last."),
  approvalUrl: z.string().optional().describe("The provider's page, while it waits for approval."),
  earlierMandateInUse: z.boolean().describe("True while a replacement is pending or has failed."),
});
export type Mandate = z.input<typeof mandate>;

export const checkout = z.object({
  items: z.array(item).describe("The items with something still to pay."),
  amountDue: money.describe("What paying now would charge."),
  amountPending: money.describe("What is being charged already."),
  currency: z.string(),
  cover: coverOffer.nullable().describe("What paying now would buy; null where it is too late."),
  mandate,
});
export type Checkout = z.input<typeof checkout>;

export const paymentInput = z.object({
  amount: positiveMoney.optional().describe("The total that was shown. More is never charged."),
});

export const transfer = z.object({
  id,
  poolId: id,
  poolName: z.string(),
  kind: z
    .enum(["payout", "refund", "surplus"])
    .describe("For a claim, a premium given back, or a share of what was left at closing."),
  claimId: id.nullable(),
  amount: money,
  currency: z.string(),
  status: z.enum(["pending", "paid", "failed"]),
  createdAt: timestamp,
  paidAt: timestamp.nullable(),
});
export type Transfer = z.input<typeof transfer>;
