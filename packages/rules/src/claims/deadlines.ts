import { addHours } from "date-fns/addHours";
import { max } from "date-fns/max";
import { daysAfter } from "../lifecycle";

export const VOTING_HOURS = 72;
export const EXTENSION_HOURS = 48;
export const VOTE_REMINDER_HOURS = 24;
export const REPLACEMENT_HOURS = 24;
export const ORGANIZER_DECISION_DAYS = 14;

export const firstVoteDeadline = (filedAt: Date) => addHours(filedAt, VOTING_HOURS);

export const extendedVoteDeadline = (voteDeadline: Date) => addHours(voteDeadline, EXTENSION_HOURS);

export const deadlineForReplacement = (voteDeadline: Date, now: Date) =>
  max([voteDeadline, addHours(now, REPLACEMENT_HOURS)]);

export const decisionDeadline = (escalatedAt: Date) =>
  daysAfter(escalatedAt, ORGANIZER_DECISION_DAYS);

export type ClaimStep = "remind" | "extend" | "escalate" | "countVotesCast";

interface UndecidedClaim {
  voteDeadline: Date;
  reminded: boolean;
  extendedAt: Date | null;
  escalatedAt: Date | null;
}

/** What happens next to an undecided claim if nobody acts, and when. */
export function upcomingClaimStep(claim: UndecidedClaim): { step: ClaimStep; dueAt: Date } {
  if (claim.escalatedAt) {
    return { step: "countVotesCast", dueAt: decisionDeadline(claim.escalatedAt) };
  }
  if (!claim.reminded) {
    return { step: "remind", dueAt: addHours(claim.voteDeadline, -VOTE_REMINDER_HOURS) };
  }
  return { step: claim.extendedAt ? "escalate" : "extend", dueAt: claim.voteDeadline };
}
