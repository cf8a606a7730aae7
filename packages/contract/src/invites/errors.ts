import { defineErrors } from "../core";

export const inviteErrors = defineErrors({
  invite_unknown: {
    kind: "not_found",
    en: "There is no invite with this code. Check it for typing mistakes.",
    de: "Zu diesem Code gibt es keine Einladung. Prüfe ihn auf Tippfehler.",
  },
  invite_expired: {
    kind: "conflict",
    en: "This invite has expired. Ask whoever invited you if there is a new one.",
    de: "Diese Einladung ist abgelaufen. Frag die Person, die dich eingeladen hat, ob es eine neue gibt.",
  },
  invite_used_up: {
    kind: "conflict",
    en: "This invite has been used up. Ask whoever invited you for a new one.",
    de: "Diese Einladung ist aufgebraucht. Bitte die Person, die dich eingeladen hat, um eine neue.",
  },
  invite_revoked: {
    kind: "conflict",
    en: "This invite was revoked. Ask the pool's organizer for a new one.",
    de: "Diese Einladung wurde zurückgezogen. Bitte die Person, die den Pool organisiert, um eine neue.",
  },
  invite_pool_started: {
    kind: "conflict",
    en: "This pool has already started and takes no new members. Ask to be invited when it is renewed.",
    de: "Dieser Pool ist schon gestartet und nimmt niemanden mehr auf. Lass dich einladen, wenn er verlängert wird.",
  },
  invite_pool_cancelled: {
    kind: "conflict",
    en: "This pool was cancelled before it started.",
    de: "Dieser Pool wurde vor dem Start abgesagt.",
  },
  already_member: {
    kind: "conflict",
    en: "You are already a member of this pool.",
    de: "Du bist schon Mitglied in diesem Pool.",
  },
  removed_from_pool: {
    kind: "conflict",
    en: "You were removed from this pool. To join again, you need a new invite from its organizer.",
    de: "Du wurdest aus diesem Pool entfernt. Für einen neuen Beitritt brauchst du eine neue Einladung der Person, die ihn organisiert.",
  },
  roster_not_text: {
    kind: "invalid",
    en: "This is not a CSV file. In your spreadsheet program, save or download the list as CSV.",
    de: "Das ist keine CSV-Datei. Speichere die Liste in deinem Tabellenprogramm als CSV.",
  },
  roster_too_long: {
    kind: "invalid",
    en: "This list has more than {{max, number}} addresses. Split it into smaller ones.",
    de: "Diese Liste hat mehr als {{max, number}} Adressen. Teile sie in kleinere auf.",
  },
  roster_too_many_rows: {
    kind: "invalid",
    en: "This list has more than {{max, number}} rows. Delete those that hold no address.",
    de: "Diese Liste hat mehr als {{max, number}} Zeilen. Lösche die Zeilen ohne Adresse.",
  },
  roster_needs_verified_email: {
    kind: "conflict",
    en: "Confirm your own e-mail address before you send invites by mail.",
    de: "Bestätige deine eigene E-Mail-Adresse, bevor du Einladungen per Mail verschickst.",
  },
  roster_daily_limit: {
    kind: "too_fast",
    en: "You can mail {{max, number}} invites in 24 hours, and have {{left, number}} left.",
    de: "Du kannst in 24 Stunden {{max, number}} Einladungen verschicken. Übrig: {{left, number}}.",
  },
});
