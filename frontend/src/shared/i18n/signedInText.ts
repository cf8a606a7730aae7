import { errorTable } from "@rainpot/contract";
import { eventTable } from "@rainpot/contract/activity";
import { inLanguage, LANGUAGES } from "@rainpot/contract/core";
import { i18n } from "./i18n";
import * as de from "./locales/de/signedIn";
import * as en from "./locales/en/signedIn";

const SCREEN_TEXT = { en, de };

const eventSentences = Object.fromEntries(
  Object.entries(eventTable).map(([type, event]) => [type, event.text]),
);

/** Most of the app's text is downloaded with the screens that show it, after sign-in. */
export function addSignedInText() {
  for (const language of LANGUAGES) {
    const namespaces = {
      ...SCREEN_TEXT[language],
      errors: inLanguage(errorTable, language),
      events: inLanguage(eventSentences, language),
    };
    for (const [namespace, text] of Object.entries(namespaces)) {
      i18n.addResourceBundle(language, namespace, text);
    }
  }
}
