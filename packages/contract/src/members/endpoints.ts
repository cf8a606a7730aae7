import { z } from "zod";
import { defineEndpoints, pageOf } from "../core";
import { member, memberQuery, poolProgress } from "./schemas";

export const memberEndpoints = defineEndpoints({
  listMembers: {
    method: "GET",
    path: "/pools/:id/members",
    summary: "The members, in the order in which they joined",
    access: "member",
    query: memberQuery,
    reply: pageOf(member),
  },
  getPoolProgress: {
    method: "GET",
    path: "/pools/:id/progress",
    summary: "How many are invited, have joined and have paid, and the time left",
    access: "organizer",
    reply: poolProgress,
  },
  remindUnpaid: {
    method: "POST",
    path: "/pools/:id/reminders",
    summary: "Remind those who have not paid, at most once a day",
    access: "organizer",
    reply: z.object({ reminded: z.int() }),
  },
  removeMember: {
    method: "DELETE",
    path: "/pools/:id/members/:userId",
    summary: "Remove a member from a forming pool, with a full refund",
    access: "organizer",
  },
  leavePool: {
    method: "DELETE",
    path: "/pools/:id/membership",
    summary: "Leave a forming pool, with a full refund",
    access: "member",
  },
});
