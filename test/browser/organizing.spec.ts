import { formingPool, newsOf, payForItem } from "../support/pools";
import { expectAccessible, tabTo } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { button, field, heading, shown } from "./support/steps";

/** A row is a button whose name is all of its text. */
const row = (page, name) => page.getByRole("button", { name });

const dialog = (page) => page.getByRole("dialog");

test("the organizer sees who has not paid, reminds them once, and removes a member with a refund", async ({
  server,
  open,
}) => {
  const { pool, organizer, members } = await formingPool(server, { paid: 2, joined: 4 });
  const [, ana, ben, cem] = members;
  await server.payments.setOutcome("failed", cem.email);
  await payForItem(cem, pool);
  const page = await open(organizer, `pools/${pool.id}/members`);
  await expect(heading(page, "3 more members needed")).toBeVisible();
  await expect(shown(page, "30 days left")).toBeVisible();
  await expect(row(page, "Ben")).toContainText("Joined, not paid");
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Failed (1)" }).click();
  await expect(row(page, "Ben")).toHaveCount(0);
  await expect(row(page, "Cem")).toContainText("Payment failed");

  await button(page, "Remind 2 people").click();
  await expect(shown(page, "You can send the next reminder from")).toBeVisible();
  await expect(button(page, "Reminder sent")).toBeDisabled();
  expect(await newsOf(ben, "payment_reminder")).toHaveLength(1);

  await field(page, "Search by name").pressSequentially("ana");
  await expect(heading(page, "Nobody found")).toBeVisible();
  await expect(field(page, "Search by name")).toBeFocused();
  await button(page, "Show all members").click();

  for (const target of [row(page, "Ana"), button(page, "Remove from pool")]) {
    await tabTo(page, target);
    await page.keyboard.press("Enter");
  }
  await expect(dialog(page)).toContainText("Ana gets €520.00 back");
  await payForItem(ana, pool);
  await expect(dialog(page)).toContainText("Ana gets €1,040.00 back");
  await expectAccessible(page);
  await button(page, "Remove").click();
  await expect(heading(page, "4 more members needed")).toBeVisible();
  await expect(row(page, "Ana")).toHaveCount(0);
  await expect(page.locator(":focus")).toContainText("4 more members needed");
  expect(await organizer.getPool({ id: pool.id })).toMatchObject({ fundBalance: 52_000 });
});

test("the organizer edits a pool and cancels it, and the refunds named follow a member who leaves", async ({
  server,
  open,
}) => {
  const { pool, organizer, members } = await formingPool(server, { paid: 1, joined: 3 });
  const [, ana, ben] = members;
  const page = await open(organizer, `pools/${pool.id}/settings`);
  await expect(shown(page, "The pool can start once its minimum")).toBeVisible();
  await expectAccessible(page);

  await row(page, "Name and description").click();
  await dialog(page).getByRole("textbox").first().fill("Town band");
  await button(page, "Save").click();
  await page.getByRole("switch").click();
  await row(page, "Cover terms").click();
  await page.getByRole("textbox").first().fill("Instruments, on tour too.");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(row(page, "Town band")).toBeVisible();
  expect(await ana.getPool({ id: pool.id })).toMatchObject({
    name: "Town band",
    terms: { covered: "Instruments, on tour too." },
    can: { invite: true },
  });

  await payForItem(ana, pool);
  await row(page, "Hand over").click();
  await row(page, "Ana").click();
  await payForItem(ben, pool);
  await expect(dialog(page)).toContainText("its fund of €1,560.00");
  await button(page, "Cancel").click();
  await expect(shown(page, "The terms are fixed")).toBeVisible();
  await row(page, "Cancel the pool").click();
  await expect(dialog(page)).toContainText("€1,560.00 goes back to the 3 members who have paid");

  const anasPage = await open(ana, `pools/${pool.id}/settings`);
  await row(anasPage, "Leave the pool").click();
  await expect(dialog(anasPage)).toContainText("You get €520.00 back");
  await payForItem(ana, pool);
  await expect(dialog(anasPage)).toContainText("You get €1,040.00 back");
  await button(anasPage, "Leave").click();
  await expect(shown(anasPage, "No pools yet")).toBeVisible();

  await expect(dialog(page)).toContainText("€1,040.00 goes back to the 2 members who have paid");
  await button(page, "Cancel and refund").click();
  await expect(page).toHaveURL(`pools/${pool.id}`);
  expect(await ben.getPool({ id: pool.id })).toMatchObject({ status: "cancelled", fundBalance: 0 });
});

test("the organizer starts a pool short of its target, and ends it early", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server, { paid: 5, joined: 6, targetMembers: 8 });
  const page = await open(organizer, `pools/${pool.id}`);
  await heading(page, "Cover terms").scrollIntoViewIfNeeded();
  await row(page, "Pool settings").click();

  await row(page, "Start now").click();
  await expect(dialog(page)).toContainText("with €2,600.00 in the fund");
  await expect(dialog(page)).toContainText("1 member has not paid yet");
  await button(page, "Start the pool").click();
  await expect(page).toHaveURL(`pools/${pool.id}`);
  await expect(heading(page, /^Trumpet is covered/)).toBeInViewport();

  await page.goto(`pools/${pool.id}/settings`);
  await expect(shown(page, "You can renew from")).toBeVisible();
  await row(page, "End early").click();
  await expect(dialog(page)).toContainText("goes back to the members: €2,600.00");
  await button(page, "End the pool").click();
  await expect(shown(page, "This pool is already ending early.")).toBeVisible();
  expect(await organizer.getPool({ id: pool.id })).toMatchObject({
    status: "active",
    endedEarly: true,
  });
});
