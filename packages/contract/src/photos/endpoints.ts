import { defineEndpoints } from "../core";
import { MAX_PHOTO_BYTES, photoQuery, uploadedPhoto } from "./schemas";

export const photoEndpoints = defineEndpoints({
  uploadPhoto: {
    method: "POST",
    path: "/uploads",
    summary: "Upload a photo for an item or a claim",
    access: "user",
    upload: { maxBytes: MAX_PHOTO_BYTES },
    reply: uploadedPhoto,
    status: 201,
  },
  getPhoto: {
    method: "GET",
    path: "/photos/:id",
    summary: "Load a photo or its thumbnail through a signed link",
    access: "public",
    query: photoQuery,
    download: "image/jpeg",
  },
});
