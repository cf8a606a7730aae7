import { MAILED_INVITES_PER_DAY } from "@rainpot/rules";
import { uniq } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { enqueue } from "../../shared/jobs/job";
import { Refusal } from "../../shared/refusal";
import { lockUser } from "../accounts/lock";
import { getUser } from "../accounts/queries";
import { recordActivity } from "../activity/record";
import { issueInvites } from "../invites/service";
import { lockPoolTo } from "../pools/powers";
import { mailInvite } from "./inviteMail";
import { invitesLeftToday, sortAddresses } from "./queries";

async function requireMayMail(tx: Transaction, userId: string, count: number) {
  // The lock keeps two lists, sent to different pools at once, from both fitting under the limit.
  await lockUser(tx, userId);
  const { emailVerified } = await getUser(tx, userId);
  if (!emailVerified) throw new Refusal("roster_needs_verified_email");

  const left = await invitesLeftToday(tx, userId, tx.now);
  if (count > left) {
    throw new Refusal("roster_daily_limit", { params: { max: MAILED_INVITES_PER_DAY, left } });
  }
}

export async function inviteRoster(
  tx: Transaction,
  poolId: string,
  userId: string,
  emails: string[],
) {
  const pool = await lockPoolTo(tx, "manageMembers", poolId, userId);
  const { toInvite } = await sortAddresses(tx, poolId, uniq(emails));
  await requireMayMail(tx, userId, toInvite.length);

  const order = { poolId, createdBy: userId, expiresAt: pool.formingDeadline, uses: 1 };
  const invites = await issueInvites(
    tx,
    toInvite.map((email) => ({ ...order, email })),
  );
  for (const invite of invites) enqueue(tx, mailInvite, { inviteId: invite.id, again: false });
  if (invites.length > 0) {
    recordActivity(tx, { type: "roster_invited", poolId, actorId: userId, to: [userId] });
  }
  return { invited: invites.length };
}

/** Someone who has not joined never asked for our mail, so they are reminded only once. */
export async function remindInvitees(tx: Transaction, poolId: string) {
  const invites = await tx.rows<{ id: string }>(
    `UPDATE invites SET reminded = true
     WHERE pool_id = $1 AND email IS NOT NULL AND NOT reminded RETURNING id`,
    [poolId],
  );
  for (const invite of invites) enqueue(tx, mailInvite, { inviteId: invite.id, again: true });
}
