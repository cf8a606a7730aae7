import { defineEndpoints, pageOf, pageQuery } from "../core";
import { books, csvOptions, ledgerEntry, statementEntry, statementTotals } from "./schemas";

export const booksEndpoints = defineEndpoints({
  getBooks: {
    method: "GET",
    path: "/pools/:id/books",
    summary: "Read a pool's totals, what is reserved and owed, and the fund over time",
    access: "member",
    reply: books,
  },
  listLedger: {
    method: "GET",
    path: "/pools/:id/ledger",
    summary: "List a pool's premiums, payouts and refunds, newest first",
    access: "member",
    query: pageQuery,
    reply: pageOf(ledgerEntry),
  },
  downloadLedgerCsv: {
    method: "GET",
    path: "/pools/:id/ledger.csv",
    summary: "Download the ledger for a spreadsheet, oldest entry first",
    access: "member",
    query: csvOptions,
    download: "text/csv",
  },
  downloadStatementPdf: {
    method: "GET",
    path: "/pools/:id/statement.pdf",
    summary: "Download a pool's statement for printing",
    access: "member",
    download: "application/pdf",
  },
  listStatement: {
    method: "GET",
    path: "/me/statement",
    summary: "List what you paid and received in all pools, newest first",
    access: "user",
    query: pageQuery,
    reply: pageOf(statementEntry),
  },
  getStatementTotals: {
    method: "GET",
    path: "/me/statement/totals",
    summary: "Read your totals in each currency, and the transfers to you that failed",
    access: "user",
    reply: statementTotals,
  },
});
