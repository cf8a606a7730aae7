import { defineEvent, toClaim, toPool } from "../eventType";

const toMyMoney = () => "money";
const tryAgain = { en: "Try again", de: "Erneut versuchen" };

export const moneyEvents = {
  item_added: defineEvent<{ declaredValue: number }>({
    text: {
      en: "You added an item worth {{declaredValue, money}}.",
      de: "Du hast einen Gegenstand im Wert von {{declaredValue, money}} hinzugefügt.",
    },
    path: toPool("/items"),
  }),
  item_edited: defineEvent({
    text: {
      en: "You changed one of your items.",
      de: "Du hast einen deiner Gegenstände geändert.",
    },
    path: toPool("/items"),
  }),
  item_removed: defineEvent<{ declaredValue: number }>({
    text: {
      en: "You removed an item worth {{declaredValue, money}}.",
      de: "Du hast einen Gegenstand im Wert von {{declaredValue, money}} entfernt.",
    },
    path: toPool("/items"),
  }),
  payment_received: defineEvent<{ amount: number }>({
    text: {
      en: "Your premium of {{amount, money}} is paid.",
      de: "Dein Beitrag von {{amount, money}} ist bezahlt.",
    },
    path: toPool("/items"),
  }),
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
      button: tryAgain,
    },
  }),
  payment_returned: defineEvent<{ amount: number }>({
    text: {
      en: "{{amount, money}} of yours arrived when there was nothing left for it to cover, so it is going back to you.",
      de: "{{amount, money}} von dir kamen an, als dafür kein Schutz mehr möglich war. Du bekommst das Geld zurück.",
    },
    path: toMyMoney,
  }),
  payout_sent: defineEvent<{ amount: number; claimId: string }>({
    text: {
      en: "A payout of {{amount, money}} was sent to you.",
      de: "Eine Auszahlung von {{amount, money}} wurde an dich überwiesen.",
    },
    path: toClaim,
    mail: {
      policy: "always",
      subject: { en: "Your payout from {{pool}}", de: "Deine Auszahlung aus {{pool}}" },
    },
  }),
  refund_sent: defineEvent<{ amount: number }>({
    text: {
      en: "A refund of {{amount, money}} was sent to you.",
      de: "Eine Rückzahlung von {{amount, money}} wurde an dich überwiesen.",
    },
    path: toMyMoney,
    mail: {
      policy: "always",
      subject: { en: "Your refund from {{pool}}", de: "Deine Rückzahlung aus {{pool}}" },
    },
  }),
  transfer_failed: defineEvent<{ amount: number }>({
    text: {
      en: "{{amount, money}} could not be sent to you.",
      de: "{{amount, money}} konnten nicht an dich überwiesen werden.",
    },
    path: toMyMoney,
    mail: {
      policy: "always",
      subject: {
        en: "Money from {{pool}} could not reach you",
        de: "Geld aus {{pool}} hat dich nicht erreicht",
      },
      advice: {
        en: "The money is still yours. Check your payment mandate, then have it sent again.",
        de: "Das Geld gehört weiterhin dir. Prüfe dein Zahlungsmandat und lass es dann erneut senden.",
      },
      button: tryAgain,
    },
  }),
};
