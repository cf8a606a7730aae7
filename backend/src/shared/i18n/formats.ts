import type { Language } from "@rainpot/contract";
import { memoize } from "es-toolkit";

const LOCALES: Record<Language, string> = { en: "en-GB", de: "de-DE" };
const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;

// Making a formatter costs far more than using one.
const numberFormat = memoize((language: Language) => new Intl.NumberFormat(LOCALES[language]));

function dateFormat(options: Intl.DateTimeFormatOptions) {
  const formatterFor = memoize((language: Language) =>
    memoize(
      (timeZone: string) => new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone }),
    ),
  );
  return (when: Date | string, language: Language, timeZone = "UTC") => {
    // A calendar date is the same day everywhere.
    const zone = typeof when === "string" && CALENDAR_DATE.test(when) ? "UTC" : timeZone;
    return formatterFor(language)(zone).format(new Date(when));
  };
}

const DAY = { day: "numeric", month: "long", year: "numeric" } as const;

export const formatDay = dateFormat(DAY);

export const formatMoment = dateFormat({
  ...DAY,
  hour: "2-digit",
  minute: "2-digit",
  timeZoneName: "short",
});

export const formatNumber = (value: number, language: Language) =>
  numberFormat(language).format(value);
