import { expect, test } from "vitest";
import { appealChance, claimObstacle, claimRoom, earlyDayOfCover, takesClaims } from "./filing";

const at = (iso) => new Date(iso);

// 18:00 on 1 June in Los Angeles, where it is already 2 June by UTC.
const item = { declaredValue: 50_000, coveredFrom: at("2030-06-02T01:00Z") };
const pool = { endAt: at("2030-09-02T01:00Z"), timeZone: "America/Los_Angeles" };

const denied = {
  id: "denied",
  status: "denied",
  amountRequested: 20_000,
  createdAt: at("2030-07-01T03:00Z"),
  decidedAt: at("2030-07-02T12:00Z"),
  barsRefiling: true,
  appealOf: null,
  appealId: null,
};
const approved = { ...denied, status: "approved", barsRefiling: false };

test("cover runs between days of the pool's own calendar", () => {
  expect(claimRoom(item, [], pool, at("2030-09-10T00:00Z"))).toMatchObject({
    earliestDate: "2030-06-01",
    latestDate: "2030-09-01",
  });
});

test("a date is allowed from the moment it begins anywhere on earth", () => {
  expect(claimRoom(item, [], pool, at("2030-07-01T09:59Z")).latestDate).toBe("2030-07-01");
  expect(claimRoom(item, [], pool, at("2030-07-01T10:00Z")).latestDate).toBe("2030-07-02");
});

test("claims are taken until 14 days after the end", () => {
  expect(takesClaims(pool, at("2030-09-16T00:59:59.999Z"))).toBe(true);
  expect(takesClaims(pool, at("2030-09-16T01:00Z"))).toBe(false);
  expect(takesClaims({ endAt: null }, at("2030-07-01T00:00Z"))).toBe(false);
});

test("approvals use up cover, and a denial rules out dates up to its filing", () => {
  expect(claimRoom(item, [approved, denied], pool, at("2030-07-03T00:00Z"))).toMatchObject({
    coverLeft: 30_000,
    earliestDate: "2030-07-01",
    appealableClaimId: "denied",
  });
});

test.each([
  [null, [], "2030-07-03T00:00Z"],
  ["cover_not_started", [], "2030-06-02T00:59Z"],
  ["claim_open", [{ ...approved, status: "escalated" }], "2030-07-03T00:00Z"],
  ["cover_used_up", [{ ...approved, amountRequested: 50_000 }], "2030-07-03T00:00Z"],
  ["already_heard", [{ ...denied, createdAt: pool.endAt }], "2030-09-05T00:00Z"],
])("what stands in the way of a claim: %s", (obstacle, claims, now) => {
  expect(claimObstacle(claimRoom(item, claims, pool, at(now)))).toBe(obstacle);
});

test("an appeal is possible once, for seven days, and never after the filing window", () => {
  const chance = (claim, now) => appealChance(claim, pool.endAt, at(now));
  const late = { ...denied, decidedAt: at("2030-09-14T00:00Z") };

  expect(chance(denied, "2030-07-09T11:59Z").deadline).toEqual(at("2030-07-09T12:00Z"));
  expect(chance(denied, "2030-07-09T12:00Z").problem).toBe("appeal_too_late");
  expect(chance(late, "2030-09-15T00:00Z").deadline).toEqual(at("2030-09-16T01:00Z"));
  expect(chance({ ...denied, appealId: "next" }, "2030-07-03T00:00Z").problem).toBe("appeal_used");
  expect(chance({ ...denied, appealOf: "first" }, "2030-07-03T00:00Z").problem).toBe("appeal_used");
  expect(chance(approved, "2030-07-03T00:00Z").problem).toBe("claim_not_denied");
});

test.each([
  ["2030-06-01", 1],
  ["2030-06-07", 7],
  ["2030-06-08", null],
])("an incident on %s is early on day %s of cover", (date, day) => {
  expect(earlyDayOfCover(date, item.coveredFrom, pool.timeZone)).toBe(day);
});
