import { vi } from "vitest";
import { withConnection } from "../../../backend/src/shared/database/connection";
import { ApiFailure } from "../../support/client";

const outcomeOf = (request) =>
  request().then(
    () => "done",
    (error) => (error instanceof ApiFailure ? error.code : Promise.reject(error)),
  );

async function waitingForLocks({ db }) {
  const { count } = await db.one(
    `SELECT count(*) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return count;
}

/**
 * Makes requests overlap for certain. A row that they need is kept locked until each has begun its
 * transaction and waits, in the order given.
 */
function fromGate(server, [table, column, value], requests) {
  return withConnection(server.environment.DATABASE_URL, async (gate) => {
    await gate.query("BEGIN");
    await gate.query(`SELECT FROM ${table} WHERE ${column} = $1 FOR NO KEY UPDATE`, [value]);
    const outcomes = [];
    for (const request of requests) {
      outcomes.push(outcomeOf(request));
      const allWait = async () => (await waitingForLocks(server)) === outcomes.length;
      await vi.waitUntil(allWait, { timeout: 20_000, interval: 5 });
    }
    await gate.query("COMMIT");
    return Promise.all(outcomes);
  });
}

/** Ways to set two requests off. Each gives, for both, "done" or the code of the refusal. */
export const STARTS = {
  "the first ahead": fromGate,
  "the second ahead": async (server, row, requests) =>
    (await fromGate(server, row, requests.toReversed())).toReversed(),
  "left to chance": (_server, _row, requests) => Promise.all(requests.map(outcomeOf)),
};
