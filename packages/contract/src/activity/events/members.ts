import { defineEvent, PAY_NOW, toPool } from "../eventType";

const toMyPools = () => "pools";

export const memberEvents = {
  invite_created: defineEvent({
    text: { en: "{{actor}} created an invite.", de: "{{actor}} hat eine Einladung erstellt." },
    path: toPool("/invite"),
  }),
  invite_revoked: defineEvent({
    text: { en: "{{actor}} revoked an invite.", de: "{{actor}} hat eine Einladung zurückgezogen." },
    path: toPool("/invite"),
  }),
  roster_invited: defineEvent({
    text: { en: "You sent invites by mail.", de: "Du hast Einladungen per Mail verschickt." },
    path: toPool("/members"),
  }),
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
  post_removed: defineEvent({
    text: {
      en: "{{actor}} removed one of your posts.",
      de: "{{actor}} hat eine deiner Nachrichten entfernt.",
    },
    path: toPool("/discussion"),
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
