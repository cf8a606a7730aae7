import type { Transaction } from "../../shared/context";

/** Makes changes that concern one person take turns. Any pool's lock is taken before this one. */
export const lockUser = (tx: Transaction, userId: string) =>
  tx.count("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
