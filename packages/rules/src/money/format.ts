import { minorDigits, minorUnitsPerWhole } from "./currencies";

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

export function currencyFormatter(
  currency: string,
  locale: string,
  currencyDisplay: "symbol" | "narrowSymbol" = "symbol",
) {
  const key = `${currency} ${locale} ${currencyDisplay}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    // Left to itself, Intl drops the decimals of some currencies that have them, such as IQD.
    const digits = minorDigits(currency);
    formatter = new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      currencyDisplay,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export const decimalSeparator = (locale: string) =>
  currencyFormatter("EUR", locale).format(0).includes(",") ? "," : ".";

/** Minor units as people read them: `€1,249.50` or `1.249,50 €`. */
export const formatMoney = (amount: number, currency: string, locale: string) =>
  currencyFormatter(currency, locale).format(amount / minorUnitsPerWhole(currency));

/** Minor units as programs read them: `104.00` or `-5.00`. */
export const plainAmount = (amount: number, currency: string) =>
  (amount / minorUnitsPerWhole(currency)).toFixed(minorDigits(currency));

/** Minor units as a field holds them for editing: `1249,50`. */
export const editableAmount = (amount: number, currency: string, locale: string) =>
  plainAmount(amount, currency).replace(".", decimalSeparator(locale));
