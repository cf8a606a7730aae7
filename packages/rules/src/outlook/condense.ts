import type { Distribution, DistributionBuilder } from "./distribution";

// In minor units squared. Totals that lie closer together than this count as one.
const NEGLIGIBLE_VARIANCE = 1e-6;

/**
 * Shortens a distribution to about `size` totals by local moment matching. Rounding amounts to a
 * grid would move the likely totals, and one cent can decide whether the fund covers such a total.
 * Here a likely total stays exactly as it is, and only runs of unlikely neighbours are replaced.
 */
export function condense(distribution: Distribution, size: number, condensed: DistributionBuilder) {
  const { totals, chances } = distribution;
  if (totals.length <= size) return distribution;

  condensed.restart(totals.length);
  let chanceBelow = 0;
  for (let start = 0, end = 0; start < totals.length; start = end) {
    const limit = runLimit(chanceBelow, size);
    let runChance = chances[end++] ?? 0;
    while (end < totals.length && runChance + (chances[end] ?? 0) <= limit) {
      runChance += chances[end++] ?? 0;
    }
    if (end - start > 2) addMatchingPair(condensed, momentsOf(distribution, start, end));
    else for (let i = start; i < end; i++) condensed.add(totals[i] ?? 0, chances[i] ?? 0);
    chanceBelow += runChance;
  }
  return condensed.build();
}

/** The most chance that one run may hold. As in a t-digest, the tails get finer runs. */
function runLimit(chanceBelow: number, size: number) {
  const step = (2 * Math.PI) / size;
  return step * (step + Math.sqrt(chanceBelow * Math.max(0, 1 - chanceBelow)));
}

interface Moments {
  chance: number;
  mean: number;
  variance: number;
  thirdMoment: number;
}

function momentsOf({ totals, chances }: Distribution, start: number, end: number): Moments {
  let chance = 0;
  let sum = 0;
  for (let i = start; i < end; i++) {
    chance += chances[i] ?? 0;
    sum += (chances[i] ?? 0) * (totals[i] ?? 0);
  }
  const mean = sum / chance;

  let squares = 0;
  let cubes = 0;
  for (let i = start; i < end; i++) {
    const offset = (totals[i] ?? 0) - mean;
    const square = (chances[i] ?? 0) * offset * offset;
    squares += square;
    cubes += square * offset;
  }
  return { chance, mean, variance: squares / chance, thirdMoment: cubes / chance };
}

/** Adds the two totals that have exactly these moments: a two-point Gaussian quadrature. */
function addMatchingPair(to: DistributionBuilder, moments: Moments) {
  const { chance, mean, variance, thirdMoment } = moments;
  if (variance < NEGLIGIBLE_VARIANCE) return to.add(mean, chance);

  const lean = thirdMoment / (2 * variance);
  const reach = Math.sqrt(variance + lean * lean);
  const lowerShare = (reach + lean) / (2 * reach);
  to.add(mean + lean - reach, chance * lowerShare);
  to.add(mean + lean + reach, chance * (1 - lowerShare));
}
