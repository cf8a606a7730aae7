import { MAX_QUESTIONS_PER_JUROR, photoIdOf } from "@rainpot/contract";
import { difference } from "es-toolkit";
import { expect, test } from "vitest";
import {
  decideByJury,
  fileClaim,
  jurorsOf,
  keepOffJuries,
  newsAbout,
  vote,
} from "../support/claims";
import { pictureOf, uploadPhoto } from "../support/photos";
import { activePool } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

/** A claim, with a jury on which neither the organizer nor the bystander sits. */
async function hearing(details) {
  const { pool, organizer, members } = await activePool(server, { size: 8 });
  await keepOffJuries(server, organizer, pool);
  const claimant = members[1];
  const claim = await fileClaim(claimant, pool, details);
  const jurors = await jurorsOf(claim, members);
  const [bystander] = difference(members, [organizer, claimant, ...jurors]);
  const seenBy = (person) => person.getClaim({ id: claim.id });
  return { pool, members, organizer, claimant, bystander, jurors, claim, seenBy };
}

test("an open claim or a pending vote blocks deleting an account; later the words go and the outcome stays", async () => {
  const { pool, claimant, bystander, jurors, claim, seenBy } = await hearing({
    policeReference: "Personal 1",
  });
  const [juror] = jurors;
  const blockersOf = async (person) =>
    (await person.listDeletionBlockers()).items.map(({ reason }) => reason);
  expect(await blockersOf(claimant)).toContain("open_claim");
  expect(await blockersOf(juror)).toContain("pending_vote");

  await juror.askQuestion({ id: claim.id, body: "Personal 2" });
  await claimant.addCaseStatement({ id: claim.id, body: "Personal 3" });
  await vote(claim, [juror], "approve", { reason: "Personal 4" });
  await vote(claim, jurors.slice(1, 3), "approve");
  await server.advanceClock(381 * 24);
  for (const person of [claimant, juror]) await person.deleteMe({ password: person.password });

  for (const table of ["claims", "jury_seats", "claim_questions", "claim_statements"]) {
    const stored = JSON.stringify(await server.db.rows(`SELECT * FROM ${table}`));
    expect(stored).not.toContain("Personal");
    expect(stored).not.toContain(juror.id);
  }
  expect(await seenBy(bystander)).toMatchObject({
    poolId: pool.id,
    claimantName: null,
    description: "",
    photoUrls: [],
    voteCount: 3,
    status: "paid",
    payout: 18_000,
  });
});

test.each(["a juror", "a bystander"])(
  "the claimant sees the same words go when %s deletes their account",
  async (role) => {
    const { claimant, bystander, jurors, claim, seenBy } = await hearing();
    for (const juror of jurors.slice(0, 2)) await juror.askQuestion({ id: claim.id, body: "Why?" });
    await vote(claim, jurors.slice(0, 3), "deny", { shareReason: true });
    await server.advanceClock(381 * 24);
    expect((await seenBy(claimant)).jurorReasons).toHaveLength(3);

    const leaver = role === "a juror" ? jurors[0] : bystander;
    await leaver.deleteMe({ password: leaver.password });

    expect(await seenBy(claimant)).toMatchObject({
      jurorReasons: [],
      confidential: { questions: [{ body: "" }, { body: "" }] },
    });
    expect((await seenBy(jurors[1])).myVote).toMatchObject({ decision: "deny" });
  },
);

test("the police reference is for the claimant, the jury, and the organizer who has to decide", async () => {
  const policeReference = "ST/0412/88";
  const { organizer, claimant, bystander, jurors, seenBy } = await hearing({ policeReference });

  for (const insider of [claimant, jurors[0]]) {
    expect(await seenBy(insider)).toMatchObject({ confidential: { policeReference } });
  }
  for (const outsider of [organizer, bystander]) {
    expect(JSON.stringify(await seenBy(outsider))).not.toContain(policeReference);
  }
  server.clock.advance(120);
  expect(await seenBy(organizer)).toMatchObject({ confidential: { policeReference } });
});

