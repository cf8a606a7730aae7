import { z } from "zod";
import { defineEndpoints, id, pageOf, pageQuery } from "../core";
import { activityEntry, attention } from "./schemas";

export const activityEndpoints = defineEndpoints({
  listActivity: {
    method: "GET",
    path: "/activity",
    summary: "What happened in the caller's pools, newest first",
    access: "user",
    query: pageQuery,
    reply: pageOf(activityEntry),
  },
  markActivityRead: {
    method: "POST",
    path: "/activity/read",
    summary: "Mark an entry, and all before it, as read",
    access: "user",
    body: z.object({ upTo: id }),
  },
  getAttention: {
    method: "GET",
    path: "/attention",
    summary: "The unread count, and what is waiting for the caller, most urgent first",
    access: "user",
    reply: attention,
  },
});
