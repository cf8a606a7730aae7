import { expect, test } from "vitest";
import { MOST_STEPS, roundCeiling, thinOut } from "./series";

test("a long series keeps its dips, its peaks and its marked value", () => {
  const values = Array(5_000).fill(50).with(1_234, 1).with(1_235, 51).with(1_236, 99);
  const thinned = thinOut({ values, marked: 1_235 });

  expect(thinned.values.length).toBeLessThanOrEqual(MOST_STEPS + 1);
  expect(thinned.values.slice(thinned.marked - 1, thinned.marked + 2)).toEqual([1, 51, 99]);
});

test("a scale ends at a round number that the peak fits under", () => {
  expect([0, 7, 1_000, 530_400].map(roundCeiling)).toEqual([10, 10, 1_000, 600_000]);
});
