import type { Claim, Decision } from "@rainpot/contract";
import { decisionDeadline, isUndecided } from "@rainpot/rules";
import { isoInstant, objectOf } from "../../shared/database/json";
import { packed } from "../../shared/database/rows";
import type { Settings } from "../../shared/settings";
import { photoUrls } from "../photos/links";
import type { PoolStamp } from "../poolAccess/read";

export interface ClaimView {
  stored: Omit<Claim, "photoUrls" | "decisionDeadline" | "partial" | "myRole" | "myVote" | "can">;
  photoIds: string[];
  escalatedAt: Date | null;
  isClaimant: boolean;
  isOrganizer: boolean;
  isJuror: boolean;
  myDecision: Decision | null;
  myReason: string | null;
}

export type ClaimViewRow = ClaimView & PoolStamp;

/** A claim is paid once its transfers have arrived and no more can follow. Needs `pools p`. */
export const shownStatus = (claim: string) => `
  CASE WHEN ${claim}.status = 'approved'
        AND (${claim}.payout = ${claim}.full_payout OR p.status = 'closed')
        AND 'paid' = ALL (SELECT status FROM transfers WHERE claim_id = ${claim}.id)
       THEN 'paid' ELSE ${claim}.status END`;

export const FILED_PHOTO_IDS = `
  ARRAY(SELECT photo_id FROM claim_photos
        WHERE claim_id = c.id AND statement_id IS NULL ORDER BY position)`;

const STORED = objectOf(`
  c.id, c.pool_id AS "poolId", p.name AS "poolName", p.currency, c.item_id AS "itemId",
  i.name AS "itemName", c.claimant_id AS "claimantId", u.display_name AS "claimantName",
  c.incident_date AS "incidentDate", c.type, c.description, c.amount_requested AS "amountRequested",
  ${shownStatus("c")} AS status, ${isoInstant("c.created_at")} AS "createdAt",
  c.appeal_of AS "appealOf", c.juror_count AS "jurorCount", c.approvals + c.denials AS "voteCount",
  ${isoInstant("c.vote_deadline")} AS "voteDeadline", c.extended_at IS NOT NULL AS extended,
  ${isoInstant("c.decided_at")} AS "decidedAt", c.decided_by AS "decidedBy",
  c.full_payout AS "fullPayout", c.payout`);

export const VIEW_COLUMNS = packed("c.pool_id, p.next_due_at, c.escalated_at", {
  stored: STORED,
  photo_ids: FILED_PHOTO_IDS,
  is_claimant: "c.claimant_id = $1",
  is_organizer: "p.organizer_id = $1",
  is_juror: "seat.claim_id IS NOT NULL",
  my_decision: "seat.decision",
  my_reason: "seat.reason",
});

/** The viewer is `$1`. Only their own seat is joined, so no other juror can reach a reply. */
export const VIEW_SOURCE = `
  claims c
  JOIN pools p ON p.id = c.pool_id
  JOIN items i ON i.id = c.item_id
  JOIN users u ON u.id = c.claimant_id
  LEFT JOIN jury_seats seat
    ON seat.claim_id = c.id AND seat.juror_id = $1 AND seat.recused_at IS NULL`;

function roleOf({ isClaimant, isJuror }: ClaimView) {
  if (isClaimant) return "claimant";
  return isJuror ? "juror" : "member";
}

export function presentClaim(settings: Settings, row: ClaimView): Claim {
  const { stored, escalatedAt, isClaimant, isOrganizer, isJuror, myDecision, myReason } = row;
  const escalated = stored.status === "escalated";
  const sitting = isJuror && stored.status === "in_review";
  const ownAndOpen = isClaimant && isUndecided(stored.status);
  return {
    photoUrls: photoUrls(settings, row.photoIds),
    decisionDeadline: escalated && escalatedAt ? decisionDeadline(escalatedAt).toISOString() : null,
    partial: stored.payout !== null && stored.payout < stored.fullPayout,
    myRole: roleOf(row),
    myVote: myDecision && myReason ? { decision: myDecision, reason: myReason } : null,
    can: {
      vote: sitting && !myDecision,
      ask: sitting,
      decide: isOrganizer && !isClaimant && escalated,
      answer: ownAndOpen,
      withdraw: ownAndOpen,
    },
    ...stored,
  };
}
