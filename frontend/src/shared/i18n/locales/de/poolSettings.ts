import type { poolSettings as en } from "../en/poolSettings";

export const poolSettings: typeof en = {
  title: "Pool-Ein\u00ADstellungen",
  about: "Über den Pool",
  running: "Pool verwalten",
  membership: "Deine Mitglied\u00ADschaft",
  save: "Speichern",
  saved: "Änderungen gespeichert",
  details: "Name und Beschreibung",
  terms: {
    title: "Bedingungen",
    open: "Du kannst sie ändern, bis jemand anderes bezahlt.",
  },
  start: {
    action: "Jetzt starten",
    hint: "Den Schutz beginnen, ohne auf das Ziel zu warten",
    title: "Den Pool jetzt starten?",
    consequence:
      "Der Schutz beginnt jetzt, mit {{fundBalance, money}} im Topf, und läuft bis zum {{endAt, day}}. Danach kann niemand mehr beitreten oder austreten.",
    unpaid_one:
      "{{count, number}} Mitglied hat noch nicht bezahlt und scheidet aus, wenn das bis zum {{payBy, day}} so bleibt.",
    unpaid_other:
      "{{count, number}} Mitglieder haben noch nicht bezahlt und scheiden aus, wenn das bis zum {{payBy, day}} so bleibt.",
    confirm: "Pool starten",
    done: "Der Schutz läuft",
  },
  cancel: {
    action: "Pool absagen",
    hint: "Alle Beiträge werden vollständig zurück\u00ADgezahlt",
    title: "Den Pool absagen?",
    refunds_zero: "Noch hat niemand bezahlt, also fließt kein Geld.",
    refunds_one: "{{refundTotal, money}} gehen an das eine Mitglied zurück, das bezahlt hat.",
    refunds_other:
      "{{refundTotal, money}} gehen an die {{count, number}} Mitglieder zurück, die bezahlt haben.",
    consequence:
      "Der Schutz beginnt nicht, und alle Mitglieder erfahren davon. Das lässt sich nicht rückgängig machen.",
    confirm: "Absagen und zurückzahlen",
    keep: "Pool behalten",
    done: "Der Pool ist abgesagt",
  },
  endEarly: {
    action: "Vorzeitig beenden",
    hint: "Mit {{days}} Tagen Frist, solange es keinen Schadenfall gibt",
    title: "Den Pool vorzeitig beenden?",
    consequence:
      "Der Schutz endet für alle am {{endAt, day}}. Ab dem {{refundsFrom, day}} geht der Topf an die Mitglieder zurück: {{surplus, money}}, falls bis dahin nichts ausgezahlt wird.\n\nAlle Mitglieder erfahren davon. Das lässt sich nicht rückgängig machen.",
    confirm: "Pool beenden",
    done: "Der Schutz endet am {{endAt, day}}",
  },
  handOver: {
    action: "Übergeben",
    hint: "Ein anderes Mitglied übernimmt deine Rolle",
    title: "Wer übernimmt den Pool?",
    joined: "Beigetreten am {{when, moment}}",
    nobody: "Außer dir hat noch niemand bezahlt. Die Rolle kann nur übernehmen, wer bezahlt hat.",
  },
  renewal: {
    action: "Pool verlängern",
    hint: "Allen Mitgliedern die nächste Laufzeit anbieten",
    opensOn: "Du kannst ab dem {{when, day}} verlängern.",
    open: "Nächste Laufzeit öffnen",
    premium: "Beitrag für {{coverCap, money}}",
    previousPremium: "Bisheriger Beitrag",
    minimum: "Nötige Mitglieder",
    target: "Ziel",
    start: "Start",
    onceFull: "Sobald genug bezahlt haben",
    payBy: "Zu bezahlen bis",
    invited_zero:
      "Du bekommst einen neuen Pool mit denselben Einstellungen, zu den heutigen Sätzen.",
    invited_one:
      "Dir und {{count, number}} weiteren Mitglied wird ein neuer Pool mit denselben Einstellungen angeboten, zu den heutigen Sätzen.",
    invited_other:
      "Dir und {{count, number}} weiteren Mitgliedern wird ein neuer Pool mit denselben Einstellungen angeboten, zu den heutigen Sätzen.",
    noCharge: "Die Gegenstände werden übernommen. Niemand zahlt, ohne zu bestätigen.",
    confirm: "Verlängern und alle einladen",
    done: "Die nächste Laufzeit ist eröffnet",
  },
  leavingClosed:
    "Der Pool ist gestartet, deshalb bleiben die Beiträge im Topf. Deine Mitgliedschaft endet von selbst, und der Rest geht an alle zurück, die bezahlt haben.",
};
