import { createHmac } from "node:crypto";
import type { Context } from "../../shared/context";
import { writePhotoFiles } from "./files";
import { preparePicture } from "./picture";

export async function storePicture(
  { db, photoStore }: Context,
  userId: string,
  { fingerprint, ...files }: Awaited<ReturnType<typeof preparePicture>>,
  requestDigest?: Buffer,
) {
  // The row comes first: after a crash, the sweep finds through it whatever was written.
  const photo = await db.one<{ id: string }>(
    `INSERT INTO photos (owner_id, request_digest, fingerprint) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id, request_digest) DO UPDATE SET last_used_at = now()
     RETURNING id`,
    [userId, requestDigest, fingerprint],
  );
  await writePhotoFiles(photoStore, photo.id, files);
  return photo.id;
}

/** Gives the photo's id. Repeats under one key share it, even if they arrive at the same moment. */
export async function storeUpload(
  context: Context,
  userId: string,
  upload: Buffer,
  idempotencyKey?: string,
) {
  const picture = await preparePicture(upload);
  const digest = idempotencyKey
    ? createHmac("sha256", idempotencyKey).update(upload).digest()
    : undefined;
  return storePicture(context, userId, picture, digest);
}
