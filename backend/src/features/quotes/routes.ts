import { api } from "@rainpot/contract";
import { respond } from "../../shared/http/route";
import { getQuote } from "./quote";

export const quoteRoutes = [respond(api.getQuote, ({ db }, { body }) => getQuote(db, body))];
