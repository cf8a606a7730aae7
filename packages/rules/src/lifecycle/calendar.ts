import { daysBefore, filingDeadline, paymentDeadline } from "./periods";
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

interface PoolCalendar {
  status: PoolStatus;
  formingDeadline: Date;
  earliestStartAt: Date | null;
  startAt: Date | null;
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
