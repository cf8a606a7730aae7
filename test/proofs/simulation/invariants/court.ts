import { compact, difference, intersection, isSubset, sumBy, takeRightWhile } from "es-toolkit";
import { assert } from "vitest";
import { after, byId, DAY, dayIn, HOUR, isOpen, juryOf, sameInstant, where } from "../terms";

const holdersOf = (seats) => compact(seats.map((seat) => seat.userId));
const votesFor = (claim, decision) => where(claim.seats, { decision }).length;
const votesIn = (claim) => votesFor(claim, "approve") + votesFor(claim, "deny");
const wasNeverHeard = (claim) => claim.status === "withdrawn" && votesIn(claim) === 0;

const newClaims = ({ pool, before }) => pool.claims.filter(({ id }) => !byId(before.claims, id));

const earlierOnItem = (pool, claim) =>
  where(pool.claims, { itemId: claim.itemId }).filter(({ position }) => position < claim.position);

function majorityOn(claim) {
  const half = juryOf(claim).length / 2;
  if (juryOf(claim).length < 3) return undefined;
  if (votesFor(claim, "approve") > half) return "approved";
  return votesFor(claim, "deny") > half ? "denied" : undefined;
}

const isHung = (claim) =>
  juryOf(claim).length < 3 || (!majorityOn(claim) && votesIn(claim) === juryOf(claim).length);

/** Paid members, but not the claimant, an appeal's first jury, or anyone who stood aside before. */
function eligibleFor(pool, claim) {
  const withdrawn = takeRightWhile(earlierOnItem(pool, claim), wasNeverHeard);
  const barred = claim.appealOf
    ? byId(pool.claims, claim.appealOf).seats
    : withdrawn.flatMap(({ seats }) => where(seats, { recused: true }));
  const paid = holdersOf(where(pool.members, { paymentStatus: "paid" }));
  return difference(paid, [claim.claimantId, ...holdersOf(barred)]);
}

