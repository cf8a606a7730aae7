import { z } from "zod";

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 64;
/** Photos are kept at most this many pixels wide and high. */
export const MAX_PHOTO_EDGE = 2048;

const MAX_URL_LENGTH = 1000;

/** The photos of a record in a request, as the links that uploading or reading them gave. */
export const photoUrlList = (min: number, max: number) =>
  z.array(z.string().max(MAX_URL_LENGTH, "not_valid")).min(min, "photo_required").max(max);

export const uploadedPhoto = z.object({ url: z.string() });

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

// A link without its signature is refused as a wrong one is, rather than as a malformed request.
export const photoQuery = z.object({
  expires: z.string().default(""),
  signature: z.string().default(""),
  size: z.enum(PHOTO_SIZES).default("full"),
});
