import { MAX_ITEMS_PER_MEMBER } from "@rainpot/contract";
import { differenceInHours } from "date-fns";
import { afterEach, describe, expect, test } from "vitest";
import { decideByJury, fileClaim } from "../support/claims";
import { club, moneyProblems } from "../support/money";
import { uploadPhoto } from "../support/photos";
import { useServer } from "../support/server";

const server = useServer();
afterEach(async () => expect(await moneyProblems(server)).toEqual([]));

const DAYS = 24;

describe("adding an item", () => {
  test("the premium that was quoted is what is owed, and nothing is charged yet", async () => {
    const { pool, olga } = await club(server);
    const quote = await olga.quoteItem({ id: pool.id, declaredValue: 2490 });
    expect(quote).toMatchObject({ premium: 2590, coveredFrom: null });

    const item = await olga.add(2490, { serialNumber: " SN 0042 " });
    expect(item).toMatchObject({ premium: 2590, paymentStatus: "due", serialNumber: "SN 0042" });
    expect((await fetch(item.photoUrls[0])).status).toBe(200);
    expect(await olga.standing()).toMatchObject({ premiumDue: 2590, premiumPaid: 0 });
    expect(await olga.getCheckout({ id: pool.id })).toMatchObject({
      amountDue: 2590,
      amountPending: 0,
    });
  });

  test("a pool in yen has no decimals anywhere", async () => {
    const yen = { category: "electronics", currency: "JPY", coverCap: 5000, size: 34 };
    const { olga, ledger } = await club(server, yen);
    await expect(olga.add(5001)).rejects.toMatchObject({
      fields: { declaredValue: "This pool covers up to ¥5,000 per item." },
    });
    await olga.cover(1999);
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga               312       312  paid
      "
    `);
  });

  test("each bad field gets its message, and nothing is saved", async () => {
    const { pool, olga, ana } = await club(server, { joined: 2 });
    const photo = await uploadPhoto(olga);
    const mistakes = [
      { declaredValue: 24.9 },
      { declaredValue: 0 },
      { declaredValue: 100_001 },
      { name: "   " },
      { photoUrls: [] },
      { photoUrls: Array(5).fill(photo) },
      { photoUrls: [await uploadPhoto(ana)] },
    ];
    for (const mistake of mistakes) {
      const { fields } = await olga.add(10_000, mistake).catch((failure) => failure);
      expect(Object.keys(fields)).toEqual(Object.keys(mistake));
    }
    expect((await olga.listItems({ id: pool.id })).items).toEqual([]);
  });

  test("one member can have only so many", async () => {
    const { olga } = await club(server);
    const photoUrls = [await uploadPhoto(olga)];
    for (let count = 0; count < MAX_ITEMS_PER_MEMBER; count++) await olga.add(100, { photoUrls });
    await expect(olga.add(100)).rejects.toMatchObject({ code: "too_many_items" });
  });

  test("nobody but its owner can read, change or delete it", async () => {
    const { pool, olga, ana } = await club(server, { joined: 2 });
    const { id } = await ana.add(10_000);
    for (const act of [olga.getItem, olga.updateItem, olga.deleteItem]) {
      await expect(act({ id })).rejects.toMatchObject({ status: 403 });
    }
    expect((await olga.listItems({ id: pool.id })).items).toEqual([]);
  });
});

describe("while the pool is forming", () => {
  test("a paid item is raised, lowered and deleted, and each difference moves", async () => {
    const { pool, olga, ledger } = await club(server);
    const { id } = await olga.cover(10_000);
    await olga.add(90_000);

    expect(await olga.updateItem({ id, declaredValue: 15_000 })).toMatchObject({
      declaredValue: 15_000,
      premium: 15_600,
      paymentStatus: "paid",
    });
    await olga.updateItem({ id, name: "Old cello", declaredValue: 15_000 });
    await olga.updateItem({ id, declaredValue: 5_000 });
    expect(await olga.standing()).toMatchObject({ premiumPaid: 5_200, premiumDue: 93_600 });

    await olga.deleteItem({ id });
    expect(await olga.getPool({ id: pool.id })).toMatchObject({ paidMembers: 0, fundBalance: 0 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      premium  Olga             52.00    156.00  paid
      refund   Olga           -104.00     52.00  paid
      refund   Olga            -52.00      0.00  paid
      "
    `);
  });

  test("a raise that costs more than was confirmed is refused, and changes nothing", async () => {
    const { olga } = await club(server);
    const { id } = await olga.cover(10_000);
    await expect(olga.updateItem({ id, declaredValue: 15_000, amount: 0 })).rejects.toMatchObject({
      code: "amount_changed",
      params: { amount: 5_200 },
    });
    expect(await olga.getItem({ id })).toMatchObject({ declaredValue: 10_000, raisedValue: null });

    await olga.updateItem({ id, declaredValue: 15_000, amount: 5_200 });
    expect(await olga.standing()).toMatchObject({ premiumPaid: 15_600 });
  });

  test("a raised value waits for its difference", async () => {
    const { olga, ledger } = await club(server);
    const { id } = await olga.cover(10_000);
    await olga.bankAnswers("pending");
    expect(await olga.updateItem({ id, declaredValue: 15_000 })).toMatchObject({
      declaredValue: 10_000,
      raisedValue: 15_000,
      amountDue: 5_200,
    });
    await expect(olga.updateItem({ id, declaredValue: 90_000 })).rejects.toMatchObject({
      code: "item_payment_pending",
    });

    await olga.bankAnswers("active");
    expect(await olga.getItem({ id })).toMatchObject({ declaredValue: 15_000, raisedValue: null });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      premium  Olga             52.00    156.00  paid
      "
    `);
  });

  test("a raise that is still unpaid at the start is dropped, and its member counts", async () => {
    const { pool, olga, start } = await club(server);
    const { id } = await olga.cover(10_000);
    await olga.bankAnswers("failed");
    await olga.updateItem({ id, declaredValue: 15_000 });
    expect(await olga.standing()).toMatchObject({ paymentStatus: "failed" });

    const { startAt } = await start();
    expect(await olga.getItem({ id })).toMatchObject({
      declaredValue: 10_000,
      raisedValue: null,
      coveredFrom: startAt,
    });
    expect(await olga.getPool({ id: pool.id })).toMatchObject({
      paidMembers: 6,
      membership: { paymentStatus: "paid", premiumDue: 0 },
    });
  });

  test("a member who leaves gets everything back", async () => {
    const { pool, olga, ana, ledger } = await club(server, { joined: 2 });
    await olga.cover(10_000);
    await ana.cover(20_000);
    await ana.cover(2_490);
    await ana.leavePool({ id: pool.id });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      premium  Ana             208.00    312.00  paid
      premium  Ana              25.90    337.90  paid
      refund   Ana            -233.90    104.00  paid
      "
    `);
  });
});

