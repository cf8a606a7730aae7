import { daysBefore, formatInviteCode } from "@rainpot/rules";
import { markRead } from "../../backend/src/features/activity/markRead";
import type { Context, Transaction } from "../../backend/src/shared/context";
import { inTransaction } from "../../backend/src/shared/transaction";
import { IS_SAMPLE_PERSON, SAMPLE_PASSWORD } from "./people";

export const LOGINS = {
  organizer: { email: "organizer@example.org", about: "runs three pools, with a claim to decide" },
  member: { email: "member@example.org", about: "has a payout and refunds, and can file a claim" },
  juror: { email: "juror@example.org", about: "has the deciding vote on a claim" },
};

const UNREAD_DAYS = 2;

async function handOut(tx: Transaction, { email }: { email: string }, userId: string) {
  await tx.run("UPDATE users SET email = $2 WHERE id = $1", [userId, email]);
  const lastSeen = await tx.one<{ id: string }>(
    "SELECT id FROM activity WHERE created_at < $1 ORDER BY created_at DESC LIMIT 1",
    [daysBefore(tx.now, UNREAD_DAYS)],
  );
  await markRead(tx, userId, lastSeen.id);
}

/** Juries are drawn by lot, so the juror's login goes to someone whom the lot has chosen. */
export const handOutLogins = (context: Context, organizerId: string, memberId: string) =>
  inTransaction(context, async (tx) => {
    await handOut(tx, LOGINS.organizer, organizerId);
    await handOut(tx, LOGINS.member, memberId);
    const juror = await tx.one<{ id: string }>(
      `SELECT u.id
       FROM claims c JOIN jury_seats s ON s.claim_id = c.id JOIN users u ON u.id = s.juror_id
       WHERE c.status = 'in_review' AND s.decision IS NULL AND ${IS_SAMPLE_PERSON}`,
    );
    await handOut(tx, LOGINS.juror, juror.id);
  });

/** The test logins that exist, and an invite of the organizer's while one is open. */
export async function readLogins({ db, clock }: Context) {
  const logins = await db.rows<{ email: string; about: string; name: string }>(
    `SELECT email, about, u.display_name AS name
     FROM ROWS FROM (json_to_recordset($1) AS (email text, about text)) WITH ORDINALITY
     JOIN users u USING (email) ORDER BY ordinality`,
    [JSON.stringify(Object.values(LOGINS))],
  );
  const invite = await db.first<{ code: string; poolName: string }>(
    `SELECT i.code, p.name AS pool_name
     FROM invites i JOIN pools p ON p.id = i.pool_id JOIN users u ON u.id = i.created_by
     WHERE u.email = $1 AND p.status = 'forming' AND NOT i.personal
       AND i.uses_left > 0 AND i.revoked_at IS NULL AND i.expires_at > $2
     ORDER BY i.issue_order`,
    [LOGINS.organizer.email, clock.now()],
  );
  return {
    logins,
    password: SAMPLE_PASSWORD,
    invite: invite ? { ...invite, code: formatInviteCode(invite.code) } : null,
  };
}

export async function describeLogins(context: Context) {
  const { logins, password, invite } = await readLogins(context);
  if (logins.length === 0) return "";
  return [
    `\nTest logins, all with the password ${password}`,
    ...logins.map(({ email, name, about }) => `  ${email.padEnd(23)}${name} ${about}`),
    invite ? `\nThe invite code ${invite.code} opens ${invite.poolName}.\n` : "",
  ].join("\n");
}
