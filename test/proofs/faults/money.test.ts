import { delay, range } from "es-toolkit";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { moneyProblems } from "../../support/money";
import { addItem, formingPool, moveClockTo } from "../../support/pools";
import { useServer } from "../../support/server";
import { startServerProcess } from "../../support/serverProcess";
import { openSocket } from "../../support/sockets";
import { counts } from "../counts";
import { CLOSING_MOMENTS, PAYMENT_MOMENTS, strikeAt } from "./moments";
import { startRelay } from "./relay";

const PREMIUM = 52_000;
const FILING_HOURS = 14 * 24;
const OUTAGE_MS = 1000;

// `server` only sets the stage and looks on. It runs no job, so all recovery is the victim's own.
const server = useServer();
let line, victim;

async function startVictim() {
  const env = { DATABASE_URL: line.url };
  victim = await startServerProcess(server, { env, worker: true });
}

beforeAll(async () => {
  line = await startRelay(server.environment.DATABASE_URL);
  await startVictim();
});

afterAll(async () => {
  await victim.stop("SIGKILL");
  line.cut();
});

const eventually = (check) => vi.waitFor(check, { timeout: 90_000, interval: 200 });

const untilQueueIsEmpty = () =>
  eventually(async () => {
    const sql = "SELECT task_identifier, locked_by, last_error FROM graphile_worker.jobs";
    expect(await server.db.rows(sql)).toEqual([]);
  });

const KILL = {
  name: "the process is killed",
  times: counts.kills,
  strike: () => victim.stop("SIGKILL"),
  end: startVictim,
  failure: { message: "fetch failed" },
};

const CUT = {
  name: "the database is cut off",
  times: counts.cuts,
  strike: () => line.cut(),
  end: () => delay(OUTAGE_MS).then(line.mend),
  failure: { code: "temporarily_unavailable" },
};

/** Gives the requests' outcomes, once the victim has finished all that they began. */
async function survive(fault, moment, requests) {
  const outcomes = await strikeAt(
    server.db,
    moment,
    () => Promise.allSettled(requests()),
    fault.strike,
  );
  await fault.end();
  await untilQueueIsEmpty();

  for (const { reason } of outcomes) if (reason) expect(reason).toMatchObject(fault.failure);
  expect(await moneyProblems(server)).toEqual([]);
  return outcomes;
}

async function expectEachMovedOnce(members, kind) {
  const moved = (await server.payments.movements()).filter((movement) => movement.kind === kind);
  for (const { id } of members) {
    const theirs = moved.filter(({ userId }) => userId === id);
    expect(theirs).toMatchObject([{ amount: PREMIUM, status: "active" }]);
  }
}

async function payThrough(fault, moment, { pool, members }) {
  const pay = (person) => victim.clientOf(person).pay({ id: pool.id }, { key: "one tap" });
  for (const person of members) await addItem(person, pool);
  const [first, ...others] = members;

  const answers = [await pay(first)];
  const outcomes = await survive(fault, moment, () => others.map(pay));

  const paid = await first.listMembers({ id: pool.id, stage: "paid" });
  for (const { userId } of answers.concat(outcomes.flatMap(({ value }) => value ?? []))) {
    expect(paid.items).toContainEqual(expect.objectContaining({ userId }));
  }
  for (const person of members) expect((await pay(person)).premiumPaid).toBe(PREMIUM);
  await expectEachMovedOnce(members, "charge");
}

async function closeThrough(fault, moment, { pool: { id }, organizer, members }) {
  await untilQueueIsEmpty();
  moveClockTo(server, (await organizer.getPool({ id })).endAt, FILING_HOURS);
  const look = () => victim.clientOf(organizer).getPoolSummary({ id });

  await survive(fault, moment, () => [victim.followClock().then(look)]);

  // A closing that was undone is due again. Looking saves the wait for the next full minute.
  await look();
  await untilQueueIsEmpty();
  expect(await look()).toMatchObject({ status: "closed", refund: PREMIUM, refundStatus: "paid" });
  await expectEachMovedOnce(members, "payout");
  expect(await moneyProblems(server)).toEqual([]);
}

const rounds = [KILL, CUT].flatMap((fault) =>
  range(fault.times / 2).map((round) => {
    const [inPayment, payment] = PAYMENT_MOMENTS[round % PAYMENT_MOMENTS.length];
    const [inClosing, closing] = CLOSING_MOMENTS[round % CLOSING_MOMENTS.length];
    return [`${fault.name} as ${inPayment}, and as ${inClosing}`, fault, payment, closing];
  }),
);

test.each(rounds)(
  "everyone pays once and is refunded once if %s",
  { timeout: 300_000 },
  async (_, fault, payment, closing) => {
    const club = await formingPool(server, { joined: 5 });

    await payThrough(fault, payment, club);
    await closeThrough(fault, closing, club);

    const live = await eventually(() => openSocket(victim, club.organizer));
    const post = await club.organizer.createPost({ id: club.pool.id, body: "Thank you all." });
    await live.heard({ type: "post.created", postId: post.id });
  },
);
