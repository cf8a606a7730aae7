import { formatMoney } from "@rainpot/rules/money";

type When = Date | string;

const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;
// At the end of a line, the "10." of a German date would read as the end of a sentence.
const ORDINAL_DAY = /^(\d+\.) /;
const DAY = { day: "numeric", month: "long", year: "numeric" } as const;
const MOMENT = { ...DAY, month: "short", hour: "numeric", minute: "2-digit" } as const;

function dateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (when: When, zone?: string) => {
    // A calendar date is the same day for every viewer.
    const timeZone = typeof when === "string" && CALENDAR_DATE.test(when) ? "UTC" : zone;
    const formatter =
      byZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    byZone.set(timeZone, formatter);
    return formatter.format(new Date(when)).replace(ORDINAL_DAY, "$1\u00A0");
  };
}

/** How one locale writes money, numbers and time. An instant is shown in the device's zone by default. */
export function createFormats(locale: string) {
  const number = new Intl.NumberFormat(locale);
  const percent = new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 2 });
  return {
    locale,
    money: (minorUnits: number, currency: string) => formatMoney(minorUnits, currency, locale),
    number: (value: number) => number.format(value),
    percent: (rate: number) => percent.format(rate),
    day: dateFormat(locale, DAY),
    moment: dateFormat(locale, MOMENT),
    month: dateFormat(locale, { month: "short" }),
    dayOfMonth: dateFormat(locale, { day: "numeric" }),
    year: dateFormat(locale, { year: "numeric" }),
  };
}
