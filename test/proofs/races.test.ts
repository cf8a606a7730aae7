import { range } from "es-toolkit";
import { afterEach, beforeAll, describe, expect, test } from "vitest";
import { markEmailVerified } from "../../backend/src/features/accounts/verification";
import { fileClaim, jurorsOf, vote } from "../support/claims";
import { moneyProblems } from "../support/money";
import { uploadPhoto } from "../support/photos";
import { activePool, addItem, formingPool, moveClockTo, newsOf } from "../support/pools";
import { useServer } from "../support/server";
import { startServerProcess } from "../support/serverProcess";
import { counts } from "./counts";
import { STARTS } from "./races/startingGate";

const noMail = { sendMail: async () => {}, close() {} };
const server = useServer({ services: { mailer: noMail } });

let otherProcess;
beforeAll(async () => {
  otherProcess = await startServerProcess(server);
  return () => otherProcess.stop();
});

/** The same person, served by the other process. */
const elsewhere = (person) => otherProcess.clientOf(person);

const rowOf = (pool) => ["pools", "id", pool.id];

async function goTo(instant, hoursLater) {
  moveClockTo(server, instant, hoursLater);
  await otherProcess.followClock();
}

/** What the provider has moved for a person: charges as negative amounts, transfers as positive. */
async function bankStatement(person) {
  await server.finishJobs();
  return (await server.payments.movements())
    .filter(({ userId, status }) => userId === person.id && status === "active")
    .map(({ kind, amount }) => (kind === "charge" ? -amount : amount));
}

afterEach(async () => {
  await server.finishJobs();
  expect(await moneyProblems(server)).toEqual([]);
});

const starts = Object.keys(STARTS);
const rounds = range(counts.raceRounds).map((round) => [round + 1, starts[round % starts.length]]);

