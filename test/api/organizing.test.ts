import { suggestedTerms } from "@rainpot/contract";
import { describe, expect, test } from "vitest";
import { decideByJury, fileClaim } from "../support/claims";
import {
  activePool,
  daysBetween,
  formingPool,
  moveClockTo,
  newsOf,
  payForItem,
  poolDetails,
} from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const refused = (request, code) => expect(request).rejects.toMatchObject({ code });

describe("a pool with a target", () => {
  test("stays open past the minimum and starts at the target", async () => {
    const { pool, members } = await formingPool(server, { paid: 5, joined: 6, targetMembers: 6 });
    expect(pool).toMatchObject({ status: "forming", minMembers: 5, targetMembers: 6 });
    await payForItem(members[5], pool);
    expect(await members[5].getPool(pool)).toMatchObject({ status: "active", paidMembers: 6 });
  });

  test("can be started by its organizer once it has the minimum", async () => {
    const { pool, organizer, members } = await formingPool(server, {
      paid: 4,
      joined: 6,
      targetMembers: 9,
    });
    await refused(organizer.startPool(pool), "too_few_members");
    await payForItem(members[4], pool);
    await refused(members[4].startPool(pool), "organizer_only");

    const { start } = await organizer.getPoolConsequences(pool);
    expect(start).toMatchObject({ obstacle: null, fundBalance: 260_000, unpaidMembers: 1 });
    expect(await organizer.startPool(pool)).toMatchObject({ status: "active" });
    await refused(organizer.cancelPool(pool), "pool_started");
  });
});

describe("cover terms", () => {
  test("are prefilled for the category, in the creator's language", async () => {
    const kim = await server.signUp("Kim");
    const pool = await kim.createPool(poolDetails({ category: "bicycles" }), { language: "de" });
    expect(pool.terms.excluded).toContain("nicht abgeschlossenen Fahrrads");

    const { terms } = await kim.createPool(poolDetails({ terms: "Dents only." }));
    expect(terms).toEqual({ ...suggestedTerms("instruments", "en"), covered: "Dents only." });
  });

  test("can be edited until someone else has paid, unlike the name", async () => {
    const { pool, organizer, members } = await formingPool(server, { paid: 1, joined: 2 });
    const edit = (changes) => organizer.updatePool({ id: pool.id, ...changes });
    const terms = { ...pool.terms, excluded: "Mouthpieces." };
    await expect(edit({ terms: { ...terms, evidence: " " } })).rejects.toMatchObject({
      fields: { "terms.evidence": "This is required." },
    });
    expect(await edit({ terms })).toMatchObject({ terms, can: { editTerms: true } });

    await payForItem(members[1], pool);
    await refused(edit({ terms: pool.terms }), "terms_locked");
    expect(await edit({ name: "Big band", terms })).toMatchObject({
      name: "Big band",
      terms,
      can: { editTerms: false },
    });
  });
});

describe("the organizer", () => {
  test("cancels a forming pool, knowing what it refunds, and everyone is told", async () => {
    const { pool, organizer, members } = await formingPool(server, { paid: 2, joined: 3 });
    expect(await organizer.getPoolConsequences(pool)).toMatchObject({
      cancel: { refundTotal: 104_000, refundedMembers: 2 },
      endEarly: { obstacle: "pool_not_active" },
    });
    expect(await organizer.cancelPool(pool)).toMatchObject({
      status: "cancelled",
      fundBalance: 0,
      membership: { paymentStatus: "refunded", refundAmount: 52_000 },
    });
    await refused(organizer.cancelPool(pool), "pool_finished");
    expect(await newsOf(members[2], "pool_cancelled")).toMatchObject([{ actorName: "Olga" }]);
  });

  test("ends a pool early with 14 days' notice, after which it closes as usual", async () => {
    const { pool, organizer, members } = await activePool(server);
    expect((await organizer.getPoolConsequences(pool)).endEarly).toMatchObject({
      surplus: 260_000,
    });
    const { asOf, endAt } = await organizer.endPoolEarly(pool);
    expect(daysBetween(asOf, endAt)).toBe(14);
    expect(await newsOf(members[1], "pool_ending_early")).toMatchObject([{ params: { endAt } }]);
    await refused(organizer.endPoolEarly(pool), "already_ending");

    moveClockTo(server, endAt);
    expect(await organizer.getPool(pool)).toMatchObject({ status: "closing" });
    moveClockTo(server, endAt, 14 * 24);
    expect(await organizer.getPoolSummary(pool)).toMatchObject({
      status: "closed",
      refund: 52_000,
    });
  });

  test("hands over to a paid member, but not while either awaits a decision", async () => {
    const { pool, organizer, members } = await activePool(server, { joined: 6 });
    const [, ana, ben] = members;
    const handOver = (from, to) => from.handOverPool({ id: pool.id, userId: to.id });
    await refused(handOver(organizer, members[5]), "successor_not_paid");
    await refused(handOver(organizer, organizer), "successor_not_paid");

    const claim = await fileClaim(ana, pool);
    await refused(handOver(organizer, ana), "claim_undecided");
    await decideByJury(claim, members);
    expect(await handOver(organizer, ana)).toMatchObject({
      organizerName: "Ana",
      membership: { role: "member" },
    });
    expect(await newsOf(ben, "organizer_changed")).toMatchObject([{ memberName: "Ana" }]);
    await refused(handOver(organizer, ben), "organizer_only");

    await fileClaim(ana, pool);
    await refused(handOver(ana, ben), "claim_undecided");
  });

  test("cannot collect a payout and then end the others' cover", async () => {
    const { pool, organizer, members } = await activePool(server);
    await decideByJury(await fileClaim(organizer, pool), members);
    await refused(organizer.endPoolEarly(pool), "claim_filed");
  });

  test("cannot delete their account while the pool is live, though an unpaid member can", async () => {
    const { pool, organizer, members } = await formingPool(server, { joined: 2 });
    const deleteAccount = ({ deleteMe, password }) => deleteMe({ password });
    await deleteAccount(members[1]);
    expect((await organizer.listMembers({ id: pool.id })).items).toHaveLength(1);

    await refused(deleteAccount(organizer), "deletion_blocked");
    await organizer.cancelPool(pool);
    await deleteAccount(organizer);
  });
});

