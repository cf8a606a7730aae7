import { countBy, mapValues, sortKeys, sumBy, without } from "es-toolkit";
import { STEPS } from "./lifetime";
import { after, DAY, juryOf, sameInstant, where } from "./terms";

const pools = (holds) => (pool) => (holds(pool) ? 1 : 0);
const each = (part, holds) => (pool) => pool[part].filter((row) => holds(row, pool)).length;
const claims = (fields) => (pool) => where(pool.claims, fields).length;

const isPartial = (claim) => claim.status === "approved" && claim.payout < claim.fullPayout;

/** How often each thing came about in a finished pool. */
const USUAL_OUTCOMES = {
  "pool closed": pools((pool) => pool.status === "closed"),
  "pool cancelled": pools((pool) => pool.status === "cancelled"),
  "pool renewed": pools((pool) => pool.renewalOf),
  "charge paid": each("charges", (charge) => charge.status === "paid"),
  "charge failed": each("charges", (charge) => charge.status === "failed"),
  "premium given back": each("transfers", (transfer) => transfer.kind === "refund"),
  "surplus refunded": each("transfers", (transfer) => transfer.kind === "surplus"),
  "cover bought after the start": each("items", (item, pool) => item.coveredFrom > pool.startAt),
  "claim approved by its jury": claims({ status: "approved", decidedBy: "jury" }),
  "claim denied by its jury": claims({ status: "denied", decidedBy: "jury" }),
  "claim withdrawn": claims({ status: "withdrawn" }),
  "claim extended": each("claims", (claim) => claim.extendedAt),
  "claim decided by the organizer": claims({ decidedBy: "organizer" }),
  "claim decided by the votes cast": claims({ decidedBy: "votes_cast" }),
  "claim appealed": each("claims", (claim) => claim.appealOf),
};

const RARE_OUTCOMES = {
  "pool fell short": pools((pool) => sameInstant(pool.finishedAt, pool.formingDeadline)),
  "pool started at its deadline": pools((pool) => sameInstant(pool.startAt, pool.formingDeadline)),
  "pool ended early": pools((pool) => pool.endedEarly),
  "pool followed on without a gap": pools(
    (pool) => pool.startAt && sameInstant(pool.startAt, pool.earliestStartAt),
  ),
  "closing waited for a claim": pools(
    (pool) => pool.endAt && pool.finishedAt > after(pool.endAt, 14 * DAY),
  ),
  "payment was pending at the start": each(
    "items",
    (item, { startAt }) =>
      item.paidAt > startAt && startAt && sameInstant(item.coveredFrom, startAt),
  ),
  "payment came after the end and went back": each(
    "transfers",
    (transfer, pool) => transfer.kind === "refund" && transfer.createdAt > pool.finishedAt,
  ),
  "organizer's own claim denied": claims({ decidedBy: "own_claim_rule" }),
  "claim ended partly paid": each("claims", isPartial),
  "claim topped up": each(
    "claims",
    ({ id }, pool) => where(pool.transfers, { claimId: id }).length > 1,
  ),
  "appeal approved": each("claims", (claim) => claim.appealOf && claim.status === "approved"),
  "juror replaced": each("claims", (claim) => claim.seats.length > 5),
  "juror stood aside from an appeal": each(
    "claims",
    (claim) => claim.appealOf && claim.seats.length > juryOf(claim).length,
  ),
  "jury shrank below three": each(
    "claims",
    (claim) => claim.seats.length > 0 && juryOf(claim).length < 3,
  ),
  "vote made anonymous": each("claims", ({ seats }) => seats.some((s) => s.decision && !s.userId)),
};

/** What even a few lifetimes have to show. */
export const USUAL = [
  ...Object.keys(USUAL_OUTCOMES),
  ...["change a value", "leave", "remove a member", "delete an account", "stand aside"],
  ...["lost reply: charge", "slow reply: status"],
];

export const EVERYTHING = [
  ...USUAL,
  ...Object.keys(RARE_OUTCOMES),
  ...without(Object.keys(STEPS), "vote after the end"),
  "vote, refused: voting_ended",
  ...["outage", "lost reply", "slow reply"].flatMap((trouble) =>
    ["createMandate", "charge", "payOut", "status"].map((call) => `${trouble}: ${call}`),
  ),
];

/** How often each step, refusal, trouble and outcome occurred. */
export function tallyOf(lifetimes) {
  const trail = lifetimes.flatMap((lifetime) => lifetime.trail);
  const ended = lifetimes.flatMap((lifetime) => lifetime.pools);
  return {
    lifetimes: lifetimes.length,
    ...sortKeys(countBy(trail, ({ event }) => event)),
    ...mapValues({ ...USUAL_OUTCOMES, ...RARE_OUTCOMES }, (count) => sumBy(ended, count)),
  };
}
