import type { Transaction } from "../../shared/context";

/** News for whole pools stays: it holds only the person's id, which no longer has a name. */
export const forgetActivity = (tx: Transaction, userId: string) =>
  tx.run(
    `WITH mark AS (DELETE FROM activity_marks WHERE user_id = $1)
     DELETE FROM activity WHERE recipient_id = $1`,
    [userId],
  );
