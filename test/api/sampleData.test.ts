import { expect, onTestFinished, test, vi } from "vitest";
import { startControls } from "../../dev/controls";
import { prepareData } from "../../dev/reset";
import { prepareDevState } from "../../dev/state";
import { fileClaim } from "../support/claims";
import { control } from "../support/controls";
import { moneyProblems } from "../support/money";
import { payForItem, poolDetails } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const statusesOf = ({ items }) => items.map(({ status }) => status).toSorted();

test("the sample data survives an interrupted run, and lets one person try everything", async () => {
  const printing = vi.spyOn(console, "log").mockReturnValue();
  onTestFinished(() => printing.mockRestore());
  const controls = await startControls(server, 0, "sample");
  onTestFinished(controls.stop);
  const steer = (route, fields) => control(controls.url, route, fields);

  await prepareDevState(server.environment.DATABASE_URL);
  await prepareData(server, "sample");
  expect(await server.db.rows("SELECT FROM users"), "a database set up elsewhere").toEqual([]);

  await server.db.run("UPDATE dev.state SET is_disposable = true");
  vi.spyOn(server.payments, "reset").mockRejectedValueOnce(new Error("Interrupted"));
  await expect(prepareData(server, "sample")).rejects.toThrow("Interrupted");
  const leftover = await server.signUp();
  await prepareData(server, "sample");
  await expect(server.anonymous.signIn(leftover)).rejects.toMatchObject({ status: 401 });

  const { logins, password, invite } = await steer("GET /sample");
  await prepareData(server, "sample");
  const [organizer, member, juror] = await Promise.all(
    logins.map(async ({ email }) =>
      server.clientFor((await server.anonymous.signIn({ email, password })).accessToken),
    ),
  );

  const pools = await organizer.listPools();
  expect(statusesOf(pools)).toEqual(["active", "cancelled", "closed", "closing", "forming"]);
  const poolThatIs = (status) => ({ id: pools.items.find((pool) => pool.status === status).id });
  const claims = await member.listClaims(poolThatIs("active"));
  expect(statusesOf(claims)).toEqual(["denied", "escalated", "in_review", "paid"]);
  expect((await member.listClaims(poolThatIs("closing"))).items[0].partial).toBe(true);
  expect((await member.getPoolSummary(poolThatIs("closed"))).refundStatus).toBe("paid");
  expect((await juror.listJuryDuties()).items[0]).toMatchObject({
    status: "in_review",
    myVote: null,
  });
  expect((await member.joinPool(invite)).poolId).toBe(poolThatIs("forming").id);

  await server.setLossRate("other", 0.8);
  const own = await member.createPool(
    poolDetails({ category: "other", currency: "JPY", coverCap: 4000 }),
  );
  await steer("POST /sample/members", { poolId: own.id, seatsLeft: 1 });
  expect(await member.getPool(own)).toMatchObject({ status: "forming", paidMembers: 4 });
  await payForItem(member, own, { declaredValue: 2000 });
  const claim = await fileClaim(member, own);
  await steer("POST /sample/votes", { claimId: claim.id, decision: "deny", votes: 1 });
  await steer("POST /sample/votes", { claimId: claim.id, decision: "approve" });
  expect(await member.getClaim(claim)).toMatchObject({
    status: "paid",
    voteCount: 4,
    payout: 1800,
  });
  expect(await steer("POST /sample/members", { poolId: own.id })).toMatchObject({ status: 409 });
  expect(await moneyProblems(server)).toEqual([]);
});
