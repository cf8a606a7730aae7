import { coverBought } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import { enqueue } from "../../shared/jobs/job";
import { recordActivity } from "../activity/record";
import { payShortClaims } from "../claims/payouts";
import { markPaid, markUnpaid, totalDue } from "../items/premiums";
import { noteLateRefund } from "../items/refunds";
import { refreshStanding } from "../items/standing";
import { book } from "../ledger/entries";
import { mandateRecheck } from "../mandates/jobs";
import type { OrderAnswer } from "../paymentProvider/order";
import { lockPool } from "../poolAccess/lock";
import type { PoolRow } from "../poolAccess/poolRow";
import { recountPaidMembers } from "../pools/activation";
import { lapseIfStillUnpaid } from "../pools/unpaid";
import { publish } from "../realtime/publish";
import { sendTransfers } from "../transfers/send";
import type { Charge } from "./charge";

/** Acts on the provider's word once, however many processes bring it. */
export async function recordAnswer(
  tx: Transaction,
  charge: Charge,
  { status, providerId }: OrderAnswer,
) {
  const pool = await lockPool(tx, charge.poolId);
  const recorded = await tx.count(
    `UPDATE charges SET status = $2, provider_id = $3 WHERE id = $1 AND ${unindexed("status")} = 'pending'`,
    [charge.id, status, providerId],
  );
  if (!recorded || status === "pending") return;

  if (status === "paid") {
    await acceptPremium(tx, pool, charge);
  } else {
    await leaveUnpaid(tx, pool, charge);
    enqueue(tx, mandateRecheck, { userId: charge.userId });
  }
}

/** Ends a charge that was never sent to the provider. */
export async function dropCharge(tx: Transaction, pool: PoolRow, charge: Charge) {
  await tx.run("UPDATE charges SET status = 'failed' WHERE id = $1", [charge.id]);
  await leaveUnpaid(tx, pool, charge);
}

/** Money for items that are gone, or that can no longer be covered, goes straight back. */
async function acceptPremium(tx: Transaction, pool: PoolRow, charge: Charge) {
  const { id: chargeId, poolId, userId, amount } = charge;
  await book(tx, poolId, [{ kind: "premium", chargeId, userId, amount }]);

  const kept = await coverItems(tx, pool, charge);
  const returned = amount - kept;
  await sendTransfers(tx, poolId, [{ kind: "refund", userId, amount: returned }]);

  const news = { poolId, to: [userId] };
  if (kept > 0) recordActivity(tx, { type: "payment_received", params: { amount: kept }, ...news });
  if (returned > 0) {
    recordActivity(tx, { type: "payment_returned", params: { amount: returned }, ...news });
  }
  await updateMember(tx, charge);
  if (kept === 0) await lapseIfStillUnpaid(tx, pool, userId);
  if (pool.status === "active") await payShortClaims(tx, pool);
}

/** Gives the part of the charge that has bought cover. */
async function coverItems(tx: Transaction, pool: PoolRow, charge: Charge) {
  const cover = coverBought(pool, tx.now, charge);
  if (cover) return totalDue(await markPaid(tx, charge.id, cover.coveredFrom));
  await markUnpaid(tx, charge.id, { failed: false, poolIsForming: false });
  await noteLateRefund(tx, pool.id, charge);
  return 0;
}

async function leaveUnpaid(tx: Transaction, pool: PoolRow, charge: Charge) {
  const { id, poolId, userId, amount } = charge;
  const unpaid = await markUnpaid(tx, id, {
    failed: true,
    poolIsForming: pool.status === "forming",
  });
  if (unpaid > 0 && coverBought(pool, tx.now, charge)) {
    recordActivity(tx, { type: "payment_failed", poolId, to: [userId], params: { amount } });
  }
  await updateMember(tx, charge);
  await lapseIfStillUnpaid(tx, pool, userId);
}

async function updateMember(tx: Transaction, { poolId, userId }: Charge) {
  await refreshStanding(tx, poolId, [userId]);
  await recountPaidMembers(tx, poolId);
  publish(tx, { type: "payment.changed", poolId }, [userId]);
}
