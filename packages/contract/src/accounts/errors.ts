import { defineErrors } from "../core";

export const accountErrors = defineErrors({
  email_taken: {
    kind: "conflict",
    en: "This address already has an account. Sign in, or reset your password.",
    de: "Zu dieser Adresse gibt es schon ein Konto. Melde dich an oder setze dein Passwort zurück.",
  },
  wrong_credentials: {
    kind: "unauthenticated",
    en: "The e-mail address or the password is wrong.",
    de: "Die E-Mail-Adresse oder das Passwort ist falsch.",
  },
  wrong_password: {
    kind: "invalid",
    en: "This is not your current password.",
    de: "Das ist nicht dein aktuelles Passwort.",
  },
  wrong_code: {
    kind: "invalid",
    en: "This code is wrong or no longer valid. Check the latest mail, or ask for a new code.",
    de: "Der Code ist falsch oder gilt nicht mehr. Sieh in der neuesten E-Mail nach oder fordere einen neuen an.",
  },
  deletion_blocked: {
    kind: "conflict",
    en: "Your account cannot be deleted while you organize a live pool or have an open claim, a vote to cast or unsettled money.",
    de: "Dein Konto lässt sich nicht löschen, solange du einen laufenden Pool organisierst oder ein Schadenfall, eine Stimme oder Geld offen ist.",
  },
});
