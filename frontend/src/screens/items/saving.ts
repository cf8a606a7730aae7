import type { Item, ItemQuote } from "@rainpot/contract/items";

interface Saving {
  effect: "andPay" | "andPayMore" | "andRefund" | "only";
  amount?: number;
}

/**
 * What saving an edited item does with money. A paid item's difference moves at once, so there is
 * no answer until the server has priced the very value that is in the form.
 */
export function savingOf(item: Item, value?: number, quote?: ItemQuote): Saving | undefined {
  if (item.paymentStatus === "pending") return { effect: "only" };
  if (!item.paidAt) return { effect: "andPay" };
  if (value === undefined || value === item.declaredValue) return { effect: "only" };
  if (quote?.declaredValue !== value) return undefined;
  const difference = quote.premium - item.premium;
  if (difference === 0) return { effect: "only" };
  return { effect: difference > 0 ? "andPayMore" : "andRefund", amount: Math.abs(difference) };
}
