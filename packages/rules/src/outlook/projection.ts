import { chanceOfAtMost, expectedValue, quantile, type Distribution } from "./distribution";

const BANDS_WITHIN_FUND = 4;

export const roundChance = (chance: number) => Math.round(chance * 10_000) / 10_000;

export interface Funding {
  fundBalance: number;
  /** What claims already filed will still take, if the undecided ones are approved. */
  committed: number;
  premiums: number;
}

type PoolProjection = ReturnType<typeof project>;

/** How a fund fares against the losses that may still come. */
export function project(losses: Distribution, { fundBalance, committed, premiums }: Funding) {
  const free = fundBalance - committed;
  const surplusAfter = (loss: number) => Math.max(0, free - loss);
  return {
    fullPayoutChance: roundChance(chanceOfAtMost(losses, free)),
    expectedSurplus: Math.round(expectedValue(losses, surplusAfter)),
    surplus: {
      low: surplusAfter(quantile(losses, 0.9)),
      likely: surplusAfter(quantile(losses, 0.5)),
      high: surplusAfter(quantile(losses, 0.1)),
    },
    premiums,
  };
}

/** Turns the pool's range of surplus into one member's range of refund. */
export function forPayerOf<Projection extends PoolProjection>(
  premiumPaid: number,
  { surplus, premiums, ...figures }: Projection,
) {
  const shareOf = (amount: number) => Math.round((amount * premiumPaid) / premiums);
  const refund =
    premiumPaid > 0
      ? { low: shareOf(surplus.low), likely: shareOf(surplus.likely), high: shareOf(surplus.high) }
      : null;
  return { ...figures, refund };
}

/** The chance that coming payouts end in each quarter of the fund, and last, beyond it. */
export function payoutBands(losses: Distribution, { fundBalance, committed }: Funding) {
  const bands: { upTo: number | null; chance: number }[] = [];
  let chanceBelow = 0;
  for (let band = 1; band <= BANDS_WITHIN_FUND; band++) {
    const upTo = Math.floor((fundBalance * band) / BANDS_WITHIN_FUND);
    const chanceUpTo = roundChance(chanceOfAtMost(losses, upTo - committed));
    bands.push({ upTo, chance: roundChance(chanceUpTo - chanceBelow) });
    chanceBelow = chanceUpTo;
  }
  return [...bands, { upTo: null, chance: roundChance(1 - chanceBelow) }];
}
