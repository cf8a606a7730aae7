import { minorDigits } from "./currencies";
import { currencyFormatter, decimalSeparator } from "./format";

export type AmountProblem =
  "required" | "not_an_amount" | "amount_not_positive" | "too_many_decimals" | "other_currency";

export type ParsedAmount = { ok: true; amount: number } | { ok: false; problem: AmountProblem };

const MAX_LENGTH = 40;

/** What stands before the number, the number, and what follows it. */
const PARTS = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
/** Digits in groups of three, or of two and then three as in India, all split by the same mark. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const refuse = (problem: AmountProblem): ParsedAmount => ({ ok: false, problem });

/** Evens out scripts and typography, and drops the dot of `kr.` and the dash of `24,-`. */
const tidy = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[٠-٩۰-۹]/g, (arabicDigit) => String(arabicDigit.charCodeAt(0) % 16))
    .replace(/٫/g, ".")
    .replace(/[’٬]/g, "'")
    .replace(/(\p{L})\./gu, "$1")
    .replace(/(\d)[.,][-–—]+(?=\D*$)/, "$1")
    .replace(/\s+/g, " ")
    .trim();

const signIn = (text: string) => text.replace(/[\d.,\s]/g, "").toUpperCase();

const signsOf = (currency: string, locale: string) => [
  currency,
  signIn(tidy(currencyFormatter(currency, locale).format(0))),
  signIn(tidy(currencyFormatter(currency, "en", "narrowSymbol").format(0))),
];

function splitAtDecimals(number: string, locale: string) {
  // Only a lone mark before three digits could be either kind, and there the locale decides.
  const marks = number.replace(/\d/g, "");
  if (GROUPED.test(number) && marks !== decimalSeparator(locale)) return [number, ""] as const;
  const [, whole = number, decimals = ""] = /^(.*)[.,](\d+)$/.exec(number) ?? [];
  const mark = number.charAt(whole.length);
  const readable = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return readable ? ([whole, decimals] as const) : undefined;
}

/** Reads an amount as people type or paste it, in minor units, or names what is wrong with it. */
export function parseAmount(typed: string, currency: string, locale: string): ParsedAmount {
  const text = tidy(typed);
  if (text === "") return refuse("required");
  if (text.length > MAX_LENGTH) return refuse("not_an_amount");

  const [, before = "", number, after = ""] = PARTS.exec(text) ?? [];
  if (!number) return refuse("not_an_amount");
  const sign = signIn(before + after);
  if (/[-−–]/.test(sign)) return refuse("amount_not_positive");
  if (sign && !signsOf(currency, locale).includes(sign)) {
    return refuse(/\p{Sc}/u.test(sign) ? "other_currency" : "not_an_amount");
  }

  const parts = splitAtDecimals(number, locale);
  if (!parts) return refuse("not_an_amount");
  const digits = minorDigits(currency);
  const decimals = parts[1].replace(/^00?$/, "");
  if (decimals.length > digits) return refuse("too_many_decimals");

  const amount = Number(parts[0].replace(/\D/g, "") + decimals.padEnd(digits, "0"));
  if (!Number.isSafeInteger(amount)) return refuse("not_an_amount");
  return amount > 0 ? { ok: true, amount } : refuse("amount_not_positive");
}
