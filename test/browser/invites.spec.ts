import { readFile } from "node:fs/promises";
import { formatInviteCode } from "@rainpot/rules";
import jsQR from "jsqr";
import sharp from "sharp";
import { formingPool } from "../support/pools";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { button, field, heading, mailedLink, shown } from "./support/steps";

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function scan(picture) {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("one tap gives an invite to copy, share and scan, until it is revoked", async ({
  server,
  open,
}) => {
  const {
    pool,
    organizer,
    invite: earlier,
  } = await formingPool(server, { name: `Sam's <b> & "Co" #1` });
  await organizer.revokeInvite({ id: pool.id, inviteId: earlier.id });
  const page = await open(organizer, `pools/${pool.id}/members`, CLIPBOARD);

  await button(page, "Invite").click();
  await button(page, "Copy code").click();
  await expect(shown(page, "Code copied")).toBeVisible();
  const [invite] = (await organizer.listInvites({ id: pool.id })).items;
  expect(await clipboard(page)).toBe(formatInviteCode(invite.code));
  await expectAccessible(page);

  await button(page, "Share link").click();
  await expect(shown(page, "Invite copied")).toBeVisible();
  expect(await clipboard(page)).toContain(invite.url);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Save picture").click(),
  ]);
  expect(await scan(await readFile(await download.path()))).toBe(invite.url);

  await (await server.signUp()).joinPool({ code: invite.code });
  await page.reload();
  await expect(shown(page, "Used 1 of 10")).toBeVisible();

  await button(page, "Revoke").click();
  await button(page, "Revoke invite").click();
  await expect(heading(page, "No open invite")).toBeVisible();
  await expect((await server.signUp()).joinPool({ code: invite.code })).rejects.toMatchObject({
    code: "invite_revoked",
  });

  await button(page, "New code").click();
  await field(page, "How many people may use it").fill("1");
  await page.keyboard.press("Enter");
  await expect(shown(page, "1 more person can join")).toBeVisible();
  expect((await organizer.listInvites({ id: pool.id })).items).toHaveLength(3);
});

test("pasted addresses wait while the organizer confirms their own, and are then mailed", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server);
  const page = await open(organizer, `pools/${pool.id}/roster`);
  await field(page, "E-mail addresses").fill(
    `"Lee, Kim" <Kim@Paste.example>; Sam <sam@paste.example>; Jo Doe; ${organizer.email}`,
  );
  await expectAccessible(page);
  await button(page, "Check the list").click();
  await expect(shown(page, "Row 3: Jo Doe")).toBeVisible();
  await expect(button(page, "Already members (1)")).toBeVisible();
  await expect(button(page, "Send 2 invites")).toBeDisabled();
  await expectAccessible(page);

  await button(page, "Confirm my address").click();
  await organizer.requestEmailVerification();
  const link = new URL(await mailedLink(server, organizer.email, "verify-email"));
  await page.getByRole("textbox").fill(link.searchParams.get("code"));
  await page.keyboard.press("Enter");
  await button(page, "Continue").click();
  await button(page, "Send 2 invites").click();

  const samsLink = await mailedLink(server, "sam@paste.example", "join");
  await page.getByRole("radio", { name: "Invited (2)" }).click();
  await button(page, "Revoke the invite to sam@paste.example").click();
  await button(page, "Revoke invite").click();
  await expect(page.getByRole("radio", { name: "Invited (1)" })).toBeVisible();
  await expect(shown(page, "kim@paste.example")).toBeVisible();
  await expect((await server.signUp()).joinPool({ code: samsLink })).rejects.toMatchObject({
    code: "invite_revoked",
  });
});
