import type { ClaimState } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { lockPoolAsMember } from "../poolAccess/lock";

/** A claim without its texts. It holds the tally, so it is never sent as it is. */
export interface ClaimRow {
  id: string;
  poolId: string;
  itemId: string;
  claimantId: string;
  amountRequested: number;
  fullPayout: number;
  createdAt: Date;
  status: ClaimState;
  jurorCount: number;
  approvals: number;
  denials: number;
  voteDeadline: Date;
  reminded: boolean;
  extendedAt: Date | null;
  escalatedAt: Date | null;
  decidedAt: Date | null;
  barsRefiling: boolean;
  appealOf: string | null;
  appealId: string | null;
}

/** The columns of a `ClaimRow`, from `claims c`. */
export const CLAIM_COLUMNS = `
  c.id, c.pool_id, c.item_id, c.claimant_id, c.amount_requested, c.full_payout, c.created_at,
  c.status, c.juror_count, c.approvals, c.denials, c.vote_deadline, c.reminded, c.extended_at,
  c.escalated_at, c.decided_at, c.bars_refiling, c.appeal_of,
  (SELECT appeal.id FROM claims appeal WHERE appeal.appeal_of = c.id) AS appeal_id`;

/** Locks the claim's pool, and reads the claim as it stands once all that was due has run. */
export async function lockClaimAsMember(tx: Transaction, claimId: string, userId: string) {
  const home = await tx.first<{ poolId: string }>("SELECT pool_id FROM claims WHERE id = $1", [
    claimId,
  ]);
  if (!home) throw new Refusal("access_denied");
  const pool = await lockPoolAsMember(tx, home.poolId, userId);
  const claim = await tx.one<ClaimRow>(`SELECT ${CLAIM_COLUMNS} FROM claims c WHERE c.id = $1`, [
    claimId,
  ]);
  return { pool, claim };
}

export async function lockOwnClaim(tx: Transaction, claimId: string, userId: string) {
  const locked = await lockClaimAsMember(tx, claimId, userId);
  if (locked.claim.claimantId !== userId) throw new Refusal("not_the_claimant");
  return locked;
}

export const claimsOfItem = (tx: Transaction, itemId: string) =>
  tx.rows<ClaimRow>(
    `SELECT ${CLAIM_COLUMNS} FROM claims c WHERE c.item_id = $1 ORDER BY c.position`,
    [itemId],
  );
