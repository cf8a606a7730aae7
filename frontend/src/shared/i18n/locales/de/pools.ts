import type { pools as en } from "../en/pools";

export const pools: typeof en = {
  titles: { create: "Pool erstellen", join: "Pool beitreten", summary: "Abrechnung" },
  status: {
    forming: "Im Aufbau",
    active: "Aktiv",
    closing: "Im Abschluss",
    closed: "Abge\u00ADschlossen",
    cancelled: "Abgesagt",
  },
  category: {
    electronics: "Elektronik",
    eyewear: "Brillen",
    instruments: "Musik\u00ADinstrumente",
    bicycles: "Fahrräder",
    jewellery: "Schmuck",
    other: "Sonstiges",
  },
  months: "{{months}} Monate",
  progress: {
    toMinimum: "Bezahlt: {{paidMembers, number}} von {{minMembers, number}} Mitgliedern",
    aboveMinimum:
      "Bezahlt: {{paidMembers, number}} Mitglieder · Mindestzahl {{minMembers, number}}",
    toTarget:
      "Bezahlt: {{paidMembers, number}} von {{targetMembers, number}} Mitgliedern · Mindestzahl {{minMembers, number}}",
  },
  figures: {
    fund: "Topf",
    emptied: "Alles wurde aus- oder zurückgezahlt.",
    premiums: "Beiträge gesamt",
    payouts: "Auszahlungen",
    reserved: "Für offene Fälle reserviert",
    projectedSurplus: "Erwarteter Überschuss",
    surplusAtStart: "Erwarteter Überschuss bei {{size, number}} Mitgliedern",
    surplus: "Überschuss",
    refund: "Deine Rückzahlung",
  },
  fields: {
    name: "Name des Pools",
    description: "Beschreibung (optional)",
    category: "Kategorie",
    coverCap: "Höchstwert je Gegenstand",
    coverCapHint: "Zwischen {{min, money}} und {{max, money}}",
    period: "Laufzeit",
    currency: "Währung",
    target: "Angestrebte Mitglieder\u00ADzahl (optional)",
    targetHint:
      "Ohne Ziel endet der Beitritt, sobald {{minMembers, number}} Mitglieder bezahlt haben. Ein höheres Ziel schafft Platz für deinen ganzen Verein.",
    membersMayInvite: "Mitglieder dürfen einladen",
    membersMayInviteHint: "Sonst kann das nur, wer den Pool organisiert.",
  },
  list: {
    create: "Pool erstellen",
    enterCode: "Einladungs\u00ADcode eingeben",
    emptyTitle: "Noch keine Pools",
    emptyMessage:
      "Erstelle einen Pool für deinen Verein oder tritt mit deinem Einladungscode einem bei.",
    joinBy: "Beitritt bis {{formingDeadline, day}}",
    runsUntil: "Läuft bis {{endAt, day}}",
    ended: "Beendet am {{endAt, day}}",
    neverStarted: "Nie gestartet",
    finished: "Beendete Pools ({{number, number}})",
  },
  quoteFailed: "Der Beitrag ließ sich nicht berechnen",
  quoteOffline: "Den Beitrag siehst du, sobald du wieder online bist.",
  create: {
    needsCap:
      "Gib einen Höchstwert ein, dann siehst du den Beitrag und wie viele Mitglieder du brauchst.",
    premiumFor: "Beitrag bei einem Wert von {{declaredValue, money}}",
    paidOnce: "Einmalig, für {{periodMonths}} Monate",
    rate: "Beitragssatz",
    minMembers: "Nötige Mitglieder",
    more: "Bedingungen und Einladungen",
    termsIntro:
      "Wir schlagen dir Bedingungen für diese Kategorie vor. Du kannst sie ändern, bis jemand anderes bezahlt hat.",
    promise:
      "Das Erstellen kostet nichts. Zahlen in {{days}} Tagen zu wenige, bekommen alle ihren vollen Beitrag zurück.",
  },
  join: {
    ask: "Du wurdest eingeladen?",
    askDetail:
      "Gib deinen Code ein oder füge den Link ein. Du siehst den Pool, bevor du beitrittst.",
    code: "Einladungs\u00ADcode",
    find: "Pool anzeigen",
    refused: "Diese Einladung gilt nicht",
    anotherCode: "Anderen Code eingeben",
    start:
      "Der Schutz läuft noch nicht. Er beginnt spätestens am {{formingDeadline, day}}, wenn mindestens {{minMembers, number}} Mitglieder zahlen. Sonst bekommst du deinen Beitrag voll zurück.",
    action: "Pool beitreten",
  },
  about: { title: "Über den Pool", organizer: "Organisator:in" },
  period: {
    title: "Mitglieder und Termine",
    undated: "Mitglieder",
    deadline: "Beitritt bis",
    earliestStart: "Start frühestens",
    start: "Beginn des Schutzes",
    end: "Ende des Schutzes",
    earlyEnd: "Ende des Schutzes (vorgezogen)",
    filing: "Meldefrist",
  },
  standing: {
    noItem: {
      title: "Trag ein, was du schützen willst",
      detail: "Sobald du für einen Gegenstand bezahlt hast, zählst du zur Mindestzahl.",
    },
    organizerNoItem: {
      title: "Dein Pool ist bereit für seine Mitglieder",
      detail:
        "Trag selbst einen Gegenstand ein, damit auch du mitzählst, und lade dann deinen Verein ein.",
    },
    lateNoItem: {
      title: "Der Pool läuft, aber du hast noch keinen Schutz",
      detail:
        "Der Schutz für einen neuen Gegenstand beginnt {{waitingDays}} Tage nach der Zahlung.",
    },
    tooLate: {
      title: "Du hast in diesem Pool keinen Schutz",
      detail: "Der Pool endet, bevor der Schutz für einen neuen Gegenstand beginnen würde.",
    },
    due: {
      title: "Du hast noch {{amount, money}} zu zahlen",
      detail_one: "Der Beitrag für „{{name}}“ ist noch offen.",
      detail_other: "Die Beiträge für {{count}} Gegenstände sind noch offen.",
    },
    renewalDue: {
      title: "Verlängere deinen Schutz für {{amount, money}}",
      detail: "Prüfe zuerst deine Gegenstände. Abgebucht wird erst, wenn du bestätigst.",
    },
    pending: {
      title: "Deine Zahlung über {{amount, money}} läuft",
      detail:
        "Sie zählt, sobald der Zahlungsanbieter sie bestätigt. Dafür kann deine Freigabe nötig sein.",
    },
    failed: {
      title: "Deine Zahlung über {{amount, money}} ist fehl\u00ADgeschlagen",
      detail:
        "Es wurde nichts abgebucht. Bis die Zahlung klappt, zählst du nicht als zahlendes Mitglied.",
    },
    gathering: {
      title: "Du hast alles bezahlt",
      detail_one:
        "Der Schutz beginnt, wenn ein weiteres Mitglied bezahlt hat. Klappt das nicht bis zum {{date, day}}, bekommst du deinen Beitrag zurück.",
      detail_other:
        "Der Schutz beginnt, wenn {{count, number}} weitere Mitglieder bezahlt haben. Klappt das nicht bis zum {{date, day}}, bekommst du deinen Beitrag zurück.",
    },
    gatheringMinimum: {
      title: "Du hast alles bezahlt",
      detail_one:
        "Zur Mindestzahl fehlt noch ein zahlendes Mitglied. Klappt das nicht bis zum {{date, day}}, bekommst du deinen Beitrag zurück.",
      detail_other:
        "Zur Mindestzahl fehlen noch {{count, number}} zahlende Mitglieder. Klappt das nicht bis zum {{date, day}}, bekommst du deinen Beitrag zurück.",
    },
    minimumReached: {
      title: "Dein Schutz beginnt spätestens am {{date, day}}",
      detail: "Die Mindestzahl ist erreicht. Der Pool wartet noch auf den Rest des Vereins.",
    },
    renewed: {
      title: "Dein Schutz beginnt am {{date, day}}",
      detail: "Er schließt lückenlos an die aktuelle Laufzeit an.",
    },
    waiting: {
      title: "Dein Schutz beginnt am {{date, day}}",
      detail: "Wer nach dem Start des Pools bezahlt, hat {{waitingDays}} Tage Wartezeit.",
    },
    covered: {
      title_one: "„{{name}}“ ist bis zum {{date, day}} geschützt",
      title_other: "{{count}} deiner Gegenstände sind bis zum {{date, day}} geschützt",
      detail:
        "Verloren, gestohlen oder beschädigt? Eine Jury aus Mitgliedern entscheidet über deinen Schadenfall.",
    },
    claimOpen: {
      title_one: "Dein Schadenfall zu „{{name}}“ wird geprüft",
      title_other: "{{count}} deiner Schadenfälle werden geprüft",
      detail: "Wir melden uns, sobald es eine Frage oder eine Entscheidung gibt.",
    },
    usedUp: {
      title_one: "Der Schutz für „{{name}}“ ist ausgeschöpft",
      title_other: "Der Schutz für deine Gegenstände ist ausgeschöpft",
      detail:
        "Die anerkannten Schäden haben den angegebenen Wert erreicht. Deinen Anteil am Überschuss behältst du.",
    },
    filing: {
      title: "Der Schutz dieses Pools ist beendet",
      detail:
        "Schäden aus der Laufzeit lassen sich bis zum {{date, day}} melden. Danach wird der Rest zurückgezahlt.",
    },
    settling: {
      title: "Die letzten Schadenfälle werden entschieden",
      detail: "Danach wird der Pool abgeschlossen und der Rest zurückgezahlt.",
    },
    closed: {
      title: "Dieser Pool ist abge\u00ADschlossen",
      detail: "Alle Schadenfälle sind erledigt. Für dich gibt es keine Rückzahlung.",
    },
    closedWithRefund: {
      title: "Du bekommst {{amount, money}} zurück",
      detail: "Der Pool ist abgeschlossen. Das ist dein Anteil an dem, was übrig blieb.",
    },
    cancelled: {
      title: "Dieser Pool wurde abgesagt",
      detail: "Er ist nie gestartet, und du musst nichts zahlen.",
    },
    cancelledWithRefund: {
      title: "Du bekommst deine {{amount, money}} voll zurück",
      detail: "Der Pool wurde vor dem Start abgesagt.",
    },
  },
  payBy: "Zahle bis zum {{date, day}}, um im Pool zu bleiben.",
  toPool: "Zurück zum Pool",
  go: {
    addItem: "Gegenstand eintragen",
    pay: "Prüfen und zahlen",
    renew: "Prüfen und verlängern",
    payment: "Zahlung ansehen",
    retry: "Zahlung wiederholen",
    invite: "Mitglieder einladen",
    start: "Pool früher starten",
    fileClaim: "Schaden melden",
    items: "Meine Gegenstände",
    claims: "Schadenfälle",
    books: "Kassenbuch",
    summary: "Abrechnung ansehen",
    settings: "Pool-Ein\u00ADstellungen",
  },
  renewal: {
    offer:
      "Schütze deinen Verein für eine weitere Laufzeit, mit denselben Mitgliedern und Einstellungen.",
    secondTry: "Du kannst es mit denselben Mitgliedern und Einstellungen noch einmal versuchen.",
    exists: "Dieser Pool wurde um eine weitere Laufzeit verlängert.",
  },
  summary: {
    unfinished: "Dieser Pool ist noch nicht abge\u00ADschlossen",
    unfinishedDetail:
      "Deine Rückzahlung steht fest, wenn die Laufzeit vorbei und jeder Schadenfall erledigt ist.",
    soFar: "Überschuss bisher",
    yourPart: "Dein Anteil",
    premiumPaid: "Du hast gezahlt",
    share: "Anteil an allen Beiträgen",
    transfer: {
      pending: "Unterwegs",
      paid: "Überwiesen",
      failed: "Überweisung fehl\u00ADgeschlagen",
    },
    retry: "Erneut überweisen lassen",
  },
};
