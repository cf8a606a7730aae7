import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { convolve } from "./convolution";
import { chanceOfAtMost, expectedValue } from "./distribution";
import { forPayerOf } from "./projection";
import { projectStanding } from "./standing";
import { projectStart } from "./start";

const TOLERANCE = 0.005;
const ELECTRONICS = {
  lossRatePpm: 120_000,
  loadingPpm: 300_000,
  periodMonths: 12,
  currency: "EUR",
};

/** The chance of every total, one minor unit apart, with nothing merged or dropped. */
function bruteForce(risks) {
  const chances = new Float64Array(risks.reduce((sum, { amount }) => sum + amount, 1));
  chances[0] = 1;
  let reach = 0;
  for (const { amount, chance } of risks) {
    for (let total = reach; total >= 0; total--) {
      const struck = chances[total] * chance;
      chances[total] -= struck;
      chances[total + amount] += struck;
    }
    reach += amount;
  }
  return chances;
}

/** The largest error for any fund at all, so also for one right at a jump or a cent short of it. */
function worstError(risks) {
  const errors = bruteForce(risks);
  const { totals, chances } = convolve(risks);
  totals.forEach((total, place) => (errors[Math.round(total)] -= chances[place]));
  let error = 0;
  return errors.reduce((worst, step) => Math.max(worst, Math.abs((error += step))), 0);
}

const poolsOf = (minLength, maxLength, amount) =>
  fc.array(
    fc.record({
      amount,
      chance: fc.integer({ min: 5, max: 150 }).map((permille) => permille / 1000),
    }),
    { minLength, maxLength, size: "max" },
  );

describe("the distribution of payouts", () => {
  test.each([
    ["small pools", poolsOf(0, 16, fc.integer({ min: 0, max: 90_000 })), 25],
    ["mixed values", poolsOf(30, 120, fc.integer({ min: 1, max: 9_000 })), 6],
    ["equal items", poolsOf(30, 300, fc.constant(900)), 4],
    ["nearly equal items", poolsOf(30, 120, fc.integer({ min: 8_950, max: 9_050 })), 4],
    [
      "a few dear items among cheap ones",
      poolsOf(
        30,
        120,
        fc.oneof({ arbitrary: fc.integer({ min: 1, max: 200 }), weight: 9 }, fc.constant(45_000)),
      ),
      4,
    ],
    ["a thousand items", poolsOf(1_000, 1_000, fc.integer({ min: 297, max: 303 })), 1],
  ])("agrees with brute force for %s", (_, pools, numRuns) => {
    fc.assert(
      fc.property(pools, (risks) => worstError(risks) < TOLERANCE),
      { seed: 4, numRuns, endOnFailure: true },
    );
  });

  test("tells a fund that just covers a loss from one that is a cent short", () => {
    const losses = convolve(Array(3).fill({ amount: 90_001, chance: 0.5 }));

    expect(chanceOfAtMost(losses, 90_001)).toBe(0.5);
    expect(chanceOfAtMost(losses, 90_000)).toBe(0.125);
  });

  test("has the mean and variance of example 5.2.1 in Loss Data Analytics", () => {
    const losses = convolve([
      ...Array(100).fill({ amount: 400, chance: 0.05 }),
      ...Array(200).fill({ amount: 300, chance: 0.06 }),
    ]);

    expect(expectedValue(losses, (total) => total)).toBeCloseTo(5_600, 2);
    expect(expectedValue(losses, (total) => (total - 5_600) ** 2)).toBeCloseTo(1_775_200, 0);
  });
});

test.each([
  [34, 0.782],
  [60, 0.901],
  [122, 0.967],
])("%i members with equal electronics are paid in full with a chance of %f", (members, chance) => {
  const empty = { ...ELECTRONICS, minMembers: 34, paidMembers: 0, paidValues: [], fundBalance: 0 };
  const { fullPayoutChance, chanceBySize } = projectStart(empty, members, 100_000);

  expect(fullPayoutChance).toBeCloseTo(chance, 3);
  expect(chanceBySize.chances[members - chanceBySize.smallest]).toBe(fullPayoutChance);
});

describe("a running pool", () => {
  const halfway = new Date("2027-07-02T12:00:00Z");
  const items = [{ remainingCover: 100_000, coveredFrom: null }];
  const pool = {
    ...ELECTRONICS,
    status: "active",
    timeZone: "UTC",
    startAt: new Date("2027-01-01"),
    endAt: new Date("2028-01-01"),
    fundBalance: 20_000,
    premiums: 20_000,
    committed: 0,
  };

  test("runs half the risk when half of its period is left", () => {
    const { fullPayoutChance, expectedSurplus, payoutBands } = projectStanding(
      pool,
      items,
      halfway,
    );

    expect([fullPayoutChance, expectedSurplus]).toEqual([0.94, 18_800]);
    expect(payoutBands.map(({ chance }) => chance)).toEqual([0.94, 0, 0, 0, 0.06]);
  });

  test("has no chance once its claims exceed the fund", () => {
    expect(projectStanding({ ...pool, committed: 20_001 }, items, halfway)).toMatchObject({
      fullPayoutChance: 0,
      expectedSurplus: 0,
    });
  });

  test("refunds each payer their share of the range, and others nothing", () => {
    const projection = projectStanding(pool, items, pool.startAt);

    expect(forPayerOf(5_000, projection).refund).toEqual({ low: 0, likely: 5_000, high: 5_000 });
    expect(forPayerOf(0, projection).refund).toBeNull();
  });
});
