import { readdir } from "node:fs/promises";
import { MAX_PHOTO_BYTES, photoIdOf, thumbnailUrl } from "@rainpot/contract";
import sharp from "sharp";
import { afterEach, describe, expect, test, vi } from "vitest";
import { UPLOADS_PER_PERSON } from "../../backend/src/features/photos/routes";
import { fileClaim } from "../support/claims";
import { photoOf, pictureOf, uploadPhoto } from "../support/photos";
import { activePool, addItem, poolDetails } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const statusOf = async (url) => (await fetch(url)).status;
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function filesOf(url) {
  const files = await readdir(server.uploadDir, { recursive: true });
  return files.filter((file) => file.includes(photoIdOf(url)));
}

const addItemWith = async (person, photoUrls) =>
  addItem(person, await person.createPool(poolDetails()), { photoUrls });

describe("uploading", () => {
  test("a sideways camera picture is kept upright, smaller and without its location", async () => {
    const kim = await server.signUp();
    const file = await pictureOf("camera", 3000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: "52/1 31/1 12/1", GPSMapDatum: "Kim's home" } })
      .jpeg()
      .toBuffer();
    expect(file.includes("Kim's home")).toBe(true);

    const { url } = await kim.uploadPhoto({ file });

    const stored = await sharp(await download(url)).metadata();
    expect(stored).toMatchObject({ format: "jpeg", width: 1365, height: 2048 });
    expect(stored.exif).toBeUndefined();
    const thumbnail = await sharp(await download(thumbnailUrl(url))).metadata();
    expect(thumbnail).toMatchObject({ width: 240, height: 360 });
  });

  test("5 MB is accepted, one byte more is not, and neither is a file that is no picture", async () => {
    const kim = await server.signUp();
    const padded = async (bytes) => ({ file: Buffer.concat([await photoOf("big")], bytes) });

    expect(await statusOf((await kim.uploadPhoto(await padded(MAX_PHOTO_BYTES))).url)).toBe(200);
    await expect(kim.uploadPhoto(await padded(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({
      status: 413,
      message: "The file is larger than 5 MB.",
    });
    await expect(
      kim.uploadPhoto({ file: Buffer.from("Receipt: one phone"), fileName: "receipt.jpg" }),
    ).rejects.toMatchObject({
      code: "not_a_picture",
      fields: { file: expect.stringContaining("JPEG") },
    });
  });

  test("a double tap and a later retry store one photo", async () => {
    const kim = await server.signUp();
    const file = await photoOf("repeated");
    const send = () => kim.uploadPhoto({ file }, { key: "one tap" });

    const replies = [...(await Promise.all([send(), send()])), await send()];

    const stored = await server.db.rows("SELECT id FROM photos WHERE owner_id = $1", [kim.id]);
    expect(stored).toHaveLength(1);
    expect(replies.map(({ url }) => photoIdOf(url))).toEqual(Array(3).fill(stored[0].id));
  });

  test("a person who has used up the day's uploads is told to wait, and others are not", async () => {
    const [kim, lee] = [await server.signUp(), await server.signUp()];
    const { points } = UPLOADS_PER_PERSON;
    await server.context.rateLimits.spend(UPLOADS_PER_PERSON, kim.id, points - 1);
    await uploadPhoto(kim);

    await expect(uploadPhoto(kim)).rejects.toMatchObject({ status: 429 });
    expect(await statusOf(await uploadPhoto(lee))).toBe(200);
  });
});

describe("links", () => {
  afterEach(() => vi.useRealTimers());

  test("a photo loads only with its own signature", async () => {
    const kim = await server.signUp();
    const [url, other] = [await uploadPhoto(kim), await uploadPhoto(kim)];

    expect((await fetch(url)).headers.get("cache-control")).toMatch(/^private, max-age=\d+/);
    expect(await statusOf(url.split("?")[0])).toBe(403);
    expect(await statusOf(url.replace(photoIdOf(url), photoIdOf(other)))).toBe(403);
    expect(await statusOf(url.replace("expires=", "expires=9"))).toBe(403);
  });

  test("a link stays the same for a while, then expires, yet a form can still submit it", async () => {
    const kim = await server.signUp();
    const signedUpAt = Date.now();
    const anHourEarlier = new Date(signedUpAt - 3_600_000).setUTCMinutes(0, 0, 0);

    vi.setSystemTime(anHourEarlier);
    const url = await uploadPhoto(kim);
    vi.setSystemTime(anHourEarlier + 14 * 60_000);
    expect((await addItemWith(kim, [url])).photoUrls).toEqual([url]);
    vi.setSystemTime(anHourEarlier + 30 * 60_000);
    expect(await statusOf(url)).toBe(403);

    const [renewed] = (await addItemWith(kim, [url])).photoUrls;
    expect(await statusOf(renewed)).toBe(200);
  });

  test("only a person's own uploads can go on their records", async () => {
    const [kim, lee] = [await server.signUp("Kim"), await server.signUp("Lee")];
    const own = await uploadPhoto(kim);

    for (const foreign of [await uploadPhoto(lee), "file:///DCIM/0001.jpg"]) {
      await expect(addItemWith(kim, [own, foreign])).rejects.toMatchObject({
        code: "unknown_photo",
        fields: { photoUrls: expect.any(String) },
      });
    }
  });

  test("a claim takes its claimant's new and old uploads, and nobody else's", async () => {
    const { pool, members } = await activePool(server);
    const [olga, ana] = members;
    const old = await uploadPhoto(ana);
    await server.db.run("UPDATE photos SET last_used_at = now() - interval '23 hours'");
    const photoUrls = [await uploadPhoto(ana), old];

    for (const foreign of [await uploadPhoto(olga), "file:///DCIM/0001.jpg"]) {
      const filing = fileClaim(ana, pool, { photoUrls: [...photoUrls, foreign] });
      await expect(filing).rejects.toMatchObject({ code: "unknown_photo" });
    }
    const claim = await fileClaim(ana, pool, { photoUrls });
    expect(claim.photoUrls.map(photoIdOf)).toEqual(photoUrls.map(photoIdOf));
  });
});

test("after a day, photos that no record shows are swept, files and all", async () => {
  const kim = await server.signUp();
  const [kept, abandoned, removed] = await Promise.all([1, 2, 3].map(() => uploadPhoto(kim)));
  await addItemWith(kim, [kept]);
  await kim.deleteItem({ id: (await addItemWith(kim, [kept, removed])).id });
  await server.db.run(
    "UPDATE photos SET last_used_at = now() - interval '25 hours' WHERE owner_id = $1",
    [kim.id],
  );
  const fresh = await uploadPhoto(kim);

  await server.finishJobs();

  const left = await Promise.all([kept, fresh, abandoned, removed].map(filesOf));
  expect(left.map((files) => files.length)).toEqual([2, 2, 0, 0]);
  expect(await statusOf(abandoned)).toBe(403);
});
