import { difference } from "es-toolkit";
import { describe, expect, test } from "vitest";
import {
  decideByJury,
  fileClaim,
  jurorsOf,
  keepOffJuries,
  newsAbout,
  vote,
} from "../support/claims";
import { uploadPhoto } from "../support/photos";
import { activePool } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const reason = "The receipt and the photos agree.";
const hoursAfterFiling = (claim, instant) =>
  (new Date(instant) - new Date(claim.createdAt)) / 3_600_000;

/** A claim in a pool with that many possible jurors. */
async function claimBefore(eligible, { byOrganizer = false } = {}) {
  const { pool, organizer, members } = await activePool(server, {
    size: Math.max(5, eligible + 1),
  });
  for (const member of members.slice(eligible + 1)) await keepOffJuries(server, member, pool);
  const claimant = byOrganizer ? organizer : members[1];
  const claim = await fileClaim(claimant, pool);
  const jurors = await jurorsOf(claim, members);
  const current = () => claimant.getClaim({ id: claim.id });
  return { pool, organizer, members, claimant, claim, jurors, current };
}

describe("voting", () => {
  test("five jurors vote once each, and the third like vote decides", async () => {
    const { claim, claimant, members, jurors } = await claimBefore(7);
    const [bystander] = difference(members, [claimant, ...jurors]);
    expect(jurors).toHaveLength(5);
    expect(jurors).not.toContain(claimant);

    for (const outsider of [claimant, bystander]) {
      await expect(vote(claim, [outsider], "approve")).rejects.toMatchObject({ status: 403 });
    }
    await expect(vote(claim, [jurors[0]], "deny", { reason: "Too short" })).rejects.toMatchObject({
      fields: { reason: "Use at least 10 characters." },
    });

    expect(await vote(claim, jurors.slice(0, 2), "deny", { reason })).toMatchObject({
      voteCount: 2,
      myVote: { decision: "deny", reason },
      can: { vote: false },
    });
    await expect(vote(claim, [jurors[0]], "approve")).rejects.toMatchObject({
      code: "already_voted",
    });
    expect(await vote(claim, jurors.slice(2, 4), "approve")).toMatchObject({ status: "in_review" });
    expect(await vote(claim, [jurors[4]], "approve")).toMatchObject({
      status: "approved",
      decidedBy: "jury",
    });
  });

  test("jury duty lists what waits for one's vote, then what is open, then what is decided", async () => {
    const { pool, organizer, members, claim: decided } = await claimBefore(5);
    await decideByJury(decided, members);
    const claims = [];
    for (const member of members.slice(2, 5)) claims.push(await fileClaim(member, pool));
    const [votedOn, dueSooner, dueLater] = claims;
    await vote(votedOn, [organizer], "approve");

    const { items } = await organizer.listJuryDuties();

    expect(items.map(({ id }) => id)).toEqual(
      [dueSooner, dueLater, votedOn, decided].map(({ id }) => id),
    );
  });
});

