import type { Context, Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { inTransaction } from "../../shared/transaction";
import { forgetAccount } from "../accounts/forget";
import { lockUser } from "../accounts/lock";
import { confirmPassword } from "../accounts/passwordChange";
import { forgetActivity } from "../activity/forget";
import { endSessionsOf } from "../auth/sessions";
import { forgetClaims } from "../claims/forget";
import { forgetInvites } from "../invites/forget";
import { forgetMemberships } from "../members/forget";
import { forgetMoney } from "../payments/forget";
import { forgetPhotos } from "../photos/forget";
import { lockPool } from "../poolAccess/lock";
import { forgetPosts } from "../posts/forget";
import { findBlockers, poolsOf } from "./blockers";

// The account goes last, because invitations are found by its address.
const ERASURES = [
  forgetPosts,
  forgetClaims,
  forgetMoney,
  forgetPhotos,
  forgetInvites,
  forgetMemberships,
  forgetActivity,
  forgetAccount,
];

async function lockPoolsOf(tx: Transaction, userId: string) {
  for (const { poolId } of await poolsOf(tx, userId)) await lockPool(tx, poolId);
}

/** Keeps anyone from giving the person a new duty or debt. Locks go in every write's order. */
async function holdStill(tx: Transaction, userId: string) {
  await lockPoolsOf(tx, userId);
  await lockUser(tx, userId);
  // This waits for the person's own writes, one of which may have joined or created a pool.
  await endSessionsOf(tx, userId);
  await lockPoolsOf(tx, userId);
}

export async function deleteAccount(context: Context, userId: string, password: string) {
  await confirmPassword(context, context.db, userId, password, "password");
  await inTransaction(context, async (tx) => {
    await holdStill(tx, userId);
    const blockers = await findBlockers(tx, userId);
    if (blockers.length > 0) throw new Refusal("deletion_blocked");
    for (const forget of ERASURES) await forget(tx, userId);
  });
}
