import { pick, pull } from "es-toolkit";
import { assert } from "vitest";
import { byId, where } from "../terms";

const orderOf = (movement) => pick(movement, ["kind", "userId", "amount", "currency"]);

const ordersIn = ({ charges, transfers, currency }) => [
  ...charges.map((charge) => ({ ...charge, currency, kind: "charge" })),
  ...transfers.map((transfer) => ({ ...transfer, currency, kind: "payout" })),
];

export const providerInvariants = {
  "nothing is booked that the provider has not moved"({ pools, movements }) {
    for (const order of where(pools.flatMap(ordersIn), { status: "paid" })) {
      const expected = { ...orderOf(order), id: order.providerId, status: "active" };
      assert.deepEqual(byId(movements, order.providerId), expected);
    }
  },

  "the provider moves nothing that is neither booked nor being followed up"({ pools, movements }) {
    const orders = pools.flatMap(ordersIn).filter((order) => order.status !== "failed");
    for (const movement of movements.filter(({ status }) => status !== "failed")) {
      // After a lost reply, an order does not know the provider's id yet.
      const [order] = [movement.id, null].flatMap((providerId) =>
        where(orders, { ...orderOf(movement), providerId }),
      );
      assert.ok(order, `No order for ${JSON.stringify(movement)}`);
      pull(orders, [order]);
    }
  },
};
