import { defineEndpoints } from "../core";
import { pool } from "../pools/schemas";
import { renewalPreview } from "./schemas";

export const renewalEndpoints = defineEndpoints({
  previewRenewal: {
    method: "GET",
    path: "/pools/:id/renewal",
    summary: "What renewing the pool would create, at today's rates",
    access: "organizer",
    reply: renewalPreview,
  },
  renewPool: {
    method: "POST",
    path: "/pools/:id/renewal",
    summary: "Create the next period's pool, with every member and their items in it, unpaid",
    access: "organizer",
    reply: pool,
    status: 201,
  },
});
