export const PAYOUT_PERCENT = 90;

/** The request less the claimant's own share, rounded down to the minor unit. */
export const fullPayout = (amountRequested: number) =>
  Number((BigInt(amountRequested) * BigInt(PAYOUT_PERCENT)) / 100n);

interface Fund {
  fundBalance: number;
  reserved: number;
}

export const freeMoney = ({ fundBalance, reserved }: Fund) => Math.max(0, fundBalance - reserved);

/** Hands out the free money to approved claims that are still short, in the order given. */
export function allocatePayouts<Claim extends { shortfall: number }>(
  fund: Fund,
  oldestFirst: readonly Claim[],
) {
  let free = freeMoney(fund);
  return oldestFirst.flatMap((claim) => {
    const amount = Math.min(free, claim.shortfall);
    free -= amount;
    return amount > 0 ? [{ ...claim, amount }] : [];
  });
}

/** What an undecided claim would get at once: its hold is freed, and earlier approvals go first. */
export function payoutOnApproval(
  fund: Fund,
  claim: { amountRequested: number; fullPayout: number },
  earlierShortfall: number,
) {
  const reserved = fund.reserved - claim.amountRequested + earlierShortfall;
  return Math.min(claim.fullPayout, freeMoney({ fundBalance: fund.fundBalance, reserved }));
}
