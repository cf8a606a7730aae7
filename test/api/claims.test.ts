import { randomUUID } from "node:crypto";
import { calendarDay, daysAfter } from "@rainpot/rules";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { decideByJury, fileClaim } from "../support/claims";
import { uploadPhoto } from "../support/photos";
import { activePool, moveClockTo } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const dayIn = (days, timeZone = "UTC") =>
  calendarDay(daysAfter(server.clock.now(), days), timeZone);
const refusedAt = (field, code) => ({ code, fields: { [field]: expect.any(String) } });

describe("filing", () => {
  test("a claim needs the member's own item, a covered day, and an amount within its value", async () => {
    const { pool, members } = await activePool(server, { size: 6 });
    const [, ana, ben] = members;
    const [bensItem] = (await ben.listItems({ id: pool.id })).items;

    for (const [details, field, code] of [
      [{ itemId: bensItem.id }, "itemId", "not_the_claimant"],
      [{ incidentDate: dayIn(-2) }, "incidentDate", "incident_before_cover"],
      [{ incidentDate: dayIn(2) }, "incidentDate", "incident_in_future"],
      [{ incidentDate: "2031-02-30" }, "incidentDate", "invalid_input"],
      [{ incidentDate: server.clock.now().toISOString() }, "incidentDate", "invalid_input"],
      [{ amountRequested: bensItem.declaredValue + 1 }, "amountRequested", "amount_above_cover"],
      [{ description: "It broke.            " }, "description", "invalid_input"],
      [{ photoUrls: [] }, "photoUrls", "invalid_input"],
      [{ photoUrls: Array(7).fill(await uploadPhoto(ana)) }, "photoUrls", "invalid_input"],
      [{ photoUrls: bensItem.photoUrls }, "photoUrls", "unknown_photo"],
    ]) {
      await expect(fileClaim(ana, pool, details)).rejects.toMatchObject(refusedAt(field, code));
    }
    expect((await ana.listClaims({ id: pool.id })).items).toEqual([]);

    const claim = await fileClaim(ana, pool);
    await expect(fileClaim(ana, pool)).rejects.toMatchObject({ code: "claim_already_open" });
    expect((await ana.getClaimOptions({ id: pool.id })).items).toMatchObject([
      { obstacle: "claim_open", openClaimId: claim.id },
    ]);

    const stranger = await server.signUp("Stranger");
    const denied = { status: 403, code: "access_denied" };
    await expect(stranger.getClaim({ id: claim.id })).rejects.toMatchObject(denied);
    await expect(stranger.getClaim({ id: randomUUID() })).rejects.toMatchObject(denied);
    await expect(stranger.listClaims({ id: pool.id })).rejects.toMatchObject(denied);
  });

  test("an evening's date in Los Angeles stays that date, and a traveller's today counts", async () => {
    const timeZone = "America/Los_Angeles";
    const year = server.clock.now().getUTCFullYear() + 1;
    moveClockTo(server, `${year}-06-01T18:00-07:00`);
    const { pool, members } = await activePool(server, { size: 6, timeZone });
    const [olga, ana, ben] = members;

    const claim = await fileClaim(ana, pool, { incidentDate: `${year}-06-01` });
    expect((await olga.getClaim({ id: claim.id })).incidentDate).toBe(`${year}-06-01`);

    await expect(fileClaim(ben, pool, { incidentDate: `${year}-06-03` })).rejects.toMatchObject({
      code: "incident_in_future",
    });
    await fileClaim(ben, pool, { incidentDate: `${year}-06-02` });
    const { items } = await olga.listClaims({ id: pool.id });
    expect(items.map((listed) => listed.incidentDate)).toEqual([`${year}-06-02`, `${year}-06-01`]);
  });

  test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
    "a date comes back as it was sent from a server in %s",
    async (zone) => {
      vi.stubEnv("TZ", zone);
      onTestFinished(() => vi.unstubAllEnvs());
      expect(new Date().getTimezoneOffset()).toBeOneOf([-14 * 60, 11 * 60]);
      const { pool, members } = await activePool(server);
      const incidentDate = dayIn(0);

      const { id } = await fileClaim(members[1], pool, { incidentDate });

      expect(await members[2].getClaim({ id })).toMatchObject({ incidentDate });
    },
  );

  test("approvals use an item's cover up, and a denial cannot be tried on another jury", async () => {
    const { pool, members } = await activePool(server, { size: 6 });
    const ana = members[1];

    await decideByJury(await fileClaim(ana, pool, { amountRequested: 20_000 }), members);
    await expect(fileClaim(ana, pool, { amountRequested: 30_001 })).rejects.toMatchObject({
      fields: { amountRequested: "This item has €300.00 of cover left." },
    });

    server.clock.advance(48);
    const denied = await decideByJury(await fileClaim(ana, pool), members, "deny");
    const sameDay = { incidentDate: denied.createdAt.slice(0, 10) };
    await expect(fileClaim(ana, pool, sameDay)).rejects.toMatchObject({
      code: "incident_needs_appeal",
      params: { claimId: denied.id },
    });
    server.clock.advance(7 * 24);
    await expect(fileClaim(ana, pool, sameDay)).rejects.toMatchObject({
      code: "incident_already_heard",
    });
    expect(await fileClaim(ana, pool, { incidentDate: dayIn(-5) })).toMatchObject({
      status: "in_review",
    });
  });

  test("claims are taken for 14 days after the end, and the pool waits for their outcome", async () => {
    const { pool, members } = await activePool(server, { size: 6 });
    const [olga, ana, ben] = members;
    const [bensItem] = (await ben.listItems({ id: pool.id })).items;
    const lastDay = pool.endAt.slice(0, 10);

    moveClockTo(server, pool.endAt, 14 * 24 - 1);
    await expect(fileClaim(ana, pool, { incidentDate: dayIn(0) })).rejects.toMatchObject({
      code: "incident_after_cover",
    });
    const claim = await fileClaim(ana, pool, { incidentDate: lastDay });

    server.clock.advance(1);
    await expect(
      fileClaim(ben, pool, { itemId: bensItem.id, incidentDate: lastDay }),
    ).rejects.toMatchObject({ status: 409, code: "claims_closed" });
    expect(await olga.getPool({ id: pool.id })).toMatchObject({ status: "closing" });

    await decideByJury(claim, members);
    expect(await olga.getPool({ id: pool.id })).toMatchObject({
      status: "closed",
      paidOut: 18_000,
    });
  });

  test.each([
    ["directly", (pool) => pool],
    ["after a cancelled try", async (pool, by) => by.cancelPool(await by.renewPool(pool))],
  ])("a day shared with a period renewed %s is claimed in either, not both", async (_, before) => {
    const { pool, organizer, members } = await activePool(server, { size: 6 });
    const [, ana, ben] = members;
    moveClockTo(server, pool.endAt, -24);
    const renewal = await organizer.renewPool(await before(pool, organizer));
    for (const member of members) await member.pay({ id: renewal.id });
    server.clock.advance(24);
    const sharedDay = { incidentDate: pool.endAt.slice(0, 10) };

    for (const [member, first, second] of [
      [ana, pool, renewal],
      [ben, renewal, pool],
    ]) {
      expect(await fileClaim(member, first, sharedDay)).toMatchObject({ poolId: first.id });
      await expect(fileClaim(member, second, sharedDay)).rejects.toMatchObject(
        refusedAt("incidentDate", "claimed_in_other_period"),
      );
    }
  });
});
