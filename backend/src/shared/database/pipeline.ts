import type pg from "pg";
import { statementOf, type Answer, type Values } from "./queries";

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
export class Pipeline {
  private failure: Error | undefined;
  private lastAnswer: Promise<Answer>;
  private readonly begun: Promise<Answer>;
  private hasEnded = false;

  constructor(private readonly connection: pg.PoolClient) {
    this.begun = this.lastAnswer = this.post("BEGIN");
  }

  /** The promise never rejects, so nobody has to wait for it. */
  private post(statement: string | pg.QueryConfig, values: Values = []) {
    holdOutputForATick(this.connection);
    return new Promise<Answer>((resolve) => {
      this.connection.query(statement as string, values, (error: Error | null, answer: Answer) => {
        if (error) this.failure ??= error;
        resolve(answer);
      });
    });
  }

  /** Once a statement has failed, all after it fail with its error. */
  private async checked(posted: Promise<Answer>) {
    const answer = await posted;
    if (this.failure) throw this.failure;
    return answer;
  }

  private inLine(sql: string, values?: Values) {
    // The connection may be in another transaction by now.
    if (this.hasEnded) throw new Error("The transaction has ended");
    return (this.lastAnswer = this.post(statementOf(sql), values));
  }

  // If BEGIN is cancelled, a write behind it would commit by itself. So only reads travel with it.
  async ask(sql: string, values?: Values) {
    if (!READ.test(sql)) await this.checked(this.begun);
    return await this.checked(this.inLine(sql, values));
  }

  async tell(sql: string, values?: Values) {
    await this.checked(this.begun);
    void this.inLine(sql, values);
  }

  async commit() {
    this.hasEnded = true;
    // After a failure, PostgreSQL answers a COMMIT by rolling back, without an error.
    await this.checked(this.lastAnswer);
    await this.checked(this.post("COMMIT"));
    this.connection.release();
  }

  async rollBack() {
    this.hasEnded = true;
    await this.post("ROLLBACK");
    // A failure can leave pg wrong about what it has prepared, so such a connection is closed.
    this.connection.release(this.failure);
  }
}
