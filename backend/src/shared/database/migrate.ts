import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import type { Logger } from "pino";
import { queueLogger } from "../jobs/queueLogger";
import { withConnection } from "./connection";

/** Brings our schema and the job queue's up to date. Processes that start together take turns. */
export const migrate = (url: string, directory: string, log: Logger) =>
  withConnection(url, async (connection) => {
    await connection.query("SELECT pg_advisory_lock(hashtext('rainpot migrations'))");
    await runMigrations({ connectionString: url, logger: queueLogger(log) });
    const applied = await runner({
      dbClient: connection,
      dir: directory,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    for (const { name } of applied) log.info({ migration: name }, "migration applied");
  });
