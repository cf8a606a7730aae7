import { defineEndpoints, pageOf, pageQuery } from "../core";
import { membership } from "../pools";
import { checkout, mandate, paymentInput, transfer } from "./schemas";

export const paymentEndpoints = defineEndpoints({
  getMandate: {
    method: "GET",
    path: "/me/mandate",
    summary: "Read where your payment mandate stands",
    access: "user",
    reply: mandate,
  },
  createMandate: {
    method: "POST",
    path: "/me/mandate",
    summary: "Ask for a payment mandate; an active one stays in use until the new one is",
    access: "user",
    reply: mandate,
  },
  getCheckout: {
    method: "GET",
    path: "/pools/:id/checkout",
    summary: "Read what you owe a pool and what paying it would cover",
    access: "member",
    reply: checkout,
  },
  pay: {
    method: "POST",
    path: "/pools/:id/payments",
    summary: "Pay what you owe a pool, and so accept its terms",
    access: "member",
    body: paymentInput,
    reply: membership,
  },
  checkPayments: {
    method: "POST",
    path: "/me/payment-checks",
    summary: "Ask the provider now about your pending mandate and charges",
    access: "user",
    reply: mandate,
  },
  listTransfers: {
    method: "GET",
    path: "/me/transfers",
    summary: "List the payouts and refunds sent to you, newest first",
    access: "user",
    query: pageQuery,
    reply: pageOf(transfer),
  },
  retryTransfer: {
    method: "POST",
    path: "/transfers/:id/retry",
    summary: "Send a failed payout or refund again, to your current mandate",
    access: "owner",
    reply: transfer,
  },
});
