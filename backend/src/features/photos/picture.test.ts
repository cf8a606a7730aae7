import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { SAME_PICTURE_DISTANCE } from "./fingerprint";
import { preparePicture } from "./picture";

const drawing = (shapes) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="480" height="360">
    <rect width="480" height="360" fill="#cdb"/><path d="M0 250 480 210V360H0Z" fill="#864"/>${shapes}
  </svg>`);

const PHONE = drawing(`<rect x="170" y="50" width="120" height="230" rx="14" transform="rotate(9)"/>
  <circle cx="390" cy="290" r="34" fill="#eee"/>`);
const SAME_PHONE_MOVED = drawing(
  `<rect x="200" y="110" width="120" height="230" rx="14" transform="rotate(-6)"/>`,
);

async function distance(first, second) {
  const [a, b] = await Promise.all([preparePicture(first), preparePicture(second)]);
  return [...a.fingerprint].filter((digit, place) => digit !== b.fingerprint[place]).length;
}

describe("the same picture, however it was saved", () => {
  test.each([
    ["a third of the size", (picture) => picture.resize(160).jpeg()],
    ["heavily compressed", (picture) => picture.jpeg({ quality: 20 })],
    ["progressive", (picture) => picture.jpeg({ progressive: true })],
    ["for print", (picture) => picture.toColourspace("cmyk").jpeg()],
    ["in black and white", (picture) => picture.toColourspace("b-w").jpeg()],
    ["sideways by EXIF", (picture) => picture.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
    ["a 16-bit PNG", (picture) => picture.toColourspace("rgb16").png()],
    ["a WebP", (picture) => picture.webp()],
    ["a GIF", (picture) => picture.gif({ effort: 1 })],
    ["a TIFF", (picture) => picture.tiff()],
    ["an AVIF", (picture) => picture.avif({ effort: 0 })],
  ])("is recognised when it is %s", async (_, save) => {
    const original = await sharp(PHONE).jpeg().toBuffer();
    const copy = await save(sharp(PHONE)).toBuffer();
    expect(await distance(original, copy)).toBeLessThanOrEqual(SAME_PICTURE_DISTANCE);
  });
});

test("another picture of the same thing in the same place is not a match", async () => {
  const [first, second] = await Promise.all(
    [PHONE, SAME_PHONE_MOVED].map((scene) => sharp(scene).jpeg().toBuffer()),
  );
  expect(await distance(first, second)).toBeGreaterThan(2 * SAME_PICTURE_DISTANCE);
});

test.each([
  ["not_a_picture", "an empty file", async () => Buffer.alloc(0)],
  ["not_a_picture", "a PDF", async () => Buffer.from("%PDF-1.7\n%%EOF\n")],
  ["not_a_picture", "a vector drawing", async () => PHONE],
  [
    "picture_damaged",
    "half a JPEG",
    async () => (await sharp(PHONE).jpeg().toBuffer()).subarray(0, 2000),
  ],
])("answers %s to %s", async (code, _, file) => {
  await expect(preparePicture(await file())).rejects.toMatchObject({ code });
});

test("a file branded as HEIC is answered with advice, not as damaged", async () => {
  // sharp cannot write HEIC, but AVIF has the same container under another brand.
  const avif = await sharp(PHONE).avif({ effort: 0 }).toBuffer();
  const file = Buffer.from(avif.toString("latin1").replaceAll("avif", "heic"), "latin1");
  await expect(preparePicture(file)).rejects.toMatchObject({ code: "picture_is_heic" });
});

test("a small file that claims to hold 400 megapixels is refused unopened", async () => {
  const file = await sharp(PHONE).jpeg().toBuffer();
  const frameHeader = file.indexOf("ffc0", "hex");
  file.writeUInt16BE(20_000, frameHeader + 5);
  file.writeUInt16BE(20_000, frameHeader + 7);
  await expect(preparePicture(file)).rejects.toMatchObject({ code: "too_many_pixels" });
});
