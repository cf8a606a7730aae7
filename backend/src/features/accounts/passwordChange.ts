import type { Caller } from "../../shared/accessTokens";
import type { Context, Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { Refusal } from "../../shared/refusal";
import { hashPassword, isRightPassword } from "../auth/passwords";
import { endSessionsOf } from "../auth/sessions";
import { MISSES_WHILE_SIGNED_IN } from "./limits";
import { credentialsById, type Credentials } from "./queries";

/** Asks for the password again before a step that a borrowed phone should not be enough for. */
export async function confirmPassword(
  { rateLimits }: Context,
  db: Queryable,
  userId: string,
  password: string,
  field: string,
) {
  const credentials = await credentialsById(db, userId);
  if (!credentials) throw new Refusal("not_signed_in");
  const isRight = await rateLimits.guess(MISSES_WHILE_SIGNED_IN, userId, () =>
    isRightPassword(password, credentials.passwordHash),
  );
  if (!isRight) throw new Refusal("wrong_password", { field });
  return credentials;
}

/** Refuses if the password was changed, or the account deleted, since `old` was read. */
export async function replacePassword(tx: Transaction, old: Credentials, passwordHash: string) {
  const replaced = await tx.count(
    "UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2",
    [old.userId, old.passwordHash, passwordHash],
  );
  if (!replaced) throw new Refusal("not_signed_in");
}

export async function changePassword(
  tx: Transaction,
  { userId, sessionId }: Caller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
) {
  const credentials = await confirmPassword(
    tx.context,
    tx,
    userId,
    currentPassword,
    "currentPassword",
  );
  await replacePassword(tx, credentials, await hashPassword(newPassword));
  await endSessionsOf(tx, userId, sessionId);
}
