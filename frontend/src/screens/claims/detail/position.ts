import type { ClaimDetail } from "@rainpot/contract/claims";
import { STATUS_LOOKS } from "../statusLooks";

/** What the claim is waiting for from the reader, if anything. */
function taskOf({ can, confidential }: ClaimDetail) {
  if (can.vote) return "vote";
  if (can.decide) return "decide";
  const unanswered = confidential?.questions.some(({ answer }) => answer === null);
  return can.answer && unanswered ? "answer" : undefined;
}

/** A denial is bad enough news without a whole card in red. */
export function toneOf(claim: ClaimDetail) {
  if (taskOf(claim)) return "accent";
  return claim.status === "denied" ? "neutral" : STATUS_LOOKS[claim.status].tone;
}

/** Which sentence tells the reader where the claim stands. */
export function headlineOf(claim: ClaimDetail) {
  const { status, myRole, payout } = claim;
  if (status !== "approved" && status !== "paid") return taskOf(claim) ?? status;
  if (payout === 0) return "approvedUnfunded";
  return myRole === "claimant" ? (`${status}ToMe` as const) : status;
}

/** Which sentence says what comes next, or how the claim ended. */
export function detailOf({ status, extended, decidedBy }: ClaimDetail) {
  if (status === "in_review") return extended ? "extended" : "voting";
  if (status === "escalated" || status === "withdrawn") return status;
  return decidedBy ?? "jury";
}
