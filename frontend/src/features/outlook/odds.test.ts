import { expect, test } from "vitest";
import { inHundred, sizesCompared } from "./odds";

test.each([
  [0.782, "about", 78],
  [0.996, "above", 99],
  [0.004, "below", 1],
])("a chance of %f is %s %i of 100", (chance, nearness, cases) => {
  expect(inHundred(chance)).toEqual({ nearness, cases });
});

test.each([
  [34, [34, 68, 136]],
  [60, [34, 60, 136]],
  [136, [34, 136]],
])("a pool of %i is shown among the sizes %j", (members, sizes) => {
  const chanceBySize = { smallest: 34, chances: Array(103).fill(0.9) };

  expect(sizesCompared({ members, chanceBySize }).map(({ size }) => size)).toEqual(sizes);
});
