import { MAX_TARGET_MEMBERS } from "@rainpot/rules/lifecycle";
import { isCurrency } from "@rainpot/rules/money";
import { z } from "zod";
import { money, positiveMoney, problem } from "../core";
import { checkCoverCap, coverFields, periodMonths } from "../pools/cover";

/** The share of items lost in a year. Any lower, and no club could reach the minimum. */
export const lossRate = z.number("not_valid").min(0.001).max(1);

const chance = z.number().min(0).max(1);

const basis = { currency: z.string(), periodMonths, lossRate: z.number() };

const projection = z.object({
  fullPayoutChance: chance,
  expectedSurplus: money,
  refund: z
    .object({ low: money, likely: money, high: money })
    .nullable()
    .describe("The caller's refund at the 10th, 50th and 90th percentile; null until they pay."),
});
export type Projection = z.input<typeof projection>;

const startProjection = projection.extend({
  members: z.int(),
  chanceBySize: z
    .object({ smallest: z.int(), chances: z.array(chance) })
    .describe("The chance with the fewest members possible, with one more, and so on."),
});
export type StartProjection = z.input<typeof startProjection>;

const payoutBand = z.object({
  upTo: money.nullable().describe("Null in the last band, which the fund cannot pay in full."),
  chance,
});
export type PayoutBand = z.input<typeof payoutBand>;

export const outlook = projection.extend({
  ...basis,
  payoutBands: z
    .array(payoutBand)
    .describe("What payouts still to come may add up to, by quarters of the fund."),
  atStart: startProjection
    .nullable()
    .describe("A forming pool once it is full. The other figures count only what is paid for."),
});
export type Outlook = z.input<typeof outlook>;

export const quoteRequest = z
  .object({
    ...coverFields,
    declaredValue: positiveMoney.optional(),
    members: z.int().min(1).max(MAX_TARGET_MEMBERS).optional(),
  })
  .superRefine(checkCoverCap)
  .superRefine(({ declaredValue = 0, coverCap, currency }, context) => {
    if (declaredValue <= Math.max(0, coverCap) || !isCurrency(currency)) return;
    context.addIssue({
      code: "custom",
      path: ["declaredValue"],
      ...problem("amount_out_of_range", { min: 1, max: coverCap, currency }),
    });
  });
export type QuoteRequest = z.input<typeof quoteRequest>;

export const quote = startProjection.extend({
  ...basis,
  loading: z.number(),
  minMembers: z.int(),
  premiumRate: z.number().describe("The premium for the whole period, as a share of the value."),
  declaredValue: money,
  premium: money,
});
export type Quote = z.input<typeof quote>;
