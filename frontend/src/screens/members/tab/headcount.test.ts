import { expect, test } from "vitest";
import { filtersFor, standingOf } from "./headcount";

const NOBODY = { invited: 0, joined: 0, pending: 0, failed: 0, paid: 0, refunded: 0 };

const progress = (counts, rest = {}) => ({
  counts: { ...NOBODY, ...counts },
  membersNeeded: 0,
  payBy: "2027-03-01T10:00:00.000Z",
  ...rest,
});

test("those who were only invited do not count as members", () => {
  expect(filtersFor(progress({ invited: 20, joined: 2, paid: 5 }), "all")).toEqual([
    { filter: "all", count: 7 },
    { filter: "invited", count: 20 },
    { filter: "joined", count: 2 },
    { filter: "paid", count: 5 },
  ]);
});

test("the chosen stage stays on offer when its last member moves on", () => {
  expect(filtersFor(progress({ paid: 5 }), "failed")).toContainEqual({
    filter: "failed",
    count: 0,
  });
});

test.each([
  ["forming", progress({ paid: 2 }, { membersNeeded: 3 }), { kind: "needed", count: 3 }],
  ["forming", progress({ paid: 5 }), { kind: "enough", count: 0 }],
  ["active", progress({ paid: 5, joined: 1, pending: 1, failed: 1 }), { kind: "unpaid", count: 3 }],
  ["active", progress({ paid: 5 }), null],
  ["active", progress({ paid: 5, joined: 1 }, { payBy: null }), null],
])("what is left to do in a pool that is %s (%#)", (status, figures, standing) => {
  expect(standingOf(status, figures)).toEqual(standing);
});
