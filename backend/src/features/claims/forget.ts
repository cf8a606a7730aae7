import type { DeletionBlocker } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import type { Queryable } from "../../shared/database/queries";

export const claimBlockers = (db: Queryable, userId: string) =>
  db.rows<DeletionBlocker>(
    `SELECT 'open_claim' AS reason, c.pool_id, p.name AS pool_name, c.id AS claim_id
     FROM claims c JOIN pools p ON p.id = c.pool_id
     WHERE c.claimant_id = $1 AND c.decided_at IS NULL
     UNION ALL
     SELECT 'pending_vote', c.pool_id, p.name, c.id
     FROM jury_seats seat JOIN claims c ON c.id = seat.claim_id JOIN pools p ON p.id = c.pool_id
     WHERE seat.juror_id = $1 AND seat.decision IS NULL AND seat.recused_at IS NULL
       AND ${unindexed("c.status")} = 'in_review'`,
    [userId],
  );

const COULD_HAVE_HEARD = `
  SELECT c.id FROM memberships m JOIN claims c ON c.pool_id = m.pool_id
  WHERE m.user_id = $1 AND m.premium_paid > 0`;

const ERASURES = [
  `UPDATE claims
   SET description = '', police_reference = NULL, appeal_reason = NULL, withdrawal_reason = NULL
   WHERE claimant_id = $1`,
  `UPDATE claim_statements SET body = ''
   WHERE claim_id IN (SELECT id FROM claims WHERE claimant_id = $1)`,
  `UPDATE claims SET deciding_organizer_id = NULL, organizer_reason = NULL
   WHERE deciding_organizer_id = $1`,
  // If only their own words left a case file, the claimant would learn that they sat on its jury.
  `UPDATE claim_questions SET body = '' WHERE claim_id IN (${COULD_HAVE_HEARD})`,
  `UPDATE jury_seats SET share_reason = false WHERE claim_id IN (${COULD_HAVE_HEARD})`,
  "UPDATE claim_questions SET asked_by = NULL WHERE asked_by = $1",
  "UPDATE jury_seats SET juror_id = NULL, reason = NULL WHERE juror_id = $1",
];

/** Removes all that the person wrote, and their link to their votes. Amounts and outcomes stay. */
export async function forgetClaims(tx: Transaction, userId: string) {
  for (const erasure of ERASURES) await tx.run(erasure, [userId]);
}
