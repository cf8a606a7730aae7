import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { filingDeadline, paymentDeadline } from "@rainpot/rules/lifecycle";
import {
  amountDueOn,
  awaitsRenewal,
  isCovered,
  isPayable,
  takesItems,
} from "../../features/items/itemState";
import { awaitsLastPeriod } from "../../features/pools/renewalStart";
import type { Destination } from "./destinations";

export type StandingKind =
  | "noItem"
  | "organizerNoItem"
  | "lateNoItem"
  | "tooLate"
  | "due"
  | "renewalDue"
  | "pending"
  | "failed"
  | "gathering"
  | "gatheringMinimum"
  | "minimumReached"
  | "renewed"
  | "waiting"
  | "covered"
  | "claimOpen"
  | "usedUp"
  | "filing"
  | "settling"
  | `${"closed" | "cancelled"}${"" | "WithRefund"}`;

/** Where a member stands, the values that its sentence needs, and what they should do next. */
export interface Standing {
  kind: StandingKind;
  step?: Destination;
  /** The claim to open, where that is the next step. */
  claimId?: string;
  amount?: number;
  count?: number;
  name?: string;
  date?: Date | string | null;
}

const naming = (items: Item[]) => ({ count: items.length, name: items[0]?.name });

export const finalStanding = (status: "closed" | "cancelled", refund: number | null): Standing =>
  refund ? { kind: `${status}WithRefund`, amount: refund } : { kind: status };

function whileOwing(pool: Pool, items: Item[]): Standing | undefined {
  const payable = takesItems(pool) ? items.filter(isPayable) : [];
  const pending = items.filter((item) => item.paymentStatus === "pending");
  const amount = amountDueOn(payable);
  if (payable.some((item) => item.paymentStatus === "failed")) {
    return { kind: "failed", step: "retry", amount };
  }
  if (pending.length > 0) return { kind: "pending", step: "payment", amount: amountDueOn(pending) };
  if (payable.length === 0) return undefined;
  return awaitsRenewal(pool)
    ? { kind: "renewalDue", step: "renew", amount }
    : { kind: "due", step: "pay", amount, ...naming(payable) };
}

function withoutCover(pool: Pool): Standing {
  if (!takesItems(pool)) return { kind: "tooLate" };
  if (pool.status === "active") return { kind: "lateNoItem", step: "addItem" };
  const organizes = pool.membership.role === "organizer";
  return { kind: organizes ? "organizerNoItem" : "noItem", step: "addItem" };
}

function whileForming(pool: Pool): Standing {
  const step = pool.can.invite ? "invite" : undefined;
  const missing = pool.minMembers - pool.paidMembers;
  if (missing > 0) {
    const startsAtMinimum = pool.targetMembers === null && !awaitsLastPeriod(pool);
    const kind = startsAtMinimum ? "gathering" : "gatheringMinimum";
    return { kind, step, count: missing, date: pool.formingDeadline };
  }
  if (awaitsLastPeriod(pool)) return { kind: "renewed", step, date: pool.earliestStartAt };
  return {
    kind: "minimumReached",
    step: pool.can.start ? "start" : step,
    date: pool.formingDeadline,
  };
}

function whileActive(pool: Pool, items: Item[]): Standing {
  const claimed = items.filter((item) => item.hasOpenClaim);
  const claimId = claimed.length === 1 && claimed[0]?.openClaimId;
  if (claimId) return { kind: "claimOpen", claimId, ...naming(claimed) };
  if (claimed.length > 0) return { kind: "claimOpen", step: "claims", ...naming(claimed) };
  const covered = items.filter((item) => isCovered(item, pool));
  if (covered.length > 0) {
    return { kind: "covered", step: "fileClaim", date: pool.endAt, ...naming(covered) };
  }
  const waiting = items.filter((item) => !item.coverUsedUp);
  if (waiting.length === 0) return { kind: "usedUp", step: "claims", ...naming(items) };
  // The pool can arrive a moment before the items that its start gave their dates.
  const [firstDay = pool.startAt] = waiting.flatMap((item) => item.coveredFrom ?? []).sort();
  return { kind: "waiting", date: firstDay };
}

function whileClosing(pool: Pool, items: Item[]): Standing {
  const date = pool.endAt && filingDeadline(new Date(pool.endAt));
  if (!date || date < new Date(pool.asOf)) return { kind: "settling", step: "claims" };
  const hadCover = items.some((item) => isCovered(item, pool));
  return { kind: "filing", step: hadCover ? "fileClaim" : undefined, date };
}

function whileOpen(pool: Pool, items: Item[]): Standing {
  const paid = items.filter((item) => item.paidAt);
  if (paid.length === 0) return withoutCover(pool);
  return pool.status === "forming" ? whileForming(pool) : whileActive(pool, paid);
}

export function standingIn(pool: Pool, items: Item[]): Standing {
  switch (pool.status) {
    case "forming":
    case "active":
      return whileOwing(pool, items) ?? whileOpen(pool, items);
    case "closing":
      return whileClosing(pool, items);
    case "closed":
    case "cancelled":
      return { ...finalStanding(pool.status, pool.membership.refundAmount), step: "summary" };
  }
}

/** When a member who has not paid drops out of a pool that started without them. */
export function lapsesAt({ status, startAt, membership }: Pool) {
  const atRisk =
    membership.role === "member" && membership.premiumPaid === 0 && !membership.chargePending;
  return status === "active" && startAt && atRisk ? paymentDeadline(new Date(startAt)) : undefined;
}
