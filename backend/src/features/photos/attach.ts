import { photoIdOf } from "@rainpot/contract";
import { compact } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";

const unknownPhoto = () => new Refusal("unknown_photo", { field: "photoUrls" });

/** Signatures do not matter here, since a form may have been open for longer than they last. */
export function photoIdsIn(photoUrls: string[]) {
  const photoIds = compact(photoUrls.map(photoIdOf));
  if (photoIds.length < photoUrls.length) throw unknownPhoto();
  return photoIds;
}

/** Refuses all but the user's own uploads, and keeps a sweep that runs just now away from them. */
export async function keepOwnPhotos(tx: Transaction, userId: string, photoIds: string[]) {
  const owned = await tx.count(
    "UPDATE photos SET last_used_at = now() WHERE id = ANY($2) AND owner_id = $1",
    [userId, photoIds],
  );
  if (owned < new Set(photoIds).size) throw unknownPhoto();
}

/** The ids of the user's own uploads that the links name. */
export async function attachPhotos(tx: Transaction, userId: string, photoUrls: string[]) {
  const photoIds = photoIdsIn(photoUrls);
  if (photoIds.length > 0) await keepOwnPhotos(tx, userId, photoIds);
  return photoIds;
}
