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

  const count = totals.length;
  const step = (2 * Math.PI) / size;
  condensed.restart(count);
  let chanceBelow = 0;
  for (let start = 0, end = 0; start < count; start = end) {
    const limit = runLimit(chanceBelow, step);
    const origin = totals[start] ?? 0;
    let chance = chances[end++] ?? 0;
    let sum = 0;
    let squares = 0;
    let cubes = 0;
    for (; end < count; end++) {
      const nextChance = chances[end] ?? 0;
      if (chance + nextChance > limit) break;
      const offset = (totals[end] ?? 0) - origin;
      chance += nextChance;
      sum += nextChance * offset;
      squares += nextChance * offset * offset;
      cubes += nextChance * offset * offset * offset;
    }
    if (end - start > 2) addMatchingPair(condensed, { origin, chance, sum, squares, cubes });
    else for (let i = start; i < end; i++) condensed.add(totals[i] ?? 0, chances[i] ?? 0);
    chanceBelow += chance;
  }
  return condensed.build();
}

/** The most chance that one run may hold. As in a t-digest, the tails get finer runs. */
const runLimit = (chanceBelow: number, step: number) =>
  step * (step + Math.sqrt(chanceBelow * Math.max(0, 1 - chanceBelow)));

/** Neighbouring totals, as the weighted powers of their distances from the first. */
interface Run {
  origin: number;
  chance: number;
  sum: number;
  squares: number;
  cubes: number;
}

/** Adds the two totals that have exactly the run's moments: a two-point Gaussian quadrature. */
function addMatchingPair(to: DistributionBuilder, { origin, chance, sum, squares, cubes }: Run) {
  const shift = sum / chance;
  const mean = origin + shift;
  const variance = squares / chance - shift * shift;
  if (variance < NEGLIGIBLE_VARIANCE) return to.add(mean, chance);

  const thirdMoment = cubes / chance - shift * (3 * variance + shift * shift);
  const lean = thirdMoment / (2 * variance);
  const reach = Math.sqrt(variance + lean * lean);
  const lowerShare = (reach + lean) / (2 * reach);
  to.add(mean + lean - reach, chance * lowerShare);
  to.add(mean + lean + reach, chance * (1 - lowerShare));
}
