import { MAX_UNREAD_COUNT } from "@rainpot/contract";
import { range, takeWhile } from "es-toolkit";
import { describe, expect, onTestFinished, test } from "vitest";
import { recordActivity } from "../../backend/src/features/activity/record";
import { inTransaction } from "../../backend/src/shared/transaction";
import { fileClaim, vote } from "../support/claims";
import { activePool, addItem, formingPool, moveClockTo, poolDetails } from "../support/pools";
import { useServer } from "../support/server";
import { openSocket } from "../support/sockets";

const server = useServer();

const record = (...news) =>
  inTransaction(server.context, async (tx) => news.forEach((one) => recordActivity(tx, one)));

const feedOf = async (person) => (await person.listActivity()).items;
const unreadOf = async (person) => (await person.getAttention()).unreadCount;
const tasksOf = async (person) => (await person.getAttention()).tasks;
const subjectsFor = (person) => server.smtp.mailTo(person.email).map(({ subject }) => subject);

describe("the feed", () => {
  test("holds a pool's news from joining to leaving, and a person's own for good", async () => {
    const { pool, members } = await formingPool(server, { joined: 3 });
    const [olga, ana] = members;
    expect(await feedOf(ana)).toMatchObject([
      { type: "member_joined", actorName: "Ben", path: `pools/${pool.id}/members` },
      { type: "member_joined", actorName: "Ana", poolName: "Brass band" },
    ]);

    await olga.removeMember({ id: pool.id, userId: ana.id });
    expect(await feedOf(ana)).toMatchObject([{ type: "you_were_removed" }]);
    expect((await feedOf(olga))[0]).toMatchObject({ type: "member_removed", memberName: "Ana" });

    await ana.deleteMe({ password: ana.password });
    await server.finishJobs();
    expect((await feedOf(olga))[0]).toMatchObject({ type: "member_removed", memberName: null });
    expect(subjectsFor(ana)).toEqual([]);
  });

  test("notes changes to items, invites and posts for those whom they concern", async () => {
    const { pool, members } = await formingPool(server, { joined: 3, membersMayInvite: true });
    const [olga, ana, ben] = members;
    const sinceJoining = async (person) =>
      takeWhile(
        (await feedOf(person)).map(({ type }) => type),
        (type) => type !== "member_joined",
      ).reverse();

    const { id } = await addItem(ana, pool);
    await ana.updateItem({ id, name: "Cornet" });
    await ana.deleteItem({ id });
    const invite = await ana.createInvite({ id: pool.id });
    await olga.revokeInvite({ id: pool.id, inviteId: invite.id });
    await olga.deletePost(await ana.createPost({ id: pool.id, body: "Cornet for sale" }));

    expect(await sinceJoining(ana)).toEqual([
      "item_added",
      "item_edited",
      "item_removed",
      "invite_created",
      "post_removed",
    ]);
    await ana.deleteMe({ password: ana.password });
    expect(await sinceJoining(olga)).toEqual(["invite_created", "invite_revoked", "member_left"]);
    expect(await sinceJoining(ben)).toEqual(["member_left"]);
  });

  test("merges pools and private news in order, with cursors that tell nothing new", async () => {
    const { pool, organizer } = await formingPool(server);
    const other = await organizer.createPool(poolDetails());
    const sources = [
      { poolId: pool.id },
      { poolId: other.id },
      { poolId: pool.id, to: [organizer.id] },
    ];
    const numbers = range(MAX_UNREAD_COUNT + 5);
    await record(
      ...numbers.map((surplus) => ({
        type: "pool_closed",
        params: { surplus },
        ...sources[surplus % 3],
      })),
    );

    const seen = [];
    let cursor;
    do {
      const { items, nextCursor } = await organizer.listActivity({ cursor });
      seen.push(...items.flatMap(({ params }) => params.surplus ?? []));
      cursor = nextCursor;
      if (cursor) expect(JSON.parse(Buffer.from(cursor, "base64url"))).toBe(items.at(-1).id);
    } while (cursor);

    expect(seen).toEqual(numbers.toReversed());
    expect(await unreadOf(organizer)).toBe(MAX_UNREAD_COUNT);
  });

  test("counts others' acts as unread until they are marked, and the mark never goes back", async () => {
    const { organizer, invite } = await formingPool(server, { joined: 3 });
    const feed = await feedOf(organizer);
    expect(feed.map(({ unread }) => unread)).toEqual([true, true, false, false]);
    expect(await unreadOf(organizer)).toBe(2);

    await (await server.signUp()).joinPool({ code: invite.code });
    await organizer.markActivityRead({ upTo: feed[0].id });
    await organizer.markActivityRead({ upTo: feed[2].id });

    expect(await unreadOf(organizer)).toBe(1);
    expect((await feedOf(organizer)).map(({ unread }) => unread)).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });
});

