import { MIGRATIONS_DIR } from "../backend/src/compose";
import { withConnection } from "../backend/src/shared/database/connection";
import { migrate } from "../backend/src/shared/database/migrate";
import type { StandInServer } from "./standInServer";

/** Notes, before the first migration, whether the database was empty and so is ours to wipe. */
export const prepareDevState = (databaseUrl: string) =>
  withConnection(databaseUrl, (connection) =>
    connection.query(`
      SELECT pg_advisory_xact_lock(hashtext('rainpot dev state'));
      CREATE SCHEMA IF NOT EXISTS dev;
      CREATE TABLE IF NOT EXISTS dev.state AS
      SELECT 0::bigint AS clock_offset_ms,
             NOT EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public') AS is_disposable`),
  );

export const readDevState = ({ db }: StandInServer) =>
  db.one<{ clockOffsetMs: number; isDisposable: boolean }>(
    "SELECT clock_offset_ms, is_disposable FROM dev.state",
  );

export const saveClock = ({ db, clock }: StandInServer) =>
  db.run("UPDATE dev.state SET clock_offset_ms = $1", [clock.offsetMs]);

/** Leaves the server as it was on its first start, before any sample data. */
export async function wipe(server: StandInServer) {
  const { db, settings, log } = server.context;
  await server.finishJobs();
  await db.connections.query(`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
    DROP SCHEMA public CASCADE;
    CREATE SCHEMA public`);
  await migrate(settings.databaseUrl, MIGRATIONS_DIR, log);
  await server.payments.reset();
  server.smtp.clear();
  server.clock.offsetMs = 0;
  await saveClock(server);
}
