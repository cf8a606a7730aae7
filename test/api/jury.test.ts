import { difference } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { claimBefore, decideByJury, fileClaim, jurorsOf, newsAbout, vote } from "../support/claims";
import { useServer } from "../support/server";

const server = useServer();

const reason = "The receipt and the photos agree.";
const hoursAfterFiling = (claim, instant) =>
  (new Date(instant) - new Date(claim.createdAt)) / 3_600_000;

describe("voting", () => {
  test("five jurors vote once each, and the third like vote decides", async () => {
    const { claim, claimant, members, jurors } = await claimBefore(server, 7);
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
    const { pool, organizer, members, claim: decided } = await claimBefore(server, 5);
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
    const { claim, claimant, organizer, jurors, current } = await claimBefore(server, 5);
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
    const { claim, jurors } = await claimBefore(server, 4);
    await vote(claim, jurors.slice(0, 2), "approve");
    expect(await vote(claim, jurors.slice(2), "deny")).toMatchObject({
      status: "escalated",
      jurorCount: 4,
    });
  });

  test("with two members eligible there is no jury, and silence denies the claim", async () => {
    const { claim, current } = await claimBefore(server, 2);
    expect(claim).toMatchObject({ status: "escalated", jurorCount: 0 });

    server.clock.advance(14 * 24);
    expect(await current()).toMatchObject({ status: "denied", decidedBy: "votes_cast" });
  });

  test("the organizer's own claim is denied, and everyone can read why", async () => {
    const { pool, members, claim, current } = await claimBefore(server, 5, { byOrganizer: true });
    server.clock.advance(120);

    expect(await current()).toMatchObject({ status: "denied", decidedBy: "own_claim_rule" });
    expect(await newsAbout(claim, members[3])).toContain("organizer_own_claim");
    expect(await members[3].getPool({ id: pool.id })).toMatchObject({ reserved: 0 });
  });

  test("after a month of downtime, each step has happened at its own time", async () => {
    const { claim, claimant, jurors, current } = await claimBefore(server, 5);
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
    const { claim, members, jurors, current } = await claimBefore(server, 7);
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
    const { claim, jurors } = await claimBefore(server, 4);
    await vote(claim, jurors.slice(0, 2), "approve");
    expect(await jurors[2].standAside({ id: claim.id, reason })).toMatchObject({
      jurorCount: 3,
      status: "approved",
    });
  });

  test("a jury that shrinks below three hands the claim to the organizer", async () => {
    const { claim, jurors } = await claimBefore(server, 3);
    expect(await jurors[2].standAside({ id: claim.id, reason })).toMatchObject({
      jurorCount: 2,
      status: "escalated",
    });
  });
});
