import { emailAddress, normalized } from "@rainpot/contract";
import { MAX_ROSTER_ADDRESSES, MAX_ROSTER_BYTES, MAX_ROSTER_ROWS } from "@rainpot/rules";
import chardet from "chardet";
import { attempt, maxBy, trim, uniq } from "es-toolkit";
import Papa from "papaparse";
import { Refusal } from "../../shared/refusal";

const SKIPPED_ROWS_SHOWN = 100;
const SHOWN_ROW_LENGTH = 120;
const ENCODING_SAMPLE_BYTES = 64 * 1024;
// Room for every address to be repeated or mistyped several times.
const MAX_AT_SIGNS = 10 * MAX_ROSTER_ADDRESSES;

const DELIMITERS = ["\t", ";", ","];
const BETWEEN_WORDS = /[\s<>()[\],;:/|"“”„«»]+/;
const AROUND_AN_ADDRESS = [".", "'", "‘", "’"];
const ADDRESS_HEADING = /^(e\W?)?mail/i;

const tidyCell = (cell: string) =>
  normalized(cell, "NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();

/** Addresses are known by their form, so it does not matter which column holds them. */
function readRow(cells: string[]) {
  const text = cells.filter(Boolean).join(", ");
  const candidates = text
    .split(BETWEEN_WORDS)
    .filter((word) => word.indexOf("@") > 0)
    .map((word) => emailAddress.safeParse(trim(word, AROUND_AN_ADDRESS).replace("’", "'")).data);
  const addresses = candidates.filter((address) => address !== undefined);
  const sound = addresses.length > 0 && addresses.length === candidates.length;
  return { text, addresses: uniq(addresses), skipped: text !== "" && !sound };
}

/** How many rows the column headings and any title above them take up. */
function headingRows(table: string[][]) {
  const firstEntry = table.findIndex((cells) => cells.some((cell) => cell.includes("@")));
  const above = firstEntry < 0 ? table : table.slice(0, firstEntry);
  return above.findLastIndex((cells) => cells.some((cell) => ADDRESS_HEADING.test(cell))) + 1;
}

function findAddresses(untidyTable: string[][]) {
  const table = untidyTable.map((cells) => cells.filter(Boolean).map(tidyCell));
  const rows = table
    .map((cells, index) => ({ row: index + 1, ...readRow(cells) }))
    .slice(headingRows(table));
  const listed = rows.flatMap((row) => row.addresses);
  const addresses = uniq(listed);
  if (addresses.length > MAX_ROSTER_ADDRESSES) throw tooManyAddresses();

  const skipped = rows.filter((row) => row.skipped);
  return {
    addresses,
    repeats: listed.length - addresses.length,
    skippedRowCount: skipped.length,
    skippedRows: skipped
      .slice(0, SKIPPED_ROWS_SHOWN)
      .map(({ row, text }) => ({ row, text: text.slice(0, SHOWN_ROW_LENGTH) })),
  };
}

const tooManyAddresses = () =>
  new Refusal("roster_too_long", { params: { max: MAX_ROSTER_ADDRESSES } });

/** Refuses what is far too long before any work is spent on it. */
function linesOf(text: string) {
  const lines = text.trimEnd().split(/\r\n?|\n/, MAX_ROSTER_ROWS + 1);
  if (text.split("@", MAX_AT_SIGNS + 1).length > MAX_AT_SIGNS) throw tooManyAddresses();
  if (lines.length > MAX_ROSTER_ROWS) {
    throw new Refusal("roster_too_many_rows", { params: { max: MAX_ROSTER_ROWS } });
  }
  return lines;
}

export function readPastedList(text: string) {
  if (Buffer.byteLength(text) > MAX_ROSTER_BYTES) throw new Refusal("request_too_large");
  // Outlook puts all recipients on one line, some of them with a name only.
  const entries = linesOf(text.includes(">;") ? text.replace(/;\s*/g, "\n") : text);
  return findAddresses(entries.map((entry) => entry.split(/[\t;,]/)));
}

export function readCsvFile(file: Buffer) {
  const encoding = chardet.detect(file.subarray(0, ENCODING_SAMPLE_BYTES)) ?? undefined;
  const [, text] = attempt(() => new TextDecoder(encoding).decode(file));
  // Workbooks and other binary files are full of NUL, which no text holds.
  if (text === null || text.includes("\0")) throw new Refusal("roster_not_text", { field: "file" });

  // Papa's own guess is thrown off by a title above a table of two columns.
  const lines = linesOf(text);
  const delimiter = maxBy(DELIMITERS, (mark) => lines.filter((line) => line.includes(mark)).length);
  return findAddresses(Papa.parse<string[]>(lines.join("\n"), { delimiter, newline: "\n" }).data);
}
