import { minorUnitsPerWhole } from "../money";

export const CATEGORIES = [
  "electronics",
  "eyewear",
  "instruments",
  "bicycles",
  "jewellery",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const PERIOD_MONTHS = [3, 6, 12] as const;
export type PeriodMonths = (typeof PERIOD_MONTHS)[number];

/** The lowest and highest cover cap that a pool may choose, in minor units. */
export const coverCapLimits = (currency: string) => ({
  min: 10 * minorUnitsPerWhole(currency),
  max: 5_000 * minorUnitsPerWhole(currency),
});
