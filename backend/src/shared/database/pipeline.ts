import { noop } from "es-toolkit";
import type pg from "pg";
import { queriesThrough, sendOver, type Queryable, type Send } from "./queries";

// A SELECT that is sent for its effect, such as queueing a job, goes through `run`.
const READ = /^\s*SELECT\b/;

/** Statements that follow each other at once leave in one packet. */
function holdOutputForATick({ connection: { stream } }: pg.PoolClient) {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * A transaction whose statements leave without waiting for earlier answers, which keeps round
 * trips, and so the time under a lock, low. PostgreSQL still runs them one after another.
 */
export async function beginPipeline(connections: pg.Pool) {
  const connection = await connections.connect();
  const sendNow = sendOver(connection);
  let allAnswered: Promise<unknown> = Promise.resolve();
  let hasEnded = false;

  /** Once a statement has failed, all after it fail with its error. */
  function inLine<Answer>(ask: () => Promise<Answer>) {
    // The connection may be in another transaction by now.
    if (hasEnded) throw new Error("The transaction has ended");
    holdOutputForATick(connection);
    const answer = ask();
    const inOrder = allAnswered.then(() => answer);
    answer.catch(noop);
    inOrder.catch(noop);
    allAnswered = inOrder;
    return inOrder;
  }

  // If BEGIN is cancelled, a write behind it would commit by itself. So only reads travel with it.
  const begun = inLine(() => connection.query("BEGIN"));
  const sendInLine: Send = (sql, values) => inLine(() => sendNow(sql, values));
  const queries: Queryable = {
    ...queriesThrough(async (sql, values) => {
      if (!READ.test(sql)) await begun;
      return sendInLine(sql, values);
    }),
    async run(sql, values) {
      await begun;
      void sendInLine(sql, values);
    },
  };

  return {
    queries,
    async commit() {
      hasEnded = true;
      // After a failure, PostgreSQL answers a COMMIT by rolling back, without an error.
      await allAnswered;
      await connection.query("COMMIT");
      connection.release();
    },
    rollBack() {
      hasEnded = true;
      // A failure can leave pg wrong about what it has prepared, so such a connection is closed.
      return Promise.all([allAnswered, connection.query("ROLLBACK")]).then(
        () => connection.release(),
        () => connection.release(true),
      );
    },
  };
}
