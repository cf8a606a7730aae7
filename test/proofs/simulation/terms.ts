import { memoize, sumBy } from "es-toolkit";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant, span) => new Date(instant.getTime() + span);
export const sameInstant = (one, other) => one?.getTime() === other?.getTime();

// Swedish writes dates as YYYY-MM-DD.
const calendarOf = memoize((timeZone) => new Intl.DateTimeFormat("sv", { timeZone }));
export const dayIn = (timeZone, instant) => calendarOf(timeZone).format(instant);

export const amountOf = (rows) => sumBy(rows, (row) => row.amount);
export const byId = (rows, id) => rows.find((row) => row.id === id);

/** The rows that have these fields. */
export const where = (rows, fields) =>
  rows.filter((row) => Object.keys(fields).every((name) => row[name] === fields[name]));

export const isLive = (pool) => !["closed", "cancelled"].includes(pool.status);
export const isOpen = (claim) => ["in_review", "escalated"].includes(claim.status);
export const itemsOf = (pool, { userId }) => where(pool.items, { ownerId: userId });
export const paidItemsOf = (pool, member) => itemsOf(pool, member).filter((item) => item.paidAt);
export const juryOf = (claim) => where(claim.seats, { recused: false });
