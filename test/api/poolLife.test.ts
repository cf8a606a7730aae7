import { randomUUID } from "node:crypto";
import { periodEnd } from "@rainpot/rules";
import { describe, expect, test, vi } from "vitest";
import { decideByJury, fileClaim } from "../support/claims";
import { moneyProblems } from "../support/money";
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

describe("a new pool", () => {
  test("is forming for 30 days, and keeps its quote when the loss rate changes", async () => {
    const kim = await server.signUp("Kim");
    const pool = await kim.createPool(poolDetails({ category: "electronics" }));
    expect(pool).toMatchObject({
      status: "forming",
      timeZone: "UTC",
      paidMembers: 0,
      membership: { role: "organizer", paymentStatus: "pending" },
    });
    expect(daysBetween(pool.asOf, pool.formingDeadline)).toBe(30);

    await server.setLossRate("electronics", 0.8);
    await kim.createPool(poolDetails({ category: "electronics" }));
    expect((await kim.listPools()).items).toMatchObject([
      { lossRate: 0.8, loading: 0.3, minMembers: 5 },
      { lossRate: 0.12, loading: 0.3, minMembers: 34, id: pool.id },
    ]);
  });

  test.each([
    ["name", "  a ", "Use at least 3 characters."],
    ["coverCap", 999, "Enter an amount from €10.00 to €5,000.00."],
    ["periodMonths", 4, "Choose one of: 3, 6, 12."],
    ["currency", "EURO", "Enter a currency code such as EUR."],
    ["timeZone", "Mars/Olympus", "Enter a time zone such as Europe/Berlin."],
    ["targetMembers", 40, "Enter more than the minimum of 40, or leave this empty."],
  ])("is refused with %s set to %j", async (field, value, message) => {
    const kim = await server.signUp("Kim");
    const details = poolDetails({ category: "eyewear", [field]: value });
    await expect(kim.createPool(details)).rejects.toMatchObject({ fields: { [field]: message } });
    expect((await kim.listPools()).items).toEqual([]);
  });

  test("looks to an outsider exactly like one that does not exist", async () => {
    const { pool } = await formingPool(server);
    const outsider = await server.signUp("Outsider");
    for (const route of ["getPool", "listMembers", "getPoolSummary", "cancelPool"]) {
      for (const id of [pool.id, randomUUID()]) {
        await expect(outsider[route]({ id })).rejects.toMatchObject({
          status: 403,
          code: "access_denied",
        });
      }
    }
  });
});

describe("forming", () => {
  test("ends when the minimum have paid, the organizer counting like anyone else", async () => {
    const { pool, organizer, members } = await formingPool(server, {
      joined: 5,
      timeZone: "Asia/Tokyo",
    });
    for (const member of members.slice(1)) await payForItem(member, pool);
    await payForItem(members[1], pool);
    expect(await organizer.getPool(pool)).toMatchObject({ status: "forming", paidMembers: 4 });

    await payForItem(organizer, pool);
    const started = await organizer.getPool(pool);
    expect(started).toMatchObject({ status: "active", paidMembers: 5, fundBalance: 6 * 52_000 });
    expect(new Date(started.endAt)).toEqual(periodEnd(new Date(started.startAt), 12, "Asia/Tokyo"));
    expect(await newsOf(members[1], "pool_started")).toHaveLength(1);
  });

  test("warns a week before the deadline, and then cancels with full refunds", async () => {
    const { pool, organizer, members } = await formingPool(server, { joined: 3, paid: 2 });
    moveClockTo(server, pool.formingDeadline, -1);
    expect(await organizer.getPool(pool)).toMatchObject({ status: "forming" });
    const [warning] = await newsOf(members[2], "forming_deadline_near");
    expect(warning.params.missing).toBe(3);
    expect(daysBetween(warning.createdAt, pool.formingDeadline)).toBe(7);

    moveClockTo(server, pool.formingDeadline);
    const { items } = await organizer.listMembers({ id: pool.id });
    expect(items.map((member) => member.paymentStatus)).toEqual([
      "refunded",
      "refunded",
      "pending",
    ]);
    await server.finishJobs();
    expect(await members[1].getPoolSummary(pool)).toMatchObject({
      status: "cancelled",
      finishedAt: pool.formingDeadline,
      refund: 52_000,
      refundStatus: "paid",
    });
  });
});

