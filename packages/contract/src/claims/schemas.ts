import { z } from "zod";
import { calendarDate, id, money, timestamp } from "../core";

export const CLAIM_TYPES = ["loss", "theft", "damage"] as const;
export const claimType = z.enum(CLAIM_TYPES);
export type ClaimType = z.input<typeof claimType>;

/** A jury is drawn as a claim is filed, so none is ever merely submitted. */
export const claimStatus = z.enum([
  "in_review",
  "escalated",
  "approved",
  "paid",
  "denied",
  "withdrawn",
]);
export type ClaimStatus = z.input<typeof claimStatus>;

export const decision = z.enum(["approve", "deny"]);
export type Decision = z.input<typeof decision>;

/**
 * "own_claim_rule": escalated to an organizer who is the claimant, and so denied.
 * "votes_cast": the organizer let the time run out, and the jury's votes so far decided.
 */
export const decidedBy = z.enum(["jury", "organizer", "own_claim_rule", "votes_cast"]);
export type DecidedBy = z.input<typeof decidedBy>;

export const claim = z.object({
  id,
  poolId: id,
  poolName: z.string(),
  currency: z.string(),
  itemId: id,
  /** Like all of a person's text, it is empty once their account is deleted. */
  itemName: z.string(),
  claimantId: id,
  claimantName: z.string().nullable(),
  incidentDate: calendarDate,
  type: claimType,
  description: z.string(),
  amountRequested: money,
  photoUrls: z.array(z.string()),
  status: claimStatus,
  createdAt: timestamp,
  /** The denied claim that this one appeals. */
  appealOf: id.nullable(),
  jurorCount: z.int(),
  voteCount: z.int(),
  voteDeadline: timestamp,
  extended: z.boolean(),
  /** Until when the organizer can decide, while the claim is escalated. */
  decisionDeadline: timestamp.nullable(),
  decidedAt: timestamp.nullable(),
  decidedBy: decidedBy.nullable(),
  /** The request less the claimant's own share. */
  fullPayout: money,
  payout: money.nullable(),
  partial: z.boolean(),
  myRole: z.enum(["claimant", "juror", "member"]),
  myVote: z.object({ decision, reason: z.string() }).nullable(),
  can: z.object({
    /** Whoever can vote can also stand aside. */
    vote: z.boolean(),
    ask: z.boolean(),
    decide: z.boolean(),
    /** Answer a question, or add a statement and photos. */
    answer: z.boolean(),
    withdraw: z.boolean(),
  }),
});
export type Claim = z.input<typeof claim>;