describe("when the jury does not decide", () => {
  test("voting is extended once, from the instant it is due, and then the organizer decides", async () => {
    const { claim, claimant, organizer, jurors, current } = await claimBefore(5);
    await vote(claim, jurors.slice(0, 2), "approve");
    await vote(claim, [jurors[2]], "deny");
    const decide = (person) => person.decideClaim({ id: claim.id, decision: "approve", reason });

    server.clock.advance(72);
    const extended = await current();
    expect(extended).toMatchObject({ status: "in_review", extended: true });
    expect(hoursAfterFiling(claim, extended.voteDeadline)).toBe(120);
    await expect(decide(organizer)).rejects.toMatchObject({ code: "claim_not_escalated" });

    server.clock.advance(48);
    await expect(vote(claim, [jurors[4]], "approve")).rejects.toMatchObject({
      code: "voting_ended",
    });
    await expect(decide(jurors[4])).rejects.toMatchObject({ status: 403 });
    await decide(organizer);

    expect(await current()).toMatchObject({
      payout: 18_000,
      decidedBy: "organizer",
      organizerReason: reason,
    });
    expect(await newsAbout(claim, jurors[1])).toEqual([
      "claim_filed",
      "jury_appointed",
      "claim_approved",
    ]);
    expect(await newsAbout(claim, jurors[4])).toEqual([
      "claim_filed",
      "jury_appointed",
      "vote_reminder",
      "voting_extended",
      "vote_reminder",
      "claim_approved",
    ]);
    expect(await newsAbout(claim, organizer)).toContain("decision_needed");
    expect(await newsAbout(claim, claimant)).toEqual([
      "claim_filed",
      "voting_extended",
      "own_claim_escalated",
      "own_claim_approved",
    ]);
  });

  test("a tie of all votes goes to the organizer at once", async () => {
    const { claim, jurors } = await claimBefore(4);
    await vote(claim, jurors.slice(0, 2), "approve");
    expect(await vote(claim, jurors.slice(2), "deny")).toMatchObject({
      status: "escalated",
      jurorCount: 4,
    });
  });

  test("with two members eligible there is no jury, and silence denies the claim", async () => {
    const { claim, current } = await claimBefore(2);
    expect(claim).toMatchObject({ status: "escalated", jurorCount: 0 });

    server.clock.advance(14 * 24);
    expect(await current()).toMatchObject({ status: "denied", decidedBy: "votes_cast" });
  });

  test("the organizer's own claim is denied, and everyone can read why", async () => {
    const { pool, members, claim, current } = await claimBefore(5, { byOrganizer: true });
    server.clock.advance(120);

    expect(await current()).toMatchObject({ status: "denied", decidedBy: "own_claim_rule" });
    expect(await newsAbout(claim, members[3])).toContain("organizer_own_claim");
    expect(await members[3].getPool({ id: pool.id })).toMatchObject({ reserved: 0 });
  });

  test("after a month of downtime, each step has happened at its own time", async () => {
    const { claim, claimant, jurors, current } = await claimBefore(5);
    await vote(claim, [jurors[1]], "approve");
    server.clock.advance(30 * 24);

    const decided = await current();
    expect(decided).toMatchObject({ payout: 18_000, decidedBy: "votes_cast" });
    expect(decided.timeline.map(({ kind, at }) => [kind, hoursAfterFiling(claim, at)])).toEqual([
      ["filed", 0],
      ["extended", 72],
      ["escalated", 120],
      ["approved", 120 + 14 * 24],
    ]);
    expect(await newsAbout(claim, claimant)).toContain("organizer_ran_out_of_time");
  });
});

describe("standing aside", () => {
  test("a replacement is drawn and gets a day, without using up the extension", async () => {
    const { claim, members, jurors, current } = await claimBefore(7);
    await vote(claim, [jurors[0]], "approve");
    await expect(jurors[0].standAside({ id: claim.id, reason })).rejects.toMatchObject({
      code: "already_voted",
    });

    server.clock.advance(70);
    const after = await jurors[1].standAside({ id: claim.id, reason: "We share a flat." });

    expect(after).toMatchObject({ jurorCount: 5, extended: false, myRole: "member" });
    expect(hoursAfterFiling(claim, after.voteDeadline)).toBeCloseTo(94, 0);
    const [replacement] = difference(await jurorsOf(claim, members), jurors);
    expect(await newsAbout(claim, replacement)).toContain("jury_appointed");
    await expect(vote(claim, [jurors[1]], "deny")).rejects.toMatchObject({ code: "not_a_juror" });
    expect((await jurors[1].listJuryDuties()).items).toEqual([]);

    server.clock.advance(23);
    expect(await current()).toMatchObject({ extended: false });
    server.clock.advance(1);
    expect(await current()).toMatchObject({ status: "in_review", extended: true });
  });

  test("with nobody left the jury shrinks, which can make a majority", async () => {
    const { claim, jurors } = await claimBefore(4);
    await vote(claim, jurors.slice(0, 2), "approve");
    expect(await jurors[2].standAside({ id: claim.id, reason })).toMatchObject({
      jurorCount: 3,
      status: "approved",
    });
  });

  test("a jury that shrinks below three hands the claim to the organizer", async () => {
    const { claim, jurors } = await claimBefore(3);
    expect(await jurors[2].standAside({ id: claim.id, reason })).toMatchObject({
      jurorCount: 2,
      status: "escalated",
    });
  });
});

