import { readdir } from "node:fs/promises";
import { photoIdOf } from "@rainpot/contract";
import { expect, test } from "vitest";
import { fileClaim, vote } from "../support/claims";
import { tablesHolding } from "../support/database";
import { moneyProblems } from "../support/money";
import { uploadPhoto } from "../support/photos";
import { activePool, addItem, formingPool, payForItem } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();
const UNTIL_CLOSED = 400 * 24;

const remove = (person) => person.deleteMe({ password: person.password }, { key: "goodbye" });
const reasonsOf = async (person) =>
  (await person.listDeletionBlockers()).items.map(({ reason }) => reason);

async function filesOf(photoUrls) {
  const files = await readdir(server.uploadDir, { recursive: true });
  return files.filter((file) => photoUrls.some((url) => file.includes(photoIdOf(url))));
}

test("needs the password, ends every sign-in and frees the address", async () => {
  const kim = await server.signUp();
  const login = { email: kim.email, password: kim.password };
  await expect(kim.deleteMe({ password: "a guess" })).rejects.toMatchObject({
    status: 400,
    code: "wrong_password",
  });
  await remove(kim);

  await expect(kim.listPools()).rejects.toMatchObject({ status: 401 });
  await expect(kim.refreshSession({ refreshToken: kim.refreshToken })).rejects.toMatchObject({
    status: 401,
  });
  await expect(server.anonymous.signIn(login)).rejects.toMatchObject({ status: 401 });
  expect((await server.anonymous.signUp(login)).user.id).not.toBe(kim.id);
});

test("is blocked by a role, a claim, a vote or paid cover, and says by which", async () => {
  const { pool, members } = await activePool(server);
  const [organizer, claimant, juror] = members;
  const claim = await fileClaim(claimant, pool);
  await vote(claim, [organizer], "approve");

  expect(await reasonsOf(organizer)).toEqual(["organizing", "paid_cover"]);
  expect(await reasonsOf(claimant)).toEqual(["open_claim", "paid_cover"]);
  expect((await juror.listDeletionBlockers()).items[0]).toEqual({
    reason: "pending_vote",
    poolId: pool.id,
    poolName: pool.name,
    claimId: claim.id,
  });
  await expect(remove(juror)).rejects.toMatchObject({ status: 409, code: "deletion_blocked" });
  expect((await juror.getMe()).id).toBe(juror.id);
});

test("waits for a refund, counted from the deadline even if no job has run", async () => {
  const { organizer } = await formingPool(server, { paid: 1 });
  server.clock.advance(31 * 24);

  await expect(remove(organizer)).rejects.toMatchObject({ code: "deletion_blocked" });
  expect(await reasonsOf(organizer)).toEqual(["money_in_transit"]);
  await server.finishJobs();
  await expect(remove(organizer)).resolves.toBeUndefined();
});

test("takes someone who never paid out of a live pool", async () => {
  const { pool, organizer, members } = await formingPool(server, { joined: 2 });
  await addItem(members[1], pool);
  await remove(members[1]);

  expect((await organizer.listMembers({ id: pool.id })).items).toMatchObject([
    { userId: organizer.id },
  ]);
});

test("leaves no name, address, text or photo anywhere, and the books still add up", async () => {
  const traces = {
    name: "Zuleika Quill",
    email: "zq@example.org",
    item: "Heirloom cornet",
    serialNumber: "SN-XQ-4711",
    post: "I live above the bakery",
    story: "My nephew sat on it at the wedding.",
    policeReference: "POL/XQ/99",
    reason: "I saw it happen myself.",
  };
  const { pool, organizer, members, invite } = await formingPool(server, { paid: 4 });
  await server.db.run("UPDATE users SET email_verified_at = now() WHERE id = $1", [organizer.id]);
  await organizer.inviteRoster({ id: pool.id, emails: [traces.email] }, { key: "roster" });

  const zuleika = await server.signUp(traces.name, { email: traces.email });
  const photoUrls = [
    await uploadPhoto(zuleika),
    await uploadPhoto(zuleika),
    await uploadPhoto(zuleika),
  ];
  await zuleika.joinPool({ code: invite.code });
  await payForItem(zuleika, pool, {
    name: traces.item,
    serialNumber: traces.serialNumber,
    photoUrls: [photoUrls[0]],
  });
  await zuleika.createPost({ id: pool.id, body: traces.post }, { key: "post" });

  const hers = await fileClaim(zuleika, pool, {
    type: "theft",
    description: traces.story,
    policeReference: traces.policeReference,
    photoUrls: [photoUrls[1]],
  });
  await organizer.castVote(
    { id: hers.id, decision: "approve", reason: "The photo shows it." },
    { key: "vote" },
  );
  await vote(hers, members.slice(1, 3), "approve");
  const anothers = await fileClaim(members[1], pool);
  await vote(anothers, [zuleika], "deny", { reason: traces.reason });
  await vote(anothers, [organizer, members[2], members[3]], "approve");
  await server.advanceClock(UNTIL_CLOSED);

  const summary = await organizer.getPoolSummary({ id: pool.id });
  const { mandateId } = await zuleika.getMe();
  const personalData = [...Object.values(traces), mandateId];
  for (const text of personalData)
    expect(await tablesHolding(server.db, text), text).not.toEqual([]);
  expect(await filesOf(photoUrls)).not.toEqual([]);

  await zuleika.requestPasswordReset({ email: traces.email });
  await remove(zuleika);

  for (const text of personalData) expect(await tablesHolding(server.db, text), text).toEqual([]);
  expect(await tablesHolding(server.db, zuleika.id)).not.toContain("public.jury_seats");
  server.smtp.clear();
  await server.finishJobs();
  expect(server.smtp.mailTo(traces.email)).toEqual([]);
  expect(await filesOf(photoUrls)).toEqual([]);
  expect(await organizer.getPoolSummary({ id: pool.id })).toEqual(summary);
  expect((await organizer.getClaim({ id: hers.id })).payout).toBe(18_000);
  expect(await moneyProblems(server)).toEqual([]);
});
