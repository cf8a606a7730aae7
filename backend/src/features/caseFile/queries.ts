import type { ClaimDetail, Decision, EarlierClaim, TimelineEntry } from "@rainpot/contract";
import type { Context } from "../../shared/context";
import { isoInstant, listOf, objectOf } from "../../shared/database/json";
import { shownStatus, VIEW_COLUMNS, VIEW_SOURCE, type ClaimViewRow } from "../claims/view";
import { readAsMember } from "../poolAccess/read";

/** All else that is on file for a claim, before it is cut down to what one viewer may see. */
export interface CaseFile {
  terms: ClaimDetail["terms"];
  timeZone: string;
  endAt: string;
  fundBalance: number;
  reserved: number;
  earlierShortfall: number;
  declaredValue: number;
  coveredFrom: string;
  itemPhotoIds: string[];
  serialNumber: string | null;
  policeReference: string | null;
  organizerReason: string | null;
  appealReason: string | null;
  appealId: string | null;
  earlierClaims: EarlierClaim[];
  timeline: TimelineEntry[];
  reasons: { decision: Decision; reason: string; shared: boolean }[];
  questions: { id: string; body: string; createdAt: string }[];
  statements: {
    id: string;
    questionId: string | null;
    body: string;
    createdAt: string;
    photoIds: string[];
  }[];
  matches: { photoId: string; itemId: string | null; claimId: string | null }[];
}

export interface CaseFileRow extends ClaimViewRow {
  file: CaseFile;
}

const EARLIER_CLAIMS = `
  SELECT earlier.id, thing.name AS "itemName", earlier.type, earlier.incident_date AS "incidentDate",
         earlier.amount_requested AS "amountRequested", ${shownStatus("earlier")} AS status,
         earlier.item_id = c.item_id AS "sameItem"
  FROM claims earlier JOIN items thing ON thing.id = earlier.item_id
  WHERE earlier.claimant_id = c.claimant_id AND earlier.pool_id = c.pool_id
    AND earlier.position < c.position
  ORDER BY earlier.position DESC`;

// The stage orders what happened at one instant, such as a claim escalated as it is filed.
const TIMELINE = `
  SELECT kind, ${isoInstant("at")} AS at FROM (
    VALUES (0, 'filed', c.created_at), (4, 'extended', c.extended_at),
           (5, 'escalated', c.escalated_at), (6, c.status, c.decided_at),
           (7, 'appealed', appeal.created_at)
    UNION ALL SELECT 1, 'question_asked', created_at FROM claim_questions WHERE claim_id = c.id
    UNION ALL SELECT 2, 'statement_added', created_at FROM claim_statements WHERE claim_id = c.id
    UNION ALL SELECT 3, 'juror_stood_aside', recused_at FROM jury_seats WHERE claim_id = c.id
    UNION ALL SELECT 7, 'payout_arrived', paid_at FROM transfers WHERE claim_id = c.id
  ) AS event (stage, kind, at)
  WHERE at IS NOT NULL
  ORDER BY event.at, stage`;

// Sorted by their wording alone: any other order could hint at who wrote which.
const REASONS = `
  SELECT decision, reason, share_reason AS shared FROM jury_seats
  WHERE claim_id = c.id AND decision IS NOT NULL AND reason IS NOT NULL
  ORDER BY reason, decision`;

const QUESTIONS = `
  SELECT id, body, ${isoInstant("created_at")} AS "createdAt" FROM claim_questions
  WHERE claim_id IN (c.id, c.appeal_of) ORDER BY created_at`;

const STATEMENTS = `
  SELECT s.id, s.question_id AS "questionId", s.body, ${isoInstant("s.created_at")} AS "createdAt",
         ARRAY(SELECT photo_id FROM claim_photos
               WHERE claim_id = s.claim_id AND statement_id = s.id ORDER BY position) AS "photoIds"
  FROM claim_statements s
  WHERE s.claim_id IN (c.id, c.appeal_of) ORDER BY s.created_at`;

const MATCHES = `
  SELECT photo_id AS "photoId", matched_item_id AS "itemId", matched_claim_id AS "claimId"
  FROM claim_photos
  WHERE (claim_id = c.id OR (claim_id = c.appeal_of AND statement_id IS NOT NULL))
    AND num_nonnulls(matched_item_id, matched_claim_id) > 0
  ORDER BY position`;

const FILE = objectOf(`
  p.terms, p.time_zone AS "timeZone", ${isoInstant("p.end_at")} AS "endAt",
  p.fund_balance AS "fundBalance", p.reserved, i.declared_value AS "declaredValue",
  ${isoInstant("i.covered_from")} AS "coveredFrom", i.photo_ids AS "itemPhotoIds",
  i.serial_number AS "serialNumber", c.police_reference AS "policeReference",
  c.organizer_reason AS "organizerReason", c.appeal_reason AS "appealReason",
  appeal.id AS "appealId",
  (SELECT coalesce(sum(full_payout - payout), 0) FROM claims
   WHERE pool_id = c.pool_id AND payout < full_payout) AS "earlierShortfall",
  ${listOf(EARLIER_CLAIMS)} AS "earlierClaims",
  ${listOf(TIMELINE)} AS timeline,
  ${listOf(REASONS)} AS reasons,
  ${listOf(QUESTIONS)} AS questions,
  ${listOf(STATEMENTS)} AS statements,
  ${listOf(MATCHES)} AS matches`);

const CASE_FILE = `
  SELECT ${VIEW_COLUMNS}, ${FILE} AS file
  FROM ${VIEW_SOURCE}
  JOIN memberships m ON m.pool_id = c.pool_id AND m.user_id = $1
  LEFT JOIN claims appeal ON appeal.appeal_of = c.id
  WHERE c.id = $2`;

export const readCaseFile = (context: Context, claimId: string, userId: string) =>
  readAsMember<CaseFileRow>(context, CASE_FILE, [userId, claimId]);
