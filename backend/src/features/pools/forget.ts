import type { DeletionBlocker } from "@rainpot/contract";
import type { Queryable } from "../../shared/database/queries";

export const organizerBlockers = (db: Queryable, userId: string) =>
  db.rows<DeletionBlocker>(
    `SELECT 'organizing' AS reason, id AS pool_id, name AS pool_name, NULL AS claim_id
     FROM pools WHERE organizer_id = $1 AND finished_at IS NULL ORDER BY created_at`,
    [userId],
  );
