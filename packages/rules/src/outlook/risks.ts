import { fromPpm, type Tariff } from "../actuary";
import { fullPayout } from "../claims";
import type { Risk } from "./convolution";

const MONTHS_PER_YEAR = 12;

/** The chance that an item is lost in one whole period. */
export const lossChance = ({ lossRatePpm, periodMonths }: Tariff) =>
  fromPpm((lossRatePpm * periodMonths) / MONTHS_PER_YEAR);

/** An item is taken to be lost wholly or not at all. */
export const riskOf = (remainingCover: number, tariff: Tariff, shareOfPeriod = 1): Risk => ({
  amount: fullPayout(remainingCover),
  chance: lossChance(tariff) * shareOfPeriod,
});
