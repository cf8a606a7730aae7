import { difference } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { claimBefore, decideByJury, fileClaim, jurorsOf, vote } from "../support/claims";
import { uploadPhoto } from "../support/photos";
import { activePool } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const reason = "The receipt and the photos agree.";

describe("withdrawing", () => {
  test("before the first vote, the claim can be filed again, before the same jury", async () => {
    const { pool, members, claimant, claim, jurors, current } = await claimBefore(server, 9);
    expect(await current()).toMatchObject({ refileAfterWithdrawal: true });
    await expect(jurors[0].withdrawClaim({ id: claim.id, reason })).rejects.toMatchObject({
      status: 403,
    });

    const withdrawn = await claimant.withdrawClaim({ id: claim.id, reason: "Wrong amount" });

    expect(withdrawn.status).toBe("withdrawn");
    expect(await claimant.getPool({ id: pool.id })).toMatchObject({ reserved: 0 });
    expect(await jurorsOf(await fileClaim(claimant, pool), members)).toEqual(jurors);
  });

  test("whoever stood aside stays away, however often the claim is filed again", async () => {
    const { pool, members, claimant, claim, jurors } = await claimBefore(server, 5);
    const [first, second, ...staying] = jurors;
    await first.standAside({ id: claim.id, reason });
    await claimant.withdrawClaim({ id: claim.id, reason });
    await claimant.withdrawClaim({ id: (await fileClaim(claimant, pool)).id, reason });

    const latest = await fileClaim(claimant, pool);
    await second.standAside({ id: latest.id, reason });

    expect(await jurorsOf(latest, members)).toEqual(staying);
  });

  test("filing and withdrawing ends at 20 claims on an item, and long lists come in pages", async () => {
    const { pool, organizer, members } = await activePool(server);
    const [, ana, ben] = members;
    const photoUrls = [await uploadPhoto(ana)];
    const newestFirst = [];
    while (newestFirst.length < 20) {
      const { id } = await fileClaim(ana, pool, { photoUrls });
      await ana.withdrawClaim({ id, reason });
      newestFirst.unshift(id);
    }
    await expect(fileClaim(ana, pool)).rejects.toMatchObject({ code: "too_many_claims" });
    newestFirst.unshift((await fileClaim(ben, pool)).id);

    for (const list of [organizer.listClaims, organizer.listJuryDuties]) {
      const first = await list({ id: pool.id });
      const second = await list({ id: pool.id, cursor: first.nextCursor });
      expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(newestFirst);
      expect(second.nextCursor).toBeNull();
    }
  });

  test("after the first vote, there is no filing again and no appeal", async () => {
    const { pool, claimant, claim, jurors, current } = await claimBefore(server, 5);
    await vote(claim, [jurors[0]], "deny");
    expect(await current()).toMatchObject({ refileAfterWithdrawal: false });

    await claimant.withdrawClaim({ id: claim.id, reason });

    await expect(
      fileClaim(claimant, pool, { incidentDate: claim.incidentDate }),
    ).rejects.toMatchObject({ code: "incident_already_heard" });
    await expect(claimant.appealClaim({ id: claim.id, reason })).rejects.toMatchObject({
      code: "claim_not_denied",
    });
    await expect(claimant.withdrawClaim({ id: claim.id, reason })).rejects.toMatchObject({
      code: "claim_settled",
    });
  });
});

describe("appealing", () => {
  test("a denial is heard once more, by members who were not appointed the first time", async () => {
    const { members, claimant, claim, jurors, current } = await claimBefore(server, 9);
    await jurors[0].standAside({ id: claim.id, reason });
    const appointed = [jurors[0], ...(await jurorsOf(claim, members))];
    await decideByJury(claim, members, "deny");

    const photoUrls = [await uploadPhoto(claimant)];
    const appeal = await claimant.appealClaim({ id: claim.id, reason, photoUrls });

    expect(appeal).toMatchObject({ appealOf: claim.id, jurorCount: 3 });
    expect(appeal.photoUrls).toHaveLength(2);
    expect(await jurorsOf(appeal, members)).toEqual(difference(members, [claimant, ...appointed]));
    expect(await decideByJury(appeal, members)).toMatchObject({ payout: 18_000 });
    expect(await current()).toMatchObject({
      status: "denied",
      appealId: appeal.id,
      appealDeadline: null,
    });
    await expect(claimant.appealClaim({ id: claim.id, reason })).rejects.toMatchObject({
      code: "appeal_used",
    });
  });

  test("nobody from the first jury replaces a juror who stands aside", async () => {
    const { members, claimant, claim } = await claimBefore(server, 9);
    await decideByJury(claim, members, "deny");
    const appeal = await claimant.appealClaim({ id: claim.id, reason });
    const [leaving, ...staying] = await jurorsOf(appeal, members);

    await leaving.standAside({ id: appeal.id, reason });

    expect(await jurorsOf(appeal, members)).toEqual(staying);
  });

  test("with too few fresh jurors the organizer hears the appeal, and that is the end", async () => {
    const { organizer, members, claimant, claim } = await claimBefore(server, 7);
    await decideByJury(claim, members, "deny");

    const appeal = await claimant.appealClaim({ id: claim.id, reason });
    expect(appeal).toMatchObject({ status: "escalated", jurorCount: 0 });

    await organizer.decideClaim({ id: appeal.id, decision: "deny", reason });
    await expect(claimant.appealClaim({ id: appeal.id, reason })).rejects.toMatchObject({
      code: "appeal_used",
    });
  });
});
