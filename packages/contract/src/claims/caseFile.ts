import { z } from "zod";
import { id, money, timestamp } from "../core";
import { coverTerms } from "../pools";
import { claim, decision } from "./schemas";

const caseStatement = z.object({
  id,
  body: z.string(),
  photoUrls: z.array(z.string()),
  createdAt: timestamp,
});
export type CaseStatement = z.input<typeof caseStatement>;

const juryQuestion = z.object({
  id,
  body: z.string(),
  createdAt: timestamp,
  answer: caseStatement.nullable(),
});
export type JuryQuestion = z.input<typeof juryQuestion>;

/** A fact that is worth a look. It may well have an innocent explanation. */
const observation = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("early_incident"), dayOfCover: z.int() }),
  z.object({ kind: z.literal("matches_registration_photo"), photoUrl: z.string() }),
  z.object({ kind: z.literal("matches_other_item_photo"), photoUrl: z.string() }),
  z.object({ kind: z.literal("matches_other_claim_photo"), photoUrl: z.string(), claimId: id }),
]);
export type Observation = z.input<typeof observation>;

const timelineEntry = z.object({
  kind: z.enum([
    "filed",
    "question_asked",
    "statement_added",
    "juror_stood_aside",
    "extended",
    "escalated",
    "approved",
    "denied",
    "withdrawn",
    "payout_arrived",
    "appealed",
  ]),
  at: timestamp,
});
export type TimelineEntry = z.input<typeof timelineEntry>;

const earlierClaim = claim
  .pick({
    id: true,
    itemName: true,
    type: true,
    incidentDate: true,
    amountRequested: true,
    status: true,
  })
  .extend({ sameItem: z.boolean() });
export type EarlierClaim = z.input<typeof earlierClaim>;

export const claimDetail = claim.extend({
  terms: coverTerms,
  /** The pool's, in which its days of cover are counted. */
  timeZone: z.string(),
  item: z.object({ declaredValue: money, coveredFrom: timestamp, photoUrls: z.array(z.string()) }),
  /** The claimant's earlier claims in this pool, newest first. */
  earlierClaims: z.array(earlierClaim),
  /** Oldest first. Votes are not part of it. */
  timeline: z.array(timelineEntry),
  /** What approval would pay at once, while the claim is undecided. */
  payoutIfApproved: money.nullable(),
  /**
   * Without names, in alphabetical order: all of them for the organizer who has to decide, the
   * shared ones for the claimant after the decision, and none for anyone else.
   */
  jurorReasons: z.array(z.object({ decision, reason: z.string() })),
  organizerReason: z.string().nullable(),
  /** Why the claimant appealed, on the claim that is the appeal. */
  appealReason: z.string().nullable(),
  /** The appeal against this claim's denial. */
  appealId: id.nullable(),
  /** Set while the caller can appeal. */
  appealDeadline: timestamp.nullable(),
  /** Whether the same incident could be filed again after withdrawing now. */
  refileAfterWithdrawal: z.boolean(),
  /** Only for the claimant, the jury and the organizer who has to decide. */
  confidential: z
    .object({
      serialNumber: z.string().nullable(),
      policeReference: z.string().nullable(),
      observations: z.array(observation),
      /** Oldest first. An appeal also holds those of the first hearing. */
      questions: z.array(juryQuestion),
      /** What the claimant added unasked. */
      statements: z.array(caseStatement),
    })
    .nullable(),
});
export type ClaimDetail = z.input<typeof claimDetail>;
