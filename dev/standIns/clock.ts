import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

/** The pools' calendar, running ahead of the system's time by an offset. */
export function movableClock() {
  const clock = {
    offsetMs: 0,
    now: () => new Date(Date.now() + clock.offsetMs),
    advance(hours: number) {
      clock.offsetMs += hoursToMilliseconds(hours);
    },
  };
  return clock;
}
