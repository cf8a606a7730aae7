import { differenceInHours } from "date-fns";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { composeWithStandIns } from "../../dev/standInServer";
import { createClient } from "../support/client";
import { club, moneyProblems } from "../support/money";
import { useServer } from "../support/server";

const server = useServer();
afterEach(async () => expect(await moneyProblems(server)).toEqual([]));

const DAYS = 24;

/** Leaves a charge for the items waiting at the provider. */
async function payPending(person, ...values) {
  await person.createMandate();
  await person.bankAnswers("pending");
  for (const value of values.slice(1)) await person.add(value);
  return person.cover(values[0]);
}

describe("paying", () => {
  test("a payment fails, the retry works, and it is counted once", async () => {
    const { pool, olga, ledger } = await club(server);
    await olga.createMandate();
    await olga.bankAnswers("failed");
    await olga.add(10_000);
    expect(await olga.pay({ id: pool.id })).toMatchObject({
      paymentStatus: "failed",
      premiumPaid: 0,
    });

    await olga.bankAnswers("active");
    expect((await olga.listActivity()).items[0].type).toBe("payment_failed");
    expect(await olga.pay({ id: pool.id })).toMatchObject({ paymentStatus: "paid", premiumDue: 0 });
    expect(await olga.getPool({ id: pool.id })).toMatchObject({ paidMembers: 1 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      "
    `);
  });

  test("many taps at once charge once, with or without a key", async () => {
    const { pool, olga, ledger } = await club(server);
    await olga.add(10_000);
    const keys = ["tap", "tap", "another tap", undefined, undefined];
    await Promise.all(keys.map((key) => olga.pay({ id: pool.id }, { key })));
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      "
    `);
  });

  test("paying through two servers at once charges once", async () => {
    const { pool, olga } = await club(server);
    const second = await composeWithStandIns(server.environment);
    onTestFinished(second.stop);
    await second.listen();
    await olga.add(10_000);
    const clients = [olga, createClient(second.url, olga.accessToken)];
    await Promise.all([...clients, ...clients].map((client) => client.pay({ id: pool.id })));
    expect(await olga.getPool({ id: pool.id })).toMatchObject({
      fundBalance: 10_400,
      paidMembers: 1,
    });
  });

  test("more than the confirmed total is never charged", async () => {
    const { pool, olga } = await club(server);
    await expect(olga.pay({ id: pool.id })).rejects.toMatchObject({ code: "nothing_to_pay" });
    await olga.add(10_000);
    await olga.add(5_000);
    await expect(olga.pay({ id: pool.id, amount: 10_400 })).rejects.toMatchObject({
      code: "amount_changed",
      params: { amount: 15_600 },
    });
    expect(await olga.pay({ id: pool.id, amount: 15_600 })).toMatchObject({ premiumPaid: 15_600 });
  });

  test("the terms are recorded as they stood", async () => {
    const { pool, olga } = await club(server);
    await olga.cover(10_000);
    const charge = await server.db.one("SELECT accepted_terms FROM charges WHERE user_id = $1", [
      olga.id,
    ]);
    expect(pool.terms).toMatchObject(charge.acceptedTerms);
  });

  test("without a payment service, it is refused and nothing is recorded", async () => {
    const { pool, olga } = await club(server);
    const item = await olga.add(10_000);
    server.context.payments = null;
    onTestFinished(() => void (server.context.payments = server.payments));

    for (const act of [olga.pay, olga.createMandate]) {
      await expect(act({ id: pool.id })).rejects.toThrow("Payments are not set up on this server.");
    }
    expect(await olga.getItem(item)).toMatchObject({ paymentStatus: "due" });
  });
});

describe("a provider in trouble", () => {
  const spoilNextCharge = (reply) => vi.spyOn(server.payments, "charge").mockReturnValueOnce(reply);

  test.each([
    ["is down", () => server.payments.setTrouble({ outages: 1 })],
    ["loses its reply", () => server.payments.setTrouble({ lostReplies: 1 })],
    ["talks nonsense", () => spoilNextCharge({ id: "1", status: "ok" })],
    ["hangs", () => spoilNextCharge(new Promise(() => {}))],
  ])("one that %s leaves the charge pending, and it is collected once", async (_, makeTrouble) => {
    const { pool, olga } = await club(server);
    await olga.createMandate();
    await olga.add(10_000);
    makeTrouble();
    expect(await olga.pay({ id: pool.id })).toMatchObject({
      paymentStatus: "pending",
      premiumPaid: 0,
    });

    await server.finishJobs();
    expect(await olga.standing()).toMatchObject({ paymentStatus: "paid", premiumPaid: 10_400 });
  });
});

describe("mandates", () => {
  test("a first payment waits for approval, and is then for the items that are left", async () => {
    const { pool, olga, ledger } = await club(server);
    await olga.bankAnswers("pending");
    const discarded = await olga.add(5_000);
    await olga.cover(10_000);
    const { mandate, amountPending } = await olga.getCheckout({ id: pool.id });
    expect(amountPending).toBe(15_600);
    expect(mandate).toMatchObject({ mandateStatus: "pending", approvalUrl: expect.any(String) });

    await olga.deleteItem(discarded);
    await olga.add(90_000);
    await server.payments.setOutcome("active", olga.email);
    expect(await olga.checkPayments()).toEqual({
      mandateStatus: "active",
      earlierMandateInUse: false,
    });
    expect(await olga.standing()).toMatchObject({ paymentStatus: "paid", premiumDue: 93_600 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      "
    `);
  });

  test("a declined mandate fails the payment, and the retry asks for another", async () => {
    const { pool, olga } = await club(server);
    await olga.bankAnswers("failed");
    expect(await olga.cover(10_000)).toMatchObject({ paymentStatus: "failed" });
    expect(await olga.getMe()).toMatchObject({ mandateStatus: "failed", mandateId: null });

    await olga.bankAnswers("active");
    expect(await olga.pay({ id: pool.id })).toMatchObject({ paymentStatus: "paid" });
  });

  test("an approval that comes two weeks late charges nothing", async () => {
    const { olga } = await club(server);
    await olga.bankAnswers("pending");
    await olga.cover(10_000);
    server.clock.advance(14 * DAYS);
    await olga.bankAnswers("active");
    expect(await olga.standing()).toMatchObject({ paymentStatus: "failed", premiumPaid: 0 });
  });

  test("the old mandate stays in use until its replacement is active", async () => {
    const { olga } = await club(server);
    await olga.createMandate();
    const { mandateId } = await olga.getMe();

    await olga.bankAnswers("failed");
    expect(await olga.createMandate()).toEqual({
      mandateStatus: "failed",
      earlierMandateInUse: true,
    });
    expect(await olga.getMe()).toMatchObject({ mandateStatus: "active", mandateId });

    await olga.bankAnswers("active");
    await olga.createMandate();
    expect((await olga.getMe()).mandateId).not.toBe(mandateId);
  });

  test("one that was revoked at the bank is replaced by the retry", async () => {
    const { pool, olga } = await club(server);
    await olga.createMandate();
    await server.payments.decideMandate((await olga.getMe()).mandateId, "failed");
    expect(await olga.cover(10_000)).toMatchObject({ paymentStatus: "failed" });

    await server.finishJobs();
    expect(await olga.getMandate()).toMatchObject({ mandateStatus: "failed" });
    expect(await olga.pay({ id: pool.id })).toMatchObject({ paymentStatus: "paid" });
  });
});

describe("a charge that is still pending", () => {
  test("when one of its items is discarded has that part sent back", async () => {
    const { olga, ledger } = await club(server);
    await olga.deleteItem(await payPending(olga, 5_000, 10_000));
    await olga.bankAnswers("active");
    expect(await olga.standing()).toMatchObject({ paymentStatus: "paid", premiumPaid: 10_400 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            156.00    156.00  paid
      refund   Olga            -52.00    104.00  paid
      "
    `);
  });

  test("when its member leaves or is removed is sent back", async () => {
    const { pool, olga, ana, ben, ledger } = await club(server, { joined: 3 });
    await payPending(ana, 10_000);
    await payPending(ben, 20_000);
    await ana.leavePool({ id: pool.id });
    await olga.removeMember({ id: pool.id, userId: ben.id });
    await ana.bankAnswers("active");
    await ben.bankAnswers("active");
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Ana             104.00    104.00  paid
      refund   Ana            -104.00      0.00  paid
      premium  Ben             208.00    208.00  paid
      refund   Ben            -208.00      0.00  paid
      "
    `);
  });

  test("when the pool is cancelled is refunded in full", async () => {
    const { olga, ana, ledger } = await club(server, { joined: 2 });
    await olga.cover(10_000);
    await payPending(ana, 20_000);
    server.clock.advance(30 * DAYS);
    await ana.bankAnswers("active");
    expect(await ana.standing()).toMatchObject({ paymentStatus: "refunded", refundAmount: 20_800 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Olga            104.00    104.00  paid
      refund   Olga           -104.00      0.00  paid
      premium  Ana             208.00    208.00  paid
      refund   Ana            -208.00      0.00  paid
      "
    `);
  });

  test("when the period ends is refunded in full, and earns no surplus", async () => {
    const { ana, start, ledger } = await club(server, { joined: 2 });
    await payPending(ana, 20_000);
    const { startAt, endAt } = await start();
    await server.advanceClock(differenceInHours(endAt, startAt));
    await ana.bankAnswers("active");
    await server.advanceClock(14 * DAYS);
    expect((await ana.listTransfers()).items).toMatchObject([{ kind: "refund", amount: 20_800 }]);
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Pia             104.00    104.00  paid
      premium  Quin            104.00    208.00  paid
      premium  Rui             104.00    312.00  paid
      premium  Sol             104.00    416.00  paid
      premium  Teo             104.00    520.00  paid
      premium  Ana             208.00    728.00  paid
      refund   Ana            -208.00    520.00  paid
      surplus  Pia            -104.00    416.00  paid
      surplus  Quin           -104.00    312.00  paid
      surplus  Rui            -104.00    208.00  paid
      surplus  Sol            -104.00    104.00  paid
      surplus  Teo            -104.00      0.00  paid
      "
    `);
  });

  test("when the time to pay runs out decides whether its member stays", async () => {
    const { ana, ben, start } = await club(server, { joined: 3 });
    await payPending(ana, 10_000);
    await payPending(ben, 10_000);
    await start();
    await server.advanceClock(15 * DAYS);
    await ana.bankAnswers("active");
    await ben.bankAnswers("failed");
    expect(await ana.standing()).toMatchObject({ paymentStatus: "paid" });
    await expect(ben.standing()).rejects.toMatchObject({ status: 403 });
  });

  test("for a raise when the pool starts cannot be tried again if it fails", async () => {
    const { olga, start } = await club(server);
    const { id } = await olga.cover(10_000);
    await olga.bankAnswers("pending");
    await olga.updateItem({ id, declaredValue: 90_000 });
    await start();
    await olga.bankAnswers("failed");
    expect(await olga.getItem({ id })).toMatchObject({ declaredValue: 10_000, raisedValue: null });
    expect(await olga.standing()).toMatchObject({ paymentStatus: "paid", premiumDue: 0 });
  });
});
