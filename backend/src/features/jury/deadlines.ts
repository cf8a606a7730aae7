import {
  extendedVoteDeadline,
  outcomeOfVotesCast,
  upcomingClaimStep,
  type ClaimStep,
} from "@rainpot/rules";
import { minBy } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import { CLAIM_COLUMNS, type ClaimRow } from "../claims/claimRow";
import { aboutClaim, publishClaimChange } from "../claims/news";
import { holdersOf, seatsOf } from "../claims/seats";
import { escalate, passVerdict } from "../claims/verdict";
import { loadPool } from "../poolAccess/poolRow";

async function jurorsYetToVote(tx: Transaction, claim: ClaimRow) {
  const seats = await seatsOf(tx, claim.id);
  return holdersOf(seats.filter((seat) => !seat.recused && !seat.decision));
}

const STEPS: Record<ClaimStep, (tx: Transaction, claim: ClaimRow) => Promise<void>> = {
  async remind(tx, claim) {
    await tx.run("UPDATE claims SET reminded = true WHERE id = $1", [claim.id]);
    const about = aboutClaim(claim, { deadline: claim.voteDeadline });
    recordActivity(tx, { type: "vote_reminder", to: await jurorsYetToVote(tx, claim), ...about });
  },

  async extend(tx, claim) {
    const deadline = extendedVoteDeadline(claim.voteDeadline);
    await tx.run(
      "UPDATE claims SET extended_at = $2, vote_deadline = $3, reminded = false WHERE id = $1",
      [claim.id, tx.now, deadline],
    );
    const to = [claim.claimantId, ...(await jurorsYetToVote(tx, claim))];
    recordActivity(tx, { type: "voting_extended", to, ...aboutClaim(claim, { deadline }) });
    publishClaimChange(tx, claim);
  },

  escalate: async (tx, claim) => escalate(tx, await loadPool(tx, claim.poolId), claim),

  async countVotesCast(tx, claim) {
    recordActivity(tx, { type: "organizer_ran_out_of_time", ...aboutClaim(claim, {}) });
    const pool = await loadPool(tx, claim.poolId);
    await passVerdict(tx, pool, claim, { outcome: outcomeOfVotesCast(claim), by: "votes_cast" });
  },
};

/** The earliest step ahead of any claim in a locked pool. There is none once all are decided. */
export async function nextClaimStep(tx: Transaction, poolId: string) {
  const undecided = await tx.rows<ClaimRow>(
    `SELECT ${CLAIM_COLUMNS} FROM claims c
     WHERE c.pool_id = $1 AND c.status IN ('in_review', 'escalated')
     ORDER BY c.position`,
    [poolId],
  );
  const upcoming = undecided.map((claim) => {
    const { step, dueAt } = upcomingClaimStep(claim);
    return { dueAt, run: (whenDue: Transaction) => STEPS[step](whenDue, claim) };
  });
  return minBy(upcoming, ({ dueAt }) => dueAt.getTime());
}
