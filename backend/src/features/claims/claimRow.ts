import type { DecidedBy } from "@rainpot/contract";
import type { ClaimState } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { packed } from "../../shared/database/rows";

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
  decidedBy: DecidedBy | null;
  payout: number | null;
  barsRefiling: boolean;
  appealOf: string | null;
  appealId: string | null;
}

/** The columns of a `ClaimRow`, from `claims c`. */
export const CLAIM_COLUMNS = packed(
  `
  c.id, c.pool_id, c.item_id, c.claimant_id, c.amount_requested, c.full_payout, c.created_at,
  c.status, c.juror_count, c.approvals, c.denials, c.vote_deadline, c.reminded, c.extended_at,
  c.escalated_at, c.decided_at, c.decided_by, c.payout, c.bars_refiling, c.appeal_of`,
  { appeal_id: "(SELECT appeal.id FROM claims appeal WHERE appeal.appeal_of = c.id)" },
);

const CLAIMS_OF_ITEM = `SELECT ${CLAIM_COLUMNS} FROM claims c WHERE c.item_id = $1 ORDER BY c.position`;

export const claimsOfItem = (tx: Transaction, itemId: string) =>
  tx.rows<ClaimRow>(CLAIMS_OF_ITEM, [itemId]);
