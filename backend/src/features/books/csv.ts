import {
  entryNameOf,
  entryNames,
  entryStatusNames,
  formerMember,
  inLanguage,
  type CsvOptions,
  type Language,
  type LedgerEntry,
} from "@rainpot/contract";
import { calendarDay, plainAmount } from "@rainpot/rules";
import { stringify, type Options } from "csv-stringify/sync";
import type { PoolBooks } from "./totals";
import { ledgerWords } from "./wording";

const COLUMNS = [
  "date",
  "entry",
  "member",
  "item",
  "amount",
  "balance",
  "currency",
  "status",
] as const;

const DIALECTS = {
  point: { delimiter: ",", decimalMark: "." },
  comma: { delimiter: ";", decimalMark: "," },
};

function formatOf(currency: string, { decimal }: CsvOptions): Options {
  const { delimiter, decimalMark } = DIALECTS[decimal];
  return {
    columns: COLUMNS,
    delimiter,
    record_delimiter: "windows",
    // LibreOffice offers to split at both.
    quoted_match: /[,;]/,
    cast: {
      number: (amount) => plainAmount(amount, currency).replace(".", decimalMark),
    },
    escape_formulas: true,
  };
}

export async function* ledgerCsv(
  { currency, timeZone }: PoolBooks,
  entries: AsyncIterable<LedgerEntry>,
  language: Language,
  options: CsvOptions,
) {
  const format = formatOf(currency, options);
  // Excel reads UTF-8 only after a byte order mark.
  yield stringify([inLanguage(ledgerWords, language)], { ...format, bom: true });
  for await (const entry of entries) {
    const row = {
      date: calendarDay(new Date(entry.createdAt), timeZone),
      entry: entryNames[entryNameOf(entry)][language],
      member: entry.displayName ?? formerMember[language],
      item: entry.itemName,
      amount: entry.amount,
      balance: entry.balance,
      currency,
      status: entryStatusNames[entry.status][language],
    };
    yield stringify([row], format);
  }
}
