import type { Context } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import { inTransaction } from "../../shared/transaction";
import { lockUser } from "../accounts/lock";
import { askProvider, requirePayments, statusOf } from "../paymentProvider/ask";
import type { Progress } from "../paymentProvider/followUp";
import { mandateInUse } from "./queries";

// A replacement that fails leaves the earlier mandate in use.
const RECORD_ANSWER = `
  WITH answered AS (
    UPDATE mandates
    SET status = $2, provider_id = $3,
        approval_url = CASE WHEN $2 = 'pending' THEN coalesce($4, approval_url) END
    WHERE id = $1 AND ${unindexed("status")} = 'pending'
    RETURNING user_id
  )
  UPDATE users
  SET mandate_status = $2, mandate_id = CASE WHEN $2 = 'active' THEN $3 ELSE mandate_id END
  FROM answered
  WHERE id = user_id AND ($2 = 'active' OR mandate_status <> 'active')`;

const RECORD_REVOCATION = `
  WITH revoked AS (UPDATE mandates SET status = 'failed' WHERE user_id = $1 AND provider_id = $2)
  UPDATE users
  SET mandate_status = coalesce(
    (SELECT status FROM mandates WHERE user_id = $1 AND status = 'pending'), 'failed')
  WHERE id = $1 AND mandate_id = $2`;

/** Every change to a person's mandates locks that person first, so they happen one at a time. */
const changeMandates = (context: Context, userId: string, sql: string, values: unknown[]) =>
  inTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    await tx.run(sql, values);
  });

/** Takes a person's pending mandate as far as the provider's answer allows. */
export async function followMandate(context: Context, userId: string): Promise<Progress> {
  const pending = await context.db.first<{
    key: string;
    email: string;
    returnPath: string;
    providerId: string | null;
  }>(
    `SELECT m.id AS key, u.email, m.return_path, m.provider_id
     FROM mandates m JOIN users u ON u.id = m.user_id
     WHERE m.user_id = $1 AND m.status = 'pending'`,
    [userId],
  );
  if (!pending) return "ended";

  const { key, email } = pending;
  const returnUrl = `${context.settings.appUrl}/${pending.returnPath}`;
  const { id, status, approvalUrl } = await askProvider(context, pending.providerId, (service) =>
    service.createMandate({ userId, email, returnUrl, key }),
  );
  await changeMandates(context, userId, RECORD_ANSWER, [key, status, id, approvalUrl]);
  return status === "pending" ? "pending" : "ended";
}

/** Gives up a mandate that was revoked at the bank, so that the next payment asks for a new one. */
export async function recheckMandate(context: Context, userId: string) {
  const { activeId } = await mandateInUse(context.db, userId);
  if (!activeId) return;
  const { status } = await statusOf(requirePayments(context), activeId);
  if (status === "failed") {
    await changeMandates(context, userId, RECORD_REVOCATION, [userId, activeId]);
  }
}
