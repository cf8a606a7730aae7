import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { deadlineForReplacement, firstVoteDeadline, upcomingClaimStep } from "./deadlines";
import { drawJury, drawLots, outcomeOfVotesCast, tally } from "./jury";

const seeded = { seed: 72 };
const members = (count) => Array.from({ length: count }, (_, place) => `member ${place}`);

function rolling(rolls) {
  const left = [...rolls];
  return (limit) => left.shift() % limit;
}

describe("the draw", () => {
  const draws = fc.integer({ min: 1, max: 40 }).chain((size) =>
    fc.record({
      paidMemberIds: fc.constant(members(size)),
      claimantId: fc.constantFrom(...members(size)),
      excludedIds: fc.subarray(members(size)),
      keptIds: fc.subarray(members(size), { maxLength: Math.min(size, 5) }),
    }),
  );
  const rolls = fc.array(fc.nat(), { minLength: 5, maxLength: 5 });

  test("seats five eligible members, or all of them, or nobody if they are fewer than three", () => {
    fc.assert(
      fc.property(draws, rolls, (draw, rolled) => {
        const barred = [draw.claimantId, ...draw.excludedIds];
        const eligible = draw.paidMemberIds.filter((id) => !barred.includes(id));
        const jury = drawJury(draw, rolling(rolled));

        if (eligible.length < 3) return jury.length === 0;
        expect(jury).not.toContain(draw.claimantId);
        expect(eligible).toEqual(expect.arrayContaining(jury));
        expect(jury).toEqual(
          expect.arrayContaining(draw.keptIds.filter((id) => eligible.includes(id))),
        );
        expect(new Set(jury).size).toBe(jury.length);
        expect(jury).toHaveLength(Math.min(5, eligible.length));
      }),
      seeded,
    );
  });

  test("gives every possible jury the same chance", () => {
    const sequences = [7, 6, 5, 4, 3].reduce(
      (sofar, sides) =>
        sofar.flatMap((rolled) => members(sides).map((_, roll) => [...rolled, roll])),
      [[]],
    );
    const timesDrawn = new Map();
    for (const rolled of sequences) {
      const jury = drawLots(members(7), 5, rolling(rolled)).sort().join();
      timesDrawn.set(jury, (timesDrawn.get(jury) ?? 0) + 1);
    }
    expect([...timesDrawn.values()]).toEqual(Array(21).fill(120));
  });
});

test.each([
  [5, 3, 0, "approved"],
  [5, 2, 3, "denied"],
  [5, 2, 2, "in_review"],
  [4, 2, 1, "in_review"],
  [4, 2, 2, "escalated"],
  [4, 3, 0, "approved"],
  [3, 0, 2, "denied"],
  [2, 1, 0, "escalated"],
  [0, 0, 0, "escalated"],
])("%i jurors with %i for and %i against: %s", (jurorCount, approvals, denials, outcome) => {
  expect(tally({ jurorCount, approvals, denials })).toBe(outcome);
});

test.each([
  [1, 0, "approved"],
  [1, 1, "denied"],
  [0, 0, "denied"],
])("left to the votes cast, %i for and %i against: %s", (approvals, denials, outcome) => {
  expect(outcomeOfVotesCast({ jurorCount: 5, approvals, denials })).toBe(outcome);
});

describe("deadlines", () => {
  const hour = (count) => new Date(Date.UTC(2030, 2, 29, count));
  const filed = {
    voteDeadline: firstVoteDeadline(hour(0)),
    reminded: false,
    extendedAt: null,
    escalatedAt: null,
  };
  const extended = { ...filed, voteDeadline: hour(120), extendedAt: hour(72) };

  test.each([
    ["remind", 48, filed],
    ["extend", 72, { ...filed, reminded: true }],
    ["remind", 96, extended],
    ["escalate", 120, { ...extended, reminded: true }],
    ["countVotesCast", 456, { ...extended, escalatedAt: hour(120) }],
  ])("%s falls due %i hours after filing", (step, hours, claim) => {
    expect(upcomingClaimStep(claim)).toEqual({ step, dueAt: hour(hours) });
  });

  test("a replacement juror has at least a day", () => {
    expect(deadlineForReplacement(hour(72), hour(10))).toEqual(hour(72));
    expect(deadlineForReplacement(hour(72), hour(70))).toEqual(hour(94));
  });
});
