import { createHmac } from "node:crypto";
import type { Context } from "../../shared/context";
import { writePhotoFiles } from "./files";
import { preparePicture } from "./picture";

/** Gives the photo's id. Repeats under one key share it, even if they arrive at the same moment. */
export async function storeUpload(
  { db, photoStore }: Context,
  userId: string,
  upload: Buffer,
  idempotencyKey?: string,
) {
  const { fingerprint, ...files } = await preparePicture(upload);
  const digest = idempotencyKey
    ? createHmac("sha256", idempotencyKey).update(upload).digest()
    : null;
  // The row comes first: after a crash, the sweep finds through it whatever was written.
  const photo = await db.one<{ id: string }>(
    `INSERT INTO photos (owner_id, request_digest, fingerprint) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id, request_digest) DO UPDATE SET last_used_at = now()
     RETURNING id`,
    [userId, digest, fingerprint],
  );
  await writePhotoFiles(photoStore, photo.id, files);
  return photo.id;
}
