import { defineErrors } from "../core";

export const paymentErrors = defineErrors({
  payments_not_set_up: {
    kind: "conflict",
    en: "Payments are not set up on this server.",
    de: "Auf diesem Server sind keine Zahlungen eingerichtet.",
  },
  nothing_to_pay: {
    kind: "conflict",
    en: "There is nothing to pay yet. Add an item first.",
    de: "Es gibt noch nichts zu bezahlen. Füge zuerst einen Gegenstand hinzu.",
  },
  amount_changed: {
    kind: "conflict",
    en: "Your items have changed, and the total is now {{amount, money}}. Please check it and confirm again.",
    de: "Deine Gegenstände haben sich geändert, die Summe ist jetzt {{amount, money}}. Bitte prüfe und bestätige sie erneut.",
  },
});
