import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { once } from "es-toolkit";
import { createAccount } from "../../backend/src/features/accounts/signUp";
import { markEmailVerified } from "../../backend/src/features/accounts/verification";
import { hashPassword } from "../../backend/src/features/auth/passwords";
import { startSession } from "../../backend/src/features/auth/sessions";
import { setLossRate } from "../../backend/src/features/quotes/lossRates";
import { inTransaction } from "../../backend/src/shared/transaction";
import { composeWithStandIns } from "../../dev/standInServer";
import { createClient } from "./client";
import { createScratchDatabase } from "./database";

const PASSWORD = "a rainy day in june";
const passwordHash = once(() => hashPassword(PASSWORD));

/** A signed-in person and their client, without the cost of a password hash or a welcome mail. */
async function signUp(server, displayName = "Kim", options = {}) {
  const { email = `${randomBytes(6).toString("hex")}@example.org`, language = "en" } = options;
  const { userId, ...tokens } = await inTransaction(server.context, async (tx) => {
    const id = await createAccount(tx, { email, displayName, language }, await passwordHash());
    if (options.verified) await markEmailVerified(tx, id);
    return startSession(tx, id);
  });
  const client = createClient(server.url, tokens.accessToken);
  return { ...client, ...tokens, id: userId, displayName, email, password: PASSWORD };
}

/**
 * A server with a database and a photo folder of its own. `env` overrides settings and `services`
 * the stand-ins. Jobs run only when a test finishes them, unless it asks for the `worker`.
 */
export async function startTestServer({ env, services, worker = false } = {}) {
  const database = await createScratchDatabase();
  const uploadDir = await mkdtemp(join(tmpdir(), "rainpot-photos-"));
  const cleanUp = () =>
    Promise.all([database.drop(), rm(uploadDir, { recursive: true, force: true })]);
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: "5",
    UPLOAD_DIR: uploadDir,
    LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? "error",
    ...env,
  };
  const server = await composeWithStandIns(environment, services).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  await server.listen();
  if (worker) server.worker.start();
  const stopServing = once(server.stop);

  return {
    ...server,
    environment,
    uploadDir,
    anonymous: createClient(server.url),
    clientFor: (accessToken) => createClient(server.url, accessToken),
    signUp: (displayName, options) => signUp(server, displayName, options),
    setLossRate: (category, lossRate) => setLossRate(server.db, category, lossRate),
    async advanceClock(hours) {
      await server.finishJobs();
      server.clock.advance(hours);
      await server.finishJobs();
    },
    /** Leaves the data, for a test that starts another server on `environment`. */
    stopServing,
    async stop() {
      await stopServing();
      await cleanUp();
    },
  };
}
