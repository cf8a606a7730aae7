import { once } from "node:events";
import { cp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import express from "express";
import { webApp } from "../../backend/src/shared/http/webApp";
import { formingPool } from "../support/pools";
import { expect, test } from "./support/fixtures";
import { button, heading, shown, signIn } from "./support/steps";

const WITH_WORKER = { serviceWorkers: "allow" };
const SCRIPT_BUDGET = { signIn: 520_000, myPools: 650_000 };

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const scriptBytes = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .filter(({ name }) => name.endsWith(".js"))
      .reduce((sum, script) => sum + script.encodedBodySize, 0),
  );

async function edit(file, pattern, replacement) {
  await writeFile(file, (await readFile(file, "utf8")).replace(pattern, replacement));
}

test("Sign in and My Pools need no more script than their budgets", async ({ server, open }) => {
  const page = await open(null, "sign-in");
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await scriptBytes(page)).toBeGreaterThan(0);
  expect(await scriptBytes(page)).toBeLessThan(SCRIPT_BUDGET.signIn);

  await signIn(page, await server.signUp("Kim"));
  await expect(shown(page, "No pools yet")).toBeVisible();
  expect(await scriptBytes(page)).toBeLessThan(SCRIPT_BUDGET.myPools);
});

test("a pool opens with one round of requests", async ({ server, open }) => {
  const { pool, organizer } = await formingPool(server);
  const page = await open(null, "sign-in");
  // A socket that opens makes the app read everything again.
  await page.evaluate(() => {
    window.WebSocket = class extends EventTarget {};
  });
  await Promise.all([page.waitForResponse("**/attention"), signIn(page, organizer)]);
  const row = shown(page, pool.name, { exact: true });
  await expect(row).toBeVisible();

  let answered = false;
  const secondRound = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    async (route) => {
      if (answered) secondRound.push(route.request().url());
      const response = await route.fetch();
      await page.waitForTimeout(500);
      answered = true;
      await route.fulfill({ response });
    },
  );
  await row.click();
  // The chart is the last thing to be drawn.
  await expect(page.getByRole("img").locator("svg").first()).toBeVisible();
  expect(secondRound).toEqual([]);
});

test("the app starts offline with its saved pools, and catches up by itself", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server);
  const earlier = await open(organizer, `pools/${pool.id}`, WITH_WORKER);
  await expect(heading(earlier, "Brass band")).toBeVisible();
  await installed(earlier);
  const browser = earlier.context();
  await earlier.close();

  await browser.setOffline(true);
  const page = await browser.newPage();
  await page.goto(`pools/${pool.id}`);
  await expect(shown(page, "You are offline. You can read")).toBeVisible();
  await expect(heading(page, "Brass band")).toBeVisible();

  await organizer.updatePool({ id: pool.id, name: "Big band" });
  await browser.setOffline(false);
  await expect(heading(page, "Big band")).toBeVisible();
  await expect(shown(page, "You are offline. You can read")).toBeHidden();
});

test("the installed app offers a newly deployed version", async ({ open }, testInfo) => {
  const deployed = testInfo.outputPath("app");
  await cp("frontend/dist", deployed, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const host = express().use("/app", webApp(deployed)).listen(0, "127.0.0.1").unref();
  await once(host, "listening");
  const server = { url: `http://localhost:${host.address().port}` };
  const page = await open(null, "sign-in", { server, ...WITH_WORKER });
  await installed(page);

  await edit(join(deployed, "index.html"), "<body", '<body data-version="next"');
  await edit(join(deployed, "sw.js"), /(url:"index\.html",revision:")/, "$1next");
  await page.reload();
  await expect(shown(page, "A new version of Rainpot is ready.")).toBeVisible();
  await expect(page.locator("body")).not.toHaveAttribute("data-version");

  await button(page, "Update").click();
  await expect(page.locator("body")).toHaveAttribute("data-version", "next");
  host.close();
});
