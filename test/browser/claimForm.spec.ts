import sharp from "sharp";
import { fileClaim, jurorsOf, vote } from "../support/claims";
import { photoOf, uploadPhoto } from "../support/photos";
import { activePool, moveClockTo } from "../support/pools";
import { expectAccessible, expectFocusOrder } from "./support/accessibility";
import { describeIncident, pickFromGallery, submitClaim } from "./support/claimSteps";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/steps";

async function coveredMember(server) {
  const { pool, organizer: member } = await activePool(server);
  return { member, path: `pools/${pool.id}/claims/new` };
}

/** Noise does not compress, so this weighs what a real camera's file does. */
const sidewaysCameraPicture = () =>
  sharp({
    create: {
      width: 3600,
      height: 2700,
      channels: 3,
      noise: { type: "gaussian", mean: 128, sigma: 60 },
    },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" } })
    .jpeg({ quality: 100 })
    .toBuffer();

test("1 June picked at 18:00 in Los Angeles is 1 June for a viewer in Auckland", async ({
  server,
  open,
}) => {
  const year = server.clock.now().getUTCFullYear() + 1;
  moveClockTo(server, `${year}-05-20T12:00:00Z`);
  const { member, path } = await coveredMember(server);
  const evening = new Date(`${year}-06-01T18:00:00-07:00`);
  moveClockTo(server, evening);

  const page = await open(member, path, { timezoneId: "America/Los_Angeles", locale: "en-US" });
  await page.clock.setSystemTime(evening);
  await describeIncident(page);
  await button(page, `Incident date: June 1, ${year}`).press("Enter");
  await page.getByTestId(`react-native-paper-dates-day-${year}-5-1`).waitFor();
  await expectFocusOrder(page, "Shift+Tab", [`Use June 1, ${year}`, "Calendar"]);
  await page.keyboard.press("ArrowUp");
  await expect(shown(page, `May ${year}`, { exact: true })).toBeVisible();
  await expectFocusOrder(page, "Enter", [`Incident date: May 25, ${year}`, "Close"]);
  await button(page, "Next").click();
  await page.getByTestId(`react-native-paper-dates-day-${year}-5-1`).click();
  await expectAccessible(page);
  await button(page, `Use June 1, ${year}`).click();
  await pickFromGallery(page, await photoOf("cracked case"));
  const id = await submitClaim(page);

  expect(await member.getClaim({ id })).toMatchObject({ incidentDate: `${year}-06-01` });
  await expect(shown(page, `June 1, ${year}`, { exact: true })).toBeVisible();
  const abroad = await open(member, `claims/${id}`, { timezoneId: "Pacific/Auckland" });
  await expect(shown(abroad, `1 June ${year}`, { exact: true })).toBeVisible();
  await expect(shown(abroad, `20 May ${year}`, { exact: true })).toBeVisible();
});

test("a 12 MB sideways camera picture is shrunk, and stored upright without its location", async ({
  server,
  open,
}) => {
  const { member, path } = await coveredMember(server);
  const picture = await sidewaysCameraPicture();
  expect(picture.length).toBeGreaterThan(12_000_000);

  const page = await open(member, path);
  await describeIncident(page);
  await pickFromGallery(page, picture);
  const { photoUrls } = await member.getClaim({ id: await submitClaim(page) });

  const stored = await sharp(await (await page.request.get(photoUrls[0])).body()).metadata();
  expect(stored).toMatchObject({ format: "jpeg", width: 1536, height: 2048 });
  expect(stored.exif).toBeUndefined();

  await button(page, "With the claim: open photo 1").click();
  await expect(page.getByRole("img", { name: "With the claim" })).toHaveJSProperty(
    "naturalHeight",
    2048,
  );
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("evidence can be swiped through and enlarged", async ({ server, open }) => {
  const { pool, organizer: member, members } = await activePool(server);
  const photoUrls = [await uploadPhoto(member), await uploadPhoto(member)];
  const claim = await fileClaim(member, pool, { photoUrls });
  const page = await open(member, `claims/${claim.id}`);
  await button(page, "With the claim: open photo 1").click();
  const photo = page.getByRole("img", { name: "With the claim" });
  const width = async () => (await photo.boundingBox()).width;
  await expect.poll(width).toBe(390);
  await expectAccessible(page);

  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 8 });
  await page.mouse.up();
  await expect(shown(page, "2 of 2")).toBeVisible();
  await page.mouse.dblclick(200, 400);
  await expect.poll(width).toBe(3 * 390);

  await vote(claim, (await jurorsOf(claim, members)).slice(0, 1), "approve");
  await expect(shown(page, /^1 of \d votes are in/)).toBeVisible();
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
  expect(await width()).toBe(3 * 390);

  await button(page, "Previous photo").click();
  await expect.poll(width).toBe(390);
  await button(page, "Zoom in").press("Enter");
  await expect.poll(width).toBe(3 * 390);
});

test("the form keeps what was typed through a lost script, a bad file, a failed upload and a refused amount", async ({
  server,
  open,
}) => {
  const { member, path } = await coveredMember(server);
  const page = await open(member, path, { permissions: ["camera"] });
  const account = field(page, "What happened?");
  await account.fill("A long story.\n".repeat(7));
  expect(await account.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  await page.route("**/MonthCalendar-*.js", (route) => route.abort(), { times: 1 });
  await button(page, "Incident date: Choose").click();
  await expect(shown(page, "This part could not be loaded")).toBeVisible();
  await button(page, "Close").click();
  await describeIncident(page, "12.345");

  await pickFromGallery(page, Buffer.from("not a picture"));
  await expect(shown(page, "This file cannot be read as a photo")).toBeVisible();
  await button(page, "Leave it out").click();

  await page.route("**/uploads", (route) => route.fulfill({ status: 413 }), { times: 1 });
  await button(page, "Take a photo").click();
  await button(page, "Capture").click();
  await expect(shown(page, "The photo was not uploaded")).toBeVisible();
  await button(page, "Submit claim").click();
  await expect(shown(page, "A photo is not uploaded yet")).toBeVisible();
  await button(page, "Try again").click();
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);

  const amount = field(page, "Amount requested");
  await amount.press("Enter");
  await expect(page.getByRole("alert")).toContainText("more decimals than the currency allows");
  await amount.fill("1,000");
  await expect(shown(page, "Read as €1,000.00")).toBeVisible();
  await amount.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("This item has €500.00 of cover left.");

  await page.getByRole("button", { name: "Back" }).click();
  await button(page, "Keep editing").click();
  await amount.fill(" € 24,90 ");
  expect(await member.getClaim({ id: await submitClaim(page) })).toMatchObject({
    amountRequested: 2490,
    description: "It slid off the music stand during rehearsal.",
  });
});
