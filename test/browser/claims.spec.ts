import { fileClaim, jurorsOf, vote } from "../support/claims";
import { photoOf } from "../support/photos";
import { activePool } from "../support/pools";
import { expectAccessible, expectFocusOrder, tabTo } from "./support/accessibility";
import { castVote, pickFromGallery, sendDialog, submitClaim } from "./support/claimSteps";
import { expect, test } from "./support/fixtures";
import { button, field, heading, mailedLink, shown } from "./support/steps";

async function claimBeforeJury(server, size = 6) {
  const { pool, organizer, members } = await activePool(server, { size });
  const claimant = members[1];
  const claim = await fileClaim(claimant, pool);
  const jurors = await jurorsOf(claim, members);
  return { pool, organizer, members, claimant, claim, jurors, path: `claims/${claim.id}` };
}

async function pressByKeyboard(page, target) {
  await tabTo(page, target);
  await page.keyboard.press("Enter");
}

test("check 6: a claim in a pool of six gets five jurors, none of them the claimant", async ({
  server,
  open,
}) => {
  const { pool, members } = await activePool(server, { size: 6 });
  const [claimant, ...others] = members;
  const page = await open(claimant, `pools/${pool.id}/claims`);
  await expect(heading(page, "No claims yet")).toBeVisible();
  await expectAccessible(page);

  await pressByKeyboard(page, button(page, "File a claim"));
  await pressByKeyboard(page, page.getByRole("radio", { name: "Damage" }));
  await pressByKeyboard(page, button(page, "Incident date: Choose"));
  await pressByKeyboard(page, button(page, /^Use /));
  await field(page, "What happened?").fill("It slid off the music stand during rehearsal.");
  await field(page, "Amount requested").fill("200");
  await expect(shown(page, "If it is approved, you get €180.00")).toBeVisible();
  await pickFromGallery(page, await photoOf("dented bell"));
  await expectAccessible(page);
  const id = await submitClaim(page);

  await expect(heading(page, "A jury is reviewing this claim")).toBeVisible();
  await expect(shown(page, "0 of 5 votes are in")).toBeVisible();
  await expect(button(page, "Approve")).toHaveCount(0);
  const jurors = await jurorsOf({ id }, members);
  expect(jurors.map((juror) => juror.id)).toEqual(others.map((member) => member.id));
});

test("check 7: three approvals of a claim for 200 pay 180 out of the fund, seen live", async ({
  server,
  open,
}) => {
  const { pool, claimant, claim, jurors, path } = await claimBeforeJury(server);
  const watching = await open(claimant, path);
  await expect(shown(watching, "0 of 5 votes are in")).toBeVisible();
  await vote(claim, jurors.slice(0, 2), "approve");
  await expect(shown(watching, "2 of 5 votes are in")).toBeVisible();

  const voting = await open(jurors[2], "jury");
  const duty = voting.getByRole("button", { name: /Trumpet.*Vote by/ });
  await duty.waitFor();
  await expectAccessible(voting);
  await duty.click();
  await castVote(voting, "approve", "The dent matches the account.");

  await expect(heading(watching, "Approved, and €180.00 was paid to you")).toBeVisible();
  const { fundBalance } = await claimant.getPool({ id: pool.id });
  expect(fundBalance).toBe(pool.fundBalance - 18_000);
});

test("check 8: two votes at 72 hours extend the deadline by 48, and then the claim is escalated", async ({
  server,
  open,
}) => {
  const { organizer, claim, jurors, path } = await claimBeforeJury(server);
  await vote(claim, jurors.slice(-2), "approve", { reason: "The photos are clear to me." });

  await server.advanceClock(72);
  const page = await open(organizer, path);
  await expect(shown(page, "Voting was extended by 48 hours")).toBeVisible();
  const { voteDeadline } = await organizer.getClaim({ id: claim.id });
  expect(new Date(voteDeadline) - new Date(claim.voteDeadline)).toBe(48 * 3_600_000);

  await server.advanceClock(48);
  await expect(shown(page, "Escalated", { exact: true })).toBeVisible();
  await expect(shown(page, "The photos are clear to me.")).toHaveCount(2);

  await field(page, "Your reason").fill("I follow the two who voted.");
  await button(page, "Approve").click();
  await expect(page.getByRole("dialog")).toContainText("€180.00");
  await button(page, "Approve claim").click();
  await expect(shown(page, "The organizer decided on")).toBeInViewport();
  await expect(shown(page, "I follow the two who voted.")).toBeVisible();
});

