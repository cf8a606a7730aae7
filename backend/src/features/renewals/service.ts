import { earliestRenewalStart, formingDeadlineFrom, fromPpm, premiumFor } from "@rainpot/rules";
import type { Context, Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { recordActivity } from "../activity/record";
import { carryItemsOver } from "../items/carryOver";
import type { PoolRow } from "../poolAccess/poolRow";
import { addMembers } from "../pools/membership";
import { lockPoolTo, readSituation, requirePower } from "../pools/powers";
import { getChangedPool } from "../pools/queries";
import { loadPoolTexts, openPool } from "../pools/service";
import { todaysQuote } from "../quotes/lossRates";
import { publish } from "../realtime/publish";

/** The same settings at today's quote. A target that the new minimum has overtaken is dropped. */
async function planRenewal(db: Queryable, previous: PoolRow, now: Date) {
  const quote = await todaysQuote(db, previous);
  const { targetMembers } = previous;
  return {
    ...previous,
    ...(await loadPoolTexts(db, previous.id)),
    ...quote,
    targetMembers: targetMembers && targetMembers > quote.minMembers ? targetMembers : null,
    renewalOf: previous.id,
    earliestStartAt: earliestRenewalStart(previous, now),
  };
}

async function membersToInvite(db: Queryable, previous: PoolRow) {
  const members = await db.rows<{ userId: string }>(
    `SELECT m.user_id FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.pool_id = $1 AND m.user_id <> $2 AND u.deleted_at IS NULL ORDER BY m.join_order`,
    [previous.id, previous.organizerId],
  );
  return members.map((member) => member.userId);
}

export async function previewRenewal(context: Context, poolId: string, userId: string) {
  const previous = await readSituation(context, poolId, userId);
  const now = context.clock.now();
  requirePower("renew", previous, now);
  const plan = await planRenewal(context.db, previous, now);
  return {
    lossRate: fromPpm(plan.lossRatePpm),
    minMembers: plan.minMembers,
    targetMembers: plan.targetMembers,
    premiumAtCap: premiumFor(plan.coverCap, plan),
    previousPremiumAtCap: premiumFor(previous.coverCap, previous),
    earliestStartAt: plan.earliestStartAt,
    formingDeadline: formingDeadlineFrom(now),
    invitedMembers: (await membersToInvite(context.db, previous)).length,
  };
}

/** Everyone starts out unpaid, so whoever does nothing is charged nothing and lapses in time. */
export async function renewPool(tx: Transaction, poolId: string, userId: string) {
  const previous = await lockPoolTo(tx, "renew", poolId, userId);
  const renewal = await openPool(tx, userId, await planRenewal(tx, previous, tx.now));
  const invited = await membersToInvite(tx, previous);
  await addMembers(tx, renewal.id, invited);
  await carryItemsOver(tx, previous, renewal);

  recordActivity(tx, {
    type: "renewal_offered",
    poolId: renewal.id,
    actorId: userId,
    params: { payBy: renewal.earliestStartAt ?? renewal.formingDeadline },
    to: invited,
  });
  publish(tx, { type: "pool.changed", poolId });
  return getChangedPool(tx, renewal.id, userId);
}
