import { expect, test } from "vitest";
import { translate } from "./translate";

const say = (text, language, values, timeZone) =>
  translate({ en: text, de: text }, language, values, timeZone);

test("writes numbers and money as each language does", () => {
  const values = { count: 1000, amount: 124_950, currency: "EUR" };
  const text = "{{count, number}} / {{amount, money}}";

  expect(say(text, "en", values)).toBe("1,000 / €1,249.50");
  expect(say(text, "de", values)).toBe("1.000 / 1.249,50\u00a0€");
});

test("moves an instant into the time zone, but never a calendar date", () => {
  const inLosAngeles = (when) => say("{{when, day}}", "en", { when }, "America/Los_Angeles");

  expect(inLosAngeles("2027-06-01")).toBe("1 June 2027");
  expect(inLosAngeles("2027-06-01T00:00:00Z")).toBe("31 May 2027");
  expect(say("{{when, moment}}", "de", { when: "2027-06-01T10:00:00Z" }, "Europe/Berlin")).toBe(
    "1. Juni 2027 um 12:00 MESZ",
  );
});

test.each(["{{pool}}", "{{- pool}}", "$t(pool)", "<b>$& $1</b>"])(
  "leaves the name %s as typed",
  (name) => {
    expect(say("{{name}} joined {{pool}}", "en", { name, pool: "Choir" })).toBe(
      `${name} joined Choir`,
    );
  },
);
