import type { profile as en } from "../en/profile";

export const profile: typeof en = {
  title: "Profil",
  version: "Rainpot {{version}}",
  details: {
    title: "Über dich",
    saveName: "Namen speichern",
    nameSaved: "Dein Name wurde gespeichert.",
    verified: "Bestätigt",
    unverified: "Noch nicht bestätigt",
  },
  settings: {
    title: "Ein\u00ADstellungen",
    language: "Sprache",
    theme: "Design",
    device: "Wie das Gerät",
    light: "Hell",
    dark: "Dunkel",
    optionalMail: "Neuigkeiten per E-Mail",
    optionalMailHint: "E-Mails zu deinem Geld und zu deinen Jury-Aufgaben kommen immer.",
  },
  account: {
    title: "Konto",
    signOut: "Abmelden",
    everywhere: "Überall abmelden",
    everywhereQuestion: "Überall abmelden?",
    everywhereConsequence:
      "Jedes Handy und jeder Browser braucht dann wieder dein Passwort, auch dieses Gerät.",
  },
  verify: {
    title: "E-Mail bestätigen",
    ask: "Gib den Code ein, den wir an {{email}} geschickt haben. So wissen wir, dass dich Jury-Aufrufe und Hinweise zu Rückzahlungen erreichen.",
    submit: "Bestätigen",
    again: "Neuen Code senden",
    sent: "Ein neuer Code ist unterwegs.",
    doneTitle: "Deine Adresse ist bestätigt",
    done: "E-Mails von Rainpot gehen an {{email}}.",
    carryOn: "Weiter",
  },
  password: {
    title: "Passwort ändern",
    explanation: "Hier bleibst du angemeldet. Deine anderen Handys und Browser werden abgemeldet.",
    current: "Aktuelles Passwort",
    changed: "Dein Passwort wurde geändert.",
  },
  deletion: {
    title: "Konto löschen",
    consequence:
      "Dein Name, deine E-Mail-Adresse, deine Nachrichten und Fotos werden endgültig entfernt. Deine Pools behalten ihre Zahlen unter „Ehemaliges Mitglied“.",
    free: "Dein Konto lässt sich löschen",
    question: "Dein Konto löschen?",
    final: "Das lässt sich nicht rückgängig machen.",
    confirm: "Endgültig löschen",
    blockedTitle: "Dein Konto lässt sich noch nicht löschen",
    blocked:
      "Andere Mitglieder oder dein eigenes Geld hängen noch davon ab. Das muss zuerst geklärt sein:",
    blockers: {
      organizing: "Du organisierst diesen Pool. Gib die Rolle ab oder beende den Pool.",
      open_claim: "Dein Schadenfall ist offen. Zieh ihn zurück oder warte die Entscheidung ab.",
      pending_vote: "Ein Schadenfall wartet auf deine Stimme. Stimme ab oder tritt zurück.",
      paid_cover:
        "Dein Beitrag liegt im Topf dieses Pools. Tritt vor dem Start aus oder warte den Abschluss ab.",
      money_in_transit: "Eine Zahlung an dich oder von dir ist noch nicht angekommen.",
    },
  },
};
