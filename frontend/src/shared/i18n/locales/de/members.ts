import type { members as en } from "../en/members";

export const members: typeof en = {
  you: "{{name}} (du)",
  role: { organizer: "Organisator:in", member: "Mitglied" },
  stage: {
    joined: "Beigetreten, nicht bezahlt",
    pending: "Zahlung läuft",
    failed: "Zahlung fehl\u00ADgeschlagen",
    paid: "Bezahlt",
    refunded: "Zurück\u00ADgezahlt",
  },
  standing: {
    needed_one: "Es fehlt noch {{count, number}} Mitglied",
    needed_other: "Es fehlen noch {{count, number}} Mitglieder",
    enough: "Genug Mitglieder für den Start",
    unpaid_one: "{{count, number}} Mitglied muss noch zahlen",
    unpaid_other: "{{count, number}} Mitglieder müssen noch zahlen",
    daysLeft_one: "Weniger als ein Tag, bis {{payBy, moment}}",
    daysLeft_other: "Noch {{count, number}} Tage, bis {{payBy, day}}",
  },
  reminder: {
    send_one: "{{count, number}} Person erinnern",
    send_other: "{{count, number}} Personen erinnern",
    sent_one: "Erinnerung an {{count, number}} Person gesendet",
    sent_other: "Erinnerung an {{count, number}} Personen gesendet",
    resting: "Erinnerung gesendet",
    next: "Die nächste Erinnerung ist ab {{when, moment}} möglich.",
  },
  search: { name: "Namen suchen", address: "Adresse suchen" },
  filter: {
    label: "Anzeigen",
    option: "{{name}} ({{count, number}})",
    all: "Mitglieder",
    invited: "Eingeladen",
    joined: "Nicht bezahlt",
    pending: "Zahlung läuft",
    failed: "Fehl\u00ADgeschlagen",
    paid: "Bezahlt",
    refunded: "Zurück\u00ADgezahlt",
  },
  nobody: {
    title: "Niemand gefunden",
    searched: "Prüfe die Schreibweise oder versuche es mit weniger Buchstaben.",
    filtered: "Auf diesen Filter passt gerade niemand.",
    reset: "Alle Mitglieder zeigen",
  },
  details: {
    joined: "Beigetreten",
    invite: "Einladung",
    email: "E-Mail-Adresse",
    verified: "Bestätigt",
    unverified: "Nicht bestätigt",
    emailUnverified: "E-Mail nicht bestätigt",
    declared: "Wert {{amount, money}}",
    declaredTotal: "Angegebener Wert",
    premiumPaid: "Gezahlter Beitrag",
    invitedBy: "Eingeladen von",
    code: "Code {{code}}",
    mailed: "Per Mail eingeladen",
    noInvite: "Von Anfang an dabei",
  },
  invitee: {
    invitedOn: "Eingeladen am {{when, day}}",
    revoke: "Einladung an {{email}} zurückziehen",
    consequence: "Der Link, der an {{email}} ging, funktioniert dann nicht mehr.",
  },
  removal: {
    action: "Aus dem Pool entfernen",
    title: "{{name}} entfernen?",
    refund: "{{name}} bekommt {{amount, money}} zurück, den ganzen Beitrag.",
    pendingRefund: "Eine Zahlung läuft noch. Geht sie durch, wird sie vollständig zurückgezahlt.",
    noRefund: "{{name}} hat nichts bezahlt, also wird nichts zurückgezahlt.",
    consequence:
      "Die Gegenstände werden gelöscht, und ein erneuter Beitritt geht nur mit einer neuen Einladung von dir. Alle Mitglieder sehen das in ihren Aktivitäten.",
    confirm: "Entfernen",
    done: "{{name}} wurde entfernt",
  },
  leaving: {
    action: "Aus dem Pool austreten",
    hint: "Mit voller Rückzahlung, bis der Pool startet",
    refund: "Du bekommst {{amount, money}} zurück, deinen ganzen Beitrag.",
    pendingRefund:
      "Eine Zahlung von dir läuft noch. Geht sie durch, bekommst du sie vollständig zurück.",
    noRefund: "Du hast nichts bezahlt und schuldest nichts.",
    current: {
      title: "Aus „{{pool}}“ austreten?",
      consequence:
        "Deine Gegenstände in diesem Pool werden gelöscht, und für eine Rückkehr brauchst du eine Einladung.",
      confirm: "Austreten",
      done: "Du bist aus „{{pool}}“ ausgetreten",
    },
    next: {
      title: "Auf die nächste Laufzeit verzichten?",
      consequence:
        "Dein jetziger Schutz läuft bis zu seinem Ende weiter. Willst du doch verlängern, brauchst du eine Einladung.",
      confirm: "Nicht verlängern",
      done: "Dein Schutz wird nicht verlängert",
    },
  },
  handOver: {
    action: "Organisation übergeben",
    title: "Den Pool an {{name}} übergeben?",
    consequence:
      "{{name}} übernimmt den Pool mit seinem Topf von {{fundBalance, money}} und entscheidet Schadenfälle, bei denen die Jury zu keinem Ergebnis kommt. Es fließt kein Geld, und du bleibst Mitglied.\n\nAlle Mitglieder erfahren davon. Nur {{name}} kann die Rolle zurückgeben.",
    confirm: "Übergeben",
    done: "{{name}} organisiert jetzt den Pool",
  },
};
