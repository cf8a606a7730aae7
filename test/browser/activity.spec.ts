import { fileClaim } from "../support/claims";
import { activePool } from "../support/pools";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { mailedLink, shown } from "./support/steps";

test("a juror hears of a claim in the open app and by mail", async ({ server, open }) => {
  const { pool, members } = await activePool(server);
  const [, ana, ben] = members;
  const page = await open(ben, "activity");
  await expect(shown(page, "The pool has started")).toBeVisible();

  const claim = await fileClaim(ana, pool);
  const news = page.getByRole("button", { name: "You are on the jury for a claim on Trumpet" });
  await expect(news).toBeVisible();
  await expect.poll(() => ben.getAttention()).toMatchObject({ unreadCount: 0, votesWaiting: 1 });
  await expectAccessible(page);
  await expect(news).toContainText("New");
  expect(await mailedLink(server, ben.email, "claims/")).toContain(claim.id);

  await shown(page, "The pool has started").click();
  await expect(page).toHaveURL(`pools/${pool.id}`);
});
