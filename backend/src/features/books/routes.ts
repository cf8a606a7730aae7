import { Readable } from "node:stream";
import { api, exportFileName } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import { ledgerCsv } from "./csv";
import { entriesUpTo, listLedger } from "./entries";
import { statementPdf } from "./pdf/statement";
import { getStatementTotals, listStatement } from "./personalStatement";
import { getBooks } from "./totals";

export const booksRoutes: Route[] = [
  respond(api.getBooks, (context, { params, userId }) => getBooks(context, params.id, userId)),

  respond(api.listLedger, (context, { params, userId, query }) =>
    listLedger(context, params.id, userId, query.cursor),
  ),

  respond(api.downloadLedgerCsv, async (context, { params, userId, query, language }) => {
    const books = await getBooks(context, params.id, userId);
    const entries = entriesUpTo(context.db, params.id, books.lastPosition);
    return {
      content: Readable.from(ledgerCsv(books, entries, language(), query)),
      fileName: exportFileName(books.poolName, "csv"),
    };
  }),

  respond(api.downloadStatementPdf, async (context, { params, userId, language }) => {
    const books = await getBooks(context, params.id, userId);
    const entries = entriesUpTo(context.db, params.id, books.lastPosition);
    return {
      content: Readable.from(statementPdf(books, entries, language(), context.clock.now())),
      fileName: exportFileName(books.poolName, "pdf"),
    };
  }),

  respond(api.listStatement, ({ db }, { userId, query }) =>
    listStatement(db, userId, query.cursor),
  ),

  respond(api.getStatementTotals, ({ db }, { userId }) => getStatementTotals(db, userId)),
];
