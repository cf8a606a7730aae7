import { expect, test } from "vitest";
import { createFormats } from "./formats";

const british = createFormats("en-GB");
const german = createFormats("de-DE");

test("a calendar date is the same day in every time zone", () => {
  expect(british.day("2027-06-01", "America/Los_Angeles")).toBe("1 June 2027");
  expect(german.day("2027-06-01", "Pacific/Kiritimati")).toBe("1.\u00A0Juni 2027");
});

test("an instant falls on the day of the zone that is asked for", () => {
  expect(british.day("2027-06-01T01:00:00Z", "America/Los_Angeles")).toBe("31 May 2027");
  expect(british.day("2027-06-01T01:00:00Z", "Europe/Berlin")).toBe("1 June 2027");
});
