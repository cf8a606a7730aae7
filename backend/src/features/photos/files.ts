import { PHOTO_SIZES, type PhotoSize } from "@rainpot/contract";
import type { PhotoStore } from "../../shared/services/photoStore";

const fileName = (photoId: string, size: PhotoSize) => `${photoId}-${size}.jpg`;

export const readPhotoFile = (store: PhotoStore, photoId: string, size: PhotoSize) =>
  store.read(fileName(photoId, size));

export const writePhotoFiles = (
  store: PhotoStore,
  photoId: string,
  files: Record<PhotoSize, Buffer>,
) => Promise.all(PHOTO_SIZES.map((size) => store.write(fileName(photoId, size), files[size])));

export const removePhotoFiles = (store: PhotoStore, photoId: string) =>
  Promise.all(PHOTO_SIZES.map((size) => store.remove(fileName(photoId, size))));
