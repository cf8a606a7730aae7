import { coverBought } from "@rainpot/rules";
import { partition } from "es-toolkit";
import type { Context } from "../../shared/context";
import { totalDue } from "../items/premiums";
import { listItems } from "../items/queries";
import { getMandate } from "../mandates/queries";

export async function getCheckout(context: Context, userId: string, poolId: string) {
  const [{ pool, items }, mandate] = await Promise.all([
    listItems(context, userId, poolId),
    getMandate(context.db, userId),
  ]);
  const unpaid = items.filter((item) => item.amountDue > 0);
  const [pending, due] = partition(unpaid, (item) => item.paymentStatus === "pending");
  return {
    items: unpaid,
    amountDue: totalDue(due),
    amountPending: totalDue(pending),
    currency: pool.currency,
    cover: coverBought(pool, context.clock.now()),
    mandate,
  };
}
