import { MAX_DISPLAY_NAME_LENGTH, type Language } from "@rainpot/contract";
import type { Context } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { enqueue } from "../../shared/jobs/job";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { hashPassword } from "../auth/passwords";
import { verificationMail } from "./jobs";
import { SIGN_UPS_PER_NETWORK } from "./limits";
import { credentialsByEmail } from "./queries";
import { admit, signIn } from "./signIn";
import { isRepeat, recordRequest, type Visitor } from "./visitor";

interface Applicant {
  email: string;
  displayName?: string;
  language: Language;
}

const nameFrom = (email: string) => email.replace(/@.*/, "").slice(0, MAX_DISPLAY_NAME_LENGTH);

/** Gives the new account's id, or nothing if the address is taken. */
export async function createAccount(
  db: Queryable,
  { email, displayName, language }: Applicant,
  passwordHash: string,
) {
  const created = await db.first<{ id: string }>(
    `INSERT INTO users (email, display_name, language, password_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING id`,
    [email, displayName || nameFrom(email), language, passwordHash],
  );
  return created?.id;
}

export async function signUp(
  context: Context,
  applicant: Applicant & { password: string },
  visitor: Visitor,
) {
  await context.rateLimits.spend(SIGN_UPS_PER_NETWORK, visitor.network);
  const passwordHash = await hashPassword(applicant.password);
  const session = await inTransaction(context, async (tx) => {
    const userId = await createAccount(tx, applicant, passwordHash);
    if (!userId) return undefined;
    await recordRequest(tx, visitor, userId, "sign_up");
    enqueue(tx, verificationMail, { userId });
    return admit(tx, userId);
  });
  if (session) return session;

  const owner = await credentialsByEmail(context.db, applicant.email);
  if (owner && (await isRepeat(context, visitor, owner.userId, "sign_up"))) {
    return signIn(context, applicant, visitor);
  }
  throw new Refusal("email_taken", { field: "email" });
}
