import type { Message } from "../core";
import type { LedgerEntry } from "./schemas";

/** What an entry is called, alike on screen, in the spreadsheet and on paper. */
export const entryNames = {
  premium: { en: "Premium", de: "Beitrag" },
  payout: { en: "Payout", de: "Auszahlung" },
  partialPayout: { en: "Partial payout", de: "Teilauszahlung" },
  refund: { en: "Premium refund", de: "Beitragsrückzahlung" },
  surplus: { en: "Share of surplus", de: "Anteil am Überschuss" },
} satisfies Record<string, Message>;

export const entryNameOf = ({ kind, partial }: Pick<LedgerEntry, "kind" | "partial">) =>
  partial ? "partialPayout" : kind;

export const entryStatusNames: Record<LedgerEntry["status"], Message> = {
  paid: { en: "Paid", de: "Bezahlt" },
  pending: { en: "On its way", de: "Unterwegs" },
  failed: { en: "Transfer failed, still owed", de: "Überweisung fehlgeschlagen, noch offen" },
};

/** Of the pool's name, only letters and digits are kept: every file system takes those. */
export function exportFileName(poolName: string, extension: "csv" | "pdf") {
  const words = poolName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${["Rainpot", ...words].join("-")}.${extension}`;
}
