import { defineEndpoints } from "../core";
import { outlook, quote, quoteRequest } from "./schemas";

export const outlookEndpoints = defineEndpoints({
  getQuote: {
    method: "POST",
    path: "/quotes",
    summary: "Price an item, and project a pool in which each member covers one like it",
    access: "user",
    body: quoteRequest,
    reply: quote,
  },
  getOutlook: {
    method: "GET",
    path: "/pools/:id/outlook",
    summary: "The chance that every claim is paid in full, and what may be left over",
    access: "member",
    reply: outlook,
  },
});