test("reused photos and an early incident are pointed out, and nothing else is", async () => {
  const { pool, members } = await activePool(server, { size: 6 });
  const [olga, ana, ben, cem] = members;
  const violin = async (person, width, quality) => {
    const file = await pictureOf("violin", width, width * 0.75)
      .jpeg({ quality })
      .toBuffer();
    return (await person.uploadPhoto({ file })).url;
  };
  const item = await ana.addItem({
    id: pool.id,
    name: "Violin",
    declaredValue: 80_000,
    serialNumber: "VN-1742",
    photoUrls: [await violin(ana, 1200, 90)],
  });
  await ana.pay({ id: pool.id });
  server.clock.advance(15 * 24);
  const incidentDate = server.clock.now().toISOString().slice(0, 10);
  const fileOf = async (claim) => (await olga.getClaim({ id: claim.id })).confidential;

  const shrunk = await violin(ana, 400, 40);
  const photoUrls = [await uploadPhoto(ana), shrunk];
  const anas = await fileClaim(ana, pool, { itemId: item.id, incidentDate, photoUrls });
  expect(await fileOf(anas)).toMatchObject({
    serialNumber: "VN-1742",
    observations: [
      { kind: "early_incident", dayOfCover: 2 },
      { kind: "matches_registration_photo", photoUrl: expect.stringContaining(photoIdOf(shrunk)) },
    ],
  });

  const bens = await fileClaim(ben, pool, {
    incidentDate,
    photoUrls: [await violin(ben, 640, 60)],
  });
  expect((await fileOf(bens)).observations).toMatchObject([
    { kind: "matches_other_item_photo" },
    { kind: "matches_other_claim_photo", claimId: anas.id },
  ]);

  expect((await fileOf(await fileClaim(cem, pool, { incidentDate }))).observations).toEqual([]);
});

test("the jury asks, the claimant answers for good, and an appeal inherits it all", async () => {
  const { members, claimant, bystander, jurors, claim, seenBy } = await hearing();
  const { id } = claim;
  await expect(bystander.askQuestion({ id, body: "May I?" })).rejects.toMatchObject({
    status: 403,
  });

  await jurors[0].askQuestion({ id, body: "Is there a repair estimate?" });
  expect(await newsAbout(claim, claimant)).toContain("question_asked");
  const [{ id: questionId }] = (await seenBy(claimant)).confidential.questions;
  const photoUrls = [await uploadPhoto(claimant)];
  await claimant.addCaseStatement({ id, questionId, body: "Here it is.", photoUrls });
  await claimant.addCaseStatement({ id, body: "It happened at our first rehearsal." });

  await expect(claimant.addCaseStatement({ id, questionId, body: "No." })).rejects.toMatchObject({
    code: "question_not_open",
  });
  const exchange = {
    questions: [
      {
        body: "Is there a repair estimate?",
        answer: { body: "Here it is.", photoUrls: [expect.any(String)] },
      },
    ],
    statements: [{ body: "It happened at our first rehearsal." }],
  };
  expect((await seenBy(jurors[3])).confidential).toMatchObject(exchange);
  expect(await newsAbout(claim, jurors[3])).toContain("evidence_added");

  for (let asked = 1; asked < MAX_QUESTIONS_PER_JUROR; asked++) {
    await jurors[0].askQuestion({ id, body: "And then?" });
  }
  await expect(jurors[0].askQuestion({ id, body: "And then?" })).rejects.toMatchObject({
    code: "too_many_questions",
  });

  await decideByJury(claim, members, "deny");
  await expect(claimant.addCaseStatement({ id, body: "But" })).rejects.toMatchObject({
    code: "claim_settled",
  });
  const appeal = await claimant.appealClaim({ id, reason: "The estimate was overlooked." });
  const onAppeal = await claimant.getClaim({ id: appeal.id });
  expect(onAppeal).toMatchObject({
    appealReason: "The estimate was overlooked.",
    earlierClaims: [{ id, status: "denied", sameItem: true }],
    confidential: { statements: exchange.statements, observations: [{ kind: "early_incident" }] },
  });
  expect(onAppeal.confidential.questions[0]).toMatchObject(exchange.questions[0]);
});

test("the deciding organizer reads every reason, and the claimant afterwards the shared ones", async () => {
  const { organizer, claimant, bystander, jurors, claim, seenBy } = await hearing();
  const reasonsFor = async (person) =>
    (await seenBy(person)).jurorReasons.map(({ reason }) => reason);
  await vote(claim, [jurors[0]], "deny", { reason: "Wear is not covered.", shareReason: true });
  await vote(claim, [jurors[1]], "deny", { reason: "I do not believe it." });
  await vote(claim, [jurors[2]], "approve", { reason: "A plain accident.", shareReason: true });
  expect(await reasonsFor(organizer)).toEqual([]);

  server.clock.advance(120);
  expect(await reasonsFor(claimant)).toEqual([]);
  expect(await reasonsFor(organizer)).toEqual([
    "A plain accident.",
    "I do not believe it.",
    "Wear is not covered.",
  ]);

  await organizer.decideClaim({ id: claim.id, decision: "deny", reason: "It is wear, sadly." });
  expect(await reasonsFor(claimant)).toEqual(["A plain accident.", "Wear is not covered."]);
  for (const other of [organizer, bystander, jurors[0]])
    expect(await reasonsFor(other)).toEqual([]);
});
