import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { CLOSE_TOKEN_ENDED } from "@rainpot/contract";
import { range } from "es-toolkit";
import express from "express";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { createPost } from "../../backend/src/features/posts/service";
import { HEARTBEAT_MS } from "../../backend/src/features/realtime/lifetime";
import { CHANNEL } from "../../backend/src/features/realtime/notices";
import { publish } from "../../backend/src/features/realtime/publish";
import { MAX_FRAME_BYTES, MAX_SOCKETS_PER_USER } from "../../backend/src/features/realtime/server";
import { inTransaction } from "../../backend/src/shared/transaction";
import { freePort, LOOPBACK } from "../../dev/ports";
import { timerEvents } from "../../dev/standIns/timerEvents";
import { fileClaim } from "../support/claims";
import { activePool, formingPool, poolDetails } from "../support/pools";
import { startProgram } from "../support/program";
import { useServer } from "../support/server";
import { openSocket } from "../support/sockets";

const PATIENTLY = { timeout: 60_000, interval: 100 };

const server = useServer();

async function club() {
  const { pool, members, invite } = await formingPool(server, { joined: 3 });
  const [olga, ana, ben] = members;
  const say = (person, body = "Hello") => person.createPost({ id: pool.id, body });
  return { id: pool.id, code: invite.code, olga, ana, ben, say };
}

describe("posts", () => {
  let band;
  beforeAll(async () => {
    band = await club();
  });

  test.each([
    ["1,000 emoji", "🎺".repeat(1000), "🎺".repeat(1000)],
    ["markup and quotes", `<b>hi</b> =1+1 "x" {{y}}`, `<b>hi</b> =1+1 "x" {{y}}`],
    ["Windows line breaks", " one\r\ntwo \n", "one\ntwo"],
  ])("%s arrive as text, by reply and by socket", async (_, typed, body) => {
    const live = await openSocket(server, band.ben);
    const post = await band.say(band.ana, typed);
    expect(post).toMatchObject({ body, authorId: band.ana.id, authorName: "Ana" });
    expect(await live.heard({ type: "post.created" })).toMatchObject({ poolId: band.id, post });
  });

  test.each([
    ["only spaces", " \n\u00a0 ", "This is required."],
    ["1,001 emoji", "🎺".repeat(1001), "Use at most 1,000 characters."],
    ["a NUL byte", "a\0b", "This contains characters that cannot be shown."],
  ])("a post of %s is refused", async (_, typed, body) => {
    await expect(band.say(band.ana, typed)).rejects.toMatchObject({ fields: { body } });
  });

  test("a reader meets each post once, newest first, while others post and delete", async () => {
    const { id, olga, ana, say } = await club();
    await inTransaction(server.context, async (tx) => {
      for (const number of range(45)) await createPost(tx, id, ana.id, String(number));
    });

    const bodies = [];
    let cursor;
    do {
      const page = await ana.listPosts({ id, cursor });
      bodies.push(...page.items.map(({ body }) => body));
      cursor = page.nextCursor;
      await say(olga, "Meanwhile");
      await olga.deletePost({ id: page.items.at(-1).id });
    } while (cursor);

    expect(bodies).toEqual(range(45).reverse().map(String));
  });

  test("the author or the organizer may delete a post, and no other member", async () => {
    const { id, olga, ana, ben, say } = await club();
    const [first, second] = [await say(ana), await say(ana)];
    const live = await openSocket(server, ben);

    await expect(ben.deletePost({ id: first.id })).rejects.toMatchObject({ status: 403 });
    await ana.deletePost({ id: first.id });
    await olga.deletePost({ id: second.id });

    await live.heard({ type: "post.deleted", postId: second.id });
    expect(await ben.listPosts({ id })).toMatchObject({ items: [], can: { moderate: false } });
    expect((await olga.listPosts({ id })).can.moderate).toBe(true);
  });

  test("an outsider cannot read, write or tell a post from none", async () => {
    const post = await band.say(band.ana);
    const outsider = await server.signUp();
    for (const attempt of [
      () => outsider.listPosts({ id: band.id }),
      () => band.say(outsider),
      () => outsider.deletePost({ id: post.id }),
      () => outsider.deletePost({ id: randomUUID() }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 403, code: "access_denied" });
    }
  });

  test("a deleted account's posts go, also from open screens", async () => {
    const { id, ana, ben, say } = await club();
    const post = await say(ana);
    const live = await openSocket(server, ben);
    await ana.deleteMe({ password: ana.password });

    await live.heard({ type: "post.deleted", postId: post.id });
    expect((await ben.listPosts({ id })).items).toEqual([]);
  });
});

