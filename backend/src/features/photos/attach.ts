import { photoIdOf } from "@rainpot/contract";
import { compact, difference, uniq } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";

const MARK_AS_USED = "UPDATE photos SET last_used_at = now() WHERE id = ANY($2) AND owner_id = $1";

export const photoIdsIn = (photoUrls: string[]) => compact(photoUrls.map(photoIdOf));

/**
 * The ids of the user's own uploads that the links name. Signatures do not matter here, since a
 * form may have been open for longer than they last.
 */
export async function attachPhotos(
  tx: Transaction,
  userId: string,
  photoUrls: string[],
  knownAsNew: string[] = [],
) {
  const photoIds = photoIdsIn(photoUrls);
  const unchecked = uniq(difference(photoIds, knownAsNew));
  // Marking them as used keeps a sweep that runs just now away from them.
  const owned = unchecked.length && (await tx.count(MARK_AS_USED, [userId, unchecked]));
  if (photoIds.length < photoUrls.length || owned < unchecked.length) {
    throw new Refusal("unknown_photo", { field: "photoUrls" });
  }
  return photoIds;
}
