import pg from "pg";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { packed } from "../../backend/src/shared/database/rows";
import { inTransaction } from "../../backend/src/shared/transaction";
import { useServer } from "../support/server";

const server = useServer();

const ADD = "INSERT INTO marks VALUES ($1)";
const marks = async () => (await server.db.rows("TABLE marks")).map(({ mark }) => mark);

beforeEach(() =>
  server.db.connections.query("DROP TABLE IF EXISTS marks; CREATE TABLE marks (mark int UNIQUE)"),
);

test("a read sees the writes that were not waited for", async () => {
  const seen = await inTransaction(server.context, async (tx) => {
    await tx.run(ADD, [1]);
    await tx.run(ADD, [2]);
    return tx.count("TABLE marks");
  });
  expect([seen, await marks()]).toEqual([2, [1, 2]]);
});

const unsendable = {
  toPostgres() {
    throw new Error("cannot be sent");
  },
};

test.each([
  ["PostgreSQL refuses", 1, "duplicate key"],
  ["never reaches PostgreSQL", unsendable, "cannot be sent"],
])("a write that %s undoes all, and gives its own error", async (_, value, message) => {
  for (const goOn of [() => "done", (tx) => tx.run(ADD, [3]), (tx) => tx.rows("TABLE marks")]) {
    const writing = inTransaction(server.context, async (tx) => {
      await tx.run(ADD, [1]);
      await tx.run(ADD, [value]);
      return goOn(tx);
    });
    await expect(writing).rejects.toThrow(message);
    expect(await marks()).toEqual([]);
  }
  await inTransaction(server.context, (tx) => tx.run(ADD, [4]));
  expect(await marks()).toEqual([4]);
});

test.each(["run", "count", "rows"])("if BEGIN fails, %s writes nothing", async (method) => {
  const { query } = pg.Client.prototype;
  const failing = vi.spyOn(pg.Client.prototype, "query").mockImplementation(function (
    sql,
    ...rest
  ) {
    return query.call(this, sql === "BEGIN" ? "SELECT 1 / 0" : sql, ...rest);
  });
  onTestFinished(() => failing.mockRestore());

  const writing = inTransaction(server.context, (tx) => tx[method](ADD, [1]));
  await expect(writing).rejects.toThrow("division by zero");
  expect(failing.mock.calls.map(([sql]) => sql)).toEqual(["BEGIN", "ROLLBACK"]);
  expect(await marks()).toEqual([]);
});

test("writes that are sent together all happen, also a SELECT that is run for its effect", async () => {
  const setting = await inTransaction(server.context, async (tx) => {
    await tx.together(async (tx) => {
      await tx.run("INSERT INTO marks VALUES ($2), ($1)", [2, 1]);
      await tx.run("SELECT set_config('test.effect', $1, true)", ["costs $1"]);
      await tx.run(ADD, [3]);
    });
    return tx.one("SELECT current_setting('test.effect') AS effect");
  });
  expect([setting.effect, (await marks()).sort()]).toEqual(["costs $1", [1, 2, 3]]);
});

test("a read among writes that are sent together is refused, as it would not see them", async () => {
  const writing = inTransaction(server.context, (tx) =>
    tx.together((tx) => tx.run(ADD, [1]).then(() => tx.rows("TABLE marks"))),
  );
  await expect(writing).rejects.toThrow("give no answers");
  expect(await marks()).toEqual([]);
});

test.each(["UTC", "Asia/Kathmandu"])("packed columns read like plain ones in %s", async (zone) => {
  const columns = "t.id, t.amount, t.day, t.steps, t.paid_at, t.vote_deadline";
  const source = `(
    SELECT md5('')::uuid AS id, 9007199254740991 AS amount, date '2027-02-28' AS day,
           ARRAY['a,"b'] AS steps, NULL::timestamptz AS paid_at, now() AS vote_deadline) t`;
  const [plain, unpacked] = await inTransaction(server.context, async (tx) => {
    await tx.run("SELECT set_config('TimeZone', $1, true)", [zone]);
    const read = (selected) => tx.one(`SELECT ${selected} FROM ${source}`);
    return Promise.all([read(columns), read(packed(columns))]);
  });
  expect(unpacked).toStrictEqual(plain);
});

test("PostgreSQL gives up a write that takes too long, and the COMMIT behind it does nothing", async () => {
  const { limit } = await server.db.one(
    "SELECT setting::int AS limit FROM pg_settings WHERE name = 'statement_timeout'",
  );
  expect(limit).toBeGreaterThan(0);
  expect(limit).toBeLessThan(server.db.connections.options.query_timeout);

  const writing = inTransaction(server.context, async (tx) => {
    await tx.run(ADD, [1]);
    await tx.run("SET LOCAL statement_timeout = 50");
    await tx.run("SELECT pg_sleep(5)");
  });
  await expect(writing).rejects.toThrow("statement timeout");
  expect(await marks()).toEqual([]);
});

test("a transaction that has ended takes no more statements", async () => {
  const ended = await inTransaction(server.context, async (tx) => tx);
  await expect(ended.count(ADD, [1])).rejects.toThrow("has ended");
  expect(await marks()).toEqual([]);
});

test("the loser of a deadlock starts over, although it had not waited for its write", async () => {
  await server.db.run("INSERT INTO marks VALUES (1), (2)");
  const LOCK = "SELECT FROM marks WHERE mark = $1 FOR UPDATE";
  let tries = 0;
  const lockBoth = (first, second) =>
    inTransaction(server.context, async (tx) => {
      await tx.count(LOCK, [first]);
      tries++;
      await expect.poll(() => tries).toBeGreaterThan(1);
      await tx.run(LOCK, [second]);
      await tx.run(ADD, [10 * first]);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
  expect([tries, (await marks()).sort((a, b) => a - b)]).toEqual([3, [1, 2, 10, 20]]);
});