describe("a renewal", () => {
  const payAll = async (people, { id }) => {
    for (const person of people) await person.pay({ id });
  };

  test("is made once, in the last 30 days, at today's rate, and charges nobody", async () => {
    const { pool, organizer, members } = await activePool(server, { terms: "Dents only." });
    const [, ana, robbed] = members;
    await decideByJury(await fileClaim(robbed, pool, { type: "theft" }), members);
    moveClockTo(server, pool.endAt, -30 * 24 - 1);
    await refused(organizer.renewPool(pool), "too_early_to_renew");

    moveClockTo(server, pool.endAt, -30 * 24);
    await server.setLossRate("instruments", 0.7);
    await refused(ana.renewPool(pool), "organizer_only");
    expect(await organizer.previewRenewal(pool)).toMatchObject({
      premiumAtCap: 91_000,
      previousPremiumAtCap: 104_000,
      invitedMembers: 4,
    });
    const renewal = await organizer.renewPool(pool);
    await refused(organizer.renewPool(pool), "already_renewed");

    expect(await ana.getPool(pool)).toMatchObject({ renewalId: renewal.id });
    expect(await ana.getPool(renewal)).toMatchObject({
      name: pool.name,
      terms: pool.terms,
      minMembers: 6,
      fundBalance: 0,
      earliestStartAt: pool.endAt,
      membership: { premiumDue: 45_500, premiumPaid: 0, chargePending: false },
    });
    expect(await newsOf(ana, "renewal_offered")).toHaveLength(1);
    expect((await ana.listItems(renewal)).items).toMatchObject([
      { photoUrls: [expect.any(String)] },
    ]);
    expect((await robbed.listItems(renewal)).items).toEqual([]);
  });

  test("takes joins until the old period ends, and starts at that very instant", async () => {
    const { pool, organizer, members } = await activePool(server);
    moveClockTo(server, pool.endAt, -48);
    const renewal = await organizer.renewPool(pool);
    await payAll(members, renewal);
    await refused(organizer.startPool(renewal), "previous_period_running");
    const newcomer = await server.signUp("Newcomer");
    await newcomer.joinPool(await organizer.createInvite({ id: renewal.id }));

    moveClockTo(server, pool.endAt, 5);
    expect(await newcomer.getPool(renewal)).toMatchObject({
      status: "active",
      startAt: pool.endAt,
    });
  });

  test("needs only the minimum at that instant, but its target afterwards", async () => {
    async function renewalWith(payers) {
      const { pool, organizer, members } = await formingPool(server, { paid: 5, targetMembers: 9 });
      await organizer.startPool(pool);
      const { endAt } = await organizer.endPoolEarly(pool);
      const renewal = await organizer.renewPool(pool);
      await payAll(members.slice(0, payers), renewal);
      moveClockTo(server, endAt, 1);
      await payAll(members.slice(payers), renewal);
      return organizer.getPool(renewal);
    }
    expect(await renewalWith(5)).toMatchObject({ status: "active", targetMembers: 9 });
    expect(await renewalWith(4)).toMatchObject({
      status: "forming",
      paidMembers: 5,
      can: { start: true },
    });
  });

  test("follows an early end, also when it replaces a renewal that was cancelled", async () => {
    const { pool, organizer, members } = await activePool(server);
    moveClockTo(server, pool.endAt, -29 * 24);
    const cancelled = await organizer.cancelPool(await organizer.renewPool(pool));
    const renewal = await organizer.renewPool(cancelled);
    await payAll(members, renewal);
    expect(await organizer.getPool(renewal)).toMatchObject({ status: "forming", paidMembers: 5 });

    const { endAt } = await organizer.endPoolEarly(pool);
    moveClockTo(server, endAt, 1);
    expect(await organizer.getPool(renewal)).toMatchObject({ status: "active", startAt: endAt });
  });

  test("of a pool that never started begins as soon as it is full", async () => {
    const { pool, organizer, members } = await formingPool(server, { paid: 4, joined: 5 });
    const renewal = await organizer.renewPool(await organizer.cancelPool(pool));
    await payAll(members.slice(0, 4), renewal);
    await payForItem(members[4], renewal);
    expect(await organizer.getPool(renewal)).toMatchObject({
      status: "active",
      earliestStartAt: null,
    });
  });
});