describe("a socket", () => {
  test("hears a pool from joining it until leaving it, and a pool that it creates", async () => {
    const { id, code, olga, say } = await club();
    const kim = await server.signUp();
    const live = await openSocket(server, kim);

    await say(olga, "Before");
    await kim.joinPool({ code });
    await say(olga, "During");
    await kim.leavePool({ id });
    await say(olga, "After");
    const own = await kim.createPool(poolDetails());
    await kim.createPost({ id: own.id, body: "Own" });

    await live.heard({ type: "post.created", poolId: own.id });
    expect(live.events.flatMap(({ post }) => post?.body ?? [])).toEqual(["During", "Own"]);
  });

  test("hears nothing of a change that is rolled back, and all of a large one in order", async () => {
    const { id: poolId, ana } = await club();
    const live = await openSocket(server, ana);
    const events = range(300).map(() => ({ type: "post.deleted", poolId, postId: randomUUID() }));

    const failing = inTransaction(server.context, async (tx) => {
      publish(tx, { type: "pool.changed", poolId });
      tx.collect(
        (db, [text]) => db.run("SELECT WHERE $1::text::boolean", [text]),
        "after the notice",
      );
    });
    await expect(failing).rejects.toThrow("after the notice");
    await inTransaction(server.context, async (tx) =>
      events.forEach((event) => publish(tx, event)),
    );

    await live.heard(events.at(-1));
    expect(live.events).toEqual(events);
  });

  test("on another server process hears posts, and ends with a sign-out everywhere", async () => {
    const { olga, ana, say } = await club();
    const port = await freePort();
    const other = { url: `http://${LOOPBACK}:${port}` };
    const { secret, smtpUrl, mailFrom } = server.context.settings;
    const program = startProgram(["--import", "tsx", "backend/src/main.ts"], {
      ...server.environment,
      APP_SECRET: secret,
      SMTP_URL: smtpUrl,
      MAIL_FROM: mailFrom,
      PUBLIC_URL: server.url,
      HOST: LOOPBACK,
      PORT: port,
    });
    onTestFinished(() => program.stop());
    const live = await vi.waitFor(() => openSocket(other, ana), PATIENTLY);

    const post = await say(olga);
    expect(await live.heard({ type: "post.created" })).toMatchObject({ post });
    await ana.signOutEverywhere();
    expect(await live.closed).toBe(CLOSE_TOKEN_ENDED);
    await expect(openSocket(server, ana)).rejects.toThrow("401");
  });

  test("needs a valid token, and ends when that expires", async () => {
    await expect(openSocket(server, { accessToken: "guess" })).rejects.toThrow("401");

    const kim = await server.signUp();
    const { expiresAt } = await server.context.accessTokens.verify(kim.accessToken);
    vi.useFakeTimers({ toFake: ["Date"], now: expiresAt - 100 });
    onTestFinished(() => vi.useRealTimers());
    const live = await openSocket(server, kim);
    expect(await live.closed).toBe(CLOSE_TOKEN_ENDED);
  });

  test("is dropped when it stops answering pings", async () => {
    const { ana, say } = await club();
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"], shouldClearNativeTimers: true });
    onTestFinished(() => vi.useRealTimers());
    const alive = await openSocket(server, ana);
    const silent = await openSocket(server, ana, { autoPong: false });

    vi.advanceTimersByTime(HEARTBEAT_MS);
    await once(alive.socket, "ping");
    alive.socket.ping();
    await once(alive.socket, "pong");
    vi.advanceTimersByTime(HEARTBEAT_MS);

    await silent.closed;
    const post = await say(ana);
    expect(await alive.heard({ type: "post.created" })).toMatchObject({ post });
  });

  test("is dropped when it stops reading, rather than have events pile up", async () => {
    const { id: poolId, ana, ben, say } = await club();
    const [stalled, reading] = [await openSocket(server, ana), await openSocket(server, ben)];
    stalled.socket.pause();
    const post = { body: "🎺".repeat(1000) };
    const postIds = range(4000);

    await inTransaction(server.context, async (tx) => {
      for (const postId of postIds)
        publish(tx, { type: "post.created", poolId, postId, post }, [ana.id]);
    });
    await reading.heard({ postId: (await say(ben)).id });
    stalled.socket.resume();

    await stalled.closed;
    expect(stalled.events.length).toBeLessThan(postIds.length);
  });

  test("is limited in the size of its frames and in its number per person", async () => {
    const kim = await server.signUp();
    const open = () => openSocket(server, kim);
    const [first] = await Promise.all(range(MAX_SOCKETS_PER_USER).map(open));
    await expect(open()).rejects.toThrow("429");

    first.socket.send("x".repeat(MAX_FRAME_BYTES + 1));
    expect(await first.closed).toBe(1009);
    await vi.waitFor(open, PATIENTLY);
  });

  test("is dropped when the database listener is cut, and works again after reconnecting", async () => {
    const { ana, say } = await club();
    const before = await openSocket(server, ana);
    await server.db.run(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [CHANNEL],
    );
    await before.closed;

    const after = await vi.waitFor(() => openSocket(server, ana), PATIENTLY);
    const post = await say(ana);
    expect(await after.heard({ type: "post.created" })).toMatchObject({ post });
  });
});

test("the timer stand-in sends each kind of event while it is on, and stores nothing", async () => {
  const { pool, members } = await activePool(server);
  const [, ana] = members;
  const claim = await fileClaim(ana, pool);
  const live = await openSocket(server, ana);
  const controls = express()
    .use(express.json(), timerEvents(server.context).routes)
    .listen(0, LOOPBACK);
  await once(controls, "listening");
  onTestFinished(() => controls.close());
  const turn = (on) =>
    fetch(`http://${LOOPBACK}:${controls.address().port}/timer-events`, {
      method: "PUT",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ on }),
    });

  await turn(true);
  await live.heard({ type: "pool.status", status: "active" });
  await live.heard({ type: "claim.vote_count", claimId: claim.id, voteCount: 0 });
  const { postId } = await live.heard({ type: "post.created" });
  expect((await ana.listPosts({ id: pool.id })).items).toEqual([]);
  await turn(false);
  await live.heard({ type: "post.deleted", postId });
});