test("check 9: a juror who voted by keyboard reopens the claim to a locked vote and no buttons", async ({
  server,
  open,
}) => {
  const { jurors, path } = await claimBeforeJury(server);
  const page = await open(jurors[0], await mailedLink(server, jurors[0].email, path));
  await tabTo(page, field(page, "Your reason"));
  await page.keyboard.type("Fine.");
  await pressByKeyboard(page, button(page, "Approve"));
  await expect(page.getByRole("alert")).toHaveText("Use at least 10 characters.");
  await expectAccessible(page);
  await page.keyboard.type(" I see the dent.");
  await pressByKeyboard(page, button(page, "Approve"));
  await pressByKeyboard(page, button(page, "Vote to approve"));
  await expect(heading(page, "Your vote is locked")).toBeVisible();

  await page.reload();

  await expect(shown(page, "You voted to approve")).toBeVisible();
  await expect(shown(page, "1 of 5 votes are in")).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Approve|Deny|Stand aside)$/ })).toHaveCount(0);
});

test("a claim goes through a question, a recusal, a denial and an appeal to its payout", async ({
  server,
  open,
}) => {
  const { members, claimant, claim, jurors, path } = await claimBeforeJury(server, 10);
  const [mine, asking, biased] = await Promise.all(
    [claimant, jurors[0], jurors[1]].map((person) => open(person, path)),
  );

  await sendDialog(asking, {
    opener: "Ask a question",
    label: "Your question",
    text: "Is there a repair quote?",
    submit: "Send question",
  });
  await expect(heading(mine, "The jury has a question for you")).toBeVisible();
  await button(mine, "Answer").click();
  await field(mine, "Your answer").fill("Only this note from the shop.");
  await pickFromGallery(mine, await photoOf("a note"));
  await expect(button(mine, "Remove photo 1")).toBeVisible();
  await expectAccessible(mine);
  await button(mine, "Send answer").click();
  await expect(shown(asking, "Only this note from the shop.")).toBeVisible();

  await sendDialog(biased, {
    opener: "Stand aside",
    label: "Why are you standing aside?",
    text: "We share a flat.",
    submit: "Give up my seat",
  });
  await expect(heading(biased, "A jury is reviewing this claim")).toBeInViewport();

  await asking.getByRole("checkbox").press("Space");
  await castVote(asking, "deny", "A note is not a repair quote.");
  await vote(claim, jurors.slice(2, 4), "deny", { reason: "I keep this to myself." });
  await expect(heading(mine, "This claim was denied")).toBeVisible();
  await expect(shown(mine, "A note is not a repair quote.")).toBeVisible();
  await expect(mine.getByText(/I keep this to myself|We share a flat/)).toHaveCount(0);

  await sendDialog(mine, {
    opener: "Appeal",
    label: "Why should it be decided differently?",
    text: "The shop has now sent a proper quote.",
    submit: "Send appeal",
  });
  await expect(shown(mine, "0 of 3 votes are in")).toBeVisible();
  const appeal = { id: (await claimant.getClaim({ id: claim.id })).appealId };
  const [first, second] = await jurorsOf(appeal, members);
  await vote(appeal, [first], "approve");
  const deciding = await open(second, `pools/${claim.poolId}`);
  await deciding.getByRole("button", { name: /^Vote on/ }).click();
  await castVote(deciding, "approve", "The quote settles it.");
  await expect(heading(mine, "Approved, and €180.00 was paid to you")).toBeVisible();
});

test("withdrawing says what it costs, which changes with the first vote", async ({
  server,
  open,
}) => {
  const { claimant, claim, jurors, path } = await claimBeforeJury(server);
  const page = await open(claimant, path);
  await button(page, "Withdraw claim").click();
  await expect(page.getByRole("dialog")).toContainText(/€180\.00.*you can file again/);

  await vote(claim, [jurors[0]], "deny");
  await expect(page.getByRole("dialog")).toContainText("you cannot appeal");
  await field(page, "Why are you withdrawing?").fill("It turned up again.");
  await expectFocusOrder(page, "Escape", ["Keep editing", "Why are you withdrawing?"]);
  await button(page, "Cancel").focus();
  await expectFocusOrder(page, "Enter", ["Keep editing", "Cancel"]);
  await button(page, "Withdraw").click();
  await expect(heading(page, "This claim was withdrawn")).toBeInViewport();
});
