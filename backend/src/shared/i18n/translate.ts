import type { Language, Message, MessageParams } from "@rainpot/contract";
import { formatMoney } from "@rainpot/rules";
import { createInstance } from "i18next";
import { formatDay, formatMoment, formatNumber } from "./formats";

type Format = (
  value: never,
  language: Language,
  beside: { currency: string; timeZone: string },
) => string;

const FORMATS: Record<string, Format> = {
  number: formatNumber,
  money: (amount, language, { currency }) => formatMoney(amount, currency, language),
  day: (when, language, { timeZone }) => formatDay(when, language, timeZone),
  moment: (when, language, { timeZone }) => formatMoment(when, language, timeZone),
};

const i18n = createInstance();
void i18n.init({ resources: {}, interpolation: { escapeValue: false } });
for (const [name, format] of Object.entries(FORMATS)) {
  i18n.services.formatter?.add(name, (value, language, beside) =>
    format(value as never, language as Language, beside as Parameters<Format>[2]),
  );
}

/** Plain text, in which the values stay as they were typed. */
export const translate = (
  message: Message,
  language: Language,
  values: MessageParams = {},
  timeZone?: string,
) =>
  i18n.services.interpolator.interpolate(message[language], { timeZone, ...values }, language, {});
