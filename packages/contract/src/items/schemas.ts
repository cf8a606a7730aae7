import { z } from "zod";
import { id, line, money, pageOf, positiveMoney, timestamp } from "../core";
import { photoUrlList } from "../photos";

export const MAX_ITEMS_PER_MEMBER = 50;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_ITEM_PHOTOS = 4;
export const MAX_SERIAL_NUMBER_LENGTH = 60;

export const itemInput = z.object({
  name: line(1, MAX_ITEM_NAME_LENGTH),
  declaredValue: positiveMoney,
  photoUrls: photoUrlList(1, MAX_ITEM_PHOTOS),
  serialNumber: line(0, MAX_SERIAL_NUMBER_LENGTH).nullish(),
});
export type ItemInput = z.input<typeof itemInput>;

export const itemChanges = itemInput.partial().extend({
  amount: money.optional().describe("The extra premium that was shown. More is never charged."),
});
export type ItemChanges = z.input<typeof itemChanges>;

export const item = z.object({
  id,
  poolId: id,
  ownerId: id,
  name: z.string(),
  serialNumber: z.string().nullable(),
  photoUrls: z.array(z.string()),
  currency: z.string(),
  declaredValue: money,
  premium: money,
  paidAt: timestamp.nullable().describe("Null until the first premium is paid."),
  raisedValue: money.nullable().describe("A higher value that applies once amountDue is paid."),
  amountDue: money.describe("The premium, or the difference for a raised value."),
  paymentStatus: z
    .enum(["due", "pending", "failed", "paid"])
    .describe("Where the payment of amountDue stands."),
  coveredFrom: timestamp.nullable().describe("Null until it is paid and the pool has started."),
  coveredUntil: timestamp.nullable(),
  coverUsedUp: z.boolean().describe("Approved claims add up to the declared value."),
  hasOpenClaim: z.boolean(),
  openClaimId: id.nullable(),
  can: z.object({ edit: z.boolean(), delete: z.boolean() }),
  createdAt: timestamp,
});
export type Item = z.input<typeof item>;

export const itemList = pageOf(item);

export const coverOffer = z.object({
  coveredFrom: timestamp.nullable().describe("Null where cover begins when the pool starts."),
  coveredUntil: timestamp.nullable(),
});

export const itemQuoteQuery = z.object({
  declaredValue: z.coerce.number<number>("not_minor_units").pipe(positiveMoney).optional(),
});

export const itemQuote = coverOffer.extend({
  declaredValue: money.describe("The cover cap, unless another value was asked for."),
  premium: money,
  currency: z.string(),
});
export type ItemQuote = z.input<typeof itemQuote>;
