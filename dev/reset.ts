import { MIGRATIONS_DIR } from "../backend/src/compose";
import { removePhotoFiles } from "../backend/src/features/photos/files";
import { withConnection } from "../backend/src/shared/database/connection";
import { migrate } from "../backend/src/shared/database/migrate";
import { dropJobs } from "./finishJobs";
import { addSampleData } from "./sample/sampleData";
import type { StandInServer } from "./standInServer";
import { readDevState, saveClock, setHalfMade } from "./state";

export const SEEDS = ["sample", "none"] as const;
export type Seed = (typeof SEEDS)[number];

async function wipe(server: StandInServer) {
  const { db, settings, log, photoStore } = server.context;
  const photos = await db.rows<{ id: string }>("SELECT id FROM photos");
  await Promise.all(photos.map(({ id }) => removePhotoFiles(photoStore, id)));
  await dropJobs(server.context);
  await db.connections.query("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
  await migrate(settings.databaseUrl, MIGRATIONS_DIR, log);
  await server.payments.reset();
  server.smtp.clear();
  server.clock.offsetMs = 0;
  await saveClock(server);
}

async function makeAfresh(server: StandInServer, seed: Seed) {
  await setHalfMade(server, true);
  await wipe(server);
  if (seed === "sample") {
    console.log("Making the sample data…");
    await addSampleData(server);
    // All that is left in the queue is a year of old mail.
    await dropJobs(server.context);
  }
  await setHalfMade(server, false);
}

/** A second process on the same database waits, rather than take work in hand for a leftover. */
const alone = ({ context }: StandInServer, work: () => Promise<void>) =>
  withConnection(context.settings.databaseUrl, async (connection) => {
    await connection.query("SELECT pg_advisory_lock(hashtext('rainpot dev data'))");
    await work();
  });

/** Fills a database of our own that has no accounts, and replaces what an interrupted run left. */
export const prepareData = (server: StandInServer, seed: Seed) =>
  alone(server, async () => {
    const { isDisposable, isHalfMade, hasAccounts } = await readDevState(server);
    const wantsSample = seed === "sample" && isDisposable && !hasAccounts;
    if (isHalfMade || wantsSample) await makeAfresh(server, seed);
  });

export async function resetData(server: StandInServer, seed: Seed) {
  await server.worker.stop();
  try {
    await alone(server, () => makeAfresh(server, seed));
  } finally {
    server.worker.start();
  }
}
