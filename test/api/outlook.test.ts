import { describe, expect, test, vi } from "vitest";
import { decideByJury, fileClaim } from "../support/claims";
import { activePool, addItem, formingPool, payForItem } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

describe("a quote", () => {
  const cover = { category: "electronics", coverCap: 100_000, periodMonths: 12, currency: "EUR" };
  const quoteFor = async (details) => (await server.signUp()).getQuote({ ...cover, ...details });

  test("is for an item at the cap in the smallest pool, unless it says otherwise", async () => {
    expect(await quoteFor()).toMatchObject({
      lossRate: 0.12,
      loading: 0.3,
      premiumRate: 0.156,
      premium: 15_600,
      minMembers: 34,
      members: 34,
      fullPayoutChance: expect.closeTo(0.782, 3),
    });
    expect(await quoteFor({ members: 60, declaredValue: 50_000 })).toMatchObject({
      premium: 7_800,
      fullPayoutChance: expect.closeTo(0.901, 3),
    });
  });

  test.each([
    ["declaredValue", 100_001],
    ["members", 0],
    ["members", 5_001],
  ])("refuses %s of %i", async (field, value) => {
    await expect(quoteFor({ [field]: value })).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });
});

// With a minimum of 8, an item of 500.00 costs 325.00, pays 450.00 and is lost every other year.
describe("a pool's outlook", () => {
  const AT_MOST_5_OF_8 = expect.closeTo(219 / 256, 3);

  test("counts what is paid for while forming, and shows joiners the pool once it is full", async () => {
    const { pool, organizer, invite } = await formingPool(server, { size: 8, paid: 2 });
    await addItem(organizer, pool, { name: "Not paid for" });
    const { outlook } = await (await server.signUp()).getInvitation({ code: invite.code });

    expect(await organizer.getOutlook({ id: pool.id })).toMatchObject({
      fullPayoutChance: 0.75,
      expectedSurplus: 26_250,
      refund: { low: 0, likely: 10_000, high: 32_500 },
    });
    expect(outlook.atStart).toMatchObject({
      members: 8,
      fullPayoutChance: AT_MOST_5_OF_8,
      refund: null,
    });
  });

  test("counts an undecided claim as approved, and improves as time passes", async () => {
    const { pool, organizer, members } = await activePool(server, { size: 8 });
    const chance = async () => (await organizer.getOutlook({ id: pool.id })).fullPayoutChance;
    expect(await chance()).toEqual(AT_MOST_5_OF_8);

    const claim = await fileClaim(members[1], pool, { amountRequested: 50_000 });
    expect(await chance()).toBeCloseTo(99 / 128, 3);

    await decideByJury(claim, members, "deny");
    expect(await chance()).toEqual(AT_MOST_5_OF_8);

    await server.advanceClock(24 * 183);
    expect(await chance()).toBeCloseTo(0.996, 3);
  });

  test("is worked out once for all readers, and again after a change", async () => {
    const { pool, members, organizer } = await formingPool(server, { size: 8, paid: 3 });
    const reads = vi.spyOn(server.context.db, "one");
    const timesWorkedOut = () =>
      reads.mock.calls.filter(([sql]) => sql.includes("remaining_covers")).length;
    const readByAll = () =>
      Promise.all(members.map((member) => member.getOutlook({ id: pool.id })));

    const [before] = await readByAll();
    await readByAll();
    expect(timesWorkedOut()).toBe(1);

    await payForItem(organizer, pool, { name: "Horn" });
    const [after] = await readByAll();
    expect(timesWorkedOut()).toBe(2);
    expect(after.expectedSurplus).toBeGreaterThan(before.expectedSurplus);
  });
});