describe("withdrawing", () => {
  test("before the first vote, the claim can be filed again, before the same jury", async () => {
    const { pool, members, claimant, claim, jurors, current } = await claimBefore(9);
    expect(await current()).toMatchObject({ refileAfterWithdrawal: true });
    await expect(jurors[0].withdrawClaim({ id: claim.id, reason })).rejects.toMatchObject({
      status: 403,
    });

    const withdrawn = await claimant.withdrawClaim({ id: claim.id, reason: "Wrong amount" });

    expect(withdrawn.status).toBe("withdrawn");
    expect(await claimant.getPool({ id: pool.id })).toMatchObject({ reserved: 0 });
    expect(await jurorsOf(await fileClaim(claimant, pool), members)).toEqual(jurors);
  });

  test("whoever stood aside stays away, however often the claim is filed again", async () => {
    const { pool, members, claimant, claim, jurors } = await claimBefore(5);
    const [first, second, ...staying] = jurors;
    await first.standAside({ id: claim.id, reason });
    await claimant.withdrawClaim({ id: claim.id, reason });
    await claimant.withdrawClaim({ id: (await fileClaim(claimant, pool)).id, reason });

    const latest = await fileClaim(claimant, pool);
    await second.standAside({ id: latest.id, reason });

    expect(await jurorsOf(latest, members)).toEqual(staying);
  });

  test("filing and withdrawing ends at 20 claims on an item, and long lists come in pages", async () => {
    const { pool, organizer, members } = await activePool(server);
    const [, ana, ben] = members;
    const photoUrls = [await uploadPhoto(ana)];
    const newestFirst = [];
    while (newestFirst.length < 20) {
      const { id } = await fileClaim(ana, pool, { photoUrls });
      await ana.withdrawClaim({ id, reason });
      newestFirst.unshift(id);
    }
    await expect(fileClaim(ana, pool)).rejects.toMatchObject({ code: "too_many_claims" });
    newestFirst.unshift((await fileClaim(ben, pool)).id);

    for (const list of [organizer.listClaims, organizer.listJuryDuties]) {
      const first = await list({ id: pool.id });
      const second = await list({ id: pool.id, cursor: first.nextCursor });
      expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(newestFirst);
      expect(second.nextCursor).toBeNull();
    }
  });

  test("after the first vote, there is no filing again and no appeal", async () => {
    const { pool, claimant, claim, jurors, current } = await claimBefore(5);
    await vote(claim, [jurors[0]], "deny");
    expect(await current()).toMatchObject({ refileAfterWithdrawal: false });

    await claimant.withdrawClaim({ id: claim.id, reason });

    await expect(
      fileClaim(claimant, pool, { incidentDate: claim.incidentDate }),
    ).rejects.toMatchObject({ code: "incident_already_heard" });
    await expect(claimant.appealClaim({ id: claim.id, reason })).rejects.toMatchObject({
      code: "claim_not_denied",
    });
    await expect(claimant.withdrawClaim({ id: claim.id, reason })).rejects.toMatchObject({
      code: "claim_settled",
    });
  });
});

describe("appealing", () => {
  test("a denial is heard once more, by members who were not appointed the first time", async () => {
    const { members, claimant, claim, jurors, current } = await claimBefore(9);
    await jurors[0].standAside({ id: claim.id, reason });
    const appointed = [jurors[0], ...(await jurorsOf(claim, members))];
    await decideByJury(claim, members, "deny");

    const photoUrls = [await uploadPhoto(claimant)];
    const appeal = await claimant.appealClaim({ id: claim.id, reason, photoUrls });

    expect(appeal).toMatchObject({ appealOf: claim.id, jurorCount: 3 });
    expect(appeal.photoUrls).toHaveLength(2);
    expect(await jurorsOf(appeal, members)).toEqual(difference(members, [claimant, ...appointed]));
    expect(await decideByJury(appeal, members)).toMatchObject({ payout: 18_000 });
    expect(await current()).toMatchObject({
      status: "denied",
      appealId: appeal.id,
      appealDeadline: null,
    });
    await expect(claimant.appealClaim({ id: claim.id, reason })).rejects.toMatchObject({
      code: "appeal_used",
    });
  });

  test("nobody from the first jury replaces a juror who stands aside", async () => {
    const { members, claimant, claim } = await claimBefore(9);
    await decideByJury(claim, members, "deny");
    const appeal = await claimant.appealClaim({ id: claim.id, reason });
    const [leaving, ...staying] = await jurorsOf(appeal, members);

    await leaving.standAside({ id: appeal.id, reason });

    expect(await jurorsOf(appeal, members)).toEqual(staying);
  });

  test("with too few fresh jurors the organizer hears the appeal, and that is the end", async () => {
    const { organizer, members, claimant, claim } = await claimBefore(7);
    await decideByJury(claim, members, "deny");

    const appeal = await claimant.appealClaim({ id: claim.id, reason });
    expect(appeal).toMatchObject({ status: "escalated", jurorCount: 0 });

    await organizer.decideClaim({ id: appeal.id, decision: "deny", reason });
    await expect(claimant.appealClaim({ id: appeal.id, reason })).rejects.toMatchObject({
      code: "appeal_used",
    });
  });
});
