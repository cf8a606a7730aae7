import { pick } from "es-toolkit";
import { expect, test } from "vitest";
import { claimBefore, decideByJury, fileClaim, jurorsOf, vote } from "../support/claims";
import { uploadPhoto } from "../support/photos";
import { activePool } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

/** Filing and voting answer from memory, so each answer is held to what is stored. */
async function expectAsStored(person, answer) {
  expect(answer).toEqual(pick(await person.getClaim({ id: answer.id }), Object.keys(answer)));
  return answer;
}

async function voteInTurn(claim, jurors, decisions) {
  let answer = claim;
  for (const [place, decision] of decisions.entries()) {
    answer = await expectAsStored(jurors[place], await vote(claim, [jurors[place]], decision));
  }
  return answer;
}

const APPROVALS = ["approve", "approve", "approve"];
const TIE = ["approve", "deny", "approve", "deny"];

test.each([
  { status: "approved", eligible: 5, decisions: ["deny", ...APPROVALS] },
  { status: "denied", eligible: 3, decisions: ["deny", "deny"] },
  { status: "escalated", eligible: 4, decisions: TIE },
  { status: "denied", eligible: 4, decisions: TIE, byOrganizer: true },
  { status: "escalated", eligible: 2, decisions: [] },
  { status: "denied", eligible: 2, decisions: [], byOrganizer: true },
])(
  "a claim that ends $status with $eligible possible jurors is answered as it is stored",
  async ({ status, eligible, decisions, byOrganizer }) => {
    const { claim, claimant, jurors } = await claimBefore(server, eligible, { byOrganizer });
    await expectAsStored(claimant, claim);
    expect(await voteInTurn(claim, jurors, decisions)).toMatchObject({ status });
  },
);

test("an appeal, and a vote after its extension, are answered as they are stored", async () => {
  const { claim, claimant, members } = await claimBefore(server, 8);
  await decideByJury(claim, members, "deny");
  const reason = "I have found the receipt and a witness.";
  const photoUrls = [await uploadPhoto(claimant)];
  const appeal = await claimant.appealClaim({ id: claim.id, reason, photoUrls });
  await expectAsStored(claimant, appeal);

  await server.advanceClock(73);
  const voted = await voteInTurn(appeal, await jurorsOf(appeal, members), ["approve"]);
  expect(voted).toMatchObject({ appealOf: claim.id, extended: true });
});

test("a claim for one cent, with untidy input, is answered as it is stored", async () => {
  const { pool, members } = await activePool(server, { size: 6 });
  const [, ana] = members;
  const [item] = (await ana.listItems({ id: pool.id })).items;
  const photo = await uploadPhoto(ana);
  const claim = await fileClaim(ana, pool, {
    itemId: item.id.toUpperCase(),
    description: "  It fell in the cafe\u0301,\r\nand the screen cracked. ",
    amountRequested: 1,
    photoUrls: [photo, photo],
  });
  await expectAsStored(ana, claim);

  const decided = await voteInTurn(claim, await jurorsOf(claim, members), APPROVALS);
  expect(decided).toMatchObject({ status: "paid", payout: 0 });
});
