import type { Message } from "../../core";
import { defineEvent, toPool } from "../eventType";

const toMyPools = () => "pools";

const PAY_NOW: Message = { en: "Review and pay", de: "Prüfen und bezahlen" };

const CANCELLATION_MAIL = {
  policy: "always",
  subject: { en: "{{pool}} was cancelled", de: "{{pool}} wurde abgesagt" },
} as const;

const lifecycleEvents = {
  pool_created: defineEvent({
    text: { en: "{{actor}} created the pool.", de: "{{actor}} hat den Pool angelegt." },
    path: toPool(),
  }),
  pool_edited: defineEvent({
    text: {
      en: "{{actor}} changed the pool's settings.",
      de: "{{actor}} hat die Einstellungen des Pools geändert.",
    },
    path: toPool(),
  }),
  terms_edited: defineEvent({
    text: {
      en: "{{actor}} changed the cover terms.",
      de: "{{actor}} hat die Bedingungen geändert.",
    },
    path: toPool(),
  }),
  forming_deadline_near: defineEvent<{ deadline: Date; missing: number }>({
    text: {
      en: "The pool is cancelled on {{deadline, day}} unless enough members pay. Still needed: {{missing, number}}.",
      de: "Der Pool wird am {{deadline, day}} abgesagt, wenn nicht genug Mitglieder bezahlen. Noch nötig: {{missing, number}}.",
    },
    path: toPool(),
    mail: {
      policy: "optional",
      subject: { en: "{{pool}} still needs members", de: "{{pool}} braucht noch Mitglieder" },
    },
  }),
  pool_started: defineEvent<{ endAt: Date }>({
    text: {
      en: "The pool has started. Paid items are covered until {{endAt, day}}.",
      de: "Der Pool ist gestartet. Bezahlte Gegenstände sind bis zum {{endAt, day}} geschützt.",
    },
    path: toPool(),
    mail: {
      policy: "optional",
      subject: { en: "{{pool}} has started", de: "{{pool}} ist gestartet" },
    },
  }),
  pool_cancelled: defineEvent({
    text: {
      en: "{{actor}} cancelled the pool. Every premium is refunded in full.",
      de: "{{actor}} hat den Pool abgesagt. Alle Beiträge werden voll zurückgezahlt.",
    },
    path: toPool("/summary"),
    mail: CANCELLATION_MAIL,
  }),
  pool_fell_short: defineEvent({
    text: {
      en: "The pool was cancelled because too few members paid in time. Every premium is refunded in full.",
      de: "Der Pool wurde abgesagt, weil zu wenige Mitglieder rechtzeitig bezahlt haben. Alle Beiträge werden voll zurückgezahlt.",
    },
    path: toPool("/summary"),
    mail: CANCELLATION_MAIL,
  }),
  pool_ending: defineEvent<{ endAt: Date }>({
    text: {
      en: "Cover ends on {{endAt, day}}. The organizer can now renew the pool.",
      de: "Der Schutz endet am {{endAt, day}}. Wer den Pool organisiert, kann ihn jetzt verlängern.",
    },
    path: toPool(),
    mail: {
      policy: "optional",
      subject: { en: "{{pool}} is ending soon", de: "{{pool}} endet bald" },
    },
  }),
  pool_ending_early: defineEvent<{ endAt: Date }>({
    text: {
      en: "{{actor}} is ending the pool early. Cover now ends on {{endAt, day}}.",
      de: "{{actor}} beendet den Pool vorzeitig. Der Schutz endet jetzt am {{endAt, day}}.",
    },
    path: toPool(),
    mail: {
      policy: "always",
      subject: { en: "{{pool}} is ending early", de: "{{pool}} endet vorzeitig" },
      advice: {
        en: "Whatever is left in the fund goes back to the members when the pool closes.",
        de: "Was im Topf übrig ist, geht beim Abschluss des Pools an die Mitglieder zurück.",
      },
    },
  }),
  cover_ended: defineEvent<{ fileBy: Date }>({
    text: {
      en: "The period has ended. Claims for it can be filed until {{fileBy, moment}}.",
      de: "Die Laufzeit ist zu Ende. Schadenfälle daraus kannst du bis {{fileBy, moment}} melden.",
    },
    path: toPool(),
    mail: {
      policy: "optional",
      subject: {
        en: "Last days for claims in {{pool}}",
        de: "Letzte Tage für Schadenfälle in {{pool}}",
      },
    },
  }),
  pool_closed: defineEvent<{ surplus: number }>({
    text: {
      en: "The pool has closed, with {{surplus, money}} left to share among its members.",
      de: "Der Pool ist abgeschlossen. Für die Mitglieder bleiben {{surplus, money}} übrig.",
    },
    path: toPool("/summary"),
  }),
  renewal_offered: defineEvent<{ payBy: Date }>({
    text: {
      en: "{{actor}} invites you to another period. To take part, review your items and pay by {{payBy, moment}}.",
      de: "{{actor}} lädt dich zu einer weiteren Laufzeit ein. Wenn du dabei sein willst, prüfe deine Gegenstände und bezahle bis {{payBy, moment}}.",
    },
    path: toPool("/renew"),
    mail: {
      policy: "always",
      subject: { en: "Renew your cover in {{pool}}", de: "Verlängere deinen Schutz in {{pool}}" },
      advice: {
        en: "Nothing is charged until you confirm.",
        de: "Abgebucht wird erst, wenn du bestätigst.",
      },
      button: PAY_NOW,
    },
  }),
};

