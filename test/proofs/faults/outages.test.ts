import { execFile } from "node:child_process";
import { cp, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { noop, range } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import which from "which";
import { smtpMailer } from "../../../backend/src/shared/services/mailer";
import { composeWithStandIns } from "../../../dev/standInServer";
import { decideByJury, fileClaim } from "../../support/claims";
import { createClient } from "../../support/client";
import { createScratchDatabase, dumpTables } from "../../support/database";
import { moneyProblems } from "../../support/money";
import { photoOf } from "../../support/photos";
import { activePool, addItem, formingPool, moveClockTo } from "../../support/pools";
import { useServer } from "../../support/server";
import { counts } from "../counts";
import { strikeAt } from "./moments";
import { startRelay } from "./relay";

const server = useServer({ env: { LOG_LEVEL: "silent" } });

const run = promisify(execFile);
const eventually = (check) => vi.waitFor(check, { timeout: 240_000, interval: 200 });
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function startAnother(env, services) {
  const other = await composeWithStandIns({ ...server.environment, ...env }, services);
  onTestFinished(other.stop);
  await other.listen();
  return { ...other, clientOf: (person) => createClient(other.url, person.accessToken) };
}

test("while the mail server is down, refunds go out, and its mail follows unasked", async () => {
  const line = await startRelay(server.smtp.url);
  onTestFinished(line.cut);
  const other = await startAnother({}, { mailer: smtpMailer(line.url, "rainpot@example.org") });
  const { pool, organizer } = await formingPool(server, { paid: 1 });
  const { email, password } = organizer;
  line.cut();
  other.worker.start();

  await server.anonymous.requestPasswordReset({ email });
  await organizer.cancelPool({ id: pool.id });
  await eventually(async () =>
    expect((await organizer.listTransfers()).items).toMatchObject([{ status: "paid" }]),
  );
  expect(server.smtp.mailTo(email)).toEqual([]);
  await line.mend();

  const mailAbout = (topic) =>
    server.smtp.mailTo(email).filter(({ subject }) => topic.test(subject));
  for (const topic of [/refund/i, /password/]) {
    await eventually(() => expect(mailAbout(topic)).toHaveLength(1));
  }
  const [, code] = /code=(\d+)/.exec(mailAbout(/password/)[0].text);
  expect((await server.anonymous.resetPassword({ email, code, password })).userId).toBe(
    organizer.id,
  );
});

test("without its photo folder the server refuses uploads, takes payments, and recovers", async () => {
  const { pool, organizer } = await formingPool(server);
  const { photoUrls } = await addItem(organizer, pool);
  const upload = async () => organizer.uploadPhoto({ file: await photoOf("a horn") }, { key: "1" });
  // Permissions do not stop root, but a file in the folder's place stops everyone.
  await rename(server.uploadDir, `${server.uploadDir}-away`);
  await writeFile(server.uploadDir, "");

  await expect.soft(upload()).rejects.toMatchObject({ code: "temporarily_unavailable" });
  expect.soft((await fetch(photoUrls[0])).status).toBe(503);
  expect.soft((await organizer.pay({ id: pool.id })).paymentStatus).toBe("paid");

  await rm(server.uploadDir);
  await rename(`${server.uploadDir}-away`, server.uploadDir);
  for (const url of [photoUrls[0], (await upload()).url])
    expect((await fetch(url)).status).toBe(200);
  expect(await server.db.count("SELECT FROM photos WHERE owner_id = $1", [organizer.id])).toBe(2);
});

/** Backs the test server up as an operator would, and restores that to a new place. */
async function restoredCopy() {
  const folder = await mkdtemp(join(tmpdir(), "rainpot-backup-"));
  const [dump, photos] = [join(folder, "rainpot.dump"), join(folder, "photos")];
  const database = await createScratchDatabase();
  onTestFinished(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));

  await run("pg_dump", ["--format=custom", "--file", dump, server.environment.DATABASE_URL]);
  await cp(server.uploadDir, photos, { recursive: true });
  await run("pg_restore", ["--no-owner", "--single-transaction", "--dbname", database.url, dump]);
  return { DATABASE_URL: database.url, UPLOAD_DIR: photos };
}

test("a backup brings everything back, and what was paid since is not paid again", async ({
  skip,
}) => {
  skip(!which.sync("pg_dump", { nothrow: true }), "pg_dump is not on the PATH");
  const { pool, members } = await activePool(server);
  const { payments, clock } = server;
  const claimant = members[1];
  const claim = await fileClaim(claimant, pool);

  const restored = await startAnother(await restoredCopy(), { payments, clock });
  expect(await dumpTables(restored.db)).toEqual(await dumpTables(server.db));
  const { photoUrls } = await restored.clientOf(claimant).getClaim({ id: claim.id });
  expect(await download(photoUrls[0])).toEqual(await download(claim.photoUrls[0]));

  await decideByJury(claim, members);
  await decideByJury(claim, members.map(restored.clientOf));
  moveClockTo(server, pool.endAt, 14 * 24);
  await server.finishJobs();
  const paidBeforeTheLoss = await payments.movements();
  await restored.finishJobs();

  const summary = await restored.clientOf(claimant).getPoolSummary({ id: pool.id });
  expect(summary).toMatchObject({ status: "closed", payouts: 18_000, refundStatus: "paid" });
  expect(await payments.movements()).toEqual(paidBeforeTheLoss);
  expect(await moneyProblems({ ...restored, payments })).toEqual([]);
});

// Each round waits out real timeouts, so only the soak has any.
test.each(range(counts.silences))(
  "a server whose line to the database falls silent blocks no pool for good, and comes back",
  { timeout: 600_000 },
  async () => {
    const line = await startRelay(server.environment.DATABASE_URL);
    const other = await startAnother({ DATABASE_URL: line.url });
    onTestFinished(line.cut);
    const { pool, organizer } = await formingPool(server);
    const post = (client, body) => client.createPost({ id: pool.id, body });
    async function expectMailNumber(count) {
      await server.anonymous.requestPasswordReset({ email: organizer.email });
      await eventually(() => expect(other.smtp.mailTo(organizer.email).length).toBe(count));
    }
    other.worker.start();
    await expectMailNumber(1);
    await server.finishJobs();

    const lockThePool = () => void post(other.clientOf(organizer), "Lost").catch(noop);
    await strikeAt(server.db, { write: "INSERT ON posts" }, lockThePool, line.fallSilent);

    await post(organizer, "From the first");
    await eventually(() => post(other.clientOf(organizer), "From the second"));
    await expectMailNumber(2);
    const { items } = await organizer.listPosts({ id: pool.id });
    expect(items.map(({ body }) => body)).toEqual(["From the second", "From the first"]);
  },
);
