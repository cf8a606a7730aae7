import type { Context } from "../../shared/context";
import { enqueue } from "../../shared/jobs/job";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { hashPassword } from "../auth/passwords";
import { endSessionsOf } from "../auth/sessions";
import { passwordResetMail } from "./jobs";
import { CODES_PER_ADDRESS, RESET_MISSES_PER_ADDRESS, RESETS_PER_NETWORK } from "./limits";
import { redeemCode } from "./mailedCodes";
import { replacePassword } from "./passwordChange";
import { credentialsByEmail } from "./queries";
import { admit, signIn } from "./signIn";
import { markEmailVerified } from "./verification";
import { isRepeat, recordRequest, type Visitor } from "./visitor";

interface Reset {
  email: string;
  code: string;
  password: string;
}

export async function requestPasswordReset(context: Context, email: string, visitor: Visitor) {
  await context.rateLimits.spend(RESETS_PER_NETWORK, visitor.network);
  await context.rateLimits.spend(CODES_PER_ADDRESS, email);
  await inTransaction(context, async (tx) => {
    const owner = await credentialsByEmail(tx, email);
    if (owner && (await recordRequest(tx, visitor, owner.userId, "request_reset"))) {
      enqueue(tx, passwordResetMail, { userId: owner.userId });
    }
  });
}

async function tryReset(context: Context, reset: Reset, visitor: Visitor) {
  const passwordHash = await hashPassword(reset.password);
  const owner = await credentialsByEmail(context.db, reset.email);
  if (!owner) return undefined;
  const { userId } = owner;

  const session = await inTransaction(context, async (tx) => {
    if (!(await redeemCode(tx, userId, "reset_password", reset.code))) return undefined;
    await replacePassword(tx, owner, passwordHash);
    await markEmailVerified(tx, userId);
    await endSessionsOf(tx, userId);
    await recordRequest(tx, visitor, userId, "reset_password");
    return admit(tx, userId);
  });
  if (!session && (await isRepeat(context, visitor, userId, "reset_password"))) {
    return signIn(context, reset, visitor);
  }
  return session;
}

export async function resetPassword(context: Context, reset: Reset, visitor: Visitor) {
  await context.rateLimits.spend(RESETS_PER_NETWORK, visitor.network);
  const session = await context.rateLimits.guess(RESET_MISSES_PER_ADDRESS, reset.email, () =>
    tryReset(context, reset, visitor),
  );
  if (!session) throw new Refusal("wrong_code", { field: "code" });
  return session;
}
