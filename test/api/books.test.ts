import { extractText } from "unpdf";
import { beforeAll, describe, expect, test } from "vitest";
import { AWKWARD_NAMES, centsIn, csvRows, eventfulPool } from "../support/books";
import { ledgerTable, moneyProblems } from "../support/money";
import { addItem, formingPool, payForItem } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

async function pdfText(person, id, options) {
  const bytes = await person.downloadStatementPdf({ id }, options);
  const { text } = await extractText(new Uint8Array(bytes));
  return text.join(" ").replace(/\s+/g, " ");
}

async function allEntries(list, input) {
  const { items, nextCursor } = await list(input);
  return nextCursor
    ? [...items, ...(await allEntries(list, { ...input, cursor: nextCursor }))]
    : items;
}

/** Compares the list, the totals, the CSV and the PDF with the ledger's own rows. */
async function expectAgreement(reader, id) {
  const ledger = await server.db.rows(
    `SELECT fund_change, fund_balance FROM ledger_entries
     WHERE pool_id = $1 AND fund_change <> 0 ORDER BY position`,
    [id],
  );
  const booked = ledger.flatMap((row) => [row.fundChange, row.fundBalance]);

  const listed = (await allEntries(reader.listLedger, { id })).reverse();
  expect(listed.flatMap(({ amount, balance }) => [amount, balance])).toEqual(booked);

  const cells = csvRows(await reader.downloadLedgerCsv({ id })).flatMap((row) => [
    row.Amount,
    row.Balance,
  ]);
  expect(cells).toEqual(booked.map((cents) => (cents / 100).toFixed(2)));

  const books = await reader.getBooks({ id });
  const { premiums, payouts, refunds, fundBalance, history } = books;
  expect(fundBalance).toBe(booked.at(-1));
  expect(premiums - payouts - refunds).toBe(fundBalance);
  expect(history.at(-1).balance).toBe(fundBalance);

  const [summary, entries] = (await pdfText(reader, id)).split("All entries");
  const owed = [books.reserved, books.shortfall, books.pendingTransfers, books.failedTransfers];
  expect(centsIn(summary).slice(0, 8)).toEqual([premiums, payouts, refunds, fundBalance, ...owed]);
  expect(centsIn(entries)).toEqual(booked);
}

