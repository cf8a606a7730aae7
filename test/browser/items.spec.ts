import { once } from "node:events";
import express from "express";
import { LOOPBACK } from "../../dev/ports";
import { APPROVAL_PATH, paymentControls } from "../../dev/standIns/paymentsControls";
import { activePool, addItem, formingPool } from "../support/pools";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { figure, fillItem } from "./support/poolSteps";
import { button, field, heading, shown } from "./support/steps";

test("check 5: in an active pool, a value above the cap is blocked with a message", async ({
  server,
  open,
}) => {
  const { pool, members } = await activePool(server);
  const page = await open(members[1], `pools/${pool.id}/items`);
  await page.getByRole("button", { name: "Trumpet" }).click();
  await expect(shown(page, "Items can be changed only while the pool is forming.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await expect(shown(page, "Worth €500.00")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Add item").click();
  await fillItem(page, "Tuba", "1,000.01");
  await button(page, "Confirm & pay").click();
  await expect(shown(page, "This pool covers up to €1,000.00 per item.")).toBeVisible();
  await expectAccessible(page);
  expect((await members[1].listItems({ id: pool.id })).items).toHaveLength(1);

  await field(page, "Declared value").fill("1,000");
  await button(page, "Confirm & pay").dblclick();
  await expect(button(page, "Pay €1,040.00")).toBeVisible();
  expect((await members[1].listItems({ id: pool.id })).items).toHaveLength(2);
});

test("a value is read as people write it, and never guessed", async ({ server, open }) => {
  const { pool, organizer } = await formingPool(server, { coverCap: 200_000 });
  const page = await open(organizer, `pools/${pool.id}/items/new`);
  await button(page, "Confirm & pay").click();

  for (const [typed, answer] of [
    ["24,90", "for a value of €24.90"],
    ["1.249,50", "for a value of €1,249.50"],
    [" € 24.90 ", "Read as €24.90"],
    ["1 249,50", "Read as €1,249.50"],
    ["1,000", "Read as €1,000.00"],
    ["1e3", "Enter an amount such as 24.90."],
    ["12.345", "more decimals than the currency allows"],
    ["-5", "Enter an amount above zero."],
    ["abc", "Enter an amount such as 24.90."],
  ]) {
    await field(page, "Declared value").fill(typed);
    await expect(shown(page, answer)).toBeVisible();
  }
});

test("in German and in yen, 1.999 costs 312 with no decimals anywhere", async ({
  server,
  open,
}) => {
  const kim = await server.signUp("Kim", { language: "de" });
  const page = await open(kim, "pools/new", { locale: "de-DE" });
  await page.getByRole("button", { name: /Währung.*EUR/ }).click();
  await field(page, "Suchen").fill("yen");
  await page.getByRole("radio", { name: /JPY/ }).click();
  await expect(figure(page, "Beitrag bei einem Wert von 500 ¥")).toContainText("78 ¥");

  await field(page, "Höchstwert je Gegenstand").fill("1.999");
  await expect(figure(page, "Beitrag bei einem Wert von 1.999 ¥")).toContainText("312 ¥");
  await expect(shown(page, /,\d+\s¥/)).toHaveCount(0);
});

test("a payment waits for the bank, fails, and counts once when retried", async ({
  server,
  open,
}) => {
  const bankSite = express().use(paymentControls(server.payments)).listen(0, LOOPBACK);
  await once(bankSite, "listening");
  server.payments.setApprovalPage(`http://${LOOPBACK}:${bankSite.address().port}${APPROVAL_PATH}`);
  const { pool, organizer } = await formingPool(server);
  await addItem(organizer, pool);
  await server.payments.setOutcome("pending", organizer.email);
  const page = await open(organizer, `pools/${pool.id}`);
  await button(page, "Review and pay").click();
  await button(page, "Pay €520.00").click();
  await expect(heading(page, "Your payment of €520.00 is pending")).toBeVisible();

  const opening = page.context().waitForEvent("page");
  await button(page, "Approve with the provider").click();
  const bank = await opening;
  await button(bank, "Decline").click();
  await expect(heading(bank, "Your payment of €520.00 failed")).toBeVisible();
  await expectAccessible(bank);
  await bank.close();
  bankSite.close();
  server.payments.setApprovalPage(undefined);

  await button(page, "Back").click();
  await expect(shown(page, "0 of 5 members paid")).toBeVisible();
  await button(page, "Retry payment").click();
  await server.payments.setOutcome("active", organizer.email);
  await button(page, "Try paying €520.00 again").dblclick();
  await expect(heading(page, "You are paid up")).toBeVisible();
  expect(await organizer.getPool({ id: pool.id })).toMatchObject({
    paidMembers: 1,
    fundBalance: 52_000,
  });
});

test("a pending payment leads back to the pool once it is confirmed", async ({ server, open }) => {
  const { pool, organizer } = await formingPool(server, { paid: 1 });
  await addItem(organizer, pool, { name: "Horn" });
  await server.payments.setOutcome("pending", organizer.email);
  const page = await open(organizer);
  await page.getByRole("button", { name: "Pay your premium of €520.00" }).click();
  await button(page, "Pay €520.00").click();
  await expect(heading(page, "Your payment of €520.00 is pending")).toBeVisible();

  await server.payments.setOutcome("active", organizer.email);
  await expect(figure(page, "Fund")).toContainText("€1,040.00");
});

test("editing a paid item moves the difference, and deleting it refunds the rest", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server, { paid: 1 });
  const fund = async () => (await organizer.getPool({ id: pool.id })).fundBalance;
  const page = await open(organizer, `pools/${pool.id}/items`);
  const openItem = (worth) => page.getByRole("button", { name: `Worth ${worth}` }).click();

  await openItem("€500.00");
  await field(page, "Declared value").fill("600");
  await button(page, "Confirm & pay €104.00 more").click();
  await openItem("€600.00");
  expect(await fund()).toBe(62_400);

  await field(page, "Declared value").fill("100");
  await button(page, "Save and get €520.00 back").click();
  await openItem("€100.00");
  await field(page, "Item name").fill("Never saved");
  await expectAccessible(page);
  await button(page, "Delete item").click();
  await expect(shown(page, "you get its premium of €104.00 back")).toBeVisible();
  const [item] = (await organizer.listItems({ id: pool.id })).items;
  await organizer.updateItem({ id: item.id, declaredValue: 5000 });
  await expect(shown(page, "you get its premium of €52.00 back")).toBeVisible();
  await button(page, "Delete").click();
  await expect(heading(page, "No items yet")).toBeVisible();
  expect(await fund()).toBe(0);
});
