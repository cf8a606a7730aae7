import { describe, expect, test } from "vitest";
import { readCsvFile, readPastedList } from "./addressList";

const refusal = (code) => expect.objectContaining({ code });

describe("a membership list saved as CSV", () => {
  const table = [
    ["Name", "E-mail"],
    ["Jörg Weiß", ""],
    ['"Lee, Kim"', "Kim@Example.ORG"],
    ["Sam O'Neill", " sam.o'neill@example.org "],
    ["Renée Müller", "renee@example"],
    ["Kim again", "kim@example.org"],
  ];
  const csv = (delimiter, rows = table) => rows.map((row) => row.join(delimiter)).join("\r\n");

  test.each([
    ["with commas", Buffer.from(csv(","))],
    ["with semicolons in Windows' encoding", Buffer.from(csv(";"), "latin1")],
    ["with a byte order mark", Buffer.from(`\ufeff${csv(",")}`)],
    ["as Excel's Unicode text", Buffer.from(`\ufeff${csv("\t")}`, "utf16le")],
    ["by an old Mac", Buffer.from(csv(",").replaceAll("\n", ""))],
    ["under a title", Buffer.from(`sep=;\nBrass band, members 2027\n\n${csv(";")}`)],
    ["with empty rows", Buffer.from(csv(";").replaceAll("\r\n", "\r\n;\r\n\r\n"))],
    ["without headings", Buffer.from(csv(",", table.slice(1)))],
  ])("reads the same %s", (_, file) => {
    expect(readCsvFile(file)).toMatchObject({
      addresses: ["kim@example.org", "sam.o'neill@example.org"],
      repeats: 1,
      skippedRows: [{ text: "Jörg Weiß" }, { text: "Renée Müller, renee@example" }],
    });
  });

  test("may have its columns in any order, and its rows keep the spreadsheet's numbers", () => {
    const reversed = table.map((row) => row.toReversed());
    expect(
      readCsvFile(Buffer.from(`Members\n\n${csv(",", reversed).toUpperCase()}`)),
    ).toMatchObject({
      addresses: ["kim@example.org", "sam.o'neill@example.org"],
      skippedRows: [{ row: 4 }, { row: 7 }],
    });
  });

  test("is told from a workbook", () => {
    const workbook = Buffer.from("PK\x03\x04\x14\0\x06\0\x08\0\0\0[Content_Types].xml");
    expect(() => readCsvFile(workbook)).toThrow(refusal("roster_not_text"));
  });
});

describe("pasted addresses", () => {
  test.each([
    "kim@example.org, sam@example.org",
    "kim@example.org sam@example.org",
    "KIM@example.org;\r\n\r\nsam@example.org.",
    'To: "Lee, Kim" <kim@example.org>; Sam <sam@example.org>;',
    "'kim@example.org'; Sam [mailto:sam@example.org]",
    "\u202aKim (kim@example.org)\u202c,\u00a0sam@example.org\u200b",
    "Name\tMail\nKim\tkim@example.org\nSam\tsam@example.org",
    '"kim@example.org" <kim@example.org>, sam@example.org',
  ])("are found in %j", (text) => {
    expect(readPastedList(text)).toEqual({
      addresses: ["kim@example.org", "sam@example.org"],
      repeats: 0,
      skippedRows: [],
      skippedRowCount: 0,
    });
  });

  test("show who has no address, and never shorten one that cannot be right", () => {
    expect(readPastedList("Kim <kim@example.org>; Jo Doe; jörg@example.org")).toMatchObject({
      addresses: ["kim@example.org"],
      skippedRows: [{ text: "Jo Doe" }, { text: "jörg@example.org" }],
    });
  });

  test("are refused past 1,000 addresses, 20,000 rows or 1 MB", () => {
    const list = (length) => Array.from({ length }, (_, n) => `m${n}@example.org`).join("\n");
    expect(readPastedList(list(1_000)).addresses).toHaveLength(1_000);
    expect(() => readPastedList(list(1_001))).toThrow(refusal("roster_too_long"));
    expect(() => readPastedList("x\n".repeat(20_001))).toThrow(refusal("roster_too_many_rows"));
    expect(() => readPastedList("x".repeat(2 ** 20 + 1))).toThrow(refusal("request_too_large"));
  });
});
