import type { Context, Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { enqueue } from "../../shared/jobs/job";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { verificationMail } from "./jobs";
import { CODES_PER_ADDRESS } from "./limits";
import { redeemCode } from "./mailedCodes";
import { getUser } from "./queries";

export const markEmailVerified = (db: Queryable, userId: string) =>
  db.run("UPDATE users SET email_verified_at = coalesce(email_verified_at, now()) WHERE id = $1", [
    userId,
  ]);

export async function requestVerification(tx: Transaction, userId: string) {
  await tx.context.rateLimits.spend(CODES_PER_ADDRESS, userId);
  enqueue(tx, verificationMail, { userId });
}

export async function verifyEmail(context: Context, userId: string, code: string) {
  const user = await inTransaction(context, async (tx) => {
    if (await redeemCode(tx, userId, "verify_email", code)) await markEmailVerified(tx, userId);
    return getUser(tx, userId);
  });
  if (!user.emailVerified) throw new Refusal("wrong_code", { field: "code" });
  return user;
}