describe("a pool with failed payments, a partial payout and refunds", () => {
  let pool, members, organizer, id;

  beforeAll(async () => {
    ({ pool, members, organizer } = await eventfulPool(server));
    id = pool.id;
  });

  test("reads the same in the app, the CSV, the PDF and the ledger", async () => {
    await expectAgreement(members[1], id);

    const books = await members[1].getBooks({ id });
    expect(books).toMatchObject({ fundBalance: 0, refunds: 2_809, failedTransfers: books.payouts });
    expect(books.payouts + books.shortfall).toBe(90_000);
    expect(books.history.map(({ balance }) => balance)).toEqual([0, books.payouts, 0, 0]);
  });

  test("its CSV keeps names intact, and none of them is a formula", async () => {
    const csv = await organizer.downloadLedgerCsv({ id });
    const rows = csvRows(csv);

    expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(csv.headers.get("content-disposition")).toContain(
      encodeURIComponent("Rainpot-Μπάντα-Оркестр.csv"),
    );
    expect(rows.slice(2, 7).map((row) => row.Member)).toEqual(AWKWARD_NAMES.with(3, "'=1+1"));
    expect(rows.at(-1)).toMatchObject({
      Entry: "Partial payout",
      Item: "'@Trumpet",
      Status: "Transfer failed, still owed",
    });
  });

  test("its CSV can have decimal commas, with semicolons between the columns", async () => {
    const csv = await organizer.downloadLedgerCsv({ id, decimal: "comma" }, { language: "de" });

    expect(csv.toString()).toContain(";Beitragsrückzahlung;Hana;;");
    expect(csvRows(csv)[1]).toMatchObject({ Betrag: "-28,09", Saldo: "0,00" });
  });

  test.each([
    ["en", "Partial payout"],
    ["de", "Teilauszahlung"],
  ])("its PDF in %s keeps Latin, Greek and Cyrillic names", async (language, entryName) => {
    const text = await pdfText(organizer, id, { language });

    for (const words of [pool.name, ...AWKWARD_NAMES, entryName]) expect(text).toContain(words);
  });

  test("the payee finds the failed transfer in her statement, and has it sent again", async () => {
    const { failedTransfers } = await organizer.getStatementTotals();
    expect(failedTransfers).toMatchObject([{ kind: "payout", poolId: id }]);
    expect((await members[1].getStatementTotals()).failedTransfers).toEqual([]);

    await server.payments.setOutcome("active", organizer.email);
    await organizer.retryTransfer({ id: failedTransfers[0].id });
    await server.finishJobs();

    expect((await organizer.listStatement()).items).toMatchObject([
      { kind: "payout", amount: failedTransfers[0].amount, status: "paid", partial: true },
      { kind: "premium", amount: -65_000, timeZone: "UTC" },
    ]);
  });

  test("still agrees once a late premium has completed the payout and the rest is shared", async () => {
    await payForItem(members[1], pool, { declaredValue: 33_333, name: "Horn" });
    await server.advanceClock(24 * 400);

    await expectAgreement(members[2], id);
    expect(await organizer.getBooks({ id })).toMatchObject({
      status: "closed",
      payouts: 90_000,
      shortfall: 0,
    });
    expect(await moneyProblems(server)).toEqual([]);
    expect(await ledgerTable(server, id)).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Hana             28.09     28.09  paid
      refund   Hana            -28.09      0.00  paid
      premium  Zoë Groß; Jr.   650.00    650.00  paid
      premium  Ελένη Νίκου      21.67    671.67  paid
      premium  Дарья Ёлкина      8.03    679.70  paid
      premium  =1+1             18.06    697.76  paid
      premium  Al "Tuba", Sr.   13.01    710.77  paid
      premium  Eli               6.50    717.27  paid
      premium  Finn              9.75    727.02  paid
      premium  Gus               6.83    733.85  paid
      payout   Zoë Groß; Jr.  -733.85      0.00  paid
      premium  Ελένη Νίκου     216.67    216.67  paid
      payout   Zoë Groß; Jr.  -166.15     50.52  paid
      surplus  Zoë Groß; Jr.   -34.55     15.97  paid
      surplus  Ελένη Νίκου     -12.67      3.30  paid
      surplus  Дарья Ёлкина     -0.43      2.87  paid
      surplus  =1+1             -0.96      1.91  paid
      surplus  Al "Tuba", Sr.   -0.69      1.22  paid
      surplus  Eli              -0.34      0.88  paid
      surplus  Finn             -0.52      0.36  paid
      surplus  Gus              -0.36      0.00  paid
      "
    `);
  });
});

test("a ledger of many pages loses and repeats no entry", async () => {
  const { pool, organizer } = await formingPool(server);
  const item = await addItem(organizer, pool);
  await organizer.pay({ id: pool.id });
  for (let edit = 1; edit <= 100; edit++) {
    await organizer.updateItem({ id: item.id, declaredValue: 50_000 - 101 * edit });
  }

  await expectAgreement(organizer, pool.id);
  const statement = await allEntries(organizer.listStatement, {});
  expect(statement).toHaveLength(101);
  expect(new Set(statement.map(({ position }) => position)).size).toBe(101);
});

test("a pool in which nobody has paid has empty books", async () => {
  const {
    pool: { id },
    organizer,
  } = await formingPool(server);

  expect((await organizer.listLedger({ id })).items).toEqual([]);
  expect(csvRows(await organizer.downloadLedgerCsv({ id }))).toEqual([]);
  expect(await pdfText(organizer, id)).toContain("No money has moved yet.");
});

test("a personal statement keeps currencies apart, and pools that one has left", async () => {
  const {
    pool,
    members: [, ana],
  } = await formingPool(server, { paid: 2 });
  const abroad = await formingPool(server, { currency: "GBP" });
  await ana.joinPool({ code: abroad.invite.code });
  await payForItem(ana, abroad.pool, { declaredValue: 10_000 });
  await ana.leavePool({ id: pool.id });

  expect((await ana.getStatementTotals()).currencies).toEqual([
    { currency: "EUR", premiums: 52_000, payouts: 0, refunds: 52_000 },
    { currency: "GBP", premiums: 10_400, payouts: 0, refunds: 0 },
  ]);
  expect((await ana.listStatement()).items.map(({ amount }) => amount)).toEqual([
    52_000, -10_400, -52_000,
  ]);
});
