import { randomUUID } from "node:crypto";
import type { ClaimType } from "@rainpot/contract";
import { firstVoteDeadline, fullPayout } from "@rainpot/rules";
import type { PoolRow } from "../poolAccess/poolRow";
import type { ClaimedItem } from "./claimedItem";
import type { ClaimRow } from "./claimRow";
import type { ClaimView } from "./view";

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
  { item, claimantId, amountRequested, appealOf }: Submission,
  jurorCount: number,
  now: Date,
): ClaimRow => ({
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
});

/** What its claimant would read back, so that filing can commit in the same round trip. */
export const viewOfNewClaim = (
  pool: PoolRow,
  claim: ClaimRow,
  { item, incidentDate, type, description, photoIds }: Submission,
): ClaimView => ({
  stored: {
    id: claim.id,
    poolId: pool.id,
    poolName: pool.name,
    currency: pool.currency,
    itemId: item.id,
    itemName: item.name,
    claimantId: claim.claimantId,
    claimantName: item.ownerName,
    incidentDate,
    type,
    description,
    amountRequested: claim.amountRequested,
    status: claim.status,
    createdAt: claim.createdAt.toISOString(),
    appealOf: claim.appealOf,
    jurorCount: claim.jurorCount,
    voteCount: 0,
    voteDeadline: claim.voteDeadline.toISOString(),
    extended: false,
    decidedAt: null,
    decidedBy: null,
    fullPayout: claim.fullPayout,
    payout: null,
  },
  photoIds,
  escalatedAt: null,
  isClaimant: true,
  isOrganizer: claim.claimantId === pool.organizerId,
  isJuror: false,
  myDecision: null,
  myReason: null,
});
