// Takes the README's pictures of the built web app, on sample data: npm run screenshots
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Browser, type Page } from "@playwright/test";
import sharp from "sharp";
import { runProgram } from "../backend/src/shared/program";
import journeys from "../playwright.config";
import { createScratchDatabase } from "./database";
import { brassBand } from "./sample/clubs/brassBand";
import { LOGINS } from "./sample/logins";
import { SAMPLE_PASSWORD } from "./sample/people";
import { addSampleData } from "./sample/sampleData";
import { composeWithStandIns } from "./standInServer";

const FOLDER = "docs/screenshots";

const { launchOptions, viewport, locale } = journeys.use ?? {};

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

async function signIn(browser: Browser, appUrl: string, { email }: { email: string }) {
  const page = await browser.newPage({ viewport, locale, deviceScaleFactor: 2 });
  await page.goto(appUrl);
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(SAMPLE_PASSWORD);
  await page.keyboard.press("Enter");
  await button(page, "Create pool").waitFor();
  return page;
}

async function save(page: Page, name: string) {
  await page.waitForFunction("[...document.images].every((image) => image.complete)");
  const file = join(FOLDER, `${name}.png`);
  const picture = await page.screenshot({ animations: "disabled" });
  await sharp(picture).png({ palette: true, dither: 0 }).toFile(file);
  console.log(file);
}

async function tour(browser: Browser, appUrl: string) {
  const organizer = await signIn(browser, appUrl, LOGINS.organizer);
  await button(organizer, "Decide the claim").waitFor();
  await save(organizer, "pools");

  const member = await signIn(browser, appUrl, LOGINS.member);
  await button(member, new RegExp(`^${brassBand.pool.name}`)).click();
  await member.getByText("Projected surplus").waitFor();
  await save(member, "overview");

  await member.emulateMedia({ colorScheme: "dark" });
  await button(member, "Books").click();
  await member.getByRole("img", { name: "Chart of the fund" }).locator("svg").last().waitFor();
  await save(member, "books");

  const juror = await signIn(browser, appUrl, LOGINS.juror);
  await button(juror, "Vote on the claim").click();
  await juror.getByRole("heading", { name: "needs your vote" }).waitFor();
  await save(juror, "claim");
}

async function photograph(databaseUrl: string, uploadDir: string) {
  const browser = await chromium.launch(launchOptions);
  const server = await composeWithStandIns({ DATABASE_URL: databaseUrl, UPLOAD_DIR: uploadDir });
  try {
    await addSampleData(server);
    await server.listen();
    await tour(browser, server.context.settings.appUrl);
  } finally {
    await browser.close();
    await server.stop();
  }
}

runProgram(async () => {
  await mkdir(FOLDER, { recursive: true });
  const database = await createScratchDatabase();
  const uploadDir = await mkdtemp(join(tmpdir(), "rainpot-photos-"));
  try {
    await photograph(database.url, uploadDir);
  } finally {
    await Promise.all([database.drop(), rm(uploadDir, { recursive: true })]);
  }
});
