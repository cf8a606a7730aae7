export const total = (amounts: readonly number[]) =>
  amounts.reduce((sum, amount) => sum + amount, 0);

const product = (factors: readonly number[]) =>
  factors.reduce((result, factor) => result * BigInt(factor), 1n);

/** One product of positive integers divided by another and rounded up, with no floating point. */
export function quotientRoundedUp(dividend: readonly number[], divisor: readonly number[]) {
  const denominator = product(divisor);
  return Number((product(dividend) + denominator - 1n) / denominator);
}

/**
 * Shares a surplus in proportion to what each paid. The minor units that rounding leaves over go
 * to the largest remainders, and among equals to whoever comes first in `payers`.
 */
export function splitRefunds<Payer extends { premiumPaid: number }>(
  surplus: number,
  payers: readonly Payer[],
): (Payer & { refund: number })[] {
  const premiums = BigInt(total(payers.map((payer) => payer.premiumPaid)));
  if (premiums === 0n) return payers.map((payer) => ({ ...payer, refund: 0 }));

  const shares = payers.map((payer, place) => {
    const exact = product([surplus, payer.premiumPaid]);
    return { payer, place, whole: Number(exact / premiums), remainder: exact % premiums };
  });
  const leftOver = surplus - total(shares.map((share) => share.whole));
  const roundedUp = new Set(
    [...shares]
      .sort((a, b) => Number(b.remainder - a.remainder) || a.place - b.place)
      .slice(0, leftOver),
  );
  return shares.map((share) => ({
    ...share.payer,
    refund: share.whole + (roundedUp.has(share) ? 1 : 0),
  }));
}
