import { addMonths } from "date-fns";
import { activePool, formingPool, payForItem } from "../support/pools";
import { expectAccessible, tabTo } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { figure, fillItem } from "./support/poolSteps";
import { button, field, heading, shown } from "./support/steps";

const dayOf = (instant) =>
  new Date(instant).toLocaleDateString("en-GB", { dateStyle: "long", timeZone: "UTC" });

async function choose(page, label, option) {
  await page.getByRole("button", { name: label }).click();
  await page.getByRole("radio", { name: option }).click();
}

test("check 1: a new account sees “No pools yet” and both actions", async ({ server, open }) => {
  const page = await open(await server.signUp("Kim"));
  await expect(heading(page, "No pools yet")).toBeVisible();
  await expect(button(page, "Create pool")).toBeVisible();
  await expect(button(page, "Enter invite code")).toBeVisible();
});

test("check 2: electronics, a cap of 1,000 and 12 months need 34 members at 156.00", async ({
  server,
  open,
}) => {
  const kim = await server.signUp("Kim");
  const page = await open(kim);
  await button(page, "Create pool").click();
  await field(page, "Pool name").fill("Chess club");
  await choose(page, "Category", "Bicycles");
  await expect(figure(page, "Minimum members")).toContainText("45");

  await choose(page, "Category", "Electronics");
  await field(page, "Cover cap per item").fill("1,000");
  await page.getByRole("radio", { name: "12 months" }).click();
  await expect(figure(page, "Minimum members")).toContainText("34");
  await expect(figure(page, "Premium for an item worth £1,000.00")).toContainText("£156.00");
  await expect(figure(page, "Premium rate")).toContainText("15.6%");
  await expect(shown(page, /^In about 78 of 100 years/)).toBeVisible();

  await field(page, "Target number of members (optional)").fill("60");
  await expect(shown(page, /^In about 90 of 100 years/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Create pool").dblclick();

  await expect(heading(page, "Your pool is ready for its members")).toBeVisible();
  await expect(shown(page, "Forming", { exact: true })).toBeVisible();
  await expect(shown(page, "0 of 60 members paid · minimum 34")).toBeVisible();
  const surplus = await figure(page, "Surplus at this size").getByText("£").textContent();
  await expect(figure(page, "Projected surplus with 60 members")).toContainText(surplus);
  expect((await kim.listPools()).items).toMatchObject([
    { coverCap: 100_000, currency: "GBP", timeZone: "Europe/Berlin" },
  ]);
});

test("check 3: when two more of five members pay, the pool is active for 12 months", async ({
  server,
  open,
}) => {
  const { pool, organizer, members } = await formingPool(server, { paid: 3, joined: 5 });
  const page = await open(members[4], `pools/${pool.id}`);
  await expect(shown(page, "3 of 5 members paid")).toBeVisible();

  await payForItem(members[3], pool);
  await button(page, "Add item").click();
  await fillItem(page, "Tuba", "500");
  await button(page, "Confirm & pay").click();
  await button(page, "Pay €520.00").click();

  await expect(shown(page, "Active", { exact: true })).toBeVisible();
  const { startAt } = await organizer.getPool({ id: pool.id });
  const lastDay = dayOf(addMonths(startAt, 12));
  await expect(figure(page, "Start of cover")).toContainText(dayOf(startAt));
  await expect(figure(page, "End of cover")).toContainText(lastDay);
  await expect(heading(page, `Tuba is covered until ${lastDay}`)).toBeVisible();
});

test("check 12: a non-member who enters a pool's id is denied and sees none of it", async ({
  server,
  open,
}) => {
  const { pool } = await formingPool(server, { paid: 1 });
  const page = await open(await server.signUp("Nosy"), `pools/${pool.id}`);
  await expect(heading(page, "Access denied")).toBeVisible();
  await expect(page.locator("html")).not.toContainText(/Brass band|Olga|520\.00|members paid/);
});

test("the member count and the fund change without a reload", async ({ server, open }) => {
  const { pool, organizer, members } = await formingPool(server, { paid: 1, joined: 3 });
  const page = await open(organizer);
  const row = page.getByRole("button", { name: /Brass band/ });
  await expect(row).toContainText(/Forming.*€520\.00.*1 of 5 members paid/);

  await payForItem(members[1], pool);
  await expect(row).toContainText(/€1,040\.00.*2 of 5 members paid/);
  await expectAccessible(page);

  await row.click();
  await expect(shown(page, "Cover starts when 3 more members have paid.")).toBeVisible();
  await payForItem(members[2], pool);
  await expect(shown(page, "3 of 5 members paid")).toBeVisible();
  await expect(figure(page, "Fund")).toContainText("€1,560.00");
  await expectAccessible(page);
});

test("a change made while the socket is still connecting shows too", async ({ server, open }) => {
  const { pool, organizer, members } = await formingPool(server, { paid: 1, joined: 2 });
  const page = await open(organizer, "about:blank");
  let finishHandshake;
  const handshake = new Promise((resolve) => (finishHandshake = resolve));
  await page.routeWebSocket(/\/ws\?/, () => handshake);
  await page.goto(`pools/${pool.id}`);
  await expect(shown(page, "1 of 5 members paid")).toBeVisible();

  await payForItem(members[1], pool);
  finishHandshake();
  await expect(shown(page, "2 of 5 members paid")).toBeVisible();
});

test("an invite link opened while signed out leads through sign-up to being paid up", async ({
  server,
  open,
}) => {
  const { pool, invite } = await formingPool(server, { name: "<b>Band</b> $t(x) {{name}}" });
  const page = await open(null, invite.url);
  await button(page, "Sign up to join").click();
  await field(page, "Your name").fill("Kim");
  await field(page, "E-mail").fill(`kim-${pool.id}@example.org`);
  await field(page, "Password").fill("a rainy day in june");
  await page.keyboard.press("Enter");

  await expect(figure(page, "Organizer")).toContainText("Olga");
  await expect(heading(page, `You are invited to ${pool.name}`)).toBeVisible();
  await expect(shown(page, "€1,040.00 for an item worth €1,000.00")).toBeVisible();
  await expect(shown(page, "not an insurance policy")).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, "Join pool")).toBeInViewport();
  await button(page, "Join pool").dblclick();

  await fillItem(page, "Flute", "250");
  await field(page, "Declared value").press("Enter");
  await expect(shown(page, pool.terms.excluded)).toBeVisible();
  await expectAccessible(page);
  await tabTo(page, button(page, "Pay €260.00"));
  await page.keyboard.press("Enter");
  await expect(heading(page, "You are paid up")).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/pools/${pool.id}$`));
});

test("an invite is taken as typed or pasted, and each refusal has its message", async ({
  server,
  open,
}) => {
  const { pool, organizer, invite } = await formingPool(server);
  const [usedUp, revoked, expired] = await Promise.all(
    [1, 2, 3].map(() => organizer.createInvite({ id: pool.id, uses: 1 })),
  );
  await (await server.signUp("Ana")).joinPool({ code: usedUp.code });
  await organizer.revokeInvite({ id: pool.id, inviteId: revoked.id });
  await server.db.run("UPDATE invites SET expires_at = $2 WHERE id = $1", [
    expired.id,
    server.clock.now(),
  ]);
  const started = (await activePool(server)).invite;
  const kim = await server.signUp("Kim");
  const page = await open(kim, expired.url);

  async function enter(code) {
    await field(page, "Invite code").fill(code);
    await button(page, "Show pool").click();
  }

  await expect(shown(page, "This invite has expired")).toBeVisible();
  await button(page, "Enter another code").click();
  for (const [typed, message] of [
    ["hello", "There is no invite with this code"],
    [usedUp.code.toLowerCase(), "has been used up"],
    [` ${revoked.code.slice(0, 4)} - ${revoked.code.slice(4)} `, "was revoked"],
    [started.url, "has already started"],
  ]) {
    await enter(typed);
    await expect(shown(page, message)).toBeVisible();
  }
  await expectAccessible(page);

  await kim.joinPool({ code: invite.code });
  await enter(`Join us! ${invite.url}`);
  await expect(heading(page, "Add an item to get cover")).toBeVisible();
});