export const courtInvariants = {
  "an item has one open claim, and is paid for once"({ pool }) {
    for (const item of pool.items) {
      const claims = where(pool.claims, { itemId: item.id });
      const standing = claims.filter((claim) => isOpen(claim) || claim.status === "approved");
      assert.ok(claims.filter(isOpen).length <= 1);
      assert.ok(sumBy(standing, (claim) => claim.amountRequested) <= item.declaredValue);
    }
  },

  "a claim is filed in time, by the owner, for a covered day that has begun"(moment) {
    const { pool, now } = moment;
    for (const { itemId, claimantId, incidentDate } of newClaims(moment)) {
      const { ownerId, coveredFrom } = byId(pool.items, itemId);
      assert.strictEqual(claimantId, ownerId);
      assert.ok(coveredFrom && coveredFrom <= now && now <= after(pool.endAt, 14 * DAY));
      assert.ok(incidentDate >= dayIn(pool.timeZone, coveredFrom));
      assert.ok(incidentDate <= dayIn(pool.timeZone, pool.endAt));
      assert.ok(incidentDate <= dayIn("UTC", after(now, 14 * HOUR)));
    }
  },

  "an incident that was heard comes back only as one appeal, within 7 days"(moment) {
    const { pool, now } = moment;
    for (const claim of newClaims(moment)) {
      const first = byId(pool.claims, claim.appealOf);
      if (first) {
        assert.ok(first.status === "denied" && !first.appealOf);
        assert.ok(now <= after(first.decidedAt, 7 * DAY));
        assert.strictEqual(where(pool.claims, { appealOf: first.id }).length, 1);
        continue;
      }
      for (const earlier of earlierOnItem(pool, claim)) {
        if (earlier.status === "approved" || wasNeverHeard(earlier)) continue;
        assert.ok(claim.incidentDate > dayIn(pool.timeZone, earlier.createdAt));
      }
    }
  },

  "the day that two periods share is claimed in one of them"(moment) {
    const { pool, pools } = moment;
    for (const { itemId, incidentDate } of newClaims(moment)) {
      const { name } = byId(pool.items, itemId);
      for (const other of difference(pools, [pool])) {
        const [twin] = where(other.items, { name });
        assert.ok(where(other.claims, { itemId: twin?.id, incidentDate }).every(wasNeverHeard));
      }
    }
  },

  "only eligible members are appointed"({ pool, before }) {
    for (const claim of pool.claims) {
      const earlierSeats = byId(before.claims, claim.id)?.seats ?? [];
      const appointed = difference(holdersOf(claim.seats), holdersOf(earlierSeats));
      if (appointed.length > 0) assert.ok(isSubset(eligibleFor(pool, claim), appointed));
    }
  },

  "a jury has five seats, or as many as are eligible, and withdrawing buys no new one"(moment) {
    for (const claim of newClaims(moment)) {
      const eligible = eligibleFor(moment.pool, claim);
      assert.strictEqual(
        claim.seats.length,
        eligible.length < 3 ? 0 : Math.min(5, eligible.length),
      );

      const previous = earlierOnItem(moment.pool, claim).at(-1);
      if (claim.appealOf || eligible.length < 3 || !previous || !wasNeverHeard(previous)) continue;
      const kept = intersection(holdersOf(juryOf(previous)), eligible);
      assert.ok(isSubset(holdersOf(claim.seats), kept));
    }
  },

  "a vote is cast before the deadline, and stands"({ pool, before, now }) {
    for (const earlier of before.claims) {
      const claim = byId(pool.claims, earlier.id);
      for (const decision of ["approve", "deny"]) {
        assert.ok(votesFor(claim, decision) >= votesFor(earlier, decision));
      }
      if (votesIn(claim) === votesIn(earlier)) continue;
      assert.ok(earlier.status === "in_review" && now < claim.voteDeadline);
    }
  },

  "voting lasts 72 hours, 48 more once, and at least 24 for a replacement"({ pool, before, now }) {
    for (const claim of pool.claims) {
      const earlier = byId(before.claims, claim.id);
      let deadline = earlier?.voteDeadline ?? after(claim.createdAt, 72 * HOUR);
      if (claim.extendedAt && !earlier.extendedAt) {
        assert.deepEqual(claim.extendedAt, deadline);
        deadline = after(deadline, 48 * HOUR);
      }
      const hasReplacement = earlier && claim.seats.length > earlier.seats.length;
      if (hasReplacement && deadline < after(now, DAY)) deadline = after(now, DAY);
      assert.deepEqual(claim.voteDeadline, deadline);
    }
  },

  "a majority decides, and a jury that cannot or does not is passed over"({ pool }) {
    for (const claim of pool.claims) {
      assert.strictEqual(claim.decidedBy === "jury" ? claim.status : undefined, majorityOn(claim));
      const ranOutOfTime = claim.extendedAt && sameInstant(claim.escalatedAt, claim.voteDeadline);
      assert.strictEqual(Boolean(claim.escalatedAt), Boolean(isHung(claim) || ranOutOfTime));
    }
  },

  "the organizer decides within 14 days, and never their own claim"({ pool, before }) {
    for (const claim of pool.claims.filter(({ escalatedAt }) => escalatedAt)) {
      const deadline = after(claim.escalatedAt, 14 * DAY);
      if (!byId(before.claims, claim.id)?.escalatedAt) {
        assert.strictEqual(
          claim.decidedBy === "own_claim_rule",
          claim.claimantId === before.organizerId,
        );
      }
      if (claim.status === "escalated") assert.notEqual(claim.claimantId, pool.organizerId);
      if (claim.decidedBy === "own_claim_rule") assert.strictEqual(claim.status, "denied");
      if (claim.decidedBy === "organizer") assert.ok(claim.decidedAt < deadline);
      if (claim.decidedBy === "votes_cast") {
        const isAhead = votesFor(claim, "approve") > votesFor(claim, "deny");
        assert.strictEqual(claim.status, isAhead ? "approved" : "denied");
        assert.deepEqual(claim.decidedAt, deadline);
      }
    }
  },

  "a claim's deadlines hold from their instant"({ pool, now, isCaughtUp }) {
    if (!isCaughtUp) return;
    for (const { escalatedAt, voteDeadline } of pool.claims.filter(isOpen)) {
      assert.ok(now < (escalatedAt ? after(escalatedAt, 14 * DAY) : voteDeadline));
    }
  },
};
