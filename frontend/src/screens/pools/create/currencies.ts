import { CURRENCIES, isCurrency } from "@rainpot/rules/money";
import countryToCurrency from "country-to-currency";
import { compact } from "es-toolkit/array/compact";
import { union } from "es-toolkit/array/union";
import { upperFirst } from "es-toolkit/string/upperFirst";
import type { Locale } from "expo-localization";

// Hermes has no Intl.DisplayNames, but it can spell out the currency of an amount.
function currencyName(currency: string, locale: string) {
  const style = { style: "currency", currency, currencyDisplay: "name" } as const;
  const one = new Intl.NumberFormat(locale, { ...style, minimumFractionDigits: 0 }).format(1);
  return upperFirst(one.replace("1", "").trim());
}

/** Every currency by its name in the reader's language, their own first. */
export const currencyOptions = (own: string, locale: string) =>
  union([own], CURRENCIES).map((value) => ({
    value,
    label: `${value} · ${currencyName(value, locale)}`,
  }));

const BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** Browsers name no currency, so there it follows from the region. */
export const currencyOf = ({
  currencyCode,
  regionCode,
}: Pick<Locale, "currencyCode" | "regionCode">) =>
  compact([currencyCode, regionCode && BY_REGION[regionCode]]).find(isCurrency) ?? "EUR";
