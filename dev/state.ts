import { withConnection } from "../backend/src/shared/database/connection";
import type { StandInServer } from "./standInServer";

/** Notes, before the first migration, whether the database was empty and so is ours to wipe. */
export const prepareDevState = (databaseUrl: string) =>
  withConnection(databaseUrl, (connection) =>
    connection.query(`
      SELECT pg_advisory_xact_lock(hashtext('rainpot dev state'));
      CREATE SCHEMA IF NOT EXISTS dev;
      CREATE TABLE IF NOT EXISTS dev.state AS
      SELECT 0::bigint AS clock_offset_ms, false AS is_half_made,
             NOT EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public') AS is_disposable`),
  );

export const readDevState = ({ db }: StandInServer) =>
  db.one<{
    clockOffsetMs: number;
    isDisposable: boolean;
    isHalfMade: boolean;
    hasAccounts: boolean;
  }>("SELECT *, EXISTS (SELECT FROM users) AS has_accounts FROM dev.state");

export const saveClock = ({ db, clock }: StandInServer) =>
  db.run("UPDATE dev.state SET clock_offset_ms = $1", [clock.offsetMs]);

export const setHalfMade = ({ db }: StandInServer, isHalfMade: boolean) =>
  db.run("UPDATE dev.state SET is_half_made = $1", [isHalfMade]);
