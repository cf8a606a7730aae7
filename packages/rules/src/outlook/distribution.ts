/** Every total that can come about, smallest first, with its chance at the same index. */
export interface Distribution {
  totals: Float64Array;
  chances: Float64Array;
}

/** Collects a distribution's totals in rising order. */
export class DistributionBuilder {
  private totals = new Float64Array();
  private chances = new Float64Array();
  private size = 0;

  /** Overwrites what was built before, because fresh arrays would cost more than the arithmetic. */
  restart(capacity: number) {
    this.size = 0;
    if (capacity <= this.totals.length) return;
    this.totals = new Float64Array(2 * capacity);
    this.chances = new Float64Array(2 * capacity);
  }

  add(total: number, chance: number) {
    this.totals[this.size] = total;
    this.chances[this.size++] = chance;
  }

  build(): Distribution {
    const { totals, chances, size } = this;
    return { totals: totals.subarray(0, size), chances: chances.subarray(0, size) };
  }
}

export const expectedValue = (
  { totals, chances }: Distribution,
  valueOf: (total: number) => number,
) => totals.reduce((sum, total, index) => sum + valueOf(total) * (chances[index] ?? 0), 0);

export const chanceOfAtMost = (distribution: Distribution, limit: number) =>
  expectedValue(distribution, (total) => (Math.round(total) <= limit ? 1 : 0));

/** The smallest total that is not exceeded in this share of all cases. */
export function quantile({ totals, chances }: Distribution, share: number) {
  let reached = 0;
  const index = chances.findIndex((chance) => (reached += chance) >= share);
  return Math.round(totals.at(index) ?? 0);
}
