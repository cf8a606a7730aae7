import { coverBought, daysAfter } from "@rainpot/rules";
import type { Context, Transaction } from "../../shared/context";
import { inTransaction } from "../../shared/transaction";
import { itemsInCharge, totalDue } from "../items/premiums";
import { followMandate } from "../mandates/follow";
import { mandateInUse } from "../mandates/queries";
import type { Progress } from "../paymentProvider/followUp";
import { followOrder } from "../paymentProvider/order";
import { lockPool } from "../poolAccess/lock";
import { findPendingCharge, pendingChargesOf, type Charge } from "./charge";
import { dropCharge, recordAnswer } from "./settle";

/** A confirmation does not wait longer for its mandate, or one could approve it after a loss. */
const APPROVAL_DAYS = 14;

/** Takes a pending charge as far as the provider's answers allow. Any step may be run twice. */
async function follow(context: Context, pending: Charge): Promise<Progress> {
  const charge = pending.mandateId ? pending : await awaitMandate(context, pending);
  if (!charge) return "ended";
  const { id: key, membershipId, mandateId, amount, currency } = charge;
  if (!mandateId) return "pending";

  return followOrder(context, {
    providerId: charge.providerId,
    send: (service) => service.charge(membershipId, { mandateId, amount, currency, key }),
    record: (tx, answer) => recordAnswer(tx, charge, answer),
  });
}

export async function followCharge(context: Context, chargeId: string) {
  const charge = await findPendingCharge(context.db, chargeId);
  return charge ? follow(context, charge) : "ended";
}

export async function followChargesOf(context: Context, userId: string) {
  for (const charge of await pendingChargesOf(context.db, userId)) await follow(context, charge);
}

async function awaitMandate(context: Context, charge: Charge) {
  await followMandate(context, charge.userId);
  return inTransaction(context, (tx) => completeOrder(tx, charge));
}

/** The provider has not heard of this charge yet, so it can still shrink or be dropped. */
async function completeOrder(tx: Transaction, { id, poolId }: Charge) {
  const pool = await lockPool(tx, poolId);
  const charge = await findPendingCharge(tx, id);
  if (!charge || charge.mandateId) return charge;

  const amount = totalDue(await itemsInCharge(tx, id));
  const { status, activeId: mandateId } = await mandateInUse(tx, charge.userId);
  const failed = status === "failed" || daysAfter(charge.createdAt, APPROVAL_DAYS) <= tx.now;
  if (failed || amount === 0 || !coverBought(pool, tx.now, charge)) {
    await dropCharge(tx, pool, charge);
    return undefined;
  }
  await tx.run("UPDATE charges SET amount = $2, mandate_id = $3 WHERE id = $1", [
    id,
    amount,
    mandateId,
  ]);
  return { ...charge, amount, mandateId };
}
