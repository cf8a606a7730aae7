import type { Context, Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { isRightPassword } from "../auth/passwords";
import { startSession } from "../auth/sessions";
import { MISSES_PER_ACCOUNT, MISSES_PER_ACCOUNT_AND_NETWORK, MISSES_PER_NETWORK } from "./limits";
import { credentialsByEmail, getUser, type Credentials } from "./queries";
import type { Visitor } from "./visitor";

interface Login {
  email: string;
  password: string;
}

export const admit = async (tx: Transaction, userId: string) => ({
  ...(await startSession(tx, userId)),
  user: await getUser(tx, userId),
});

function checkLogin(
  { db, rateLimits: { guess } }: Context,
  { email, password }: Login,
  network: string,
) {
  async function check() {
    const credentials = await credentialsByEmail(db, email);
    return (await isRightPassword(password, credentials?.passwordHash)) ? credentials : undefined;
  }
  return guess(MISSES_PER_ACCOUNT_AND_NETWORK, `${email} ${network}`, () =>
    guess(MISSES_PER_NETWORK, network, () => guess(MISSES_PER_ACCOUNT, email, check)),
  );
}

// Otherwise a sign-in with the old password could slip in just after a reset has ended all others.
const holdPassword = (tx: Transaction, { userId, passwordHash }: Credentials) =>
  tx.count("SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE", [
    userId,
    passwordHash,
  ]);

export async function signIn(context: Context, login: Login, { network }: Visitor) {
  const credentials = await checkLogin(context, login, network);
  if (!credentials) throw new Refusal("wrong_credentials");
  return inTransaction(context, async (tx) => {
    if (!(await holdPassword(tx, credentials))) throw new Refusal("wrong_credentials");
    return admit(tx, credentials.userId);
  });
}
