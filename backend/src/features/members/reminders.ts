import { nextReminderAt, payBy } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { lockPoolAsOrganizer } from "../poolAccess/lock";
import { remindInvitees } from "../roster/service";
import { countHeads } from "./progress";

export async function remindUnpaid(tx: Transaction, poolId: string, userId: string) {
  const pool = await lockPoolAsOrganizer(tx, poolId, userId);
  const { unpaidIds, invitedNotReminded, lastRemindedAt } = await countHeads(tx, pool);
  const reminded = unpaidIds.length + invitedNotReminded;
  const deadline = payBy(pool, tx.now);
  if (nextReminderAt(lastRemindedAt, tx.now)) throw new Refusal("reminded_recently");
  if (!deadline || reminded === 0) throw new Refusal("nobody_to_remind");

  await tx.run(
    `INSERT INTO payment_reminders (pool_id, sent_at) VALUES ($1, $2)
     ON CONFLICT (pool_id) DO UPDATE SET sent_at = excluded.sent_at`,
    [poolId, tx.now],
  );
  recordActivity(tx, {
    type: "payment_reminder",
    poolId,
    params: { payBy: deadline },
    to: unpaidIds,
  });
  if (invitedNotReminded > 0) await remindInvitees(tx, poolId);
  return { reminded };
}
