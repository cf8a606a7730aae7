import { MAX_STATEMENTS_PER_CLAIM } from "@rainpot/contract";
import { isUndecided } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import type { ClaimRow } from "../claims/claimRow";
import { addEvidence } from "../claims/evidence";
import { lockOwnClaim } from "../claims/lock";
import { aboutClaim, publishClaimChange } from "../claims/news";
import { holdersOf } from "../claims/seats";
import { attachPhotos } from "../photos/attach";

/** On appeal, a question that the first jury left open can still be answered. */
async function markAnswered(tx: Transaction, claim: ClaimRow, questionId: string) {
  const answered = await tx.count(
    `UPDATE claim_questions SET answered_at = $4
     WHERE id = $1 AND claim_id IN ($2, $3) AND answered_at IS NULL`,
    [questionId, claim.id, claim.appealOf, tx.now],
  );
  if (!answered) throw new Refusal("question_not_open");
}

async function checkRoomForStatement(tx: Transaction, claim: ClaimRow) {
  const { count } = await tx.one<{ count: number }>(
    "SELECT count(*) FROM claim_statements WHERE claim_id = $1 AND question_id IS NULL",
    [claim.id],
  );
  if (count >= MAX_STATEMENTS_PER_CLAIM) {
    throw new Refusal("too_many_statements", { params: { max: MAX_STATEMENTS_PER_CLAIM } });
  }
}

export async function addStatement(
  tx: Transaction,
  claimId: string,
  userId: string,
  { body, questionId, photoUrls }: { body: string; questionId?: string; photoUrls: string[] },
) {
  const { pool, claim, seats } = await lockOwnClaim(tx, claimId, userId);
  if (!isUndecided(claim.status)) throw new Refusal("claim_settled");
  if (questionId) await markAnswered(tx, claim, questionId);
  else await checkRoomForStatement(tx, claim);

  const statement = await tx.one<{ id: string }>(
    `INSERT INTO claim_statements (claim_id, question_id, body, created_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [claimId, questionId, body, tx.now],
  );
  await addEvidence(tx, claim, await attachPhotos(tx, userId, photoUrls), statement.id);

  const sitting = seats.filter((seat) => !seat.recused);
  const to = claim.status === "escalated" ? [pool.organizerId] : holdersOf(sitting);
  recordActivity(tx, { type: "evidence_added", to, ...aboutClaim(claim, {}) });
  publishClaimChange(tx, claim);
}
