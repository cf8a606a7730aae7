import { fileURLToPath } from "node:url";
import { allJobs } from "./allJobs";
import { allRoutes } from "./allRoutes";
import { catchUpPool } from "./features/lifecycle/catchUp";
import { startRealtime } from "./features/realtime/server";
import { createAccessTokens } from "./shared/accessTokens";
import type { Context, Services } from "./shared/context";
import { connectDatabase } from "./shared/database/connection";
import { migrate } from "./shared/database/migrate";
import { createApp } from "./shared/http/app";
import { listen, stopListening } from "./shared/http/listening";
import { serve } from "./shared/http/server";
import { createWorker } from "./shared/jobs/worker";
import { createLog } from "./shared/logging";
import { createRateLimits } from "./shared/rateLimits";
import type { Settings } from "./shared/settings";

// These hold from src/ and from the bundle in dist/ alike.
export const MIGRATIONS_DIR = fileURLToPath(new URL("../migrations", import.meta.url));
const WEB_APP_DIR = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

/** Migrates the database and puts the server together. The entry point then starts its parts. */
export async function compose(settings: Settings, services: Services) {
  const log = createLog(settings.logLevel);
  await migrate(settings.databaseUrl, MIGRATIONS_DIR, log);

  const db = connectDatabase(settings.databaseUrl, settings.databasePoolSize, log);
  const context: Context = {
    ...services,
    settings,
    log,
    db,
    accessTokens: createAccessTokens(db, settings.secret),
    rateLimits: createRateLimits(db, settings),
    catchUpPool,
  };

  const httpServer = serve(createApp(context, allRoutes, WEB_APP_DIR));
  const realtime = await startRealtime(context, httpServer);
  const worker = createWorker(context, allJobs);

  return {
    context,
    worker,
    listen: async () => {
      const port = await listen(httpServer, { port: settings.port, host: settings.host }, "PORT");
      log.info({ port }, "listening");
    },
    stop: async () => {
      await Promise.all([realtime.stop(), stopListening(httpServer), worker.stop()]);
      services.mailer.close();
      await db.close();
      log.info("stopped");
    },
  };
}
