import { photoEndpoints } from "@rainpot/contract/photos";
import { http } from "../../shared/api/http";
import type { Reply } from "../../shared/api/request";
import { uploadPart } from "./uploadPart";

const TIMEOUT_MS = 120_000;

/** Gives the link by which an item or a claim names the photo. */
export async function uploadPhoto(uri: string, onProgress: (share: number) => void) {
  const endpoint = photoEndpoints.uploadPhoto;
  const body = new FormData();
  body.append("file", await uploadPart(uri));
  const { data } = await http.postForm<Reply<typeof endpoint>>(endpoint.path, body, {
    timeout: TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.url;
}
