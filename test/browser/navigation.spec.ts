import { activePool, formingPool } from "../support/pools";
import { expectAccessible, expectFocusOrder } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { expectLegible, setTextScale } from "./support/legibility";
import { button, chooseFromMenu, field, heading, shown } from "./support/steps";

const WIDE = { viewport: { width: 1280, height: 800 } };

test("a screen opened by a link leads back to its pool, and then home", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server);
  const page = await open(organizer, `pools/${pool.id}/claims`);

  await button(page, "Back").click();
  await expect(page).toHaveURL(`pools/${pool.id}`);
  await expect(page).toHaveTitle("Brass band · Rainpot");
  await page.getByRole("tab", { name: "Discussion" }).click();
  await expect(page).toHaveURL(`pools/${pool.id}/discussion`);
  await button(page, "Back").focus();
  await expectFocusOrder(page, "Tab", ["Your message"]);
  await button(page, "Back").click();
  await expect(page).toHaveURL("pools");
});

test("a wide window keeps the menu beside a pool, and it asks before typing is lost", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server);
  const page = await open(organizer, `pools/${pool.id}`, WIDE);
  const menu = page.getByRole("navigation");

  await button(menu, "Profile").click();
  await field(page, "Your name").fill("Olga K.");
  await button(menu, "How it works").click();
  await button(page, "Discard").click();
  await expect(heading(page, "How it works")).toBeVisible();

  await page.goBack();
  await expect(shown(page, "Brass band").first()).toBeVisible();
});

test("the menu works by keyboard, and the browser's back button leads home from a section", async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp("Kim"));
  await button(page, "Open menu").focus();
  await expectFocusOrder(page, "Enter", ["My Pools"]);
  await expectFocusOrder(page, "Escape", ["Open menu"]);
  await expectFocusOrder(page, "Enter", ["My Pools"]);
  await button(page, "How it works").focus();
  await expectFocusOrder(page, "Tab", ["Close menu"]);
  await button(page, "Activity").press("Enter");
  await expect(page).toHaveURL("activity");
  await chooseFromMenu(page, "Profile");
  await expect(page).toHaveURL("profile");

  await page.goBack();
  await expect(heading(page, "My Pools")).toBeVisible();
  await expect(page.getByRole("navigation")).toBeHidden();
});

test("at 200% on a small phone, a long name, German tabs and large amounts stay whole", async ({
  server,
  open,
}) => {
  const name = "Instrumentenkasse des Blasorchesters Oberammergau-Mitte 1884";
  const dear = { currency: "KWD", coverCap: 5_000_000, declaredValue: 5_000_000 };
  const { pool, organizer } = await activePool(server, { name, ...dear });
  const page = await open(organizer, `pools/${pool.id}`, {
    viewport: { width: 320, height: 568 },
    locale: "de-DE",
  });
  await expect(heading(page, name)).toBeVisible();
  await expect(shown(page, "26.000,000").first()).toBeVisible();
  await expectLegible(page);

  await setTextScale(page, 2);
  await expect(shown(page, "Schaden melden")).toHaveCSS("font-size", "30px");
});

test("an address that leads nowhere offers the way home", async ({ server, open }) => {
  const page = await open(await server.signUp("Kim"), "no/such/screen");
  await button(page, "Go to My Pools").waitFor();
  await expectAccessible(page);
  await button(page, "Go to My Pools").click();
  await expect(page).toHaveURL("pools");
});
