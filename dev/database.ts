import { randomBytes } from "node:crypto";
import pg from "pg";
import { withConnection } from "../backend/src/shared/database/connection";
import { databaseVariables, readVariables } from "../backend/src/shared/settings";

const DEFAULT_URL = "postgres://postgres:postgres@localhost:5432/rainpot_dev";

export const developmentDatabaseUrl = () =>
  readVariables(databaseVariables, { DATABASE_URL: process.env.DATABASE_URL || DEFAULT_URL })
    .DATABASE_URL;

/** The address of another database on the same server. */
const siblingDatabase = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

/** Runs statements about the database at `url`, which cannot be run from inside it. */
export const administer = <Result>(
  url: string,
  work: (server: pg.Client, name: string) => Promise<Result>,
) =>
  withConnection(siblingDatabase(url, "postgres"), (server) =>
    work(server, decodeURIComponent(new URL(url).pathname.slice(1))),
  );

export const createDatabaseIfMissing = (url: string) =>
  administer(url, async (server, name) => {
    await server.query("SELECT pg_advisory_lock(hashtext($1))", [name]);
    const { rowCount } = await server.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (!rowCount) await server.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });

/** An empty database on DATABASE_URL's server. */
export async function createScratchDatabase() {
  const url = siblingDatabase(
    developmentDatabaseUrl(),
    `rainpot_test_${randomBytes(6).toString("hex")}`,
  );
  await administer(url, async (server, name) => {
    await server.query(`CREATE DATABASE ${name}`);
    await server.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });
  return {
    url,
    drop: () =>
      administer(url, (server, name) => server.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
