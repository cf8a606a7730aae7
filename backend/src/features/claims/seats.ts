import type { Decision } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { listOf } from "../../shared/database/json";
import { recordActivity } from "../activity/record";
import type { ClaimRow } from "./claimRow";
import { aboutClaim } from "./news";

export interface Seat {
  jurorId: string;
  decision: Decision | null;
  recused: boolean;
}

/** Everyone who was ever appointed to claim `$1`. */
export const SEATS = listOf(`
  SELECT juror_id AS "jurorId", decision, recused_at IS NOT NULL AS recused
  FROM jury_seats WHERE claim_id = $1 AND juror_id IS NOT NULL`);

export const seatsOf = async (tx: Transaction, claimId: string) =>
  (await tx.one<{ seats: Seat[] }>(`SELECT ${SEATS} AS seats`, [claimId])).seats;

export const holdersOf = (seats: Seat[]) => seats.map((seat) => seat.jurorId);

/** Of pool `$1`. */
export const PAID_MEMBER_IDS = `to_json(ARRAY(
  SELECT user_id FROM memberships
  WHERE pool_id = $1 AND payment_status = 'paid' ORDER BY join_order))`;

export const paidMemberIds = async (tx: Transaction, poolId: string) =>
  (await tx.one<{ ids: string[] }>(`SELECT ${PAID_MEMBER_IDS} AS ids`, [poolId])).ids;

export async function appoint(tx: Transaction, claim: ClaimRow, jurorIds: string[]) {
  await tx.run("INSERT INTO jury_seats (claim_id, juror_id) SELECT $1, unnest($2::uuid[])", [
    claim.id,
    jurorIds,
  ]);
  const about = aboutClaim(claim, { deadline: claim.voteDeadline });
  recordActivity(tx, { type: "jury_appointed", to: jurorIds, ...about });
}
