import type { ClaimDetail } from "@rainpot/contract/claims";
import { STATUS_LOOKS } from "../statusLooks";

export function questionsToAnswer({ can, confidential }: ClaimDetail) {
  if (!can.answer || !confidential) return [];
  return confidential.questions.filter(({ answer }) => answer === null);
}

/** What the claim is waiting for from the reader, if anything. */
export function taskOf(claim: ClaimDetail) {
  if (claim.can.vote) return "vote";
  if (claim.can.decide) return "decide";
  return questionsToAnswer(claim).length > 0 ? "answer" : undefined;
}

/** A denial is bad enough news without a card in red, and an approval without money is no triumph. */
export function toneOf(claim: ClaimDetail) {
  if (taskOf(claim)) return "accent";
  return claim.status === "denied" || claim.payout === 0
    ? "neutral"
    : STATUS_LOOKS[claim.status].tone;
}

/** Which sentence tells the reader where the claim stands. */
export function headlineOf(claim: ClaimDetail) {
  const { status, myRole, payout, partial } = claim;
  if (status !== "approved" && status !== "paid") return taskOf(claim) ?? status;
  if (payout === 0) return "approvedUnfunded";
  // A claim stays approved for as long as it is short, even when its first part has arrived.
  if (status === "approved" && partial) return "approvedInPart";
  return myRole === "claimant" ? (`${status}ToMe` as const) : status;
}

/** Which sentence says what comes next, or how the claim ended. */
export function detailOf({ status, extended, decidedBy, can }: ClaimDetail) {
  if (can.decide) return "decide";
  if (status === "in_review") return extended ? "extended" : "voting";
  if (status === "escalated" || status === "withdrawn") return status;
  return decidedBy ?? "jury";
}
