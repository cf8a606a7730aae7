import { expect, test } from "vitest";
import { readWholeNumber } from "./wholeNumber";

test.each(["1000", " 1000 ", "1,000", "1.000", "1 000", "1’000", "１０００"])(
  "%j is a thousand",
  (typed) => {
    expect(readWholeNumber(typed)).toBe(1000);
  },
);

test.each(["12.5", "1,00", "-5", "1e3", "sixty"])("%j is not guessed at", (typed) => {
  expect(readWholeNumber(typed)).toBeNaN();
});
