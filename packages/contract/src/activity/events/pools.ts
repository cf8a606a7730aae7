import { defineEvent, PAY_NOW, toPool } from "../eventType";

const CANCELLATION_MAIL = {
  policy: "always",
  subject: { en: "{{pool}} was cancelled", de: "{{pool}} wurde abgesagt" },
} as const;

export const poolEvents = {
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
