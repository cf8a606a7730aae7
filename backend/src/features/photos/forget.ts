import type { Transaction } from "../../shared/context";
import { removeFilesAfterCommit } from "./jobs";

export async function forgetPhotos(tx: Transaction, userId: string) {
  const photos = await tx.rows<{ id: string }>(
    "DELETE FROM photos WHERE owner_id = $1 RETURNING id",
    [userId],
  );
  removeFilesAfterCommit(tx, photos);
}
