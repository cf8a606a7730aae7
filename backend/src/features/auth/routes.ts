import { api } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { clearRefreshCookie, moveToCookie, readRefreshCookie } from "./refreshCookie";
import { endSession, endSessionsOf, renewSession } from "./sessions";

export const authRoutes: Route[] = [
  respond(api.refreshSession, async (context, { body, http }) => {
    const token = body.refreshToken ?? readRefreshCookie(http.request);
    const tokens = await inTransaction(context, (tx) => renewSession(tx, token));
    // Refused only now, so that the end of a copied token's sign-in is committed.
    if (!tokens) throw new Refusal("not_signed_in");
    return body.refreshToken ? tokens : moveToCookie(context.settings, http.response, tokens);
  }),

  respond(api.signOut, async (context, { body, http }) => {
    const token = body.refreshToken ?? readRefreshCookie(http.request);
    clearRefreshCookie(context.settings, http.response);
    await inTransaction(context, (tx) => endSession(tx, token));
  }),

  respond(api.signOutEverywhere, (context, { userId }) =>
    inTransaction(context, (tx) => endSessionsOf(tx, userId)),
  ),
];
