import type { Claim } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import type { PoolRow } from "../poolAccess/poolRow";
import type { ClaimRow } from "./claimRow";
import { presentClaim } from "./view";

type Texts = Pick<Claim, "itemName" | "claimantName" | "incidentDate" | "type" | "description">;

/** A claim that a request is changing. A vote, verdict or escalation keeps it in step. */
export interface HeldClaim extends ClaimRow, Texts {
  photoIds: string[];
}

/** Answers a claimant or a voter without reading the claim back, so the commit can follow at once. */
export const answerWith = (
  tx: Transaction,
  pool: PoolRow,
  claim: HeldClaim,
  { userId, vote }: { userId: string; vote: Claim["myVote"] },
) =>
  presentClaim(tx.context.settings, {
    stored: {
      id: claim.id,
      poolId: pool.id,
      poolName: pool.name,
      currency: pool.currency,
      itemId: claim.itemId,
      itemName: claim.itemName,
      claimantId: claim.claimantId,
      claimantName: claim.claimantName,
      incidentDate: claim.incidentDate,
      type: claim.type,
      description: claim.description,
      amountRequested: claim.amountRequested,
      // No transfer can have arrived yet, but a claim for one cent needs none.
      status: claim.status === "approved" && claim.fullPayout === 0 ? "paid" : claim.status,
      createdAt: claim.createdAt.toISOString(),
      appealOf: claim.appealOf,
      jurorCount: claim.jurorCount,
      voteCount: claim.approvals + claim.denials,
      voteDeadline: claim.voteDeadline.toISOString(),
      extended: claim.extendedAt !== null,
      decidedAt: claim.decidedAt?.toISOString() ?? null,
      decidedBy: claim.decidedBy,
      fullPayout: claim.fullPayout,
      payout: claim.payout,
    },
    photoIds: claim.photoIds,
    escalatedAt: claim.escalatedAt,
    isClaimant: userId === claim.claimantId,
    isOrganizer: userId === pool.organizerId,
    isJuror: vote !== null,
    myDecision: vote?.decision ?? null,
    myReason: vote?.reason ?? null,
  });
