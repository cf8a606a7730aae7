import { randomUUID } from "node:crypto";
import type { ClaimType } from "@rainpot/contract";
import { firstVoteDeadline, fullPayout } from "@rainpot/rules";
import type { HeldClaim } from "./answer";
import type { ClaimedItem } from "./claimedItem";

export interface Submission {
  item: ClaimedItem;
  claimantId: string;
  type: ClaimType;
  incidentDate: string;
  description: string;
  policeReference?: string | null;
  amountRequested: number;
  photoIds: string[];
  appealOf?: string;
  appealReason?: string;
}

/** The row as the table's defaults will make it, so that the insert need not be waited for. */
export const newClaim = (
  poolId: string,
  {
    item,
    claimantId,
    amountRequested,
    appealOf,
    incidentDate,
    type,
    description,
    photoIds,
  }: Submission,
  jurorCount: number,
  now: Date,
): HeldClaim => ({
  id: randomUUID(),
  poolId,
  itemId: item.id,
  claimantId,
  amountRequested,
  fullPayout: fullPayout(amountRequested),
  createdAt: now,
  status: "in_review",
  jurorCount,
  approvals: 0,
  denials: 0,
  voteDeadline: firstVoteDeadline(now),
  reminded: false,
  extendedAt: null,
  escalatedAt: null,
  decidedAt: null,
  barsRefiling: false,
  appealOf: appealOf ?? null,
  appealId: null,
  decidedBy: null,
  payout: null,
  itemName: item.name,
  claimantName: item.ownerName,
  incidentDate,
  type,
  description,
  photoIds,
});
