import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { lockClaimAsMember } from "../claims/lock";

/** The seat is checked first, so a member who holds none learns nothing from the refusal. */
export async function lockClaimAsJuror(tx: Transaction, claimId: string, userId: string) {
  const { pool, claim, seats } = await lockClaimAsMember(tx, claimId, userId);
  const seat = seats.find(({ jurorId, recused }) => jurorId === userId && !recused);
  if (!seat) throw new Refusal("not_a_juror");
  if (claim.status !== "in_review") throw new Refusal("voting_ended");
  return { pool, claim, seats, hasVoted: seat.decision !== null };
}
