import type { Transaction } from "../../shared/context";
import { SAME_PICTURE_DISTANCE } from "../photos/fingerprint";
import type { ClaimRow } from "./claimRow";

const LOOKS_THE_SAME = `bit_count(known.fingerprint # added.fingerprint) <= ${SAME_PICTURE_DISTANCE}`;

const ADD_PHOTOS = `
  INSERT INTO claim_photos (claim_id, photo_id, statement_id, matched_item_id, matched_claim_id)
  SELECT $1::uuid, added.id, $3,
    (SELECT i.id
     FROM items i JOIN photos known ON known.id = ANY(i.photo_ids)
     WHERE i.pool_id = $4 AND i.paid_at IS NOT NULL AND ${LOOKS_THE_SAME}
     ORDER BY i.id = $5 DESC LIMIT 1),
    (SELECT other.id
     FROM claims other
     JOIN claim_photos shown ON shown.claim_id = other.id
     JOIN photos known ON known.id = shown.photo_id
     WHERE other.pool_id = $4 AND other.id <> $1
       AND other.id IS DISTINCT FROM $6 AND ${LOOKS_THE_SAME}
     ORDER BY other.position LIMIT 1)
  FROM unnest($2::uuid[]) WITH ORDINALITY AS given (photo_id, place)
  JOIN photos added ON added.id = given.photo_id
  ORDER BY given.place`;

/** Adds photos to a claim, noting for each where the pool has seen the same picture before. */
export const addEvidence = (
  tx: Transaction,
  claim: ClaimRow,
  photoIds: string[],
  statementId?: string,
) =>
  tx.run(ADD_PHOTOS, [claim.id, photoIds, statementId, claim.poolId, claim.itemId, claim.appealOf]);
