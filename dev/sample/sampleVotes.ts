import type { Decision } from "@rainpot/contract";
import { castVote } from "../../backend/src/features/jury/voting";
import type { Context } from "../../backend/src/shared/context";
import { inTransaction } from "../../backend/src/shared/transaction";
import { ControlRefusal } from "../controlRefusal";
import { IS_SAMPLE_PERSON } from "./people";
import { inRotation } from "./rotation";

const REASONS: Record<Decision, string[]> = {
  approve: [
    "The photos bear the account out.",
    "This is what the pool is for.",
    "The amount seems fair to me.",
  ],
  deny: [
    "The photos do not show what is described.",
    "As I read our terms, they leave this out.",
    "Nothing backs up the amount.",
  ],
};

/** Has up to `limit` sample jurors vote alike, until the claim is decided. Gives how many did. */
export async function castSampleVotes(
  context: Context,
  claimId: string,
  decision: Decision,
  limit?: number,
) {
  const jurors = await context.db.rows<{ id: string }>(
    `SELECT u.id FROM jury_seats s JOIN users u ON u.id = s.juror_id
     WHERE s.claim_id = $1 AND s.decision IS NULL AND s.recused_at IS NULL AND ${IS_SAMPLE_PERSON}
     LIMIT $2`,
    [claimId, limit],
  );
  if (jurors.length === 0) {
    throw new ControlRefusal("no_sample_jurors", "No sample juror has a vote left on this claim.");
  }
  let votes = 0;
  for (const juror of jurors) {
    const vote = { decision, reason: inRotation(REASONS[decision], votes++), shareReason: true };
    const claim = await inTransaction(context, (tx) => castVote(tx, claimId, juror.id, vote));
    if (claim.status !== "in_review") break;
  }
  return votes;
}
