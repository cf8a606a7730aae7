import type { Transaction } from "../../shared/context";

/** The mark only moves forward, so a device showing an old page cannot make news unread again. */
export const markRead = (tx: Transaction, userId: string, entryId: string) =>
  tx.run(
    `INSERT INTO activity_marks AS mark (user_id, created_at, position)
     SELECT $1, created_at, position FROM activity WHERE id = $2
     ON CONFLICT (user_id) DO UPDATE SET created_at = excluded.created_at, position = excluded.position
     WHERE (mark.created_at, mark.position) < (excluded.created_at, excluded.position)`,
    [userId, entryId],
  );
