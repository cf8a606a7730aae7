import { moveClockTo, payForItem, poolDetails } from "../support/pools";
import { startTestServer } from "../support/testServer";
import { expect, test as base } from "./support/fixtures";
import { button, field, heading, mailedLink, shown } from "./support/steps";

// The story takes a year, so it has a server, and a clock, of its own.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  club: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
});

const PLAYERS = Array.from({ length: 59 }, (_, place) => ({
  name: place === 57 ? "Renée Müller" : `Player ${place + 1}`,
  email: `player${place + 1}@band.example`,
}));

/** As a German Excel saves it, with a title, gaps, a repeat, the organizer and a missing address. */
const untidyCsv = (organizer) =>
  Buffer.from(
    [
      "Town band, members;;",
      ";;",
      "Name;E-MAIL;Instrument",
      "Jörg Weiß;;Tuba",
      `Olga;${organizer.email};Horn`,
      ...PLAYERS.map(({ name, email }) => `"${name}"; ${email.toUpperCase()} ;Trumpet\r\n;;`),
      `Again;${PLAYERS[0].email};Flute`,
    ].join("\r\n"),
    "latin1",
  );

async function joinByMail(server, { name, email }) {
  const person = await server.signUp(name, { email });
  await person.joinPool({ code: await mailedLink(server, email, "join") });
  return person;
}

test("a club of 60 goes from an untidy CSV, through a new organizer, into a second year without a gap", async ({
  club: server,
  open,
}) => {
  const olga = await server.signUp("Olga", { verified: true });
  const pool = await olga.createPool(poolDetails({ category: "electronics", targetMembers: 60 }));
  const page = await open(olga, `pools/${pool.id}/members`, { server });
  const players = [];

  await test.step("the list is invited", async () => {
    await button(page, "Invite a list").click();
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      button(page, "Choose a CSV file").click(),
    ]);
    await chooser.setFiles({ name: "Band.csv", mimeType: "text/csv", buffer: untidyCsv(olga) });
    await expect(shown(page, "Row 4: Jörg Weiß, Tuba")).toBeVisible();
    await expect(button(page, "Already members (1)")).toBeVisible();
    await button(page, "Send 59 invites").click();
    await expect(page.getByRole("radio", { name: "Invited (59)" })).toBeVisible();
  });

  await test.step("everyone joins by their own link and pays, which starts the pool", async () => {
    await server.finishJobs();
    for (const player of PLAYERS) players.push(await joinByMail(server, player));
    for (const player of players) await payForItem(player, pool);
    await expect(shown(page, /59 of 60/)).toBeVisible();
    await payForItem(olga, pool);
    await expect(page.getByRole("radio", { name: "Paid (60)" })).toBeVisible();
    expect(await olga.getPool({ id: pool.id })).toMatchObject({ status: "active" });
  });

  await test.step("Olga hands over to Renée", async () => {
    await page.goto(`pools/${pool.id}/settings`);
    await page.getByRole("button", { name: "Hand over" }).click();
    await field(page, "Search by name").fill("renee");
    await page.getByRole("button", { name: "Renée Müller" }).click();
    await expect(page.getByRole("dialog")).toContainText("its fund of €4,680.00");
    await button(page, "Hand over").click();
    await expect(heading(page, "Running the pool")).toHaveCount(0);
    await expect(heading(page, "Your membership")).toBeVisible();
  });

  const { endAt } = await olga.getPool({ id: pool.id });
  const renee = players.find((player) => player.displayName === "Renée Müller");
  moveClockTo(server, endAt, -20 * 24);
  const reneesPage = await open(renee, `pools/${pool.id}`, { server });

  const renewalId = await test.step("Renée renews, and everyone pays again", async () => {
    await reneesPage.getByRole("button", { name: "Renew the pool" }).click();
    await expect(reneesPage.getByRole("dialog")).toContainText("You and 59 other members");
    await button(reneesPage, "Renew and invite everyone").click();
    await expect(reneesPage).not.toHaveURL(`pools/${pool.id}`);
    const { renewalId: id } = await renee.getPool({ id: pool.id });
    await expect(reneesPage).toHaveURL(`pools/${id}`);
    for (const person of [olga, ...players]) await person.pay({ id });
    expect(await renee.getPool({ id })).toMatchObject({ status: "forming", paidMembers: 60 });
    return id;
  });

  await test.step("the second year begins at the instant that the first one ends", async () => {
    moveClockTo(server, endAt, 1);
    expect(await olga.getPool({ id: renewalId })).toMatchObject({
      status: "active",
      startAt: endAt,
      organizerId: renee.id,
    });
    for (const person of [olga, ...players]) {
      const { items } = await person.listItems({ id: renewalId });
      expect(items).toMatchObject([{ name: "Trumpet", coveredFrom: endAt }]);
    }
    await expect(shown(reneesPage, "Active", { exact: true })).toBeVisible();
  });
});
