import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  coverBought,
  coverCapLimits,
  LOADING_PPM,
  minMembersFor,
  PERIOD_MONTHS,
  premiumFor,
  toPpm,
} from ".";

const tariff = (lossRate, periodMonths, currency = "EUR") => ({
  lossRatePpm: toPpm(lossRate),
  loadingPpm: LOADING_PPM,
  periodMonths,
  currency,
});

describe("premiums", () => {
  test.each([
    [100000, "EUR", 0.12, 12, 15600],
    [10000, "EUR", 0.12, 3, 390],
    [1, "EUR", 0.05, 3, 1],
    [1999, "JPY", 0.12, 12, 312],
    [1999, "KWD", 0.12, 12, 320],
  ])("%i %s at %f for %i months costs %i", (value, currency, lossRate, months, premium) => {
    expect(premiumFor(value, tariff(lossRate, months, currency))).toBe(premium);
  });

  test("a premium is the first whole cent at or above the exact price", () => {
    const values = fc.integer({ min: 1, max: 500_000 });
    const percents = fc.integer({ min: 1, max: 100 });
    fc.assert(
      fc.property(values, percents, fc.constantFrom(...PERIOD_MONTHS), (value, percent, months) => {
        const premium = premiumFor(value, tariff(percent / 100, months));
        const exactIn12000ths = value * percent * months * 13;
        expect(premium * 12_000).toBeGreaterThanOrEqual(exactIn12000ths);
        expect((premium - 1) * 12_000).toBeLessThan(exactIn12000ths);
      }),
      { seed: 156, numRuns: 2000 },
    );
  });
});

test.each([
  [0.12, 12, 34],
  [0.1, 12, 40],
  [0.05, 3, 320],
  [0.7, 12, 6],
  [0.8, 12, 5],
  [1, 12, 5],
])("a loss rate of %f over %i months needs %i members", (lossRate, months, members) => {
  expect(minMembersFor(tariff(lossRate, months))).toBe(members);
});

test("the cover cap runs from 10 to 5,000 whole units of any currency", () => {
  expect(coverCapLimits("EUR")).toEqual({ min: 1000, max: 500000 });
  expect(coverCapLimits("JPY")).toEqual({ min: 10, max: 5000 });
});

describe("the cover that a payment buys", () => {
  const day = (monthAndDay) => new Date(`2027-${monthAndDay}T12:00:00Z`);
  const running = { status: "active", startAt: day("01-01"), endAt: day("04-01") };

  test("starts 14 days after a payment into a running pool", () => {
    expect(coverBought(running, day("02-01"))).toEqual({
      coveredFrom: day("02-15"),
      coveredUntil: day("04-01"),
    });
  });

  test("starts with the pool if the payment was under way by then", () => {
    const cover = coverBought(running, day("01-05"), { begunWhileForming: true });
    expect(cover.coveredFrom).toEqual(day("01-01"));
  });

  test("is none in the last 14 days, or once the pool has ended", () => {
    expect(coverBought(running, day("03-17"))).not.toBeNull();
    expect(coverBought(running, day("03-18"))).toBeNull();
    const closing = { ...running, status: "closing" };
    expect(coverBought(closing, day("04-02"), { begunWhileForming: true })).toBeNull();
  });
});
