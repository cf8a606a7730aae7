import { TZDate, tzOffset } from "@date-fns/tz";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { addMonths } from "date-fns/addMonths";
import { min } from "date-fns/min";

export const FORMING_DAYS = 30;
export const PAYMENT_GRACE_DAYS = 14;
export const EARLY_END_NOTICE_DAYS = 14;
export const FILING_WINDOW_DAYS = 14;

/** Counts days of 24 hours, so that a deadline does not depend on the server's time zone. */
export const daysAfter = (instant: Date, days: number) => addHours(instant, days * 24);
export const daysBefore = (instant: Date, days: number) => daysAfter(instant, -days);

/** The date, as YYYY-MM-DD, that a wall calendar in that zone shows at the instant. */
export const calendarDay = (instant: Date, timeZone: string) =>
  addMinutes(instant, tzOffset(timeZone, instant)).toISOString().slice(0, 10);

export const formingDeadlineFrom = (createdAt: Date) => daysAfter(createdAt, FORMING_DAYS);

/** Months are added on the pool's own calendar, and stop at the end of a shorter month. */
export const periodEnd = (startAt: Date, periodMonths: number, timeZone: string) =>
  new Date(addMonths(new TZDate(startAt, timeZone), periodMonths).getTime());

/** Whoever joined before the start and has still not paid by then drops out. */
export const paymentDeadline = (startAt: Date) => daysAfter(startAt, PAYMENT_GRACE_DAYS);

export const earlyEnd = (endAt: Date, now: Date) =>
  min([endAt, daysAfter(now, EARLY_END_NOTICE_DAYS)]);

export const filingDeadline = (endAt: Date) => daysAfter(endAt, FILING_WINDOW_DAYS);
