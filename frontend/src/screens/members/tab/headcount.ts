import type { MemberStage, PoolProgress } from "@rainpot/contract/members";
import type { PoolStatus } from "@rainpot/rules/lifecycle";
import { total } from "@rainpot/rules/money";

export type Filter = "all" | "invited" | MemberStage;

const STAGES = ["invited", "joined", "pending", "failed", "paid", "refunded"] as const;

/** The stages that somebody is at, with their counts. The chosen one stays when it empties. */
export function filtersFor({ counts }: PoolProgress, chosen: Filter) {
  const { invited, ...members } = counts;
  const all = total(Object.values(members));
  const stages = STAGES.filter((stage) => counts[stage] > 0 || stage === chosen);
  return [
    { filter: "all" as Filter, count: all },
    ...stages.map((filter) => ({ filter, count: counts[filter] })),
  ];
}

/** What the organizer still has to bring about, if anything. */
export function standingOf(status: PoolStatus, { counts, membersNeeded, payBy }: PoolProgress) {
  if (!payBy) return null;
  if (status === "forming") {
    return { kind: membersNeeded > 0 ? "needed" : "enough", count: membersNeeded } as const;
  }
  const unpaid = counts.joined + counts.pending + counts.failed;
  return unpaid > 0 ? ({ kind: "unpaid", count: unpaid } as const) : null;
}
