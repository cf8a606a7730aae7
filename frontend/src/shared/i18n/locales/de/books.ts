import type { books as en } from "../en/books";

export const books: typeof en = {
  title: "Kassenbuch",
  entries: "Alle Buchungen",
  balance: "Saldo {{balance, money}}",
  totals: {
    fund: "Im Topf",
    premiums: "Beiträge",
    payouts: "Auszahlungen",
    refunds: "Rück\u00ADzahlungen",
    reserved: "Für offene Fälle reserviert",
    shortfall: "Für anerkannte Fälle noch offen",
    lapsed: "Nicht bezahlt, weil der Topf leer war",
    pending: "Über\u00ADweisungen unterwegs",
    failed: "Fehl\u00ADgeschlagen, noch offen",
  },
  history: {
    title: "Der Topf im Zeitverlauf",
    description:
      "Diagramm des Topfs, von {{first, money}} am {{from, day}} bis {{last, money}} am {{to, day}}. Der Höchststand war {{peak, money}}.",
  },
  downloads: {
    title: "Für die Kassenführung",
    pdf: "Kassen\u00ADbericht (PDF)",
    csv: "Buchungen (CSV)",
  },
  mine: {
    title: "Mein Geld",
    cost: "Deine Pools haben dich gekostet",
    gain: "Über deine Beiträge hinaus bekommst du",
  },
  failed: {
    title: "{{amount, money}} sind nicht bei dir angekommen",
    detail:
      "{{entry}} aus „{{poolName}}“. Das Geld gehört weiter dir. Prüfe unten dein Konto und lass es dann noch einmal senden.",
    retry: "Noch einmal senden",
    retried: "Die Überweisung wird noch einmal gesendet.",
  },
  empty: {
    title: "Bisher ist kein Geld geflossen",
    pool: "Hier sehen alle Mitglieder jeden Beitrag, jede Auszahlung und jede Rückzahlung.",
    mine: "Sobald du für einen Gegenstand bezahlst, siehst du hier, was du in all deinen Pools gezahlt und zurückbekommen hast.",
  },
};
