import { daysAfter, daysBefore, filingDeadline, paymentDeadline } from "./periods";
import type { PoolStatus } from "./status";

export const FORMING_REMINDER_DAYS = 7;
export const PAYMENT_REMINDER_DAYS = 3;
export const ENDING_REMINDER_DAYS = 30;

export type PoolStepName =
  | "warn_of_deadline"
  | "follow_on"
  | "end_forming"
  | "warn_unpaid"
  | "lapse_unpaid"
  | "warn_of_end"
  | "end_cover"
  | "close";

export interface PoolStep {
  name: PoolStepName;
  dueAt: Date;
}

export interface PaymentCalendar {
  status: PoolStatus;
  formingDeadline: Date;
  earliestStartAt: Date | null;
  startAt: Date | null;
}

interface PoolCalendar extends PaymentCalendar {
  endAt: Date | null;
  endedEarly: boolean;
  stepsDone: readonly PoolStepName[];
}

function stepsOf(pool: PoolCalendar): [PoolStepName, Date | null][] {
  const { status, startAt, endAt } = pool;
  if (status === "forming") {
    return [
      ["follow_on", pool.earliestStartAt],
      ["warn_of_deadline", daysBefore(pool.formingDeadline, FORMING_REMINDER_DAYS)],
      ["end_forming", pool.formingDeadline],
    ];
  }
  if (!startAt || !endAt) return [];
  return [
    ["warn_unpaid", daysBefore(paymentDeadline(startAt), PAYMENT_REMINDER_DAYS)],
    ["lapse_unpaid", paymentDeadline(startAt)],
    // An early end is announced when it is decided.
    ["warn_of_end", pool.endedEarly ? null : daysBefore(endAt, ENDING_REMINDER_DAYS)],
    ["end_cover", endAt],
    ["close", filingDeadline(endAt)],
  ];
}

/** The earliest step that has not run. Steps due at the same instant run in the order above. */
export const nextPoolStep = (pool: PoolCalendar): PoolStep | undefined =>
  stepsOf(pool)
    .flatMap(([name, dueAt]) => (dueAt && !pool.stepsDone.includes(name) ? [{ name, dueAt }] : []))
    .sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime())[0];

/** When someone who has not paid has to, or null once it is too late. */
export function payBy(pool: PaymentCalendar, now: Date) {
  if (pool.status === "cancelled") return null;
  const deadlines = pool.startAt
    ? [paymentDeadline(pool.startAt)]
    : [pool.earliestStartAt, pool.formingDeadline];
  return deadlines.find((deadline) => deadline && deadline > now) ?? null;
}

/** When the organizer may next remind those who have not paid, or null if they may now. */
export function nextReminderAt(lastRemindedAt: Date | null, now: Date) {
  const allowedFrom = lastRemindedAt && daysAfter(lastRemindedAt, 1);
  return allowedFrom && allowedFrom > now ? allowedFrom : null;
}
