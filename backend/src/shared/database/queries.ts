import { memoize } from "es-toolkit";
import type pg from "pg";
import { rowsOf } from "./rows";

export type Values = unknown[];

/** Plain SQL in, rows with camelCase keys out. The SQL is a constant: values go in `$n`. */
export interface Queryable {
  rows<Row>(sql: string, values?: Values): Promise<Row[]>;
  first<Row>(sql: string, values?: Values): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(sql: string, values?: Values): Promise<Row>;
  /** The number of rows found or changed. */
  count(sql: string, values?: Values): Promise<number>;
  /** In a transaction it does not wait for the answer, and a failure shows at the next that does. */
  run(sql: string, values?: Values): Promise<void>;
}

export type Answer = pg.QueryArrayResult<unknown[]>;

// PostgreSQL parses and plans a named statement once per connection. The fields are inherited,
// because pg makes a slow copy of a config's own fields for every query.
let statementCount = 0;
export const statementOf = memoize(
  (text: string) =>
    Object.create({
      name: `rainpot_${++statementCount}`,
      text,
      rowMode: "array",
    }) as pg.QueryArrayConfig,
);

export abstract class Queries implements Queryable {
  protected abstract send(sql: string, values?: Values): Promise<Answer>;

  async rows<Row>(sql: string, values?: Values) {
    return rowsOf(sql, await this.send(sql, values)) as Row[];
  }

  async first<Row>(sql: string, values?: Values) {
    return (await this.rows<Row>(sql, values))[0];
  }

  async one<Row>(sql: string, values?: Values) {
    const [row] = await this.rows<Row>(sql, values);
    if (row === undefined) throw new Error(`Expected a row from: ${sql}`);
    return row;
  }

  async count(sql: string, values?: Values) {
    return (await this.send(sql, values)).rowCount ?? 0;
  }

  async run(sql: string, values?: Values) {
    await this.send(sql, values);
  }
}

class DirectQueries extends Queries {
  constructor(private readonly connection: pg.Pool | pg.ClientBase) {
    super();
  }

  protected send(sql: string, values?: Values) {
    return this.connection.query<unknown[]>(statementOf(sql), values);
  }
}

export const queriesOn = (connection: pg.Pool | pg.ClientBase): Queryable =>
  new DirectQueries(connection);
