import { orderBy, sortBy, sumBy } from "es-toolkit";
import { assert } from "vitest";
import { amountOf, byId, isLive, isOpen, paidItemsOf, where } from "../terms";

const SMALLEST_PREMIUM_STEP = { EUR: 1n, JPY: 1n, KWD: 10n };

const ninetyPercent = (claim) => Math.floor((claim.amountRequested * 9) / 10);
const isShort = (claim) => claim.payout < ninetyPercent(claim);
const approvedIn = (pool) =>
  sortBy(where(pool.claims, { status: "approved" }), [(claim) => +claim.decidedAt, "position"]);
const requestedBy = (claims) => sumBy(claims, (claim) => claim.amountRequested);
const premiumOf = (pool, person) => sumBy(paidItemsOf(pool, person), (item) => item.premium);

const balanceOf = ({ entries }, account) =>
  amountOf(where(entries, { toAccount: account })) -
  amountOf(where(entries, { fromAccount: account }));

export const moneyInvariants = {
  "the fund is what came in less what went out"({ pool }) {
    const left = amountOf(where(pool.charges, { status: "paid" })) - amountOf(pool.transfers);
    assert.ok(left >= 0);
    assert.strictEqual(pool.fundBalance, left);
    assert.strictEqual(pool.paidOut, amountOf(where(pool.transfers, { kind: "payout" })));
    if (!isLive(pool)) assert.strictEqual(left, 0);
  },

  "the ledger shows the fund and all that is still owed"({ pool }) {
    const owed = pool.transfers.filter((transfer) => transfer.status !== "paid");
    assert.strictEqual(balanceOf(pool, "fund"), pool.fundBalance);
    assert.strictEqual(balanceOf(pool, "in_flight"), amountOf(owed));
  },

  "everyone has paid for their registered items and for nothing else"({ pool }) {
    for (const { userId } of [...pool.members, ...pool.charges]) {
      const paid = amountOf(where(pool.charges, { userId, status: "paid" }));
      const givenBack = amountOf(where(pool.transfers, { userId, kind: "refund" }));
      assert.strictEqual(
        paid - givenBack,
        pool.status === "cancelled" ? 0 : premiumOf(pool, { userId }),
      );
    }
    for (const member of pool.members)
      assert.strictEqual(member.premiumPaid, premiumOf(pool, member));
  },

  "a premium is the formula's, rounded up"({ pool }) {
    const step = SMALLEST_PREMIUM_STEP[pool.currency];
    const scale = 1_000_000n * 12n * 10n;
    for (const item of pool.items) {
      const exact = BigInt(item.declaredValue * pool.periodMonths * 13) * BigInt(pool.lossRatePpm);
      const excess = BigInt(item.premium) * scale - exact;
      assert.ok(BigInt(item.premium) % step === 0n && excess >= 0n && excess < step * scale);
    }
  },

  "the reserve is what undecided claims ask for"({ pool }) {
    assert.strictEqual(pool.reserved, requestedBy(pool.claims.filter(isOpen)));
  },

  "only an approved claim is paid, to its claimant, up to nine tenths"({ pool }) {
    for (const claim of pool.claims) {
      const sent = where(pool.transfers, { claimId: claim.id });
      assert.ok(sent.every((transfer) => transfer.userId === claim.claimantId));
      assert.strictEqual(claim.payout ?? 0, amountOf(sent));
      assert.ok(amountOf(sent) <= (claim.status === "approved" ? ninetyPercent(claim) : 0));
    }
  },

  "free money goes to short claims, oldest approval first, before any surplus"({ pool }) {
    const approved = approvedIn(pool);
    const firstShort = approved.findIndex(isShort);
    if (firstShort < 0) return;
    assert.ok(pool.fundBalance <= pool.reserved);
    assert.ok(approved.slice(firstShort + 1).every((claim) => claim.payout === 0));
    assert.deepEqual(where(pool.transfers, { kind: "surplus" }), []);
  },

  "a payout leaves the reserve untouched"({ pool, before }) {
    if (pool.paidOut === before.paidOut) return;
    const heldThroughout = pool.claims.filter((claim) => byId(before.claims, claim.id));
    assert.ok(pool.fundBalance >= requestedBy(heldThroughout.filter(isOpen)));
  },

  "the surplus is shared by premium, odd units going to the largest remainders"({ pool }) {
    if (pool.status !== "closed") return;
    const premiums = sumBy(pool.members, (member) => member.premiumPaid);
    const surplus = premiums - pool.paidOut;
    const shares = pool.members.map(({ userId, premiumPaid, joinOrder }) => {
      const exact = BigInt(surplus) * BigInt(premiumPaid);
      const [whole, remainder] = [exact / BigInt(premiums), exact % BigInt(premiums)].map(Number);
      return { userId, joinOrder, whole, remainder };
    });
    const oddUnits = surplus - sumBy(shares, (share) => share.whole);
    orderBy(shares, ["remainder", "joinOrder"], ["desc", "asc"]).forEach((share, place) => {
      const refunds = where(pool.transfers, { userId: share.userId, kind: "surplus" });
      assert.strictEqual(amountOf(refunds), share.whole + (place < oddUnits ? 1 : 0));
    });
  },
};
