import { chunk, median, range, sumBy } from "es-toolkit";
import sharp from "sharp";

/** Copies of a picture differ in fewer digits than this; unrelated ones in about 128. */
export const SAME_PICTURE_DISTANCE = 32;

const GRID = 64;
const FREQUENCIES = 16;

const COSINE_WAVES = range(1, FREQUENCIES + 1).map((frequency) =>
  range(GRID).map((position) => Math.cos((Math.PI * frequency * (position + 0.5)) / GRID)),
);

const weigh = (values: number[], wave: number[]) =>
  sumBy(values, (value, position) => value * (wave[position] ?? 0));

/**
 * A perceptual hash, as 256 binary digits: which of the picture's coarsest cosine frequencies lie
 * above their median. Resizing and recompression touch only finer ones.
 */
export async function fingerprintOf(picture: Buffer) {
  const pixels = await sharp(picture)
    .resize(GRID, GRID, { fit: "fill" })
    .greyscale()
    .raw()
    .toBuffer();
  const rows = chunk([...pixels], GRID);
  const strengths = COSINE_WAVES.flatMap((across) => {
    const column = rows.map((row) => weigh(row, across));
    return COSINE_WAVES.map((down) => weigh(column, down));
  });
  const middle = median(strengths);
  return strengths.map((strength) => (strength > middle ? "1" : "0")).join("");
}
