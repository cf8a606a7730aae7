import { api } from "@rainpot/contract";
import { respond, write, writeThen, type Route } from "../../shared/http/route";
import { getItem } from "../items/queries";
import { followMandate } from "../mandates/follow";
import { getMandate } from "../mandates/queries";
import { waitBriefly } from "../paymentProvider/followUp";
import { getMembership } from "../pools/membership";
import { getCheckout } from "./checkout";
import { followChargesOf } from "./follow";
import { deleteItem, pay, updateItem } from "./service";

export const paymentRoutes: Route[] = [
  respond(api.getCheckout, (context, { userId, params }) =>
    getCheckout(context, userId, params.id),
  ),
  writeThen(
    api.pay,
    (tx, { userId, params, body }) => pay(tx, userId, params.id, body.amount),
    async (context, { userId, params }) => {
      await waitBriefly(context, followChargesOf(context, userId));
      return getMembership(context.db, params.id, userId);
    },
  ),
  respond(api.checkPayments, async (context, { userId }) => {
    const following = followMandate(context, userId).then(() => followChargesOf(context, userId));
    await waitBriefly(context, following);
    return getMandate(context.db, userId);
  }),
  writeThen(
    api.updateItem,
    (tx, { userId, params, body }) => updateItem(tx, userId, params.id, body),
    async (context, { userId, params }) => {
      await waitBriefly(context, followChargesOf(context, userId));
      return getItem(context, userId, params.id);
    },
  ),
  write(api.deleteItem, (tx, { userId, params }) => deleteItem(tx, userId, params.id)),
];
