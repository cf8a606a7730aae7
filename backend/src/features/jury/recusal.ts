import { deadlineForReplacement, drawLots } from "@rainpot/rules";
import { difference } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { benchAfter } from "../claims/bench";
import { CLAIM_COLUMNS, claimsOfItem, type ClaimRow } from "../claims/claimRow";
import { publishClaimChange } from "../claims/news";
import { viewClaim } from "../claims/queries";
import { appoint, holdersOf, paidMemberIds } from "../claims/seats";
import { countVotes } from "../claims/verdict";
import { lockClaimAsJuror } from "./seat";

const RECORD_RECUSAL = `
  WITH recusal AS (
    UPDATE jury_seats SET recused_at = $3, reason = $4 WHERE claim_id = $1 AND juror_id = $2
  )
  UPDATE claims c SET juror_count = $5, vote_deadline = $6
  WHERE id = $1
  RETURNING ${CLAIM_COLUMNS}`;

/** Gives the seat to someone new. With nobody left, the jury shrinks. */
export async function standAside(tx: Transaction, claimId: string, userId: string, reason: string) {
  const { pool, claim, seats, hasVoted } = await lockClaimAsJuror(tx, claimId, userId);
  if (hasVoted) throw new Refusal("already_voted");

  const earlier = (await claimsOfItem(tx, claim.itemId)).filter(({ id }) => id !== claimId);
  const { excludedIds } = await benchAfter(tx, earlier, claim.appealOf);
  const unavailable = [claim.claimantId, ...holdersOf(seats), ...excludedIds];
  const candidates = difference(await paidMemberIds(tx, pool.id), unavailable);
  const [replacement] = drawLots(candidates, 1, tx.context.randomBelow);
  const changed = await tx.one<ClaimRow>(RECORD_RECUSAL, [
    claimId,
    userId,
    tx.now,
    reason,
    replacement ? claim.jurorCount : claim.jurorCount - 1,
    replacement ? deadlineForReplacement(claim.voteDeadline, tx.now) : claim.voteDeadline,
  ]);
  if (replacement) await appoint(tx, changed, [replacement]);
  else await countVotes(tx, pool, changed);
  publishClaimChange(tx, changed);
  return viewClaim(tx, claimId, userId);
}
