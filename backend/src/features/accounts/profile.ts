import type { profileChanges } from "@rainpot/contract";
import type { z } from "zod";
import type { Transaction } from "../../shared/context";
import { getUser } from "./queries";

export async function updateProfile(
  tx: Transaction,
  userId: string,
  changes: z.output<typeof profileChanges>,
) {
  await tx.run(
    `UPDATE users
     SET display_name = coalesce($2, display_name), language = coalesce($3, language),
         optional_mail = coalesce($4, optional_mail)
     WHERE id = $1 AND deleted_at IS NULL`,
    [userId, changes.displayName, changes.language, changes.optionalMail],
  );
  return getUser(tx, userId);
}
