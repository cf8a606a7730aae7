import { MAX_QUESTIONS_PER_JUROR } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { aboutClaim, publishClaimChange } from "../claims/news";
import { lockClaimAsJuror } from "../jury/seat";

export async function askQuestion(tx: Transaction, claimId: string, userId: string, body: string) {
  const { claim } = await lockClaimAsJuror(tx, claimId, userId);
  const added = await tx.count(
    `INSERT INTO claim_questions (claim_id, asked_by, body, created_at)
     SELECT $1, $2, $3, $4
     WHERE (SELECT count(*) FROM claim_questions WHERE claim_id = $1 AND asked_by = $2) < $5`,
    [claimId, userId, body, tx.now, MAX_QUESTIONS_PER_JUROR],
  );
  if (!added) throw new Refusal("too_many_questions", { params: { max: MAX_QUESTIONS_PER_JUROR } });

  const about = aboutClaim(claim, { deadline: claim.voteDeadline });
  recordActivity(tx, { type: "question_asked", to: [claim.claimantId], ...about });
  publishClaimChange(tx, claim);
}
