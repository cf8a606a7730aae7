import { readFile } from "node:fs/promises";
import { extractText } from "unpdf";
import { centsIn, csvRows, eventfulPool } from "../support/books";
import { formingPool } from "../support/pools";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { button, heading, shown } from "./support/steps";

// Lists draw only the rows in view.
const TALL_PHONE = { viewport: { width: 390, height: 2400 } };

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return readFile(await file.path());
}

test("the books on screen agree with their downloads, and a failed payout is sent again", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await eventfulPool(server);
  const page = await open(organizer, `pools/${pool.id}`, TALL_PHONE);
  await expect(shown(page, /^In fewer than 1 of 100 years/)).toBeVisible();
  await button(page, "What this assumes").click();
  await expect(shown(page, "One event that hits many members")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Books" }).click();
  const rows = csvRows(await download(page, "Ledger (CSV)")).reverse();
  const amounts = shown(page, /^([+−]|Balance )€/);
  await expect(amounts).toHaveCount(22);
  expect(centsIn((await amounts.allTextContents()).join(" "))).toEqual(
    rows.flatMap((row) => [row.Amount, row.Balance]).map((cell) => Math.round(cell * 100)),
  );
  await expect(page.getByRole("img", { name: "Chart of the fund" })).toBeVisible();
  await expectAccessible(page);

  const error = { code: "too_many_attempts", message: "Please wait a moment." };
  await page.route("**/statement.pdf", (route) => route.fulfill({ status: 429, json: { error } }), {
    times: 1,
  });
  await button(page, "Statement (PDF)").click();
  await expect(shown(page, error.message)).toBeVisible();

  const statement = await download(page, "Statement (PDF)");
  const { text } = await extractText(new Uint8Array(statement), { mergePages: true });
  expect(text).toContain(pool.name);

  await server.payments.setOutcome("active", organizer.email);
  await page.goto("money");
  await expect(heading(page, /did not reach you$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Send again").click();
  await expect(shown(page, /did not reach you|Transfer failed|On its way/)).toHaveCount(0);
  expect((await organizer.listTransfers()).items).toMatchObject([{ status: "paid" }]);
});

test("a joiner reads the outlook even if its chart cannot be fetched", async ({ server, open }) => {
  const { invite } = await formingPool(server, { size: 8 });
  const page = await open(await server.signUp("Kim"));
  await expect(button(page, "Create pool")).toBeVisible();
  await page.route("**/Plot-*.js", (route) => route.abort());
  await page.goto(`join/${invite.code}`);

  await expect(shown(page, "This part could not be loaded")).toBeVisible();
  await expect(shown(page, /^In about 86 of 100 years/)).toBeVisible();
});
