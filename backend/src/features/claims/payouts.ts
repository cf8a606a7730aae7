import { allocatePayouts, freeMoney, total } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import type { PoolRow } from "../poolAccess/poolRow";
import { sendTransfers } from "../transfers/send";
import { publishClaimChange } from "./news";

interface ShortClaim extends Pick<PoolRow, "fundBalance" | "reserved"> {
  claimId: string;
  userId: string;
  shortfall: number;
}

/**
 * To be called when a locked pool's fund has grown, or an amount is about to be released from its
 * reserve, with the pool as it was before. Gives what its approved claims were still owed.
 */
export async function payShortClaims(tx: Transaction, before: PoolRow, released = 0) {
  // Free money goes to short claims at once, so where some was left there are none.
  if (freeMoney(before) > 0) return 0;
  const short = await tx.rows<ShortClaim>(
    `SELECT c.id AS claim_id, c.claimant_id AS user_id, c.full_payout - c.payout AS shortfall,
            p.fund_balance, p.reserved - $2 AS reserved
     FROM claims c JOIN pools p ON p.id = c.pool_id
     WHERE c.pool_id = $1 AND c.payout < c.full_payout
     ORDER BY c.decided_at, c.position`,
    [before.id, released],
  );
  const [fund] = short;
  const payouts = fund ? allocatePayouts(fund, short) : [];
  if (payouts.length > 0) await topUp(tx, before.id, payouts);
  return total(short.map((claim) => claim.shortfall));
}

async function topUp(
  tx: Transaction,
  poolId: string,
  payouts: (ShortClaim & { amount: number })[],
) {
  await tx.run(
    `UPDATE claims SET payout = payout + sent.amount
     FROM unnest($1::uuid[], $2::bigint[]) AS sent (claim_id, amount)
     WHERE claims.id = sent.claim_id`,
    [payouts.map((payout) => payout.claimId), payouts.map((payout) => payout.amount)],
  );
  await sendTransfers(
    tx,
    poolId,
    payouts.map(({ claimId, userId, amount }) => ({ kind: "payout", claimId, userId, amount })),
  );
  for (const { claimId } of payouts) publishClaimChange(tx, { id: claimId, poolId });
}
