import { claim, type Decision } from "@rainpot/contract";
import { decisionDeadline, isUndecided } from "@rainpot/rules";
import { pick } from "es-toolkit";
import type { z } from "zod";
import type { Settings } from "../../shared/settings";
import { photoUrls } from "../photos/links";

export type ClaimView = z.output<typeof claim>;

// Rows hold more than a viewer may see, so only the contract's own fields are copied from them.
const SHOWN_AS_STORED = claim
  .omit({
    photoUrls: true,
    decisionDeadline: true,
    partial: true,
    myRole: true,
    myVote: true,
    can: true,
  })
  .keyof().options;

export interface ClaimViewRow extends Pick<ClaimView, (typeof SHOWN_AS_STORED)[number]> {
  photoIds: string[];
  escalatedAt: Date | null;
  nextDueAt: Date | null;
  isClaimant: boolean;
  isOrganizer: boolean;
  isJuror: boolean;
  myDecision: Decision | null;
  myReason: string | null;
}

/** A claim is paid once its transfers have arrived and no more can follow. Needs `pools p`. */
export const shownStatus = (claim: string) => `
  CASE WHEN ${claim}.status = 'approved'
        AND (${claim}.payout = ${claim}.full_payout OR p.status = 'closed')
        AND NOT EXISTS (SELECT FROM transfers t WHERE t.claim_id = ${claim}.id AND t.status <> 'paid')
       THEN 'paid' ELSE ${claim}.status END`;

export const FILED_PHOTO_IDS = `
  ARRAY(SELECT photo_id FROM claim_photos
        WHERE claim_id = c.id AND statement_id IS NULL ORDER BY position)`;

export const VIEW_COLUMNS = `
  c.id, c.pool_id, p.name AS pool_name, p.currency, p.next_due_at, c.item_id, i.name AS item_name,
  c.claimant_id, u.display_name AS claimant_name, c.incident_date, c.type, c.description,
  c.amount_requested, ${shownStatus("c")} AS status, c.created_at, c.appeal_of, c.juror_count,
  c.approvals + c.denials AS vote_count, c.vote_deadline, c.extended_at IS NOT NULL AS extended,
  c.escalated_at, c.decided_at, c.decided_by, c.full_payout, c.payout,
  ${FILED_PHOTO_IDS} AS photo_ids,
  c.claimant_id = $1 AS is_claimant, p.organizer_id = $1 AS is_organizer,
  seat.claim_id IS NOT NULL AS is_juror, seat.decision AS my_decision, seat.reason AS my_reason`;

/** The viewer is `$1`. Only their own seat is joined, so no other juror can reach a reply. */
export const VIEW_SOURCE = `
  claims c
  JOIN pools p ON p.id = c.pool_id
  JOIN items i ON i.id = c.item_id
  JOIN users u ON u.id = c.claimant_id
  LEFT JOIN jury_seats seat
    ON seat.claim_id = c.id AND seat.juror_id = $1 AND seat.recused_at IS NULL`;

function roleOf({ isClaimant, isJuror }: ClaimViewRow) {
  if (isClaimant) return "claimant";
  return isJuror ? "juror" : "member";
}

export function presentClaim(settings: Settings, row: ClaimViewRow): ClaimView {
  const { escalatedAt, isClaimant, isOrganizer, isJuror, myDecision, myReason } = row;
  const escalated = row.status === "escalated";
  const sitting = isJuror && row.status === "in_review";
  const ownAndOpen = isClaimant && isUndecided(row.status);
  return {
    photoUrls: photoUrls(settings, row.photoIds),
    decisionDeadline: escalated && escalatedAt ? decisionDeadline(escalatedAt) : null,
    partial: row.payout !== null && row.payout < row.fullPayout,
    myRole: roleOf(row),
    myVote: myDecision && myReason ? { decision: myDecision, reason: myReason } : null,
    can: {
      vote: sitting && !myDecision,
      ask: sitting,
      decide: isOrganizer && !isClaimant && escalated,
      answer: ownAndOpen,
      withdraw: ownAndOpen,
    },
    ...pick(row, SHOWN_AS_STORED),
  };
}
