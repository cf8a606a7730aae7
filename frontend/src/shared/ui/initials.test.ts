import { expect, test } from "vitest";
import { initials } from "./initials";

test.each([
  ["Kim", "K"],
  ["anna maria Özdemir", "AÖ"],
  ["🎺 Юля (tuba)", "ЮT"],
  ["🎺", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(initials(name)).toBe(expected);
});
