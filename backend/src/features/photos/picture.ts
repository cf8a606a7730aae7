import { MAX_PHOTO_EDGE, MAX_PHOTO_MEGAPIXELS, type ErrorCode } from "@rainpot/contract";
import sharp from "sharp";
import { heavyWork } from "../../shared/heavyWork";
import { Refusal } from "../../shared/refusal";
import { fingerprintOf } from "./fingerprint";

const THUMBNAIL_EDGE = 360;
const PHOTO_FORMATS = new Set(["jpeg", "png", "webp", "gif", "tiff", "heif"]);

// Otherwise each picture would take a thread on every core.
sharp.concurrency(1);
sharp.cache(false);

function refuse(code: ErrorCode): never {
  throw new Refusal(code, { field: "file" });
}

/** Reads the header only, so that a refusal costs no decoding. */
async function checkPicture(upload: Buffer) {
  if (upload.length === 0) refuse("not_a_picture");
  const { format, compression, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(() => refuse("not_a_picture"));
  if (!PHOTO_FORMATS.has(format)) refuse("not_a_picture");
  if (compression === "hevc") refuse("picture_is_heic");
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    const params = { megapixels: MAX_PHOTO_MEGAPIXELS };
    throw new Refusal("too_many_pixels", { field: "file", params });
  }
}

// sharp leaves all metadata out, the location included. Some phones write harmless faults into
// their JPEGs, so only a picture that is cut short fails.
const uprightJpeg = (picture: Buffer, edge: number) =>
  sharp(picture, { failOn: "truncated" })
    .autoOrient()
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();

const encode = heavyWork(async (upload: Buffer) => {
  const full = await uprightJpeg(upload, MAX_PHOTO_EDGE).catch(() => refuse("picture_damaged"));
  const thumbnail = await uprightJpeg(full, THUMBNAIL_EDGE);
  return { full, thumbnail, fingerprint: await fingerprintOf(thumbnail) };
});

export async function preparePicture(upload: Buffer) {
  await checkPicture(upload);
  return encode(upload);
}
