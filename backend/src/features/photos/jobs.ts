import { chunk } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { enqueue, type Job } from "../../shared/jobs/job";
import { inTransaction } from "../../shared/transaction";
import { removePhotoFiles } from "./files";

const UNATTACHED_HOURS = 24;
const PHOTOS_PER_JOB = 500;

/** Holds for a photo that is too new for any sweep to take. */
export const IS_NEW_PHOTO = `last_used_at > now() - interval '${UNATTACHED_HOURS / 2} hours'`;

const removeFiles: Job<{ photoIds: string[] }> = {
  name: "remove_photo_files",
  async run({ photoStore }, { photoIds }) {
    for (const photoId of photoIds) await removePhotoFiles(photoStore, photoId);
  },
};

/** Files cannot be rolled back, so they go only once their rows are gone for good. */
export function removeFilesAfterCommit(tx: Transaction, photos: { id: string }[]) {
  for (const batch of chunk(photos, PHOTOS_PER_JOB)) {
    enqueue(tx, removeFiles, { photoIds: batch.map((photo) => photo.id) });
  }
}

const sweepUnattachedPhotos: Job = {
  name: "sweep_unattached_photos",
  schedule: "17 3 * * *",
  run: (context) =>
    inTransaction(context, async (tx) => {
      const swept = await tx.rows<{ id: string }>(
        `DELETE FROM photos
         WHERE last_used_at < now() - make_interval(hours => $1)
           AND NOT EXISTS (SELECT FROM items WHERE photo_ids @> ARRAY[photos.id])
           AND NOT EXISTS (SELECT FROM claim_photos WHERE photo_id = photos.id)
         RETURNING id`,
        [UNATTACHED_HOURS],
      );
      removeFilesAfterCommit(tx, swept);
    }),
};

export const photoJobs: Job[] = [removeFiles, sweepUnattachedPhotos];