const memberEvents = {
  member_joined: defineEvent({
    text: { en: "{{actor}} joined.", de: "{{actor}} ist beigetreten." },
    path: toPool("/members"),
  }),
  member_left: defineEvent({
    text: { en: "{{actor}} left.", de: "{{actor}} ist ausgetreten." },
    path: toPool("/members"),
  }),
  member_removed: defineEvent({
    text: {
      en: "{{actor}} removed {{member}} from the pool.",
      de: "{{actor}} hat {{member}} aus dem Pool entfernt.",
    },
    path: toPool("/members"),
  }),
  you_were_removed: defineEvent({
    text: {
      en: "{{actor}} removed you from the pool. Anything you paid is refunded in full.",
      de: "{{actor}} hat dich aus dem Pool entfernt. Was du bezahlt hast, bekommst du voll zurück.",
    },
    path: toMyPools,
    mail: {
      policy: "always",
      subject: { en: "You were removed from {{pool}}", de: "Du wurdest aus {{pool}} entfernt" },
    },
  }),
  payment_reminder: defineEvent<{ payBy: Date }>({
    text: {
      en: "You have not paid yet. To be covered, register an item and pay its premium by {{payBy, moment}}.",
      de: "Du hast noch nicht bezahlt. Trage für deinen Schutz einen Gegenstand ein und bezahle den Beitrag bis {{payBy, moment}}.",
    },
    path: toPool(),
    mail: {
      policy: "always",
      subject: {
        en: "Your premium for {{pool}} is still unpaid",
        de: "Dein Beitrag für {{pool}} ist noch offen",
      },
      button: PAY_NOW,
    },
  }),
  membership_lapsed: defineEvent({
    text: {
      en: "Your membership has lapsed, because no premium was paid in time. You owe nothing.",
      de: "Deine Mitgliedschaft ist erloschen, weil kein Beitrag rechtzeitig bezahlt wurde. Du schuldest nichts.",
    },
    path: toMyPools,
    mail: {
      policy: "always",
      subject: { en: "You are no longer in {{pool}}", de: "Du bist nicht mehr in {{pool}}" },
    },
  }),
  organizer_changed: defineEvent({
    text: {
      en: "{{actor}} handed the organizer's role to {{member}}.",
      de: "{{actor}} hat die Organisation des Pools an {{member}} übergeben.",
    },
    path: toPool("/members"),
    mail: {
      policy: "optional",
      subject: {
        en: "{{pool}} has a new organizer",
        de: "{{member}} organisiert jetzt {{pool}}",
      },
    },
  }),
  you_are_organizer: defineEvent({
    text: {
      en: "{{actor}} made you the organizer.",
      de: "{{actor}} hat dir die Organisation des Pools übergeben.",
    },
    path: toPool("/settings"),
    mail: {
      policy: "always",
      subject: { en: "You now organize {{pool}}", de: "Du organisierst jetzt {{pool}}" },
      advice: {
        en: "When a jury cannot decide a claim, it comes to you.",
        de: "Wenn eine Jury einen Schadenfall nicht entscheiden kann, entscheidest du.",
      },
    },
  }),
};

export const poolEvents = { ...lifecycleEvents, ...memberEvents };