describe.each(rounds)("two processes, round %i, %s", (_round, start) => {
  const race = (row, ...requests) => STARTS[start](server, row, requests);

  test("two payments for the last seat start the pool once, and both buy cover", async () => {
    const { pool, organizer, members } = await formingPool(server, { paid: 4, joined: 6 });
    const [dara, eli] = members.slice(4);
    for (const payer of [dara, eli]) await addItem(payer, pool);

    const outcomes = await race(
      rowOf(pool),
      () => dara.pay(pool),
      () => elsewhere(eli).pay(pool),
    );

    expect(outcomes).toEqual(["done", "done"]);
    expect(await newsOf(organizer, "pool_started")).toHaveLength(1);
    expect(await organizer.getPool(pool)).toMatchObject({
      status: "active",
      paidMembers: 6,
      fundBalance: 6 * 52_000,
    });
    for (const payer of [dara, eli]) {
      expect((await payer.listItems(pool)).items).toMatchObject([
        { coveredFrom: expect.any(String) },
      ]);
    }
  });

  test("the last use of an invite lets one person in", async () => {
    const { pool, organizer } = await formingPool(server);
    const { code } = await organizer.createInvite({ id: pool.id, uses: 1 });
    const [ana, ben] = [await server.signUp("Ana"), await server.signUp("Ben")];

    const outcomes = await race(
      rowOf(pool),
      () => ana.joinPool({ code }),
      () => elsewhere(ben).joinPool({ code }),
    );

    expect(outcomes.toSorted()).toEqual(["done", "invite_used_up"]);
    expect((await organizer.listMembers({ id: pool.id })).items).toHaveLength(2);
  });

  test("two deciding votes decide and pay a claim once", async () => {
    const { pool, members } = await activePool(server, { size: 6 });
    const [ana, ...jurors] = members.toReversed();
    const claim = await fileClaim(ana, pool);
    await vote(claim, jurors.slice(0, 2), "approve");

    const outcomes = await race(
      rowOf(pool),
      () => vote(claim, [jurors[2]], "approve"),
      () => vote(claim, [elsewhere(jurors[3])], "approve"),
    );

    expect(outcomes.toSorted()).toEqual(["done", "voting_ended"]);
    expect(await bankStatement(ana)).toEqual([-45_500, 18_000]);
    expect(await ana.getClaim(claim)).toMatchObject({ status: "paid", voteCount: 3 });
  });

  test("paying twice asks for one mandate and charges once", async () => {
    const { pool, organizer: olga } = await formingPool(server);
    await addItem(olga, pool);

    const outcomes = await race(
      rowOf(pool),
      () => olga.pay(pool),
      () => elsewhere(olga).pay(pool),
    );

    expect(outcomes).toEqual(["done", "done"]);
    expect(await bankStatement(olga)).toEqual([-52_000]);
    expect(await server.db.count("SELECT FROM mandates WHERE user_id = $1", [olga.id])).toBe(1);
    expect(await olga.getPool(pool)).toMatchObject({ paidMembers: 1, fundBalance: 52_000 });
  });

  test("of two claims on one item, one is heard", async () => {
    const { pool, members } = await activePool(server);
    const [, ana] = members;

    const outcomes = await race(
      rowOf(pool),
      () => fileClaim(ana, pool),
      () => fileClaim(elsewhere(ana), pool),
    );

    expect(outcomes.toSorted()).toEqual(["claim_already_open", "done"]);
    expect((await ana.listClaims({ id: pool.id })).items).toHaveLength(1);
    expect(await ana.getPool(pool)).toMatchObject({ reserved: 20_000 });
  });

  test("of two claims on the day that two periods share, one is heard", async () => {
    const { pool, organizer, members } = await activePool(server);
    await goTo(pool.endAt, -24);
    const renewal = await organizer.renewPool(pool);
    for (const member of members) await member.pay(renewal);
    await goTo(pool.endAt);
    const [, ana] = members;
    const claim = { incidentDate: pool.endAt.slice(0, 10), photoUrls: [await uploadPhoto(ana)] };
    // Filing locks a photo of this age, and does so after it has looked at the other period.
    await server.db.run("UPDATE photos SET last_used_at = now() - interval '23 hours'");

    const outcomes = await race(
      ["photos", "owner_id", ana.id],
      () => fileClaim(ana, pool, claim),
      () => fileClaim(elsewhere(ana), renewal, claim),
    );

    expect(outcomes.toSorted()).toEqual(["claimed_in_other_period", "done"]);
  });

  test("a payment against a cancellation is refused, or goes back in full", async () => {
    const { pool, organizer, members } = await formingPool(server, { paid: 1, joined: 2 });
    const [, ana] = members;
    await ana.createMandate();
    await addItem(ana, pool);

    const outcomes = await race(
      rowOf(pool),
      () => ana.pay(pool),
      () => elsewhere(organizer).cancelPool(pool),
    );

    expect({ outcomes, moved: await bankStatement(ana) }).toBeOneOf([
      { outcomes: ["done", "done"], moved: [-52_000, 52_000] },
      { outcomes: ["no_cover_left", "done"], moved: [] },
    ]);
    expect(await ana.getPool(pool)).toMatchObject({ status: "cancelled", fundBalance: 0 });
  });

  test("someone who can be drawn does not slip away during the draw", async () => {
    const { pool, members } = await activePool(server);
    const [, ana, ben] = members;

    const outcomes = await race(
      rowOf(pool),
      () => elsewhere(ben).deleteMe(ben),
      () => fileClaim(ana, pool),
    );

    expect(outcomes).toEqual(["deletion_blocked", "done"]);
    expect((await ben.listJuryDuties()).items).toMatchObject([{ can: { vote: true } }]);
  });

  test("someone who pays while deleting their account is a juror, or gone and not charged", async () => {
    const { pool, members } = await activePool(server, { joined: 6 });
    const [eli, ana, ...others] = members.toReversed();
    await addItem(eli, pool);

    const [deletion, payment] = await race(
      rowOf(pool),
      () => elsewhere(eli).deleteMe(eli),
      () => eli.pay(pool),
    );

    const isGone = deletion === "done";
    const claim = await fileClaim(ana, pool);
    expect([deletion, payment]).toBeOneOf([
      ["done", expect.toBeOneOf(["access_denied", "not_signed_in"])],
      ["deletion_blocked", "done"],
    ]);
    expect(await bankStatement(eli)).toEqual(isGone ? [] : [-52_000]);
    expect(await jurorsOf(claim, isGone ? others : [eli, ...others])).toHaveLength(
      claim.jurorCount,
    );
  });

  test("ending a pool early and deleting an account both get the pools that they need", async () => {
    const { pool, organizer } = await activePool(server);
    await goTo(pool.endAt, -20 * 24);
    const firstTry = await organizer.renewPool(pool);
    const pia = await server.signUp("Pia");
    await pia.joinPool(await organizer.createInvite({ id: firstTry.id }));
    const renewal = await organizer.renewPool(await organizer.cancelPool(firstTry));

    const outcomes = await race(
      rowOf(renewal),
      () => organizer.endPoolEarly(pool),
      () => elsewhere(pia).deleteMe(pia),
    );

    expect(outcomes).toEqual(["done", "done"]);
    const { endAt } = await organizer.getPool(pool);
    expect(await organizer.getPool(renewal)).toMatchObject({ earliestStartAt: endAt });
    expect((await organizer.listMembers({ id: renewal.id })).items).toHaveLength(5);
    expect(await newsOf(organizer, "pool_ending_early")).toHaveLength(1);
  });

  test("a renewal made while the pool is ended early follows on at the new end", async () => {
    const { pool, organizer } = await activePool(server);
    await goTo(pool.endAt, -20 * 24);
    const firstTry = await organizer.cancelPool(await organizer.renewPool(pool));

    const outcomes = await race(
      rowOf(firstTry),
      () => organizer.renewPool(firstTry),
      () => elsewhere(organizer).endPoolEarly(pool),
    );

    expect(outcomes).toEqual(["done", "done"]);
    const { endAt } = await organizer.getPool(pool);
    const { renewalId } = await organizer.getPool(firstTry);
    expect(await organizer.getPool({ id: renewalId })).toMatchObject({ earliestStartAt: endAt });
  });

  // Joining holds the invite and then needs the sign-in. Deleting takes the two the other way round.
  test("a deadlock between joining by a mailed invite and deleting the account fails neither", async () => {
    const { pool, organizer, invite } = await formingPool(server);
    const pia = await server.signUp("Pia");
    await markEmailVerified(server.db, organizer.id);
    await organizer.inviteRoster({ id: pool.id, emails: [pia.email] });

    const outcomes = await race(
      ["sessions", "user_id", pia.id],
      () => elsewhere(pia).deleteMe(pia),
      () => pia.joinPool(invite),
    );

    expect(outcomes).toEqual(["done", expect.toBeOneOf(["done", "not_signed_in"])]);
    expect((await organizer.listMembers({ id: pool.id })).items).toHaveLength(1);
  });
});
