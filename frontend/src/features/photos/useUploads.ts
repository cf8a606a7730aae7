import { nanoid } from "@reduxjs/toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toApiError } from "../../shared/api/apiError";
import { shrinkPhoto, type LocalPhoto } from "./shrinkPhoto";
import { uploadPhoto } from "./uploadPhoto";

export interface Upload {
  id: string;
  photo: LocalPhoto;
  progress: number;
  failure?: string;
  /** Another try would fail in the same way. */
  unreadable?: boolean;
}

/** The photos that are still on their way. One that fails stays until it is retried or dropped. */
export function useUploads(onUploaded: (url: string) => void) {
  const { t } = useTranslation("photos");
  const [uploads, setUploads] = useState<Upload[]>([]);

  const update = (id: string, change: Partial<Upload>) =>
    setUploads((all) =>
      all.map((upload) => (upload.id === id ? { ...upload, ...change } : upload)),
    );
  const drop = (id: string) => setUploads((all) => all.filter((upload) => upload.id !== id));

  async function send({ id, photo }: Upload) {
    update(id, { progress: 0, failure: undefined });
    const jpeg = await shrinkPhoto(photo).catch(() => undefined);
    if (!jpeg) return update(id, { failure: t("unreadable"), unreadable: true });
    try {
      onUploaded(await uploadPhoto(jpeg, (progress) => update(id, { progress })));
      drop(id);
    } catch (error) {
      update(id, { failure: toApiError(error).message });
    }
  }

  async function add(photos: LocalPhoto[]) {
    const added = photos.map((photo) => ({ id: nanoid(), photo, progress: 0 }));
    setUploads((all) => [...all, ...added]);
    // One at a time keeps their order, and only one full-size picture in memory.
    for (const upload of added) await send(upload);
  }

  return { uploads, add, retry: send, drop };
}
