interface Dated {
  earliestStartAt: string | null;
  /** The server's time, which an invitation lacks. */
  asOf?: string;
}

/** Whether this is a renewal that cannot start yet, because the period before it still runs. */
export const awaitsLastPeriod = ({ earliestStartAt, asOf = new Date().toISOString() }: Dated) =>
  earliestStartAt !== null && earliestStartAt > asOf;

/** With its minimum, such a renewal starts as that period ends, and nobody can join after that. */
export const certainStart = (pool: Dated & { paidMembers: number; minMembers: number }) =>
  awaitsLastPeriod(pool) && pool.paidMembers >= pool.minMembers ? pool.earliestStartAt : null;
