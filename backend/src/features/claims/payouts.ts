import { allocatePayouts } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { loadPool } from "../poolAccess/poolRow";
import { sendTransfers } from "../transfers/send";
import { publishClaimChange } from "./news";

interface ShortClaim {
  claimId: string;
  userId: string;
  shortfall: number;
}

/** To be called, with the pool locked, whenever its fund grows or its reserve shrinks. */
export async function payApprovedClaims(tx: Transaction, poolId: string) {
  const short = await tx.rows<ShortClaim>(
    `SELECT id AS claim_id, claimant_id AS user_id, full_payout - payout AS shortfall
     FROM claims WHERE pool_id = $1 AND payout < full_payout
     ORDER BY decided_at, position`,
    [poolId],
  );
  if (short.length === 0) return;
  const payouts = allocatePayouts(await loadPool(tx, poolId), short);
  if (payouts.length === 0) return;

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
