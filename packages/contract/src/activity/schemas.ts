import { z } from "zod";
import { id, money, timestamp } from "../core";
import { eventTable, type ActivityType } from "./eventTable";

/** Unread entries are counted up to here, so that a long absence costs no more than a short one. */
export const MAX_UNREAD_COUNT = 100;

export const activityEntry = z.object({
  id,
  type: z.enum(Object.keys(eventTable) as ActivityType[]),
  poolId: id,
  poolName: z.string(),
  currency: z.string(),
  actorName: z.string().nullable(),
  memberName: z.string().nullable(),
  itemName: z.string().nullable(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  path: z.string(),
  unread: z.boolean(),
  createdAt: timestamp,
});
export type ActivityEntry = z.input<typeof activityEntry>;

const TASK_KINDS = [
  "vote",
  "decide",
  "answer",
  "pay",
  "retry_payment",
  "retry_transfer",
  "renew",
] as const;

/** Something that only the caller can do. */
export const task = z.object({
  kind: z.enum(TASK_KINDS),
  poolId: id,
  poolName: z.string(),
  currency: z.string(),
  claimId: id.nullable(),
  itemName: z.string().nullable(),
  amount: money.nullable(),
  dueAt: timestamp.nullable(),
});
export type Task = z.input<typeof task>;

export const attention = z.object({
  unreadCount: z.int(),
  votesWaiting: z.int(),
  tasks: z.array(task),
});
