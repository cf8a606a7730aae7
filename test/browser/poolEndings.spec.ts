import { decideByJury, fileClaim } from "../support/claims";
import { activePool, formingPool, moveClockTo, payForItem } from "../support/pools";
import { startTestServer } from "../support/testServer";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { figure } from "./support/poolSteps";
import { button, field, heading, shown } from "./support/steps";

// These journeys move the clock by months, so they keep off the server that others share.
let server;
test.beforeAll(async () => {
  server = await startTestServer({ worker: true });
});
test.afterAll(() => server.stop());

test("check 4: at 2 of 5 members after 30 days, the pool is cancelled and both are refunded", async ({
  open,
}) => {
  const { pool, organizer } = await formingPool(server, { paid: 2 });
  const page = await open(organizer, `pools/${pool.id}`, { server });
  await expect(shown(page, "2 of 5 members paid")).toBeVisible();

  await server.advanceClock(30 * 24);
  await expect(shown(page, "Cancelled", { exact: true })).toBeVisible();
  await expect(heading(page, "Your €520.00 is refunded in full")).toBeVisible();
  await page.getByRole("tab", { name: "Members" }).click();
  await expect(shown(page, "Refunded", { exact: true })).toHaveCount(2);
});

test("check 10: of 1,000 in premiums with 300 paid out, a member who paid 100 gets 70", async ({
  open,
}) => {
  const { pool, members } = await formingPool(server, { joined: 5 });
  // At this pool's rate these cost 400, 200, 200, 100 and 100.
  for (const [place, declaredValue] of [38_461, 19_230, 19_230, 9615, 9615].entries()) {
    await payForItem(members[place], pool, { declaredValue });
  }
  await decideByJury(await fileClaim(members[0], pool, { amountRequested: 33_334 }), members);
  await server.advanceClock(381 * 24);
  const member = members[4];
  await member.joinPool({ code: (await formingPool(server, { name: "Choir" })).invite.code });

  const page = await open(member, "pools", { server });
  await expect(shown(page, "Choir")).toBeVisible();
  await expect(shown(page, "Brass band")).toBeHidden();
  await button(page, "Finished pools (1)").click();
  const row = page.getByRole("button", { name: /Brass band/ });
  await expect(row).toContainText(/Closed.*Fund.*€0\.00.*5 of 5.*Your refund.*€70\.00/);
  await row.click();
  await button(page, "View the summary").click();

  await expect(figure(page, "Total premiums")).toContainText("€1,000.00");
  await expect(figure(page, "Payouts")).toContainText("€300.00");
  await expect(figure(page, "Surplus")).toContainText("€700.00");
  await expect(figure(page, "You paid")).toContainText("€100.00");
  await expect(figure(page, "Your refund")).toContainText("€70.00");
  await expectAccessible(page);
});

test("a member reviews the items carried into a renewal, and pays on one screen", async ({
  open,
}) => {
  const { pool, organizer, members } = await activePool(server);
  moveClockTo(server, pool.endAt, -10 * 24);
  await organizer.renewPool({ id: pool.id });
  const page = await open(members[1], `pools/${pool.id}`, { server });
  await button(page, "Open the next period").click();
  await button(page, "Review and renew").click();

  await page.getByRole("button", { name: /Trumpet/ }).click();
  await field(page, "Declared value").fill("400");
  await button(page, "Confirm & pay").click();
  await expect(page).toHaveURL(/\/renew$/);
  await expect(button(page, "Pay €416.00")).toBeEnabled();
  await expectAccessible(page);
  await button(page, "Pay €416.00").click();
  await expect(heading(page, "You are paid up")).toBeVisible();
});
