import type { user } from "@rainpot/contract";
import type { z } from "zod";
import type { Queryable } from "../../shared/database/queries";
import { Refusal } from "../../shared/refusal";

export interface Credentials {
  userId: string;
  passwordHash: string;
}

export const findUser = (db: Queryable, userId: string) =>
  db.first<z.output<typeof user>>(
    `SELECT id, email, email_verified_at IS NOT NULL AS email_verified, display_name, language,
            optional_mail, mandate_id, mandate_status, created_at
     FROM users WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );

export async function getUser(db: Queryable, userId: string) {
  const found = await findUser(db, userId);
  if (!found) throw new Refusal("not_signed_in");
  return found;
}

export const credentialsByEmail = (db: Queryable, email: string) =>
  db.first<Credentials>("SELECT id AS user_id, password_hash FROM users WHERE email = $1", [email]);

export const credentialsById = (db: Queryable, userId: string) =>
  db.first<Credentials>(
    "SELECT id AS user_id, password_hash FROM users WHERE id = $1 AND deleted_at IS NULL",
    [userId],
  );
