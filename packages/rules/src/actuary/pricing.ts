import { minorUnitsPerWhole, quotientRoundedUp } from "../money";
import { PPM } from "./rates";

const MONTHS_PER_YEAR = 12;
const FEWEST_MEMBERS = 5;

export interface Tariff {
  lossRatePpm: number;
  loadingPpm: number;
  periodMonths: number;
  currency: string;
}

/** Value × loss rate × years × (1 + loading), rounded up to 0.01, or to 1 without decimals. */
export function premiumFor(declaredValue: number, tariff: Tariff) {
  const step = Math.max(1, minorUnitsPerWhole(tariff.currency) / 100);
  const steps = quotientRoundedUp(
    [declaredValue, tariff.lossRatePpm, tariff.periodMonths, PPM + tariff.loadingPpm],
    [PPM, MONTHS_PER_YEAR, PPM, step],
  );
  return steps * step;
}

/**
 * How many members, each with an item worth half the cap, expect losses of two caps between them.
 * The cap cancels out. The loading is a margin, so it is not counted on.
 */
export function minMembersFor(tariff: Pick<Tariff, "lossRatePpm" | "periodMonths">) {
  const averageItemsInTwoCaps = 4;
  const members = quotientRoundedUp(
    [averageItemsInTwoCaps, PPM, MONTHS_PER_YEAR],
    [tariff.lossRatePpm, tariff.periodMonths],
  );
  return Math.max(FEWEST_MEMBERS, members);
}
