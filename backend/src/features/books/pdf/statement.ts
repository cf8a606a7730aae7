import { setImmediate } from "node:timers/promises";
import {
  entryNameOf,
  entryNames,
  entryStatusNames,
  formerMember,
  inLanguage,
  type Language,
  type LedgerEntry,
} from "@rainpot/contract";
import { formatMoney } from "@rainpot/rules";
import { compact } from "es-toolkit";
import { formatDay } from "../../../shared/i18n/formats";
import { translate } from "../../../shared/i18n/translate";
import type { PoolBooks } from "../totals";
import { ledgerWords, statementWords, statusSentences } from "../wording";
import { drawFundChart } from "./fundChart";
import { COLORS, CONTENT_WIDTH, MARGIN, Sheet, type Column } from "./sheet";

const FIGURE_COLUMNS: Column[] = [{ width: 343 }, { width: 140, align: "right" }];
const ENTRY_COLUMNS: Column[] = [
  { width: 94 },
  { width: 114 },
  { width: 109 },
  { width: 78, align: "right" },
  { width: 88, align: "right" },
];
const SIGNATURE = { width: 220, spaceAbove: 56, labelHeight: 16 };

/** Gives each page's bytes once the page is full, so a long ledger is never held whole. */
export async function* statementPdf(
  books: PoolBooks,
  entries: AsyncIterable<LedgerEntry>,
  language: Language,
  now: Date,
) {
  const sheet = startSheet(books, language);
  drawTitle(sheet, books, language, now);
  drawFigures(sheet, books, language);
  drawFundChart(sheet, books, language);
  yield* drawEntries(sheet, books, entries, language);
  drawSignatureLines(sheet, language);
  sheet.pdf.end();
  yield* sheet.pdf;
}

function startSheet({ poolName }: PoolBooks, language: Language) {
  const title = `${statementWords.title[language]} · ${poolName}`;
  const sheet = new Sheet(title, language);
  let page = 0;
  sheet.pdf.on("pageAdded", () => {
    sheet.footer(title, translate(statementWords.page, language, { page: ++page }));
  });
  sheet.pdf.addPage();
  return sheet;
}

function drawTitle(sheet: Sheet, books: PoolBooks, language: Language, now: Date) {
  const { startAt, endAt, timeZone } = books;
  sheet.paragraph(`Rainpot · ${statementWords.title[language]}`, "heading");
  sheet.paragraph(books.poolName, "title");
  if (startAt && endAt) {
    const period = { start: startAt.toISOString(), end: endAt.toISOString() };
    sheet.paragraph(translate(statementWords.period, language, period, timeZone));
  }
  sheet.paragraph(statusSentences[books.status][language]);
  const asOf = translate(statementWords.asOf, language, { now: now.toISOString() }, timeZone);
  sheet.paragraph(asOf, "note");
}

function drawFigures(sheet: Sheet, books: PoolBooks, language: Language) {
  const words = inLanguage(statementWords, language);
  const figure = (label: string, amount: number, style?: "strong") =>
    sheet.row(FIGURE_COLUMNS, [label, formatMoney(amount, books.currency, language)], style);

  sheet.heading(words.fund);
  figure(words.premiums, books.premiums);
  figure(`− ${words.payouts}`, books.payouts);
  figure(`− ${words.refunds}`, books.refunds);
  figure(`= ${words.fundBalance}`, books.fundBalance, "strong");

  sheet.heading(words.open);
  figure(words.reserved, books.reserved);
  figure(books.status === "closed" ? words.lapsed : words.shortfall, books.shortfall);
  figure(words.pendingTransfers, books.pendingTransfers);
  figure(words.failedTransfers, books.failedTransfers);
}

async function* drawEntries(
  sheet: Sheet,
  books: PoolBooks,
  entries: AsyncIterable<LedgerEntry>,
  language: Language,
) {
  sheet.heading(statementWords.entries[language]);
  if (books.lastPosition === 0) return sheet.paragraph(statementWords.noEntries[language]);

  const words = inLanguage(ledgerWords, language);
  const titles = [words.date, words.entry, words.member, words.amount, words.balance];
  const drawTitles = () => sheet.row(ENTRY_COLUMNS, titles, "strong");
  drawTitles();
  sheet.pdf.on("pageAdded", drawTitles);
  for await (const entry of entries) {
    sheet.row(ENTRY_COLUMNS, cellsOf(entry, books, language));
    const written: unknown = sheet.pdf.read();
    if (written) yield written;
    // Setting type is slow, so other requests get their turn after each row.
    await setImmediate();
  }
  sheet.pdf.off("pageAdded", drawTitles);
}

function cellsOf(entry: LedgerEntry, { currency, timeZone }: PoolBooks, language: Language) {
  const description = compact([
    entryNames[entryNameOf(entry)][language],
    entry.itemName,
    entry.status !== "paid" && entryStatusNames[entry.status][language],
  ]);
  return [
    formatDay(entry.createdAt, language, timeZone),
    description.join("\n"),
    entry.displayName ?? formerMember[language],
    formatMoney(entry.amount, currency, language),
    formatMoney(entry.balance, currency, language),
  ];
}

function drawSignatureLines(sheet: Sheet, language: Language) {
  const { width, spaceAbove, labelHeight } = SIGNATURE;
  sheet.makeRoom(spaceAbove + 2 * labelHeight);
  const y = sheet.pdf.y + spaceAbove;
  const drawLine = (label: string, x: number) => {
    sheet.rule(x, y, width, COLORS.muted);
    sheet.use("note").text(label, x, y + labelHeight / 2, { width, baseline: "middle" });
  };
  drawLine(statementWords.presentedBy[language], MARGIN);
  drawLine(statementWords.checkedBy[language], MARGIN + CONTENT_WIDTH - width);
}
