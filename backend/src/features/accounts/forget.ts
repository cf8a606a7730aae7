import type { Transaction } from "../../shared/context";

export async function forgetAccount(tx: Transaction, userId: string) {
  await tx.run(
    "DELETE FROM refresh_tokens t USING sessions s WHERE s.id = t.session_id AND s.user_id = $1",
    [userId],
  );
  await tx.run("DELETE FROM mailed_codes WHERE user_id = $1", [userId]);
  await tx.run("DELETE FROM request_records WHERE user_id = $1", [userId]);
  await tx.run(
    `UPDATE users
     SET email = NULL, display_name = NULL, password_hash = NULL, email_verified_at = NULL,
         language = DEFAULT, optional_mail = false, deleted_at = now()
     WHERE id = $1`,
    [userId],
  );
}
