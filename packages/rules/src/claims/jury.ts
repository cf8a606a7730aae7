export const JURY_SIZE = 5;
export const MIN_JURORS = 3;

/** Gives a whole number from 0 up to, but not including, `limit`, each equally likely. */
export type RandomBelow = (limit: number) => number;

export function drawLots<Member>(from: readonly Member[], count: number, random: RandomBelow) {
  const left = [...from];
  const drawn: Member[] = [];
  while (drawn.length < count && left.length > 0) {
    drawn.push(...left.splice(random(left.length), 1));
  }
  return drawn;
}

interface Draw {
  paidMemberIds: readonly string[];
  claimantId: string;
  /** Those who stood aside, or who heard the claim that is now appealed. */
  excludedIds: readonly string[];
  /** Those who keep their seat from a withdrawn claim, if they are still eligible. */
  keptIds: readonly string[];
}

/** Nobody is appointed where too few are eligible for a jury. */
export function drawJury(draw: Draw, random: RandomBelow) {
  const eligible = draw.paidMemberIds.filter(
    (id) => id !== draw.claimantId && !draw.excludedIds.includes(id),
  );
  if (eligible.length < MIN_JURORS) return [];
  const kept = eligible.filter((id) => draw.keptIds.includes(id));
  const others = eligible.filter((id) => !kept.includes(id));
  return [...kept, ...drawLots(others, JURY_SIZE - kept.length, random)];
}

export interface VoteCount {
  jurorCount: number;
  approvals: number;
  denials: number;
}

export function tally({ jurorCount, approvals, denials }: VoteCount) {
  if (jurorCount < MIN_JURORS) return "escalated";
  if (approvals * 2 > jurorCount) return "approved";
  if (denials * 2 > jurorCount) return "denied";
  return approvals + denials === jurorCount ? "escalated" : "in_review";
}

/** The outcome of an escalated claim that the organizer has left undecided. */
export const outcomeOfVotesCast = ({ approvals, denials }: VoteCount) =>
  approvals > denials ? "approved" : "denied";
