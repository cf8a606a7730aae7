import { cp, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { omit } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { withConnection } from "../../backend/src/shared/database/connection";
import { migrate } from "../../backend/src/shared/database/migrate";
import { queriesOn } from "../../backend/src/shared/database/queries";
import { createLog } from "../../backend/src/shared/logging";
import { seed } from "../bench/seed";
import { createScratchDatabase, dumpTables } from "../support/database";

const MIGRATIONS = join(import.meta.dirname, "../../backend/migrations");
const MIGRATIONS_OF_FIRST_RELEASE = 8;
const log = createLog("error");

const files = (await readdir(MIGRATIONS)).sort();

async function databaseOfFirstRelease() {
  const { url, drop } = await createScratchDatabase();
  const released = await mkdtemp(join(tmpdir(), "rainpot-migrations-"));
  onTestFinished(() => Promise.all([drop(), rm(released, { recursive: true })]));
  for (const file of files.slice(0, MIGRATIONS_OF_FIRST_RELEASE)) {
    await cp(join(MIGRATIONS, file), join(released, file));
  }
  await migrate(url, released, log);
  await seed(url, "small");
  return url;
}

test("a database of the first release keeps every row through the later migrations", async () => {
  const url = await databaseOfFirstRelease();
  const dump = () => withConnection(url, (client) => dumpTables(queriesOn(client), ["public"]));
  const before = await dump();

  await migrate(url, MIGRATIONS, log);

  const after = await dump();
  expect(before["public.activity"]).not.toEqual([]);
  expect(after["public.migrations"]).toHaveLength(files.length);
  expect(omit(after, ["public.migrations"])).toEqual(omit(before, ["public.migrations"]));
});

test.each([
  ["pools", "activity"],
  ["activity", "pools"],
])("an upgrade gives way to a request that uses %s and then %s", async (first, second) => {
  const url = await databaseOfFirstRelease();
  await withConnection(url, async (request) => {
    await request.query(`BEGIN; TABLE ${first}`);
    const migrating = migrate(url, MIGRATIONS, log);
    const waitingForUs = () =>
      queriesOn(request).count(
        "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))",
      );
    await expect.poll(waitingForUs, { interval: 10, timeout: 30_000 }).toBe(1);

    await Promise.all([request.query(`TABLE ${second}; COMMIT`), migrating]);
    expect(await queriesOn(request).count("TABLE migrations")).toBe(files.length);
  });
});
