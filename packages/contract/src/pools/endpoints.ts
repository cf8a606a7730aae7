import { z } from "zod";
import { defineEndpoints, id, pageOf, pageQuery } from "../core";
import { listedPool, newPool, pool, poolChanges, poolConsequences, poolSummary } from "./schemas";

export const poolEndpoints = defineEndpoints({
  listPools: {
    method: "GET",
    path: "/pools",
    summary: "The caller's pools: live ones first, then the latest joined",
    access: "user",
    query: pageQuery,
    reply: pageOf(listedPool),
  },
  createPool: {
    method: "POST",
    path: "/pools",
    summary: "Create a pool at today's quote",
    access: "user",
    body: newPool,
    reply: pool,
    status: 201,
  },
  getPool: {
    method: "GET",
    path: "/pools/:id",
    summary: "A pool, with the caller's membership",
    access: "member",
    reply: pool,
  },
  updatePool: {
    method: "PATCH",
    path: "/pools/:id",
    summary: "Change the name, description or terms, or let members invite",
    access: "organizer",
    body: poolChanges,
    reply: pool,
  },
  getPoolSummary: {
    method: "GET",
    path: "/pools/:id/summary",
    summary: "Premiums, payouts, surplus and the caller's refund",
    access: "member",
    reply: poolSummary,
  },
  getPoolConsequences: {
    method: "GET",
    path: "/pools/:id/consequences",
    summary: "What starting, cancelling, ending or handing over the pool would do",
    access: "organizer",
    reply: poolConsequences,
  },
  startPool: {
    method: "POST",
    path: "/pools/:id/start",
    summary: "Start a pool that has its minimum, without waiting for its target",
    access: "organizer",
    reply: pool,
  },
  cancelPool: {
    method: "POST",
    path: "/pools/:id/cancellation",
    summary: "Cancel a forming pool and refund every premium",
    access: "organizer",
    reply: pool,
  },
  endPoolEarly: {
    method: "POST",
    path: "/pools/:id/early-end",
    summary: "Give notice that a pool without claims ends early",
    access: "organizer",
    reply: pool,
  },
  handOverPool: {
    method: "POST",
    path: "/pools/:id/handover",
    summary: "Make a paid member the organizer",
    access: "organizer",
    body: z.object({ userId: id }),
    reply: pool,
  },
});