describe("once the pool has started", () => {
  test("a paid item is fixed", async () => {
    const { olga, start } = await club(server);
    const { id } = await olga.cover(10_000);
    await start();
    await expect(olga.updateItem({ id, name: "Viola" })).rejects.toMatchObject({
      code: "item_locked",
    });
    await expect(olga.deleteItem({ id })).rejects.toMatchObject({ code: "item_locked" });
  });

  test("an item says when it has an open claim, and when its cover is used up", async () => {
    const { pool, olga, people, start } = await club(server);
    const { id } = await olga.cover(10_000);
    await start();
    await decideByJury(await fileClaim(olga, pool, { amountRequested: 4_000 }), people);
    const rest = await fileClaim(olga, pool, { amountRequested: 6_000 });
    expect(await olga.getItem({ id })).toMatchObject({
      hasOpenClaim: true,
      openClaimId: rest.id,
      coverUsedUp: false,
    });

    await decideByJury(rest, people);
    expect(await olga.getItem({ id })).toMatchObject({
      hasOpenClaim: false,
      openClaimId: null,
      coverUsedUp: true,
    });
  });

  test("new cover waits 14 days, unless its payment was already under way", async () => {
    const { pool, olga, ana, start } = await club(server, { joined: 2 });
    await olga.bankAnswers("pending");
    const underWay = await olga.cover(10_000);
    const late = await ana.add(10_000);
    const { startAt, endAt } = await start();

    await server.advanceClock(3 * DAYS);
    await olga.bankAnswers("active");
    const { cover } = await ana.getCheckout({ id: pool.id });
    await ana.pay({ id: pool.id });

    expect(await olga.getItem(underWay)).toMatchObject({
      coveredFrom: startAt,
      coveredUntil: endAt,
    });
    for (const { coveredFrom } of [cover, await ana.getItem(late)]) {
      expect(differenceInHours(coveredFrom, startAt)).toBe(17 * DAYS);
    }
  });

  test("a failed payment stops a member counting, but not their paid cover", async () => {
    const { pool, olga, start } = await club(server);
    const paid = await olga.cover(10_000);
    const { startAt } = await start();
    await olga.bankAnswers("failed");
    const unpaid = await olga.cover(5_000);
    expect(await olga.getPool({ id: pool.id })).toMatchObject({
      paidMembers: 4,
      membership: { paymentStatus: "failed" },
    });
    expect(await olga.getItem(paid)).toMatchObject({ coveredFrom: startAt });

    await olga.deleteItem(unpaid);
    expect(await olga.getPool({ id: pool.id })).toMatchObject({
      paidMembers: 5,
      membership: { paymentStatus: "paid" },
    });
  });

  test("no cover is sold in the last 14 days", async () => {
    const { pool, olga, start } = await club(server);
    await olga.cover(10_000);
    const { startAt, endAt } = await start();
    await olga.add(5_000);
    await server.advanceClock(differenceInHours(endAt, startAt) - 14 * DAYS);

    for (const act of [olga.quoteItem, olga.pay, () => olga.add(5_000)]) {
      await expect(act({ id: pool.id })).rejects.toMatchObject({ code: "no_cover_left" });
    }
  });
});
