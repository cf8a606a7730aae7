import { expect, test } from "vitest";
import { currencyOf, currencyOptions } from "./currencies";

test.each([
  [{ currencyCode: "CHF", regionCode: "DE" }, "CHF"],
  [{ currencyCode: null, regionCode: "JP" }, "JPY"],
  [{ currencyCode: "XXX", regionCode: "419" }, "EUR"],
  [{ currencyCode: null, regionCode: null }, "EUR"],
])("the locale %o suggests %s", (locale, currency) => {
  expect(currencyOf(locale)).toBe(currency);
});

test("currencies are named in the reader's language, their own first and once", () => {
  const options = currencyOptions("CHF", "de-DE");
  expect(options[0].label).toBe("CHF · Schweizer Franken");
  expect(options.filter(({ value }) => value === "CHF")).toHaveLength(1);
  expect(options.filter(({ label }) => /[,.]0/.test(label))).toEqual([]);
});
