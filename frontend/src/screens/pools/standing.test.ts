import { expect, test } from "vitest";
import { RUNNING, sampleItem, samplePool, unpaidItem } from "../../../test/samples";
import { lapsesAt, standingIn } from "./standing";

const paid = sampleItem();
const covered = sampleItem({ coveredFrom: RUNNING.startAt });
const waiting = sampleItem({ coveredFrom: "2027-03-17T10:00:00.000Z" });
const claimed = { ...covered, hasOpenClaim: true, openClaimId: "c1" };
const usedUp = { ...covered, coverUsedUp: true };
const UNPAID = { membership: { premiumPaid: 0 } };
const LAST_WEEK = { ...RUNNING, asOf: "2028-02-25T10:00:00.000Z" };
const CLOSING = { ...RUNNING, status: "closing", asOf: "2028-03-15T10:00:00.000Z" };
const RENEWAL = { renewalOf: "p0", earliestStartAt: "2027-03-10T10:00:00.000Z" };

test.each([
  ["no item", UNPAID, [], { kind: "noItem", step: "addItem" }],
  ["an unpaid item", UNPAID, [unpaidItem()], { kind: "due", step: "pay", amount: 3900 }],
  ["a payment under way", {}, [unpaidItem("pending")], { kind: "pending", amount: 3900 }],
  ["a failed payment beside cover", RUNNING, [covered, unpaidItem("failed")], { step: "retry" }],
  ["a pool short of members", {}, [paid], { kind: "gathering", count: 2, step: undefined }],
  ["the right to invite", { can: { invite: true } }, [paid], { step: "invite" }],
  ["a target above the minimum", { targetMembers: 9 }, [paid], { kind: "gatheringMinimum" }],
  ["the right to start", { paidMembers: 5, can: { start: true } }, [paid], { step: "start" }],
  ["items carried over", { ...RENEWAL, ...UNPAID }, [unpaidItem()], { step: "renew" }],
  ["a full renewal", { ...RENEWAL, paidMembers: 5 }, [paid], { date: RENEWAL.earliestStartAt }],
  ["cover for one of two items", RUNNING, [waiting, covered], { kind: "covered", count: 1 }],
  ["a waiting period", RUNNING, [waiting], { kind: "waiting", date: waiting.coveredFrom }],
  ["an open claim", RUNNING, [claimed], { kind: "claimOpen", claimId: "c1" }],
  ["two open claims", RUNNING, [claimed, claimed], { kind: "claimOpen", step: "claims" }],
  ["an item claimed in full", RUNNING, [usedUp], { kind: "usedUp", step: "claims" }],
  ["its replacement", RUNNING, [usedUp, waiting], { kind: "waiting", date: waiting.coveredFrom }],
  ["no item after the start", RUNNING, [], { kind: "lateNoItem", step: "addItem" }],
  ["an item that it is too late to pay for", LAST_WEEK, [unpaidItem()], { kind: "tooLate" }],
  ["the last instant to file", CLOSING, [covered], { kind: "filing", step: "fileClaim" }],
  [
    "no time left to file",
    { ...CLOSING, asOf: "2028-03-15T10:00:00.001Z" },
    [covered],
    { kind: "settling" },
  ],
  [
    "a surplus",
    { status: "closed", membership: { refundAmount: 70 } },
    [],
    { kind: "closedWithRefund", amount: 70 },
  ],
  [
    "an unpaid item in a cancelled pool",
    { status: "cancelled" },
    [unpaidItem()],
    { kind: "cancelled", step: "summary" },
  ],
])("tells a member with %s where they stand", (_, pool, items, expected) => {
  expect(standingIn(samplePool(pool), items)).toMatchObject(expected);
});

test("only a member who has neither paid nor begun to is warned of dropping out", () => {
  const lapseOf = (membership) => lapsesAt(samplePool({ ...RUNNING, membership }));
  expect(lapseOf({ premiumPaid: 0 })).toEqual(new Date("2027-03-15T10:00:00Z"));
  expect(lapseOf({ premiumPaid: 0, role: "organizer" })).toBeUndefined();
  expect(lapseOf({ premiumPaid: 0, chargePending: true })).toBeUndefined();
  expect(lapseOf({ premiumPaid: 1 })).toBeUndefined();
});
