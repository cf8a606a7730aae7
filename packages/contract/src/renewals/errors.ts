import { RENEWAL_WINDOW_DAYS } from "@rainpot/rules/lifecycle";
import { defineErrors } from "../core";

export const renewalErrors = defineErrors({
  too_early_to_renew: {
    kind: "conflict",
    en: `A pool can be renewed from ${RENEWAL_WINDOW_DAYS} days before its cover ends.`,
    de: `Ein Pool lässt sich ab ${RENEWAL_WINDOW_DAYS} Tagen vor dem Ende seines Schutzes verlängern.`,
  },
  already_renewed: {
    kind: "conflict",
    en: "This pool has already been renewed.",
    de: "Dieser Pool wurde schon verlängert.",
  },
});
