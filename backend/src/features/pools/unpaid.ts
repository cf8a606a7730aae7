import { isFinished } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import type { PoolRow } from "../poolAccess/poolRow";
import { CHARGE_PENDING, endMemberships } from "./membership";

/** Those who have paid nothing and have no payment under way. The organizer stays regardless. */
async function membersAboutToLapse(tx: Transaction, pool: PoolRow) {
  const unpaid = await tx.rows<{ userId: string }>(
    `SELECT m.user_id FROM memberships m
     WHERE m.pool_id = $1 AND m.user_id <> $2 AND m.premium_paid = 0 AND NOT ${CHARGE_PENDING}`,
    [pool.id, pool.organizerId],
  );
  return unpaid.map((member) => member.userId);
}

export async function warnUnpaid(tx: Transaction, pool: PoolRow, payBy: Date) {
  const to = await membersAboutToLapse(tx, pool);
  recordActivity(tx, { type: "payment_reminder", poolId: pool.id, params: { payBy }, to });
}

async function lapse(tx: Transaction, pool: PoolRow, userIds: string[]) {
  if (userIds.length === 0) return;
  await endMemberships(tx, pool.id, userIds, "lapsed");
  recordActivity(tx, { type: "membership_lapsed", poolId: pool.id, to: userIds });
}

export async function lapseUnpaid(tx: Transaction, pool: PoolRow) {
  await lapse(tx, pool, await membersAboutToLapse(tx, pool));
}

/** Whoever was spared because a payment was under way lapses if it ends without buying cover. */
export async function lapseIfStillUnpaid(tx: Transaction, pool: PoolRow, userId: string) {
  if (isFinished(pool.status) || !pool.stepsDone.includes("lapse_unpaid")) return;
  if ((await membersAboutToLapse(tx, pool)).includes(userId)) await lapse(tx, pool, [userId]);
}
