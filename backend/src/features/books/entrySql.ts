import { isoInstant } from "../../shared/database/json";

/** What a pool's ledger and a personal statement both show of `ledger_entries e`. */
export const ENTRY_COLUMNS = `
  e.position, e.kind, ${isoInstant("e.created_at")} AS "createdAt",
  coalesce(t.status, 'paid') AS status, t.claim_id AS "claimId", nullif(i.name, '') AS "itemName",
  coalesce(c.payout < c.full_payout, false) AS partial`;

export const ENTRY_JOINS = `
  LEFT JOIN transfers t ON t.id = e.transfer_id
  LEFT JOIN claims c ON c.id = t.claim_id
  LEFT JOIN items i ON i.id = c.item_id`;

export const FLOW_SUMS = `
  coalesce(sum(e.amount) FILTER (WHERE e.kind = 'premium'), 0) AS premiums,
  coalesce(sum(e.amount) FILTER (WHERE e.kind = 'payout'), 0) AS payouts,
  coalesce(sum(e.amount) FILTER (WHERE e.kind IN ('refund', 'surplus')), 0) AS refunds`;
