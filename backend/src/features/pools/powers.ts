import { obstacleTo, type PoolSituation, type Power } from "@rainpot/rules";
import type { Context, Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { lockPoolAsMember } from "../poolAccess/lock";
import { POOL_COLUMNS, POOL_OF_MEMBER, type PoolRow } from "../poolAccess/poolRow";
import { readAsMember } from "../poolAccess/read";

export type SituatedPool = PoolRow & PoolSituation;

/** The columns of a `SituatedPool`, from `pools p` and the caller's `memberships m`. */
export const SITUATION_COLUMNS = `${POOL_COLUMNS},
  m.user_id = p.organizer_id AS is_organizer,
  p.status <> 'forming'
    OR EXISTS (SELECT FROM memberships
               WHERE pool_id = p.id AND user_id <> p.organizer_id AND premium_paid > 0)
    OR EXISTS (SELECT FROM memberships JOIN charges USING (pool_id, user_id)
               WHERE pool_id = p.id AND user_id <> p.organizer_id AND status = 'pending')
    AS others_have_paid,
  EXISTS (SELECT FROM claims WHERE pool_id = p.id) AS has_claims,
  EXISTS (SELECT FROM claims
          WHERE pool_id = p.id AND claimant_id = m.user_id AND decided_at IS NULL)
    AS has_own_undecided_claim,
  EXISTS (SELECT FROM pools WHERE renewal_of = p.id) AS renewed`;

const SITUATION = `SELECT ${SITUATION_COLUMNS}, m.pool_id, m.payment_status FROM ${POOL_OF_MEMBER}`;

export function requirePower(power: Power, pool: PoolSituation, now: Date) {
  const obstacle = obstacleTo(power, pool, now);
  if (obstacle) throw new Refusal(obstacle);
}

/** Locks the pool for an act, or refuses with what stands in its way. */
export async function lockPoolTo(tx: Transaction, power: Power, poolId: string, userId: string) {
  await lockPoolAsMember(tx, poolId, userId);
  const pool = await tx.one<SituatedPool>(SITUATION, [poolId, userId]);
  requirePower(power, pool, tx.now);
  return pool;
}

export const readSituation = (context: Context, poolId: string, userId: string) =>
  readAsMember<SituatedPool>(context, SITUATION, [poolId, userId]);

/** An organizer decides escalated claims, so the role never passes to someone who awaits one. */
export async function requireFitToOrganize(tx: Transaction, poolId: string, userId: string) {
  const member = await tx.first<SituatedPool & { paymentStatus: string }>(SITUATION, [
    poolId,
    userId,
  ]);
  if (member?.paymentStatus !== "paid" || member.isOrganizer) {
    throw new Refusal("successor_not_paid", { field: "userId" });
  }
  if (member.hasOwnUndecidedClaim) throw new Refusal("claim_undecided");
}
