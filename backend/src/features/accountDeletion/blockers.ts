import type { Context } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { claimBlockers } from "../claims/forget";
import { moneyBlockers } from "../payments/forget";
import { readCaughtUp, type PoolStamp } from "../poolAccess/read";
import { organizerBlockers } from "../pools/forget";

/** Oldest first, which is the order in which everything that needs several pools locks them. */
export const poolsOf = (db: Queryable, userId: string) =>
  db.rows<PoolStamp>(
    `SELECT m.pool_id, p.next_due_at FROM memberships m JOIN pools p ON p.id = m.pool_id
     WHERE m.user_id = $1 ORDER BY p.created_at, p.id`,
    [userId],
  );

export const findBlockers = async (db: Queryable, userId: string) => [
  ...(await organizerBlockers(db, userId)),
  ...(await claimBlockers(db, userId)),
  ...(await moneyBlockers(db, userId)),
];

export async function listBlockers(context: Context, userId: string) {
  await readCaughtUp(context, () => poolsOf(context.db, userId));
  return { items: await findBlockers(context.db, userId), nextCursor: null };
}