describe("mail", () => {
  const refund = (pool, people) => ({
    type: "refund_sent",
    poolId: pool.id,
    params: { amount: 124_950 },
    to: people.map(({ id }) => id),
  });
  const queuedJobs = () =>
    server.db.rows("SELECT payload, last_error FROM graphile_worker._private_jobs");

  test("is in the recipient's language, links to the screen and keeps users' text as text", async () => {
    const name = `<b>A & "B"</b> {{amount}} $t(x)`;
    const { pool, organizer } = await formingPool(server, { name });
    const jonas = await server.signUp("Jonas", { language: "de" });
    await record(refund(pool, [organizer, jonas]));
    await server.finishJobs();

    const [english] = server.smtp.mailTo(organizer.email);
    const link = `${server.context.settings.appUrl}/money`;
    expect(english.subject).toBe(`Your refund from ${name}`);
    expect(english.text).toContain("€1,249.50");
    expect(english.text).toContain(link);
    expect(english.html).toContain(`href="${link}"`);
    expect(english.html).toContain("&lt;b&gt;A &amp; &quot;B&quot;&lt;/b&gt; {{amount}} $t(x)");
    expect(english.html).not.toContain("<b>");

    const [german] = server.smtp.mailTo(jonas.email);
    expect(german.subject).toBe(`Deine Rückzahlung aus ${name}`);
    expect(german.text).toMatch(/1\.249,50\s€/);
  });

  test("can be switched off, except about one's own money", async () => {
    const { pool, members } = await formingPool(server, { joined: 2 });
    const [olga, ana] = members;
    await ana.updateMe({ optionalMail: false });
    const started = { type: "pool_started", poolId: pool.id, params: { endAt: new Date() } };
    await record(started, refund(pool, [ana]));
    await server.finishJobs();

    expect(subjectsFor(olga)).toEqual(["Brass band has started"]);
    expect(subjectsFor(ana)).toEqual(["Your refund from Brass band"]);
  });

  test.each([
    [451, "4.3.0 Try again later"],
    [550, "5.7.1 Relaying denied"],
    [550, "Relay not permitted"],
    [553, "5.1.8 Sender address rejected"],
  ])("outlasts the reply %i %s, in a queue that holds no address or name", async (code, words) => {
    const { pool, members } = await formingPool(server, { joined: 2 });
    const [olga, ana] = members;
    server.smtp.refuseWith(code, words);
    onTestFinished(() => server.smtp.refuseWith());
    await olga.cancelPool({ id: pool.id });
    await server.finishJobs();

    expect(await queuedJobs()).toEqual([
      {
        payload: { activityId: (await feedOf(ana))[0].id, userId: ana.id },
        lastError: `Error: Mail was not accepted: EENVELOPE at RCPT TO, reply ${code}`,
      },
    ]);

    server.smtp.refuseWith();
    await server.finishJobs();
    expect(subjectsFor(ana)).toEqual(["Brass band was cancelled"]);
  });

  test("to a mailbox that does not exist is not tried again", async () => {
    const { pool, organizer } = await formingPool(server);
    server.smtp.refuseWith(550, "5.1.1 User unknown");
    onTestFinished(() => server.smtp.refuseWith());
    await record(refund(pool, [organizer]));
    await server.finishJobs();
    expect(await queuedJobs()).toEqual([]);
  });
});

describe("what needs a person", () => {
  test("follows a claim from vote and question to the organizer's decision", async () => {
    const { pool, members } = await activePool(server);
    const [olga, ana, ben, cem] = members;
    const live = await openSocket(server, ana);
    const claim = await fileClaim(ana, pool);
    const about = { claimId: claim.id, poolName: "Brass band", itemName: "Trumpet" };
    expect(await ben.getAttention()).toMatchObject({
      votesWaiting: 1,
      tasks: [{ kind: "vote", amount: 20_000, dueAt: claim.voteDeadline, ...about }],
    });
    expect(await tasksOf(ana)).toEqual([]);

    await ben.askQuestion({ id: claim.id, body: "Where was it at the time?" });
    await vote(claim, [ben], "approve");
    expect(await ben.getAttention()).toMatchObject({ votesWaiting: 0, tasks: [] });
    expect(await tasksOf(ana)).toMatchObject([{ kind: "answer", ...about }]);
    await live.heard({ type: "claim.vote_count", claimId: claim.id, voteCount: 1, jurorCount: 4 });

    moveClockTo(server, claim.voteDeadline, 48);
    expect(await tasksOf(olga)).toMatchObject([
      { kind: "decide", dueAt: (await olga.getClaim(claim)).decisionDeadline, ...about },
    ]);
    expect(await tasksOf(cem)).toEqual([]);
  });

  test("follows money from due to failed, and a refund that did not arrive", async () => {
    const { pool, organizer } = await formingPool(server);
    const { id } = pool;
    const { premium: amount } = await addItem(organizer, pool);
    const answer = (outcome) => server.payments.setOutcome(outcome, organizer.email);
    expect(await tasksOf(organizer)).toMatchObject([
      { kind: "pay", amount, dueAt: pool.formingDeadline },
    ]);

    await answer("failed");
    await organizer.pay({ id });
    expect(await tasksOf(organizer)).toMatchObject([{ kind: "retry_payment", amount }]);

    await answer("pending");
    await organizer.pay({ id });
    expect(await tasksOf(organizer)).toEqual([]);
    await answer("active");
    await server.finishJobs();

    await answer("failed");
    await organizer.cancelPool({ id });
    await server.finishJobs();
    expect(await tasksOf(organizer)).toMatchObject([
      { kind: "retry_transfer", amount, dueAt: null },
    ]);
  });

  test("asks for a renewal to be confirmed before the old cover ends", async () => {
    const { pool, organizer, members } = await activePool(server);
    moveClockTo(server, pool.endAt, -24);
    const next = await organizer.renewPool({ id: pool.id });
    expect(await tasksOf(members[1])).toMatchObject([
      { kind: "renew", poolId: next.id, dueAt: pool.endAt },
    ]);
  });
});