describe("after the start", () => {
  test("those who joined have 14 days to pay and then lapse, all but the organizer", async () => {
    const { pool, organizer, members } = await formingPool(server, { joined: 8 });
    const [late, absent] = members.slice(6);
    for (const member of members.slice(1, 6)) await payForItem(member, pool);
    const { startAt } = await absent.getPool(pool);

    moveClockTo(server, startAt, 14 * 24 - 1);
    await payForItem(late, pool);
    expect(await newsOf(absent, "payment_reminder")).toHaveLength(2);

    moveClockTo(server, startAt, 14 * 24);
    await expect(payForItem(absent, pool)).rejects.toMatchObject({ code: "access_denied" });
    expect((await absent.listPools()).items).toEqual([]);
    expect(await newsOf(absent, "membership_lapsed")).toHaveLength(1);
    expect(await organizer.getPool(pool)).toMatchObject({ paidMembers: 6 });
  });

  test("an unpaid organizer who later hands over is not dropped by another's payment", async () => {
    const { pool, organizer, members } = await formingPool(server, { joined: 6 });
    const [, ana] = members;
    for (const member of members.slice(1)) await payForItem(member, pool);
    server.clock.advance(15 * 24);
    await organizer.handOverPool({ id: pool.id, userId: ana.id });

    await payForItem(ana, pool, { name: "Spare" });

    expect(await organizer.getPool(pool)).toMatchObject({ membership: { role: "member" } });
  });

  test("a payment under way puts the lapse off until it fails", async () => {
    const { pool, members } = await activePool(server, { joined: 6 });
    const slow = members[5];
    await server.payments.setOutcome("pending", slow.email);
    await payForItem(slow, pool);
    moveClockTo(server, pool.startAt, 15 * 24);
    expect(await slow.getPool(pool)).toMatchObject({ membership: { chargePending: true } });

    await server.payments.setOutcome("failed", slow.email);
    await server.finishJobs();
    await expect(slow.getPool(pool)).rejects.toMatchObject({ code: "access_denied" });
  });
});

describe("closing", () => {
  test("waits 14 days for late claims, then shares out the surplus to the cent", async () => {
    const { pool, organizer, members } = await activePool(server);
    await decideByJury(await fileClaim(members[4], pool, { amountRequested: 10_003 }), members);

    moveClockTo(server, pool.endAt, 14 * 24 - 1);
    expect(await organizer.getPoolSummary(pool)).toMatchObject({ status: "closing", refund: null });

    moveClockTo(server, pool.endAt, 14 * 24);
    const summaries = await Promise.all(members.map((member) => member.getPoolSummary(pool)));
    expect(summaries[0]).toMatchObject({
      status: "closed",
      premiums: 260_000,
      payouts: 9_002,
      surplus: 250_998,
    });
    expect(summaries.map(({ refund }) => refund)).toEqual([50_200, 50_200, 50_200, 50_199, 50_199]);

    await server.finishJobs();
    expect(await organizer.getPool(pool)).toMatchObject({ fundBalance: 0, paidMembers: 5 });
    expect(await moneyProblems(server)).toEqual([]);
  });

  test("waits for the last claim, and happens as soon as that is decided", async () => {
    const { pool, organizer, members } = await activePool(server);
    moveClockTo(server, pool.endAt, 14 * 24 - 1);
    const claim = await fileClaim(members[1], pool);
    moveClockTo(server, pool.endAt, 15 * 24);
    expect(await organizer.getPool(pool)).toMatchObject({ status: "closing" });

    const { decidedAt } = await decideByJury(claim, members);
    expect(await organizer.getPoolSummary(pool)).toMatchObject({
      status: "closed",
      finishedAt: decidedAt,
      refund: (260_000 - 18_000) / 5,
    });
  });

  test("comes out the same after a long downtime: each step once, dated when it fell due", async () => {
    const { pool, organizer } = await formingPool(server, { paid: 5, targetMembers: 9 });
    moveClockTo(server, pool.formingDeadline, 500 * 24);
    const [closed] = await Promise.all([organizer.getPool(pool), server.finishJobs()]);
    expect(closed).toMatchObject({ status: "closed", startAt: pool.formingDeadline });

    const { items } = await organizer.listActivity();
    const steps = items.filter(({ type }) =>
      ["pool_ending", "cover_ended", "pool_closed"].includes(type),
    );
    expect(
      steps.map(({ type, createdAt }) => [type, daysBetween(closed.endAt, createdAt)]),
    ).toEqual([
      ["pool_closed", 14],
      ["cover_ended", 0],
      ["pool_ending", -30],
    ]);
  });
});

test("a pool whose step fails holds up no other, and is tried again", async () => {
  const { pool: broken } = await formingPool(server);
  const { pool: sound } = await formingPool(server);
  const storedStatus = async ({ id }) =>
    (await server.db.one("SELECT status FROM pools WHERE id = $1", [id])).status;
  const logError = vi.spyOn(server.context.log, "error").mockReturnValue();
  await server.db.run(
    `ALTER TABLE pools ADD CONSTRAINT fault CHECK (id <> '${broken.id}' OR status = 'forming')`,
  );

  await server.advanceClock(30 * 24);
  expect([await storedStatus(broken), await storedStatus(sound)]).toEqual(["forming", "cancelled"]);
  expect(logError.mock.lastCall[0]).toMatchObject({ poolId: broken.id });

  await server.db.run("ALTER TABLE pools DROP CONSTRAINT fault");
  logError.mockRestore();
  await server.finishJobs();
  expect(await storedStatus(broken)).toBe("cancelled");
});

test("my pools come live ones first, page after page", async () => {
  const kim = await server.signUp("Kim");
  const ids = [];
  while (ids.length < 52) ids.unshift((await kim.createPool(poolDetails())).id);
  await kim.cancelPool({ id: ids[0] });

  const first = await kim.listPools();
  const second = await kim.listPools({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([...ids.slice(1), ids[0]]);
  expect(second.nextCursor).toBeNull();
});
