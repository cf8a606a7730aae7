import { condense } from "./condense";
import { DistributionBuilder, type Distribution } from "./distribution";

/** Something that costs `amount` with probability `chance`, and otherwise nothing. */
export interface Risk {
  amount: number;
  chance: number;
}

const NO_LOSS: Distribution = { totals: Float64Array.of(0), chances: Float64Array.of(1) };

// Far out in the tails, totals are many and change no figure.
const NEGLIGIBLE_CHANCE = 1e-12;

const FEWEST_TOTALS = 350;
const MOST_TOTALS = 4_000;
// A pool of up to this many risks is quick to work out at full resolution throughout.
const SMALL_POOL = 100;

/** The distribution of what independent risks cost together. */
export function convolve(risks: readonly Risk[]) {
  let distribution = NO_LOSS;
  // Equal amounts side by side share their totals, which keeps the list short for longer.
  for (const step of convolveStepwise([...risks].sort((a, b) => a.amount - b.amount))) {
    distribution = step;
  }
  return distribution;
}

/**
 * The distribution for none of the risks, for the first, for the first two, and so on. Each lasts
 * only until the next is asked for.
 */
export function* convolveStepwise(risks: readonly Risk[]) {
  let [merged, spare] = [new DistributionBuilder(), new DistributionBuilder()];
  const condensed = new DistributionBuilder();
  let distribution = NO_LOSS;
  yield distribution;
  for (const [added, risk] of risks.entries()) {
    const size = resolution(added, risks.length);
    distribution = condense(addRisk(distribution, risk, merged), size, condensed);
    [merged, spare] = [spare, merged];
    yield distribution;
  }
}

/** How many totals to keep. Later risks smooth out early coarseness, so it grows to the end. */
function resolution(added: number, count: number) {
  if (count <= SMALL_POOL) return MOST_TOTALS;
  return Math.min(MOST_TOTALS, FEWEST_TOTALS / Math.sqrt(1 - added / count));
}

/** Each total either stays or grows by the risk's amount: a merge of two sorted lists. */
function addRisk({ totals, chances }: Distribution, risk: Risk, merged: DistributionBuilder) {
  const { amount, chance: lossChance } = risk;
  const count = totals.length;
  merged.restart(2 * count);
  let spared = 0;
  let struck = 0;
  while (struck < count) {
    const ifSpared = spared < count ? (totals[spared] ?? 0) : Number.MAX_VALUE;
    const ifStruck = (totals[struck] ?? 0) + amount;
    let chance = 0;
    if (ifSpared <= ifStruck) chance += (chances[spared++] ?? 0) * (1 - lossChance);
    if (ifStruck <= ifSpared) chance += (chances[struck++] ?? 0) * lossChance;
    if (chance > NEGLIGIBLE_CHANCE) merged.add(Math.min(ifSpared, ifStruck), chance);
  }
  return merged.build();
}
