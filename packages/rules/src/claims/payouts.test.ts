import fc from "fast-check";
import { expect, test } from "vitest";
import { total } from "../money";
import { allocatePayouts, fullPayout, payoutOnApproval } from "./payouts";

const seeded = { seed: 90 };
const amount = fc.integer({ min: 1, max: 500_000 });
const funds = fc.record({ fundBalance: fc.nat(2_000_000), reserved: fc.nat(1_000_000) });
const shortClaims = fc.array(fc.record({ shortfall: amount }), { maxLength: 6 });

test.each([
  [20_000, 18_000],
  [9_999, 8_999],
  [11, 9],
  [1, 0],
])("a request of %i pays %i", (requested, paid) => {
  expect(fullPayout(requested)).toBe(paid);
});

test("payouts use all the free money that is needed and no more, oldest approval first", () => {
  fc.assert(
    fc.property(funds, shortClaims, (fund, claims) => {
      const paid = allocatePayouts(fund, claims).map((payout) => payout.amount);
      const owed = claims.map((claim) => claim.shortfall);

      expect(total(paid)).toBe(
        Math.min(total(owed), Math.max(0, fund.fundBalance - fund.reserved)),
      );
      paid.forEach((sent, place) => {
        if (place < paid.length - 1) expect(sent).toBe(owed[place]);
        else expect(sent).toBeLessThanOrEqual(owed[place]);
      });
    }),
    seeded,
  );
});

test("the payout that jurors are shown is the one that approval makes", () => {
  fc.assert(
    fc.property(funds, shortClaims, amount, (fund, earlier, requested) => {
      const whileOpen = { ...fund, reserved: fund.reserved + requested };
      const open = { amountRequested: requested, fullPayout: fullPayout(requested) };
      const shown = payoutOnApproval(whileOpen, open, total(earlier.map((c) => c.shortfall)));
      const made = allocatePayouts(fund, [
        ...earlier,
        { shortfall: fullPayout(requested), last: true },
      ]);

      expect(shown).toBe(made.find((payout) => payout.last)?.amount ?? 0);
    }),
    seeded,
  );
});
