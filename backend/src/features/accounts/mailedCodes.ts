import { randomInt } from "node:crypto";
import { MAILED_CODE_DIGITS } from "@rainpot/contract";
import type { Context, Transaction } from "../../shared/context";
import { keyedHash } from "../../shared/keys";

type Purpose = "verify_email" | "reset_password";

export const CODE_MINUTES: Record<Purpose, number> = { verify_email: 24 * 60, reset_password: 30 };
const ATTEMPTS_PER_CODE = 5;

const hashOf = ({ settings }: Context, userId: string, purpose: Purpose, code: string) =>
  keyedHash(settings.secret, purpose, userId + code);

/** Makes a code, which takes the place of any earlier one for the same purpose. */
export async function issueCode(context: Context, userId: string, purpose: Purpose) {
  const code = String(randomInt(10 ** MAILED_CODE_DIGITS)).padStart(MAILED_CODE_DIGITS, "0");
  await context.db.run(
    `INSERT INTO mailed_codes (user_id, purpose, code_hash, attempts_left, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
     ON CONFLICT (user_id, purpose) DO UPDATE
     SET code_hash = $3, attempts_left = $4, expires_at = excluded.expires_at`,
    [
      userId,
      purpose,
      hashOf(context, userId, purpose, code),
      ATTEMPTS_PER_CODE,
      CODE_MINUTES[purpose],
    ],
  );
  return code;
}

/** The right code is used up. A wrong one costs an attempt, so commit before refusing. */
export async function redeemCode(tx: Transaction, userId: string, purpose: Purpose, code: string) {
  const attempt = await tx.first<{ isRight: boolean }>(
    `UPDATE mailed_codes SET attempts_left = CASE WHEN code_hash = $3 THEN 0 ELSE attempts_left - 1 END
     WHERE user_id = $1 AND purpose = $2 AND attempts_left > 0 AND expires_at > now()
     RETURNING code_hash = $3 AS is_right`,
    [userId, purpose, hashOf(tx.context, userId, purpose, code)],
  );
  return attempt?.isRight ?? false;
}
