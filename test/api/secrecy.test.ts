import { inflateSync } from "node:zlib";
import { api } from "@rainpot/contract";
import { sortBy } from "es-toolkit";
import { expect, test, vi } from "vitest";
import { fileClaim, jurorsOf, keepOffJuries, vote } from "../support/claims";
import { activePool } from "../support/pools";
import { useServer } from "../support/server";
import { openSocket } from "../support/sockets";

const server = useServer();

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Every read in the contract that needs no more than a pool's or a claim's id. */
const READS = Object.entries(api).filter(
  ([, { method, path, access }]) =>
    method === "GET" && access !== "public" && /^(\/(pools|claims)\/:id)?[^:]*$/.test(path),
);

/** Of a PDF, what its pages draw: the rest holds a random id and the second it was made. */
function contentOf(download) {
  if (download.headers.get("content-type") !== "application/pdf") return download.toString();
  const streams = download
    .toString("latin1")
    .matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs);
  const drawn = Array.from(streams, ([, packed]) =>
    inflateSync(Buffer.from(packed, "latin1")).toString(),
  );
  expect(drawn).not.toEqual([]);
  return drawn;
}

function refusalAsReply(failure) {
  if (![403, 409].includes(failure.status)) throw failure;
  return { code: failure.code, message: failure.message };
}

async function allPages(read, cursor) {
  const reply = await read(cursor).catch(refusalAsReply);
  if (Buffer.isBuffer(reply)) return [contentOf(reply)];
  if (!reply.nextCursor) return [reply];
  const nextCursor = Buffer.from(reply.nextCursor, "base64url").toString().match(UUID);
  return [{ ...reply, nextCursor }, ...(await allPages(read, reply.nextCursor))];
}

async function readEverything(person, pool, claim) {
  const replies = await Promise.all(
    READS.map(async ([name, { path }]) => {
      const id = path.startsWith("/claims") ? claim.id : pool.id;
      return [name, await allPages((cursor) => person[name]({ id, cursor }))];
    }),
  );
  return Object.fromEntries(replies);
}

/** Blanks what differs between any two pools. A person's id becomes their name, so it would show. */
function comparable(received, members, invite) {
  const labels = new Map(members.map(({ id, displayName }) => [id, displayName]));
  const labelOf = (id) => labels.get(id) ?? labels.set(id, `record ${labels.size}`).get(id);
  return JSON.stringify(received, null, 1)
    .replace(UUID, labelOf)
    .replaceAll(invite.code, "the code")
    .replace(
      /\w+@example\.org/g,
      (address) => members.find(({ email }) => email === address)?.displayName,
    )
    .replace(/expires=\d+&signature=[\w-]+/g, "signed")
    .replace(/[\d-]{10}T[\d:.]+Z|\d?\d:\d\d/g, "some time");
}

/** Mail and statements print the minute, so time only creeps unless the story moves it. */
function restartCalendar() {
  let instant = Date.parse("2090-03-01T10:00Z");
  server.clock.offsetMs = 0;
  vi.spyOn(server.clock, "now").mockImplementation(
    () => new Date(++instant + server.clock.offsetMs),
  );
}

/**
 * One claim through a question, a recusal, a hung jury, the organizer's denial and a won appeal.
 * The draws are left to chance, and `arrange` settles which juror plays which part.
 */
async function watchTrial(arrange) {
  restartCalendar();
  const { pool, organizer, members, invite } = await activePool(server, { size: 34 });
  const [, claimant, bystander] = members;
  const watchers = [claimant, bystander, organizer];
  for (const watcher of [bystander, organizer]) await keepOffJuries(server, watcher, pool);
  const sockets = await Promise.all(watchers.map((watcher) => openSocket(server, watcher)));
  const replies = [];
  const juries = [];

  async function look(claim) {
    await server.finishJobs();
    replies.push(claim);
    for (const watcher of watchers) replies.push(await readEverything(watcher, pool, claim));
  }
  async function juryOf(claim) {
    juries.push(arrange(await jurorsOf(claim, members)));
    return juries.at(-1);
  }
  async function eventsSoFar() {
    const { id: postId } = await organizer.createPost({ id: pool.id, body: "So far, so good." });
    await Promise.all(sockets.map(({ heard }) => heard({ postId })));
    return sockets.map(({ events }) => events.splice(0));
  }

  await eventsSoFar();
  const claim = await fileClaim(claimant, pool);
  const { id } = claim;
  const [curious, biased, strict, lenient] = await juryOf(claim);
  await curious.askQuestion({ id, body: "Where did it happen?" });
  await claimant.addCaseStatement({ id, body: "In the rehearsal room." });
  await biased.standAside({ id, reason: `${biased.displayName} is a close friend.` });
  await vote(claim, [strict], "deny", { reason: "This looks like wear.", shareReason: true });
  await vote(claim, [lenient], "approve", { reason: "Accidents happen.", shareReason: true });
  await vote(claim, [curious], "deny", { reason: "The answer was thin." });
  await look(claim);

  await server.advanceClock(120);
  await look(claim);
  await look(
    await organizer.decideClaim({ id, decision: "deny", reason: "Most votes were against." }),
  );

  const appeal = await claimant.appealClaim({ id, reason: "It was new in spring." });
  const [dissenter, ...majority] = await juryOf(appeal);
  await vote(appeal, [dissenter], "deny", { reason: `${dissenter.displayName} doubts it.` });
  await vote(appeal, majority.slice(0, 3), "approve", { shareReason: true });
  await look(appeal);

  const mail = watchers.map(({ email }) => sortBy(server.smtp.mailTo(email), ["subject"]));
  const received = { replies, events: await eventsSoFar(), mail };
  return {
    cast: juries.flat().map((juror) => juror.displayName),
    received: comparable(received, members, invite),
  };
}

test("claimant, bystander and organizer receive the same, whoever sat and however each voted", async () => {
  const first = await watchTrial((jurors) => jurors);
  const second = await watchTrial((jurors) => jurors.toReversed());

  expect(second.cast).not.toEqual(first.cast);
  const samples = {
    reply: "This looks like wear.",
    event: "claim.vote_count",
    mail: "Your claim in Brass band was approved",
    csv: "-180.00",
    pdf: "] TJ",
  };
  for (const [channel, sample] of Object.entries(samples)) {
    expect(first.received.includes(sample), channel).toBe(true);
  }
  expect(second.received).toBe(first.received);
});
