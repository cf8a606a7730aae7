import { add } from "date-fns/add";
import { clamp } from "date-fns/clamp";

const STEPS: Partial<Record<string, Parameters<typeof add>[1]>> = {
  ArrowLeft: { days: -1 },
  ArrowRight: { days: 1 },
  ArrowUp: { weeks: -1 },
  ArrowDown: { weeks: 1 },
  PageUp: { months: -1 },
  PageDown: { months: 1 },
};

/** Where a key leads from `day`, if it is one of a calendar's keys. */
export function dayAfterKey(key: string, day: Date, range: { start: Date; end: Date }) {
  const step = STEPS[key];
  return step && clamp(add(day, step), range);
}
