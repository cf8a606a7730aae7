/**
 * Hides a status from the planner, in a lookup by some other key. PostgreSQL otherwise prefers to
 * read a whole index of unfinished rows while it is empty, and keeps doing so once it has filled.
 */
export const unindexed = (status: string) => `${status} || ''`;
