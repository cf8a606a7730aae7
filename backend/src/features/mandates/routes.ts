import { api } from "@rainpot/contract";
import { respond, writeThen, type Route } from "../../shared/http/route";
import { waitBriefly } from "../paymentProvider/followUp";
import { followMandate } from "./follow";
import { getMandate } from "./queries";
import { requestMandate } from "./request";

export const mandateRoutes: Route[] = [
  respond(api.getMandate, ({ db }, { userId }) => getMandate(db, userId)),
  writeThen(
    api.createMandate,
    (tx, { userId }) => requestMandate(tx, userId, "profile"),
    async (context, { userId }) => {
      await waitBriefly(context, followMandate(context, userId));
      return getMandate(context.db, userId);
    },
  ),
];
