import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  CURRENCIES,
  editableAmount,
  formatMoney,
  isCurrency,
  parseAmount,
  plainAmount,
  splitRefunds,
  total,
} from ".";

const seeded = { seed: 4217, numRuns: 500 };
const LOCALES = [
  "en",
  "en-IN",
  "de",
  "de-AT",
  "de-CH",
  "fr",
  "es",
  "pt-BR",
  "sv",
  "da",
  "pl",
  "ja",
];

describe("reading a typed amount", () => {
  test.each([
    ["24,90", 2490],
    ["24.90", 2490],
    [" € 24.90 ", 2490],
    ["24,9 eur", 2490],
    ["24,-", 2400],
    ["24.", 2400],
    [",50", 50],
    ["２４．９０", 2490],
    ["٢٤٫٩٠", 2490],
    ["1,249.50", 124950],
    ["1.249,50", 124950],
    ["1 249,50", 124950],
    ["1\u202f249,50\u00a0€", 124950],
    ["1’249.50", 124950],
    ["1 000", 100000],
    ["1.000.000", 100000000],
    ["1,24,950.00", 12495000],
  ])("%j is %i cents in any locale", (typed, amount) => {
    for (const locale of LOCALES) {
      expect(parseAmount(typed, "EUR", locale), locale).toEqual({ ok: true, amount });
    }
  });

  test.each([
    ["1,000", "EUR", "en", 100000],
    ["1.000", "EUR", "de", 100000],
    ["¥1,999", "JPY", "en", 1999],
    ["1999.00", "JPY", "en", 1999],
    ["1.250", "KWD", "en", 1250],
    ["1.250", "KWD", "de", 1250000],
    ["$24.90", "CAD", "en", 2490],
    ["24,90 kr.", "DKK", "de", 2490],
  ])("%j %s in %s is %i minor units", (typed, currency, locale, amount) => {
    expect(parseAmount(typed, currency, locale)).toEqual({ ok: true, amount });
  });

  test.each([
    ["12.345", "EUR", "en", "too_many_decimals"],
    ["1.000", "EUR", "en", "too_many_decimals"],
    ["1,000", "EUR", "de", "too_many_decimals"],
    ["0,500", "EUR", "en", "too_many_decimals"],
    ["19.99", "JPY", "en", "too_many_decimals"],
    ["-5", "EUR", "en", "amount_not_positive"],
    ["€ −5", "EUR", "en", "amount_not_positive"],
    ["0,00", "EUR", "de", "amount_not_positive"],
    ["1e3", "EUR", "en", "not_an_amount"],
    ["abc", "EUR", "en", "not_an_amount"],
    ["2k", "EUR", "en", "not_an_amount"],
    ["(5.00)", "EUR", "en", "not_an_amount"],
    ["24 90", "EUR", "en", "not_an_amount"],
    ["24,-5", "EUR", "de", "not_an_amount"],
    [". 50", "EUR", "en", "not_an_amount"],
    ["1,2,3", "EUR", "en", "not_an_amount"],
    ["1.249.50", "EUR", "en", "not_an_amount"],
    ["9".repeat(20), "EUR", "en", "not_an_amount"],
    ["$24.90", "EUR", "en", "other_currency"],
    ["  ", "EUR", "en", "required"],
  ])("%j %s in %s is refused as %s", (typed, currency, locale, problem) => {
    expect(parseAmount(typed, currency, locale)).toEqual({ ok: false, problem });
  });

  test("whatever is shown reads back as the same amount", () => {
    const amounts = fc.integer({ min: 1, max: 2_000_000_000 });
    const currencies = fc.constantFrom(...CURRENCIES);
    fc.assert(
      fc.property(amounts, currencies, fc.constantFrom(...LOCALES), (amount, currency, locale) => {
        for (const show of [formatMoney, editableAmount]) {
          const shown = show(amount, currency, locale);
          expect(parseAmount(shown, currency, locale), shown).toEqual({ ok: true, amount });
        }
      }),
      seeded,
    );
  });
});

describe("showing an amount", () => {
  test.each([
    [124950, "EUR", "en", "€1,249.50", "1249.50"],
    [124950, "EUR", "de", "1.249,50\u00a0€", "1249.50"],
    [-500, "EUR", "en", "-€5.00", "-5.00"],
    [312, "JPY", "en", "¥312", "312"],
    [1250, "IQD", "en", "IQD\u00a01.250", "1.250"],
  ])("%i %s in %s has the currency's decimals", (amount, currency, locale, shown, plain) => {
    expect(formatMoney(amount, currency, locale)).toBe(shown);
    expect(plainAmount(amount, currency)).toBe(plain);
  });

  test("gold, test codes and units of account are not currencies", () => {
    const codes = ["EUR", "XOF", "XAU", "XTS", "XXX", "CLF", "eur"];
    expect(codes.filter(isCurrency)).toEqual(["EUR", "XOF"]);
  });
});

describe("splitting a surplus", () => {
  const refundsOf = (surplus, premiums) =>
    splitRefunds(
      surplus,
      premiums.map((premiumPaid) => ({ premiumPaid })),
    ).map((payer) => payer.refund);

  test.each([
    [200, [100, 100, 100], [67, 67, 66]],
    [70000, [10000, 90000], [7000, 63000]],
    [100, [100, 200, 400], [14, 29, 57]],
    [0, [100, 200], [0, 0]],
  ])("%i among payers of %j gives %j", (surplus, premiums, refunds) => {
    expect(refundsOf(surplus, premiums)).toEqual(refunds);
  });

  test("refunds add up to the surplus, each within one unit of its exact share", () => {
    const premiumLists = fc.array(fc.integer({ min: 1, max: 300_000_000 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.nat(), premiumLists, (surplus, premiums) => {
        const refunds = refundsOf(surplus, premiums);
        expect(total(refunds)).toBe(surplus);
        refunds.forEach((refund, payer) => {
          expect(Math.abs(refund - (surplus * premiums[payer]) / total(premiums))).toBeLessThan(1);
        });
      }),
      seeded,
    );
  });
});
