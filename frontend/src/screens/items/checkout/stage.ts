import type { Checkout } from "@rainpot/contract/payments";

export type Stage = "settled" | "pending" | "tooLate" | "failed" | "due";

export function stageOf({ items, amountDue, cover }: Checkout): Stage {
  if (items.length === 0) return "settled";
  if (amountDue === 0) return "pending";
  if (!cover) return "tooLate";
  return items.some((item) => item.paymentStatus === "failed") ? "failed" : "due";
}

/** Without one, paying asks the provider for a new mandate first. */
export const hasMandate = ({ mandate }: Checkout) =>
  mandate.mandateStatus === "active" || mandate.earlierMandateInUse;
