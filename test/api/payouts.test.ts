import { expect, test } from "vitest";
import { decideByJury, fileClaim } from "../support/claims";
import { ledgerTable, moneyProblems } from "../support/money";
import { activePool, payForItem } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

test("the fund falls at approval, and the claim is paid once the money has arrived", async () => {
  const { pool, members } = await activePool(server, { size: 6 });
  const ana = members[1];
  const claim = await fileClaim(ana, pool, { amountRequested: 20_000 });
  expect(await ana.getPool({ id: pool.id })).toMatchObject({ reserved: 20_000 });
  expect(await ana.getClaim({ id: claim.id })).toMatchObject({ payoutIfApproved: 18_000 });

  await server.payments.setOutcome("pending", ana.email);
  await decideByJury(claim, members);
  await server.finishJobs();
  expect(await ana.getClaim({ id: claim.id })).toMatchObject({
    status: "approved",
    payout: 18_000,
  });
  expect(await ana.getPool({ id: pool.id })).toMatchObject({
    fundBalance: pool.fundBalance - 18_000,
    paidOut: 18_000,
    reserved: 0,
  });

  await server.payments.setOutcome("active", ana.email);
  await server.finishJobs();
  expect(await ana.getClaim({ id: claim.id })).toMatchObject({ status: "paid", partial: false });
});

test("in a bad year, approvals are topped up oldest first, and the rest lapses at closing", async () => {
  const { pool, members } = await activePool(server, { size: 8, declaredValue: 100_000 });
  const stolen = { type: "theft", amountRequested: 100_000 };
  const claims = [];
  for (const member of members.slice(1)) claims.push(await fileClaim(member, pool, stolen));
  const [anas, bens, cems, ...others] = claims;
  const stateOf = (claim) => members[0].getClaim({ id: claim.id });

  // The fund holds 5,200.00, and the six other claims reserve 6,000.00.
  await decideByJury(bens, members);
  expect(await stateOf(bens)).toMatchObject({ status: "approved", payout: 0, partial: true });

  await decideByJury(anas, members);
  expect(await stateOf(bens)).toMatchObject({ payout: 20_000, partial: true });
  expect(await stateOf(anas)).toMatchObject({ payout: 0, partial: true });

  await decideByJury(cems, members, "deny");
  expect(await stateOf(bens)).toMatchObject({ payout: 90_000, partial: false });
  expect(await stateOf(anas)).toMatchObject({ payout: 30_000, partial: true });

  for (const claim of others) await decideByJury(claim, members);
  expect(await stateOf(claims.at(-1))).toMatchObject({ payout: 70_000 });

  await payForItem(members[0], pool, { declaredValue: 10_000 });
  await server.finishJobs();
  const short = { payout: 76_500, partial: true };
  expect(await stateOf(claims.at(-1))).toMatchObject({ ...short, status: "approved" });

  await server.advanceClock(381 * 24);
  expect(await stateOf(claims.at(-1))).toMatchObject({ ...short, status: "paid" });
  expect(await moneyProblems(server)).toEqual([]);
  expect(await ledgerTable(server, pool.id)).toMatchInlineSnapshot(`
    "
    entry    member          amount      fund  status
    premium  Olga            650.00    650.00  paid
    premium  Ana             650.00   1300.00  paid
    premium  Ben             650.00   1950.00  paid
    premium  Cem             650.00   2600.00  paid
    premium  Dara            650.00   3250.00  paid
    premium  Eli             650.00   3900.00  paid
    premium  Finn            650.00   4550.00  paid
    premium  Gus             650.00   5200.00  paid
    payout   Ben            -200.00   5000.00  paid
    payout   Ben            -700.00   4300.00  paid
    payout   Ana            -300.00   4000.00  paid
    payout   Ana            -600.00   3400.00  paid
    payout   Dara           -400.00   3000.00  paid
    payout   Dara           -500.00   2500.00  paid
    payout   Eli            -500.00   2000.00  paid
    payout   Eli            -400.00   1600.00  paid
    payout   Finn           -600.00   1000.00  paid
    payout   Finn           -300.00    700.00  paid
    payout   Gus            -700.00      0.00  paid
    premium  Olga             65.00     65.00  paid
    payout   Gus             -65.00      0.00  paid
    "
  `);
});
