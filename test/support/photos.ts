import { createHash } from "node:crypto";
import sharp from "sharp";

const BLOTCHES = { width: 24, height: 18, channels: 3 } as const;

/** A picture of coloured blotches, as a sharp pipeline. Each subject gives a different one. */
export function pictureOf(subject, width = 96, height = 72) {
  const outputLength = BLOTCHES.width * BLOTCHES.height * BLOTCHES.channels;
  const colours = createHash("shake256", { outputLength }).update(subject).digest();
  return sharp(colours, { raw: BLOTCHES }).resize(width, height, { fit: "fill" });
}

export const photoOf = (subject) => pictureOf(subject).jpeg().toBuffer();

let uploads = 0;

/** Gives the photo's link. Without a subject, it is a picture that nobody has uploaded before. */
export async function uploadPhoto(person, subject = `picture ${++uploads}`) {
  const { url } = await person.uploadPhoto({ file: await photoOf(subject) });
  return url;
}
