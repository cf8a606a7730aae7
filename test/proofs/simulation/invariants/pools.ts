import { maxBy, minBy, pick, uniq } from "es-toolkit";
import { assert } from "vitest";
import { after, byId, DAY, isLive, isOpen, itemsOf, sameInstant, where } from "../terms";

const MAY_BECOME = {
  forming: ["forming", "cancelled", "active", "closing", "closed"],
  active: ["active", "closing", "closed"],
  closing: ["closing", "closed"],
  closed: ["closed"],
  cancelled: ["cancelled"],
};

const goalOf = (pool) => pool.targetMembers ?? pool.minMembers;

const isPaying = (pool, { userId }) =>
  where(pool.charges, { userId, status: "pending" }).length > 0;

const closingTime = (pool) =>
  maxBy([after(pool.endAt, 14 * DAY), ...pool.claims.map((claim) => claim.decidedAt)], Number);

/** The end of the latest period before this pool's. Each pool of a lifetime renews the last. */
const previousEnd = (pool, pools) =>
  pools.slice(0, pools.indexOf(pool)).findLast(({ endAt }) => endAt)?.endAt;

export const poolInvariants = {
  "a pool only moves forward"({ pool, before }) {
    assert.ok(MAY_BECOME[before.status].includes(pool.status));
    if (before.startAt) assert.deepEqual(pool.startAt, before.startAt);
  },

  "a member counts with a paid item and no failed payment"({ pool }) {
    if (!isLive(pool)) return;
    const counted = pool.members.filter((member) => {
      const items = itemsOf(pool, member);
      return items.some((item) => item.paidAt) && !items.some((item) => item.paymentFailed);
    });
    assert.deepEqual(where(pool.members, { paymentStatus: "paid" }), counted);
    assert.strictEqual(pool.paidMembers, counted.length);
  },

  "a pool starts at its goal, or with the minimum at a deadline or by hand"(moment) {
    const { pool, before, pools, step } = moment;
    if (!pool.startAt || before.startAt) return;
    const paidInTime = pool.items.filter((item) => item.paidAt && item.paidAt <= pool.startAt);
    const payers = uniq(paidInTime.map((item) => item.ownerId)).length;
    const waitedFor = previousEnd(pool, pools);
    const atDeadline = [pool.formingDeadline, waitedFor].some((at) =>
      sameInstant(at, pool.startAt),
    );
    assert.ok(payers >= (atDeadline || step === "start" ? pool.minMembers : goalOf(pool)));
    assert.ok(pool.startAt <= pool.formingDeadline);
    if (waitedFor) assert.ok(pool.startAt >= waitedFor);
  },

  "a pool is cancelled by hand, or at its deadline for want of members"({ pool, before, step }) {
    if (pool.status !== "cancelled" || !isLive(before) || step === "cancel") return;
    assert.deepEqual(pool.finishedAt, pool.formingDeadline);
    assert.ok(before.paidMembers < pool.minMembers);
  },

  "a period runs its months, unless it is ended with notice before any claim"(moment) {
    const { pool, before, now } = moment;
    if (pool.startAt && !pool.endedEarly) assert.ok(pool.runsFullPeriod);
    if (pool.endedEarly === before.endedEarly) return;
    assert.deepEqual(pool.claims, []);
    assert.deepEqual(pool.endAt, minBy([after(now, 14 * DAY), before.endAt ?? pool.endAt], Number));
  },

  "a pool closes at the instant that both the filing window and its last claim are over"({ pool }) {
    if (pool.status !== "closed") return;
    assert.ok(!pool.claims.some(isOpen));
    assert.deepEqual(pool.finishedAt, closingTime(pool));
  },

  "nobody joins after the start, and no deleted account stays in a live pool"({ pool }) {
    for (const member of pool.members) {
      assert.ok(member.joinedAt <= (pool.startAt ?? pool.formingDeadline));
      assert.ok(!member.deletedAt || !isLive(pool));
    }
  },

  "no account is deleted with money on its way"({ pool }) {
    for (const { userId } of pool.members.filter((member) => member.deletedAt)) {
      assert.deepEqual(where(pool.charges, { userId, status: "pending" }), []);
      assert.ok(where(pool.transfers, { userId }).every(({ status }) => status === "paid"));
    }
  },

  "cover bought after the start waits 14 days"({ pool, before, now }) {
    for (const item of pool.items) {
      assert.strictEqual(Boolean(item.coveredFrom), Boolean(item.paidAt && pool.startAt));
      const earlier = byId(before.items, item.id);
      if (!item.coveredFrom || earlier.coveredFrom) continue;

      const orderedAt = earlier.paidAt ?? byId(pool.charges, earlier.chargeId)?.createdAt ?? now;
      const fromStart = orderedAt <= pool.startAt && sameInstant(item.coveredFrom, pool.startAt);
      const afterWait =
        orderedAt >= pool.startAt && sameInstant(item.coveredFrom, after(item.paidAt, 14 * DAY));
      assert.ok((fromStart || afterWait) && item.coveredFrom < pool.endAt);
    }
  },

  "a covered item stays as it is, but for a raise that was pending at the start"({ pool, before }) {
    for (const earlier of before.items.filter((item) => item.coveredFrom)) {
      const fixed = earlier.chargeId ? ["coveredFrom"] : ["coveredFrom", "declaredValue"];
      assert.deepEqual(pick(byId(pool.items, earlier.id) ?? {}, fixed), pick(earlier, fixed));
    }
  },

  "a pool's deadlines hold from their instant"({ pool, pools, now, isCaughtUp }) {
    if (!isCaughtUp) return;
    if (pool.status === "forming") {
      assert.ok(now < pool.formingDeadline);
      assert.ok(pool.paidMembers < goalOf(pool) || now < previousEnd(pool, pools));
    }
    if (pool.status === "active") assert.ok(now < pool.endAt);
    if (pool.status === "closing") {
      assert.ok(now >= pool.endAt);
      assert.ok(pool.claims.some(isOpen) || now <= closingTime(pool));
    }
  },

  "a renewal that has its minimum in time follows on without a gap"({ pool, before, pools }) {
    const waitedFor = previousEnd(pool, pools);
    if (!waitedFor || before.status !== "forming" || before.stepsDone.includes("follow_on")) return;
    const wasReady = pool.createdAt < waitedFor && before.paidMembers >= pool.minMembers;
    const hasWaited = pool.startAt || pool.stepsDone.includes("follow_on");
    if (wasReady && hasWaited) assert.deepEqual(pool.startAt, waitedFor);
  },

  "whoever has not paid 14 days after the start, or fails to later, has lapsed"(moment) {
    const { pool, before, now, isCaughtUp } = moment;
    if (!isCaughtUp || !isLive(pool) || !pool.startAt) return;
    if (now < after(pool.startAt, 14 * DAY)) return;
    for (const member of where(pool.members, { premiumPaid: 0 })) {
      const wasAtRisk = !before.stepsDone.includes("lapse_unpaid") || isPaying(before, member);
      if (wasAtRisk) assert.ok(isPaying(pool, member) || member.userId === before.organizerId);
    }
  },
};
