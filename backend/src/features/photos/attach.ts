import { photoIdOf } from "@rainpot/contract";
import { compact } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";

/**
 * The ids of the user's own uploads that the links name. Signatures do not matter here, since a
 * form may have been open for longer than they last.
 */
export async function attachPhotos(tx: Transaction, userId: string, photoUrls: string[]) {
  if (photoUrls.length === 0) return [];
  const photoIds = compact(photoUrls.map(photoIdOf));
  // Marking them as used keeps a sweep that runs just now away from them.
  const owned = await tx.count(
    "UPDATE photos SET last_used_at = now() WHERE id = ANY($2) AND owner_id = $1",
    [userId, photoIds],
  );
  if (photoIds.length < photoUrls.length || owned < new Set(photoIds).size) {
    throw new Refusal("unknown_photo", { field: "photoUrls" });
  }
  return photoIds;
}
