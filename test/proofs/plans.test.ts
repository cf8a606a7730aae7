import { api } from "@rainpot/contract";
import { compact, uniq } from "es-toolkit";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { seed } from "../bench/seed";
import { useServer } from "../support/server";
import { foundClub } from "./everyRoute/club";
import { callerOf, soundInputs } from "./everyRoute/soundInputs";

const server = useServer();
const quietServer = useServer();

async function statementsOfEveryRoute() {
  const club = await foundClub(server);
  const inputs = soundInputs(club);
  const query = vi.spyOn(pg.Client.prototype, "query");
  onTestFinished(() => query.mockRestore());
  for (const route of Object.keys(api)) {
    const caller = await callerOf(club, route);
    await caller[route](await inputs[route](caller));
  }
  await server.finishJobs();
  const ours = query.mock.calls.map(([{ name, text }]) => name?.startsWith("rainpot") && text);
  return uniq(compact(ours));
}

async function planOf(connection, sql) {
  await connection.query(`PREPARE examined AS ${sql}`);
  const values = uniq(sql.match(/\$\d+/g) ?? []).map(() => "NULL");
  const [{ rows }] = await connection.query(
    `EXPLAIN (FORMAT JSON) EXECUTE examined ${values.length ? `(${values})` : ""};
     DEALLOCATE examined`,
  );
  return rows[0]["QUERY PLAN"][0].Plan;
}

const stepsOf = (plan) => [plan, ...(plan.Plans ?? []).flatMap(stepsOf)];

test("no plan made on a quiet day reads every pending payment or open claim", async () => {
  const { db, context } = quietServer;
  await seed(context.settings.databaseUrl, "usual");
  await db.run("UPDATE claims SET status = 'withdrawn', decided_at = now()");
  await db.connections.query("VACUUM FULL ANALYZE claims");
  const partialIndexes = await db.rows(
    `SELECT indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid, 1, true) AS first_column
     FROM pg_index WHERE pg_get_expr(indpred, indrelid) ~ 'status|payout'`,
  );
  const isReadWhole = (step) =>
    partialIndexes.some(
      ({ name, firstColumn }) =>
        name === step["Index Name"] && !step["Index Cond"]?.includes(`(${firstColumn} `),
    );

  const statements = await statementsOfEveryRoute();
  const connection = await db.connections.connect();
  onTestFinished(() => connection.release());
  const findings = [];
  for (const sql of statements) {
    const steps = stepsOf(await planOf(connection, sql)).filter(isReadWhole);
    findings.push(
      ...steps.map((step) => `${step["Index Name"]}: ${sql.replace(/\s+/g, " ").slice(-150)}`),
    );
  }

  expect(statements.length).toBeGreaterThan(100);
  expect(partialIndexes.map(({ name }) => name)).toContain("transfers_owed");
  expect(findings).toEqual([]);
});
