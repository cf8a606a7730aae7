import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { nextPoolStep } from "./calendar";
import { calendarDay, daysAfter, earlyEnd, formingDeadlineFrom, periodEnd } from "./periods";
import { powersIn } from "./powers";
import { earliestRenewalStart, isRenewable } from "./renewal";
import { mayStart, POOL_STATUSES, startsByItself } from "./status";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 30, numRuns: 300 });

const instants = fc.date({
  min: new Date("2025-01-01"),
  max: new Date("2035-01-01"),
  noInvalidDate: true,
});
const zones = fc.constantFrom("UTC", "Europe/Berlin", "America/Los_Angeles", "Pacific/Kiritimati");
const months = fc.constantFrom(3, 6, 12);

describe("a period", () => {
  test.each([
    ["2026-11-30T12:00:00Z", 3, "UTC", "2027-02-28T12:00:00Z"],
    ["2027-11-30T12:00:00Z", 3, "UTC", "2028-02-29T12:00:00Z"],
    ["2026-12-01T02:00:00Z", 3, "America/Los_Angeles", "2027-03-01T02:00:00Z"],
    ["2026-11-29T23:30:00Z", 3, "Europe/Berlin", "2027-02-27T23:30:00Z"],
    ["2027-01-15T11:00:00Z", 6, "Europe/Berlin", "2027-07-15T10:00:00Z"],
  ])("from %s, of %i months in %s, ends at %s", (start, length, zone, end) => {
    expect(periodEnd(new Date(start), length, zone)).toEqual(new Date(end));
  });

  test("ends on the same day of the month in its zone, or on the last day of a shorter one", () => {
    holds(instants, months, zones, (start, length, zone) => {
      const [year, month, day] = calendarDay(start, zone).split("-").map(Number);
      const lastDay = new Date(Date.UTC(year, month + length, 0));
      lastDay.setUTCDate(Math.min(day, lastDay.getUTCDate()));
      expect(calendarDay(periodEnd(start, length, zone), zone)).toBe(calendarDay(lastDay, "UTC"));
    });
  });

  test("is never made longer by an early end", () => {
    const endAt = new Date("2027-06-30T10:00:00Z");
    expect(earlyEnd(endAt, new Date("2027-06-01T08:00:00Z"))).toEqual(
      new Date("2027-06-15T08:00:00Z"),
    );
    expect(earlyEnd(endAt, new Date("2027-06-25T08:00:00Z"))).toEqual(endAt);
  });
});

test("a started pool's steps come once each and in order, and closing is the last", () => {
  holds(instants, months, zones, fc.option(fc.nat(80)), (startAt, length, zone, noticeOnDay) => {
    const fullEnd = periodEnd(startAt, length, zone);
    const endedEarly = noticeOnDay !== null;
    const endAt = endedEarly ? earlyEnd(fullEnd, daysAfter(startAt, noticeOnDay)) : fullEnd;
    const pool = { status: "active", startAt, endAt, endedEarly, stepsDone: [] };

    let reached = startAt;
    for (let step = nextPoolStep(pool); step; step = nextPoolStep(pool)) {
      expect(step.dueAt.getTime()).toBeGreaterThanOrEqual(reached.getTime());
      reached = step.dueAt;
      pool.stepsDone.push(step.name);
    }
    const warning = endedEarly ? [] : ["warn_of_end"];
    expect(pool.stepsDone).toEqual([
      "warn_unpaid",
      "lapse_unpaid",
      ...warning,
      "end_cover",
      "close",
    ]);
    expect(reached).toEqual(daysAfter(endAt, 14));
  });
});

test("a renewal is never cancelled before it could start", () => {
  holds(instants, fc.integer({ min: -60, max: 60 }), (endAt, days) => {
    const previous = { status: "active", endAt, earliestStartAt: null };
    const now = daysAfter(endAt, days);
    expect(isRenewable(previous, now)).toBe(days >= -30);
    expect(earliestRenewalStart(previous, now)).toEqual(days < 0 ? endAt : null);
    expect(formingDeadlineFrom(now) >= endAt).toBe(isRenewable(previous, now));
  });
});

describe("in any situation", () => {
  const situations = fc.record({
    status: fc.constantFrom(...POOL_STATUSES),
    minMembers: fc.integer({ min: 5, max: 8 }),
    targetMembers: fc.option(fc.integer({ min: 9, max: 12 })),
    paidMembers: fc.nat(14),
    earliestStartAt: fc.option(instants),
    endAt: fc.option(instants),
    endedEarly: fc.boolean(),
    membersMayInvite: fc.boolean(),
    isOrganizer: fc.boolean(),
    othersHavePaid: fc.boolean(),
    hasClaims: fc.boolean(),
    hasOwnUndecidedClaim: fc.boolean(),
    renewed: fc.boolean(),
  });
  const allowed = (pool, now) =>
    Object.entries(powersIn(pool, now)).flatMap(([power, may]) => (may ? [power] : []));

  test("no pool starts below its minimum, or while the period before it runs", () => {
    holds(situations, instants, (pool, now) => {
      fc.pre(pool.paidMembers < pool.minMembers || pool.earliestStartAt > now);
      expect([mayStart(pool, now), startsByItself(pool, now)]).toEqual([false, false]);
      expect(allowed(pool, now)).not.toContain("start");
    });
  });

  test("a member can at most invite and leave", () => {
    holds(situations, instants, (pool, now) => {
      const powers = allowed({ ...pool, isOrganizer: false }, now);
      expect(["invite", "leave"]).toEqual(expect.arrayContaining(powers));
    });
  });

  test("a finished pool can at most be renewed", () => {
    holds(situations, fc.constantFrom("closed", "cancelled"), instants, (pool, status, now) => {
      expect(["renew"]).toEqual(expect.arrayContaining(allowed({ ...pool, status }, now)));
    });
  });
});
