import { api } from "@rainpot/contract";
import { respond, writeThen, type Route } from "../../shared/http/route";
import { waitBriefly } from "../paymentProvider/followUp";
import { followTransfer } from "./follow";
import { listTransfers, getTransfer } from "./queries";
import { retryTransfer } from "./send";

export const transferRoutes: Route[] = [
  respond(api.listTransfers, ({ db }, { userId, query }) =>
    listTransfers(db, userId, query.cursor),
  ),
  writeThen(
    api.retryTransfer,
    (tx, { userId, params }) => retryTransfer(tx, userId, params.id),
    async (context, { userId, params }) => {
      await waitBriefly(context, followTransfer(context, params.id));
      return getTransfer(context.db, userId, params.id);
    },
  ),
];
