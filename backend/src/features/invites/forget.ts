import type { Transaction } from "../../shared/context";

/** Revokes the invites mailed to the person. It needs their address, so it runs while they have one. */
export async function forgetInvites(tx: Transaction, userId: string) {
  await tx.run(
    `UPDATE invites SET revoked_at = $2, email = NULL
     WHERE email = (SELECT email FROM users WHERE id = $1)`,
    [userId, tx.now],
  );
}
