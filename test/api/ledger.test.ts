import { afterEach, describe, expect, test } from "vitest";
import { auditBooks } from "../../backend/src/features/ledger/audit";
import { sendTransfers } from "../../backend/src/features/transfers/send";
import { inTransaction } from "../../backend/src/shared/transaction";
import { decideByJury, fileClaim } from "../support/claims";
import { club, moneyProblems } from "../support/money";
import { useServer } from "../support/server";

const server = useServer();
afterEach(async () => expect(await moneyProblems(server)).toEqual([]));

const DAYS = 24;
const audit = async () =>
  (await auditBooks(server.db, server.clock.now())).map(({ check }) => check);

describe("money going out", () => {
  test("a failed payout stays owed, lets the pool close, and is sent again once", async () => {
    const { pool, ana, start, people, ledger } = await club(server, { joined: 2 });
    await ana.cover(30_000);
    await start();
    await ana.bankAnswers("failed");
    const claim = await fileClaim(ana, pool, { amountRequested: 20_005 });
    await decideByJury(claim, people);
    await server.advanceClock(381 * DAYS);

    expect(await ana.getPool({ id: pool.id })).toMatchObject({ status: "closed", paidOut: 18_004 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Ana             312.00    312.00  paid
      premium  Pia             104.00    416.00  paid
      premium  Quin            104.00    520.00  paid
      premium  Rui             104.00    624.00  paid
      premium  Sol             104.00    728.00  paid
      payout   Ana            -180.04    547.96  failed
      surplus  Ana            -234.84    313.12  failed
      surplus  Pia             -78.28    234.84  paid
      surplus  Quin            -78.28    156.56  paid
      surplus  Rui             -78.28     78.28  paid
      surplus  Sol             -78.28      0.00  paid
      "
    `);
    expect(await audit()).toEqual(["stuck transfer"]);
    expect((await ana.listDeletionBlockers()).items).toMatchObject([
      { reason: "money_in_transit" },
    ]);

    await ana.bankAnswers("active");
    const { items: owed } = await ana.listTransfers();
    await expect(people[0].retryTransfer(owed[0])).rejects.toMatchObject({ status: 403 });
    await Promise.all([...owed, ...owed].map((transfer) => ana.retryTransfer(transfer)));
    expect((await ana.listTransfers()).items).toMatchObject([
      { kind: "surplus", status: "paid" },
      { kind: "payout", status: "paid", claimId: claim.id },
    ]);
    expect(await ana.getClaim(claim)).toMatchObject({ status: "paid" });
    expect((await ana.listDeletionBlockers()).items).toEqual([]);
  });

  test("a refund whose reply is lost is not sent twice", async () => {
    const { olga } = await club(server);
    await olga.deleteItem(await olga.cover(10_000));
    server.payments.setTrouble({ lostReplies: 1 });
    await server.finishJobs();
    expect((await olga.listTransfers()).items).toMatchObject([{ status: "pending" }]);
    await server.finishJobs();
    expect((await olga.listTransfers()).items).toMatchObject([{ status: "paid", amount: 10_400 }]);
  });

  test("a long list of transfers comes in pages, newest first", async () => {
    const { olga } = await club(server);
    const { id } = await olga.cover(100_000);
    for (let step = 1; step <= 21; step++) {
      await olga.updateItem({ id, declaredValue: 100_000 - 100 * step ** 2 });
    }
    const first = await olga.listTransfers();
    expect(first.items).toHaveLength(20);
    expect(await olga.listTransfers({ cursor: first.nextCursor })).toMatchObject({
      items: [{ amount: 104 }],
      nextCursor: null,
    });
  });

  test("paid cover keeps an account, and once refunded its books outlive it", async () => {
    const { ana, ledger } = await club(server, { joined: 2 });
    const { id } = await ana.cover(10_000, { serialNumber: "SN 0042" });
    expect((await ana.listDeletionBlockers()).items).toMatchObject([{ reason: "paid_cover" }]);
    await server.advanceClock(30 * DAYS);
    await ana.deleteMe({ password: ana.password });

    const item = await server.db.one("SELECT * FROM items WHERE id = $1", [id]);
    expect(item).toMatchObject({ name: "", serialNumber: null, photoIds: [], premium: 10_400 });
    expect(await ledger()).toMatchInlineSnapshot(`
      "
      entry    member          amount      fund  status
      premium  Former member   104.00    104.00  paid
      refund   Former member  -104.00      0.00  paid
      "
    `);
  });
});

describe("the ledger", () => {
  test("the database refuses an overdraft, a second booking, and any change", async () => {
    const { pool, olga } = await club(server);
    await olga.cover(10_000);
    const overdraft = [{ kind: "refund", userId: olga.id, amount: 10_401 }];
    await expect(
      inTransaction(server.context, (tx) => sendTransfers(tx, pool.id, overdraft)),
    ).rejects.toThrow("ledger_no_overdraft");

    const columns = "pool_id, kind, amount, user_id, charge_id, created_at";
    await expect(
      server.db.run(
        `INSERT INTO ledger_entries (${columns}) SELECT ${columns} FROM ledger_entries WHERE pool_id = $1`,
        [pool.id],
      ),
    ).rejects.toThrow("duplicate key");

    for (const change of ["UPDATE % SET amount = 1", "DELETE FROM %", "TRUNCATE %"]) {
      await expect(server.db.run(change.replace("%", "ledger_entries"))).rejects.toThrow(
        "append-only",
      );
    }
  });

  test("the audit names a total that has drifted from it", async () => {
    const { pool, olga } = await club(server);
    await olga.cover(10_000);
    const shift = (cents) =>
      server.db.run(
        `UPDATE pools SET fund_balance = fund_balance + $2, paid_out = paid_out + $2,
                          reserved = reserved + $2, paid_members = paid_members + $2
         WHERE id = $1`,
        [pool.id, cents],
      );
    await shift(1);
    expect(await audit()).toEqual(["fund balance", "paid members", "paid out", "reserve"]);
    await shift(-1);
  });
});
