import { MAX_TARGET_MEMBERS, OBSTACLES, POOL_STATUSES, POWERS } from "@rainpot/rules/lifecycle";
import { z } from "zod";
import { id, line, money, paragraphs, problem, timestamp } from "../core";
import { category, checkCoverCap, coverFields, periodMonths } from "./cover";

export const MAX_POOL_NAME_LENGTH = 60;
export const MAX_POOL_DESCRIPTION_LENGTH = 500;
export const MAX_TERMS_PART_LENGTH = 2_000;

export const poolStatus = z.enum(POOL_STATUSES);

export const paymentStatus = z.enum(["pending", "paid", "failed", "refunded"]);

export const memberRole = z.enum(["organizer", "member"]);

export const coverTerms = z.object({
  covered: z.string(),
  excluded: z.string(),
  evidence: z.string(),
});
export type CoverTerms = z.input<typeof coverTerms>;

export const membership = z.object({
  id,
  poolId: id,
  userId: id,
  role: memberRole,
  joinedAt: timestamp,
  premiumDue: money.describe("What the member still owes."),
  premiumPaid: money,
  paymentStatus,
  chargePending: z.boolean().describe("Tells a payment under way from one not yet begun."),
  refundAmount: money.nullable(),
});

/** What a pool offers, which is also what someone with an invite may know of it. */
export const poolOffer = z.object({
  id,
  name: z.string(),
  description: z.string(),
  category,
  coverCap: money,
  currency: z.string(),
  periodMonths,
  timeZone: z.string(),
  lossRate: z.number(),
  loading: z.number(),
  minMembers: z.int(),
  targetMembers: z.int().nullable(),
  paidMembers: z.int(),
  status: poolStatus,
  formingDeadline: timestamp,
  earliestStartAt: timestamp.nullable().describe("The end of the period that a renewal follows."),
});

export const listedPool = poolOffer.extend({
  organizerId: id,
  startAt: timestamp.nullable(),
  endAt: timestamp.nullable(),
  endedEarly: z.boolean(),
  renewalOf: id.nullable(),
  fundBalance: money,
  paidOut: money,
  reserved: money,
  membership,
});
export type ListedPool = z.input<typeof listedPool>;

export const pool = listedPool.extend({
  organizerName: z.string().nullable(),
  terms: coverTerms,
  membersMayInvite: z.boolean(),
  renewalId: id.nullable().describe("The next period's pool, if the caller is in it."),
  can: z.record(z.enum(POWERS), z.boolean()),
  asOf: timestamp.describe("The server's time, from which to count the days left."),
});
export type Pool = z.input<typeof pool>;

export const poolSummary = z.object({
  poolId: id,
  poolName: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  status: poolStatus,
  finishedAt: timestamp.nullable(),
  premiums: money,
  payouts: money,
  surplus: money,
  premiumPaid: money.describe("The caller's part of the premiums."),
  refund: money.nullable().describe("The caller's refund. Null until the pool has finished."),
  refundStatus: z.enum(["pending", "paid", "failed"]).nullable(),
});
export type PoolSummary = z.input<typeof poolSummary>;

const act = <Effect extends z.ZodRawShape>(effect: Effect) =>
  z.union([
    z.object({ obstacle: z.null(), ...effect }),
    z.object({ obstacle: z.enum(OBSTACLES).describe("The code that the act would fail with.") }),
  ]);

/** What each of the organizer's acts would bring about if taken now, or what prevents it. */
export const poolConsequences = z.object({
  start: act({ endAt: timestamp, fundBalance: money, unpaidMembers: z.int(), payBy: timestamp }),
  cancel: act({ refundTotal: money, refundedMembers: z.int() }),
  endEarly: act({ endAt: timestamp, refundsFrom: timestamp, surplus: money }),
  handOver: act({ fundBalance: money }),
});
export type PoolConsequences = z.input<typeof poolConsequences>;

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // Newer engines also take offsets such as +02:00, which PostgreSQL reads with the opposite sign.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

const poolName = line(3, MAX_POOL_NAME_LENGTH);
const poolDescription = paragraphs(0, MAX_POOL_DESCRIPTION_LENGTH);
const termsPart = paragraphs(1, MAX_TERMS_PART_LENGTH);

export const termsInput = z
  .union([z.object({ covered: termsPart, excluded: termsPart, evidence: termsPart }), termsPart])
  .describe("A plain text replaces only the part that says what is covered.");

export const newPool = z
  .object({
    name: poolName,
    description: poolDescription.default(""),
    ...coverFields,
    timeZone: z.string().trim().refine(isTimeZone, problem("not_a_time_zone")).default("UTC"),
    targetMembers: z.int().max(MAX_TARGET_MEMBERS).nullish(),
    terms: termsInput.optional(),
    membersMayInvite: z.boolean().default(false),
  })
  .superRefine(checkCoverCap);
export type NewPool = z.input<typeof newPool>;

export const poolChanges = z
  .object({
    name: poolName,
    description: poolDescription,
    terms: termsInput,
    membersMayInvite: z.boolean(),
  })
  .partial();
export type PoolChanges = z.input<typeof poolChanges>;
