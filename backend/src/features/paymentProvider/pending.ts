/**
 * For a lookup by id. With a plain comparison, PostgreSQL prefers to read the whole index of pending
 * rows while it is empty, and keeps doing so once a burst has filled it.
 */
export const isStillPending = (status = "status") => `${status} || '' = 'pending'`;
