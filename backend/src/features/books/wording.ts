import type { Message } from "@rainpot/contract";
import type { PoolStatus } from "@rainpot/rules";

export const ledgerWords = {
  date: { en: "Date", de: "Datum" },
  entry: { en: "Entry", de: "Buchung" },
  member: { en: "Member", de: "Mitglied" },
  item: { en: "Item", de: "Gegenstand" },
  amount: { en: "Amount", de: "Betrag" },
  balance: { en: "Balance", de: "Saldo" },
  currency: { en: "Currency", de: "Währung" },
  status: { en: "Status", de: "Status" },
} satisfies Record<string, Message>;

export const statementWords = {
  title: { en: "Statement", de: "Kassenbericht" },
  period: {
    en: "Cover from {{start, day}} to {{end, day}}.",
    de: "Schutz vom {{start, day}} bis zum {{end, day}}.",
  },
  asOf: { en: "As of {{now, moment}}", de: "Stand: {{now, moment}}" },
  page: { en: "Page {{page}}", de: "Seite {{page}}" },
  fund: { en: "The fund", de: "Der Topf" },
  premiums: { en: "Premiums received", de: "Eingegangene Beiträge" },
  payouts: { en: "Payouts for claims", de: "Auszahlungen für Schadenfälle" },
  refunds: { en: "Refunds to members", de: "Rückzahlungen an Mitglieder" },
  fundBalance: { en: "In the fund", de: "Im Topf" },
  open: { en: "Reserved and owed", de: "Reserviert und offen" },
  reserved: { en: "Reserved for undecided claims", de: "Für offene Schadenfälle reserviert" },
  shortfall: { en: "Still owed on approved claims", de: "Für anerkannte Schadenfälle noch offen" },
  lapsed: {
    en: "Approved, but lapsed for lack of money",
    de: "Anerkannt, aber mangels Geld verfallen",
  },
  pendingTransfers: { en: "Transfers on their way", de: "Überweisungen unterwegs" },
  failedTransfers: {
    en: "Failed transfers, still owed",
    de: "Fehlgeschlagene Überweisungen, noch offen",
  },
  history: { en: "The fund over time", de: "Der Topf im Zeitverlauf" },
  entries: { en: "All entries", de: "Alle Buchungen" },
  noEntries: { en: "No money has moved yet.", de: "Bisher ist kein Geld geflossen." },
  presentedBy: { en: "Presented by (date, signature)", de: "Vorgelegt von (Datum, Unterschrift)" },
  checkedBy: { en: "Checked by (date, signature)", de: "Geprüft von (Datum, Unterschrift)" },
} satisfies Record<string, Message>;

export const statusSentences: Record<PoolStatus, Message> = {
  forming: { en: "The pool has not started yet.", de: "Der Pool ist noch nicht gestartet." },
  active: { en: "The pool is running.", de: "Der Pool läuft." },
  closing: {
    en: "The last claims are being settled.",
    de: "Die letzten Schadenfälle werden abgewickelt.",
  },
  closed: { en: "The pool is closed.", de: "Der Pool ist abgeschlossen." },
  cancelled: {
    en: "The pool was cancelled before it started.",
    de: "Der Pool wurde vor dem Start abgesagt.",
  },
};
