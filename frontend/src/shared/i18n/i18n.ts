import "../platform/pluralRules";
import {
  coreErrors,
  fieldErrors,
  inLanguage,
  LANGUAGES,
  type Language,
} from "@rainpot/contract/core";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { createFormats } from "./formats";
import * as de from "./locales/de/signedOut";
import * as en from "./locales/en/signedOut";

const isLanguage = (code: string | null): code is Language =>
  LANGUAGES.some((language) => language === code);

export const deviceLanguage =
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? "en";

/** Uses the device's own variant of the language, such as en-GB or de-CH, where it has one. */
function formatsIn(language: Language) {
  const variant = getLocales().find((locale) => locale.languageCode === language);
  const region = variant?.languageRegionCode ?? variant?.regionCode;
  return { language, ...createFormats(region ? `${language}-${region}` : language) };
}

const FORMATS = { en: formatsIn("en"), de: formatsIn("de") };

export const formatsFor = (language = "en") => FORMATS[isLanguage(language) ? language : "en"];

const commonErrors = { ...coreErrors, ...fieldErrors };

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: deviceLanguage,
  fallbackLng: "en",
  defaultNS: "shell",
  interpolation: { escapeValue: false },
  resources: {
    en: { ...en, errors: inLanguage(commonErrors, "en") },
    de: { ...de, errors: inLanguage(commonErrors, "de") },
  },
});

interface ValuesBeside {
  currency: string;
  timeZone?: string;
}

const { formatter } = i18n.services;
formatter?.add("number", (value: number, language) => formatsFor(language).number(value));
formatter?.add("percent", (rate: number, language) => formatsFor(language).percent(rate));
formatter?.add("money", (amount: number, language, { currency }: ValuesBeside) =>
  formatsFor(language).money(amount, currency),
);
formatter?.add("day", (when: string, language, { timeZone }: ValuesBeside) =>
  formatsFor(language).day(when, timeZone),
);
formatter?.add("moment", (when: string, language) => formatsFor(language).moment(when));
