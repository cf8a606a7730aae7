import { loadEnvFile } from "../../backend/src/shared/program";

export { createScratchDatabase } from "../../dev/database";

loadEnvFile();

const tablesOf = (db, schemas = ["public", "graphile_worker"]) =>
  db.rows(
    "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname = ANY($1)",
    [schemas],
  );

/** Gives a function that sums up each table, quickly enough to call around every request. */
export async function checksummer(db) {
  // A refused request may still count against a rate limit.
  const tables = (await tablesOf(db)).filter(({ name }) => name !== "public.rate_limits");
  // Every write gives a row a new place, so the places show a change without the rows being read.
  const sums = tables.map(({ name }) => `(SELECT sum(hashtid(ctid)) FROM ${name}) "${name}"`);
  return () => db.one(`SELECT ${sums.join()}`);
}

/** Every row of every table as text, by table, for proving that something is stored nowhere. */
export async function dumpTables(db, schemas) {
  const dump = {};
  for (const { name } of await tablesOf(db, schemas)) {
    const rows = await db.rows(`SELECT t::text AS row FROM ${name} t ORDER BY 1`);
    dump[name] = rows.map(({ row }) => row);
  }
  return dump;
}

/** The tables that hold the text, in any letter case or as bytes. */
export async function tablesHolding(db, text) {
  const forms = [text.toLowerCase(), Buffer.from(text).toString("hex")];
  const holds = (row) => forms.some((form) => row.toLowerCase().includes(form));
  const dump = await dumpTables(db);
  return Object.keys(dump).filter((table) => dump[table].some(holds));
}
