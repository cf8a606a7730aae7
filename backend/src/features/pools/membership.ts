import type { membership } from "@rainpot/contract";
import type { z } from "zod";
import type { Transaction } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import type { Queryable } from "../../shared/database/queries";
import { packed } from "../../shared/database/rows";
import { Refusal } from "../../shared/refusal";
import { releaseMembers } from "../items/refunds";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { publish } from "../realtime/publish";

type Membership = z.output<typeof membership>;

export interface MembershipRow extends Omit<Membership, "id"> {
  membershipId: string;
}

/** These fragments read from `pools p` and `memberships m`. */
export const MEMBER_ROLE = "CASE m.user_id WHEN p.organizer_id THEN 'organizer' ELSE 'member' END";

export const CHARGE_PENDING = `EXISTS (
  SELECT FROM charges c
  WHERE c.user_id = m.user_id AND c.pool_id = m.pool_id AND ${unindexed("c.status")} = 'pending')`;

export const MEMBERSHIP_COLUMNS = packed(
  `m.pool_id, m.user_id, m.joined_at, m.premium_due, m.premium_paid, m.payment_status,
   m.refund_amount`,
  { membership_id: "m.id", role: MEMBER_ROLE, charge_pending: CHARGE_PENDING },
);

export const toMembership = (row: MembershipRow): Membership => ({
  id: row.membershipId,
  poolId: row.poolId,
  userId: row.userId,
  role: row.role,
  joinedAt: row.joinedAt,
  premiumDue: row.premiumDue,
  premiumPaid: row.premiumPaid,
  paymentStatus: row.paymentStatus,
  chargePending: row.chargePending,
  refundAmount: row.refundAmount,
});

export async function findMembership(db: Queryable, poolId: string, userId: string) {
  const row = await db.first<MembershipRow>(`SELECT ${MEMBERSHIP_COLUMNS} FROM ${POOL_OF_MEMBER}`, [
    poolId,
    userId,
  ]);
  return row && toMembership(row);
}

export async function getMembership(db: Queryable, poolId: string, userId: string) {
  const found = await findMembership(db, poolId, userId);
  if (!found) throw new Refusal("access_denied");
  return found;
}

/** Admits people to a locked pool, in the order given. */
export async function addMembers(
  tx: Transaction,
  poolId: string,
  userIds: string[],
  inviteId?: string,
) {
  await tx.run(
    `INSERT INTO memberships (pool_id, user_id, joined_at, invite_id)
     SELECT $1, unnest($2::uuid[]), $3, $4`,
    [poolId, userIds, tx.now, inviteId],
  );
  for (const userId of userIds) publish(tx, { type: "member.joined", poolId, userId });
}

/** Takes people out of a locked pool and refunds whatever they paid. */
export async function endMemberships(
  tx: Transaction,
  poolId: string,
  userIds: string[],
  cause: "left" | "removed" | "lapsed",
) {
  await releaseMembers(tx, poolId, userIds);
  await tx.run(
    `WITH ended AS (DELETE FROM memberships WHERE pool_id = $1 AND user_id = ANY($2) RETURNING *)
     INSERT INTO past_memberships (id, pool_id, user_id, joined_at, ended_at, cause)
     SELECT id, pool_id, user_id, joined_at, $3, $4 FROM ended`,
    [poolId, userIds, tx.now, cause],
  );
  for (const userId of userIds) publish(tx, { type: "member.left", poolId, userId });
}
