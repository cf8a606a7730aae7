import pg from "pg";
import { statementOf, type Answer, type Values } from "./queries";

export interface Line {
  ask(sql: string, values?: Values): Promise<Answer>;
  /** Does not wait for the answer. A SELECT that is sent for its effect goes this way. */
  tell(sql: string, values?: Values): Promise<void>;
}

export const isSelect = (sql: string) => /^\s*SELECT\b/.test(sql);

export const isViolation = (error: unknown): error is pg.DatabaseError =>
  error instanceof pg.DatabaseError && /^23/.test(error.code ?? "");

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
export class Pipeline implements Line {
  private readonly failures: Error[] = [];
  private readonly begun: Promise<Answer>;
  private hasEnded = false;

  constructor(private readonly connection: pg.PoolClient) {
    this.begun = this.post("BEGIN");
  }

  /** The promise never rejects, so nobody has to wait for it. */
  private post(statement: string | pg.QueryConfig, values: Values = []) {
    holdOutputForATick(this.connection);
    return new Promise<Answer>((resolve) => {
      this.connection.query(statement as string, values, (error: Error | null, answer: Answer) => {
        if (error) this.failures.push(error);
        resolve(answer);
      });
    });
  }

  /** Once a statement has failed, all after it fail with its error. */
  private async checked(posted: Promise<Answer>) {
    const answer = await posted;
    this.throwFirstFailure();
    return answer;
  }

  private throwFirstFailure() {
    if (this.failures[0]) throw this.failures[0];
  }

  private inLine(sql: string, values?: Values) {
    // The connection may be in another transaction by now.
    if (this.hasEnded) throw new Error("The transaction has ended");
    return this.post(statementOf(sql), values);
  }

  // If BEGIN is cancelled, a write behind it would commit by itself. So only reads travel with it.
  async ask(sql: string, values?: Values) {
    if (!isSelect(sql)) await this.checked(this.begun);
    return await this.checked(this.inLine(sql, values));
  }

  async tell(sql: string, values?: Values) {
    await this.checked(this.begun);
    void this.inLine(sql, values);
  }

  async commit() {
    this.hasEnded = true;
    // A statement that could not be sent has failed by now. After one that PostgreSQL refuses,
    // it answers a COMMIT by rolling back.
    this.throwFirstFailure();
    await this.checked(this.post("COMMIT"));
    this.connection.release();
  }

  async rollBack() {
    this.hasEnded = true;
    await this.post("ROLLBACK");
    // Other failures can leave pg wrong about what it has prepared, so they close the connection.
    this.connection.release(!this.failures.every(isViolation));
  }
}
