import { z } from "zod";
import { calendarDate, id, line, paragraphs, positiveMoney } from "../core";
import { photoUrlList } from "../photos";
import { claimType, decision } from "./schemas";

export const CLAIM_DESCRIPTION_LENGTH = { min: 20, max: 2000 };
export const REASON_LENGTH = { min: 10, max: 1000 };
export const MAX_CASE_MESSAGE_LENGTH = 1000;
export const MAX_POLICE_REFERENCE_LENGTH = 60;
export const MAX_CLAIM_PHOTOS = 6;
export const MAX_QUESTIONS_PER_JUROR = 10;
export const MAX_STATEMENTS_PER_CLAIM = 10;

const reason = paragraphs(REASON_LENGTH.min, REASON_LENGTH.max);
const furtherPhotos = photoUrlList(0, MAX_CLAIM_PHOTOS).default([]);

export const newClaim = z.object({
  itemId: id,
  incidentDate: calendarDate,
  type: claimType,
  description: paragraphs(CLAIM_DESCRIPTION_LENGTH.min, CLAIM_DESCRIPTION_LENGTH.max),
  amountRequested: positiveMoney,
  photoUrls: photoUrlList(1, MAX_CLAIM_PHOTOS),
  policeReference: line(0, MAX_POLICE_REFERENCE_LENGTH).nullish(),
});
export type NewClaim = z.input<typeof newClaim>;

export const newDecision = z.object({ decision, reason });

export const newVote = newDecision.extend({
  /** Lets the claimant read the reason, without a name, once the claim is decided. */
  shareReason: z.boolean().default(false),
});

/** For a withdrawal or a recusal. No member is ever shown this reason. */
export const privateReason = z.object({ reason: paragraphs(1, REASON_LENGTH.max) });

export const newAppeal = z.object({
  reason: paragraphs(REASON_LENGTH.min, CLAIM_DESCRIPTION_LENGTH.max),
  photoUrls: furtherPhotos,
});

export const newQuestion = z.object({ body: paragraphs(1, MAX_CASE_MESSAGE_LENGTH) });

export const newCaseStatement = newQuestion.extend({
  /** The question that this answers. Without it, the claimant adds something unasked. */
  questionId: id.optional(),
  photoUrls: furtherPhotos,
});
