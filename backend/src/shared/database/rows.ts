import { camelCase, memoize } from "es-toolkit";
import type pg from "pg";

const INSTANT = /(At|Deadline)$/;

const keysOfPack = new Map<string, string[]>();

/**
 * Selects a table's columns, and any computed ones, as one JSON array that `rowsOf` takes apart
 * again: pg takes longer over each column's description than over its value. JSON has no type for
 * timestamps, so they are known by names that end in `_at` or `_deadline`.
 */
export function packed(columnList: string, computed: Record<string, string> = {}) {
  const columns = columnList.split(",");
  const names = [...columns.map((column) => column.replace(/.*\./s, "")), ...Object.keys(computed)];
  const pack = `pack_${keysOfPack.size}`;
  keysOfPack.set(pack, names.map(camelCase));
  return `json_build_array(${[...columns, ...Object.values(computed)].join()}) AS ${pack}`;
}

type Row = Record<string, unknown>;

function readerOf({ name }: pg.FieldDef) {
  const keys = keysOfPack.get(name);
  if (!keys) {
    const key = camelCase(name);
    return { keys: [key], read: (row: Row, cell: unknown) => (row[key] = cell) };
  }
  const instants = keys.filter((key) => INSTANT.test(key));
  const read = (row: Row, cell: unknown) => {
    keys.forEach((key, place) => (row[key] = (cell as unknown[])[place]));
    for (const key of instants) row[key] &&= new Date(row[key] as string);
  };
  return { keys, read };
}

// A row that starts as a copy of a blank one is built twice as fast as one that grows key by key.
const shapeOf = memoize(
  ({ fields }: { sql: string; fields: pg.FieldDef[] }) => {
    const readers = fields.map(readerOf);
    const keys = readers.flatMap((reader) => reader.keys);
    return { readers, blank: Object.fromEntries(keys.map((key) => [key, null])) };
  },
  { getCacheKey: ({ sql }) => sql },
);

/** A statement's rows, with camelCase keys. */
export function rowsOf(sql: string, { fields, rows }: pg.QueryArrayResult<unknown[]>) {
  const { readers, blank } = shapeOf({ sql, fields });
  return rows.map((cells) => {
    const row: Row = { ...blank };
    readers.forEach(({ read }, column) => read(row, cells[column]));
    return row;
  });
}
