import { expect, test } from "vitest";
import { fitTitle } from "./fitTitle";

const ROOM = 276;

test("a short name stays on one line, at full size", () => {
  expect(fitTitle("Brass band", ROOM)).toEqual({ lines: ["Brass band"], fontSize: 22 });
});

test("a long name breaks between the words nearest to its middle", () => {
  expect(fitTitle("Student union of the Hamburg art school", ROOM).lines).toEqual([
    "Student union of the",
    "Hamburg art school",
  ]);
});

test("wide characters with no space between them are kept whole, and shrink to fit", () => {
  const { lines, fontSize } = fitTitle("🎺".repeat(59), ROOM);
  expect(lines).toEqual(["🎺".repeat(30), "🎺".repeat(29)]);
  expect(30 * fontSize).toBeLessThan(ROOM);
});
