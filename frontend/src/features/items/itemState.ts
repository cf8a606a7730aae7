import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { coverBought } from "@rainpot/rules/actuary";
import { total } from "@rainpot/rules/money";

const toDate = (instant: string | null) => (instant ? new Date(instant) : null);

export const takesItems = ({ status, startAt, endAt, asOf }: Pool) =>
  coverBought({ status, startAt: toDate(startAt), endAt: toDate(endAt) }, new Date(asOf)) !== null;

export const isCovered = ({ coveredFrom, coverUsedUp }: Item, { asOf }: Pool) =>
  coveredFrom !== null && coveredFrom <= asOf && !coverUsedUp;

export const isPayable = ({ paymentStatus }: Item) =>
  paymentStatus === "due" || paymentStatus === "failed";

export const amountDueOn = (items: Item[]) => total(items.map((item) => item.amountDue));

export function itemState(item: Item, pool: Pool) {
  if (pool.status !== "forming" && pool.status !== "active") {
    if (!item.paidAt) return "neverPaid";
    return pool.status === "cancelled" ? "refunded" : "ended";
  }
  if (item.paymentStatus !== "paid") return item.paymentStatus;
  if (!item.coveredFrom) return "paid";
  if (item.coverUsedUp) return "usedUp";
  if (item.hasOpenClaim) return "claimOpen";
  return isCovered(item, pool) ? "covered" : "waiting";
}

/** Whether this is a next period to which the member has not committed yet. */
export const awaitsRenewal = ({ renewalOf, membership }: Pool) =>
  renewalOf !== null && membership.premiumPaid === 0;
