import { camelCase, memoize } from "es-toolkit";
import type pg from "pg";

type Values = unknown[];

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

export type Send = (sql: string, values?: Values) => Promise<pg.QueryArrayResult<unknown[]>>;

// PostgreSQL parses and plans a named statement once per connection.
let statementCount = 0;
const statementOf = memoize((text: string): pg.QueryArrayConfig => ({
  name: `rainpot_${++statementCount}`,
  text,
  rowMode: "array",
}));

export const sendOver =
  (connection: pg.Pool | pg.ClientBase): Send =>
  (sql, values) =>
    connection.query(statementOf(sql), values);

// A row that starts as a copy of a blank one is built twice as fast as one that grows key by key.
const shapeOf = memoize(
  ({ fields }: { sql: string; fields: pg.FieldDef[] }) => {
    const keys = fields.map((field) => camelCase(field.name));
    return { keys, blank: Object.fromEntries(keys.map((key) => [key, null])) };
  },
  { getCacheKey: ({ sql }) => sql },
);

export function queriesThrough(send: Send): Queryable {
  async function rows<Row>(sql: string, values?: Values) {
    const result = await send(sql, values);
    const { keys, blank } = shapeOf({ sql, fields: result.fields });
    return result.rows.map((cells) => {
      const row: Record<string, unknown> = { ...blank };
      keys.forEach((key, column) => (row[key] = cells[column]));
      return row as Row;
    });
  }

  return {
    rows,
    first: async <Row>(sql: string, values?: Values) => (await rows<Row>(sql, values))[0],
    async one<Row>(sql: string, values?: Values) {
      const [row] = await rows<Row>(sql, values);
      if (row === undefined) throw new Error(`Expected a row from: ${sql}`);
      return row;
    },
    count: async (sql, values) => (await send(sql, values)).rowCount ?? 0,
    run: async (sql, values) => void (await send(sql, values)),
  };
}

export const queriesOn = (connection: pg.Pool | pg.ClientBase) =>
  queriesThrough(sendOver(connection));
