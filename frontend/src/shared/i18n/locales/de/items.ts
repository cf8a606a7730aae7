import type { items as en } from "../en/items";

export const items: typeof en = {
  titles: {
    list: "Meine Gegenstände",
    add: "Neuer Gegenstand",
    edit: "Gegenstand ändern",
    view: "Gegenstand",
    pay: "Zahlung",
    renew: "Schutz verlängern",
  },
  state: {
    due: "Noch nicht bezahlt",
    pending: "Zahlung läuft",
    failed: "Zahlung fehl\u00ADgeschlagen",
    paid: "Bezahlt",
    waiting: "Geschützt ab {{coveredFrom, day}}",
    covered: "Geschützt",
    claimOpen: "Schadenfall offen",
    usedUp: "Schutz ausgeschöpft",
    ended: "Schutz beendet",
    refunded: "Zurück\u00ADgezahlt",
    neverPaid: "Nicht geschützt",
  },
  worth: "Wert {{declaredValue, money}}",
  worthOnceRaised: "Wert {{declaredValue, money}}, nach der Zahlung {{raisedValue, money}}",
  premium: "Beitrag",
  difference: "Differenz",
  list: {
    add: "Gegenstand eintragen",
    emptyTitle: "Noch keine Gegenstände",
    emptyMessage: "Trag ein, was du schützen willst, bis {{coverCap, money}} je Gegenstand.",
    emptyForGood: "Du hast keine Gegenstände in diesem Pool",
    pay: "Prüfen und {{amount, money}} zahlen",
  },
  fields: {
    name: "Gegenstand",
    value: "Wert",
    valueHint: "Was er heute wert ist, bis {{coverCap, money}}",
    photos: "Fotos",
    photosHint:
      "Zeig den ganzen Gegenstand, wie er heute aussieht. Im Schadenfall vergleicht die Jury damit.",
    serialNumber: "Seriennummer",
    optionalSerialNumber: "Seriennummer (optional)",
    serialNumberHint: "Sichtbar nur für dich und alle, die über einen Schadenfall entscheiden.",
  },
  quote: {
    example:
      "Gib den Wert ein, dann siehst du deinen Beitrag. Bei {{declaredValue, money}} sind es {{premium, money}}.",
    premium: "Beitrag für diesen Gegenstand",
    payout: "Auszahlung höchstens",
    paidOnce: "Einmalig, bei einem Wert von {{declaredValue, money}}",
  },
  cover: {
    from: "Geschützt ab",
    until: "Geschützt bis",
    poolStart: "Start des Pools",
    length: "Geschützt für",
  },
  save: {
    andPay: "Bestätigen & zahlen",
    andPayMore: "Bestätigen & {{amount, money}} nachzahlen",
    andRefund: "Speichern und {{amount, money}} zurück\u00ADbekommen",
    only: "Speichern",
    done: "Gegenstand gespeichert",
    refunded: "Gegenstand gespeichert. Du bekommst {{amount, money}} zurück.",
    next: "Bevor etwas abgebucht wird, siehst du die Bedingungen und die Summe.",
  },
  remove: {
    action: "Gegenstand löschen",
    title: "„{{name}}“ löschen?",
    paid: "Der Gegenstand wird nicht geschützt, und du bekommst den Beitrag von {{premium, money}} zurück.",
    pending:
      "Der Gegenstand wird nicht geschützt. Geht die Zahlung noch durch, bekommst du sie zurück.",
    unpaid: "Der Gegenstand wird nicht geschützt. Du hast nichts dafür bezahlt.",
    confirm: "Löschen",
    done: "Gegenstand gelöscht",
  },
  gone: "Diesen Gegenstand gibt es nicht mehr",
  tooLate: "Dieser Pool nimmt keine Gegenstände mehr auf",
  checkout: {
    due: "Prüfen und {{amountDue, money}} zahlen",
    renewalDetail:
      "Das kommt mit in die nächste Laufzeit von „{{name}}“. Öffne einen Gegenstand, um ihn zu ändern oder zu löschen.",
    notSetUp:
      "Auf diesem Server sind noch keine Zahlungen eingerichtet. Deine Gegenstände bleiben gespeichert, du kannst später zahlen.",
    dueDetail:
      "Du zahlst einmal für deinen Schutz in „{{name}}“. Was nicht für Schäden gebraucht wird, geht an die Mitglieder zurück.",
    approvalDetail:
      "Bestätige das Mandat auf der Seite des Zahlungsanbieters, um die Zahlung abzuschließen.",
    pendingDetail:
      "Sie zählt, sobald der Zahlungsanbieter sie bestätigt. Du musst hier nicht warten.",
    settled: "Es gibt nichts zu bezahlen",
    alsoPending: "Weitere {{amountPending, money}} werden bereits eingezogen.",
    total: "Summe",
    newMandate:
      "Mit der Zahlung richtest du ein Mandat beim Zahlungsanbieter ein. Darüber wird nur eingezogen, was du bestätigst, und du erhältst Auszahlungen und Rückzahlungen.",
    knownMandate: "Der Betrag wird über dein Zahlungsmandat eingezogen.",
    acceptance: "Mit der Zahlung nimmst du die Bedingungen des Pools an.",
    pay: "{{amountDue, money}} zahlen",
    retry: "{{amountDue, money}} erneut zahlen",
    failedAgain: "Die Zahlung ist wieder fehlgeschlagen. Versuch es mit einem anderen Konto.",
    paid: "Beitrag bezahlt",
    addAnother: "Weiterer Gegenstand",
    decline: "Nicht verlängern",
  },
};
