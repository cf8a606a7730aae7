/** The pools' calendar. Sign-ins, codes and photo links expire by the system's time instead. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
