import { defineEvent, toPool } from "../eventType";

export const moneyEvents = {
  payment_failed: defineEvent<{ amount: number }>({
    text: {
      en: "Your payment of {{amount, money}} failed.",
      de: "Deine Zahlung über {{amount, money}} ist fehlgeschlagen.",
    },
    path: toPool("/pay"),
    mail: {
      policy: "always",
      subject: {
        en: "Your payment to {{pool}} failed",
        de: "Deine Zahlung an {{pool}} ist fehlgeschlagen",
      },
      advice: {
        en: "An item is covered only once its premium is paid.",
        de: "Ein Gegenstand ist erst geschützt, wenn sein Beitrag bezahlt ist.",
      },
      button: { en: "Try again", de: "Erneut versuchen" },
    },
  }),
};
