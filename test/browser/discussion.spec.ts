import { createPost } from "../../backend/src/features/posts/service";
import { inTransaction } from "../../backend/src/shared/transaction";
import { composeWithStandIns } from "../../dev/standInServer";
import { formingPool } from "../support/pools";
import { startTestServer } from "../support/testServer";
import { expectAccessible, tabTo } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/steps";

const draft = (page) => field(page, "Your message");

async function post(page, text) {
  await draft(page).fill(text);
  await tabTo(page, button(page, "Post"));
  await page.keyboard.press("Enter");
  await expect(draft(page)).toHaveValue("");
}

async function scrollTo(page, text, step) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(shown(page, text)).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

/** Goes down far enough for rows to be recycled, and up again. */
async function tabThroughNotes(page, from, to) {
  const deleteButtonOf = (note) =>
    page.locator("[data-row]", { hasText: `Note ${note}.` }).getByRole("button");
  async function step(key, note) {
    await deleteButtonOf(note).waitFor();
    await page.keyboard.press(key);
    await expect(deleteButtonOf(note)).toBeFocused();
  }
  await deleteButtonOf(from).focus();
  for (let note = from - 1; note >= to; note--) await step("Tab", note);
  for (let note = to + 1; note <= from; note++) await step("Shift+Tab", note);
}

test("check 11: offline, Post is disabled and the banner shows", async ({ server, open }) => {
  const { pool, organizer } = await formingPool(server);
  await organizer.createPost({ id: pool.id, body: "Rehearsal moves to Tuesday." });
  const page = await open(organizer, `pools/${pool.id}/discussion`);
  await expect(shown(page, "Rehearsal moves to Tuesday.")).toBeVisible();
  await draft(page).fill("Written in a tunnel");

  await page.context().setOffline(true);
  await expect(shown(page, /offline/i)).toBeVisible();
  await expect(button(page, "Post")).toBeDisabled();
  await button(page, "Post").tap({ force: true });
  await expect(shown(page, "Rehearsal moves to Tuesday.")).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, "Post")).toBeEnabled();
  await expect(draft(page)).toHaveValue("Written in a tunnel");
  expect((await organizer.listPosts({ id: pool.id })).items).toHaveLength(1);
});

test("a draft survives a lost reply, and sending it again posts it once", async ({
  server,
  open,
}) => {
  const { pool, organizer } = await formingPool(server);
  const page = await open(organizer, `pools/${pool.id}/discussion`);
  await expect(shown(page, "No posts yet")).toBeVisible();
  await page.route("**/posts", async (route) => {
    if (route.request().method() === "GET") return route.fallback();
    await route.fetch();
    await route.abort();
  });

  await draft(page).fill("Who has the spare key?");
  await Promise.all([page.waitForEvent("requestfailed"), button(page, "Post").click()]);
  await page.unroute("**/posts");
  await expect(button(page, "Post")).toBeEnabled();
  await expect(draft(page)).toHaveValue("Who has the spare key?");

  await button(page, "Post").click();
  await expect(draft(page)).toHaveValue("");
  await expect(shown(page, "Who has the spare key?")).toHaveCount(1);
  expect((await organizer.listPosts({ id: pool.id })).items).toHaveLength(1);
});

test("two browsers see each other's posts live, and catch up after a restart", async ({ open }) => {
  const server = await startTestServer();
  const restarted = await composeWithStandIns({
    ...server.environment,
    PORT: new URL(server.url).port,
  });
  try {
    const { pool, members } = await formingPool(server, { joined: 2 });
    await inTransaction(server.context, async (tx) => {
      for (let n = 1; n <= 70; n++) await createPost(tx, pool.id, pool.organizerId, `Note ${n}.`);
    });
    const [olga, ana] = await Promise.all(
      members.map((person) => open(person, `pools/${pool.id}/discussion`, { server })),
    );

    await post(olga, "Welcome, everyone!");
    await expect(shown(ana, "Welcome, everyone!")).toBeVisible();
    await expect(button(ana, "Delete the post by Olga")).toHaveCount(0);
    await post(ana, "<b>hi</b>");
    await expect(shown(olga, "<b>hi</b>")).toBeVisible();
    await expectAccessible(olga);

    await button(olga, "Delete the post by Ana").click();
    await button(olga, "Delete").click();
    await expect(shown(ana, "<b>hi</b>")).toHaveCount(0);
    await expect(olga.locator(":focus")).toContainText("Note 70.");
    await tabThroughNotes(olga, 70, 56);

    await scrollTo(ana, "Note 1.", 600);
    // She leaves while the list is still moving.
    await ana.getByRole("tab", { name: "Overview" }).evaluate((tab) => {
      document.addEventListener("scroll", () => tab.click(), { capture: true, once: true });
    });
    await ana.mouse.wheel(0, -1);
    await shown(ana, "My items", { exact: true }).click();
    await button(ana, "Back").click();
    await ana.getByRole("tab", { name: "Discussion" }).click();
    await expect(shown(ana, "Note 1.")).toBeInViewport();

    const reads = [];
    ana.on("response", (reply) => reply.url().includes("/posts") && reads.push(reply.url()));
    await server.stopServing();
    await inTransaction(restarted.context, (tx) =>
      createPost(tx, pool.id, pool.organizerId, "Sent while you were cut off"),
    );
    await restarted.listen();

    await expect(shown(olga, "Sent while you were cut off")).toBeVisible();
    // Ana keeps her place on the fourth page, and reads the others only on her way back up.
    await expect.poll(() => reads).not.toEqual([]);
    await expect(shown(ana, "Note 1.")).toBeInViewport();
    expect(reads[0]).toContain("cursor=");
    await scrollTo(ana, "Sent while you were cut off", -600);
    await post(ana, "Back again");
    await expect(shown(olga, "Back again")).toBeVisible();
  } finally {
    await restarted.stop();
    await server.stop();
  }
});
