import { api } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import { getQuote } from "./quote";

export const quoteRoutes: Route[] = [
  respond(api.getQuote, ({ db }, { body }) => getQuote(db, body)),
];
