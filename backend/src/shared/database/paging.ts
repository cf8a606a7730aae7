import type { Page } from "@rainpot/contract";
import { attempt } from "es-toolkit";
import { z } from "zod";
import { Refusal } from "../refusal";
import { JsonText } from "./json";

export const PAGE_SIZE = 20;

/** The sort key of a list that is ordered by a counter. */
export const serialKey = z.int();

/** The sort key after which a page starts, or undefined for the first page. */
export function readCursor<Key extends z.ZodType>(cursor: string | undefined, key: Key) {
  if (!cursor) return undefined;
  const [, json] = attempt((): unknown => JSON.parse(Buffer.from(cursor, "base64url").toString()));
  const parsed = key.safeParse(json);
  if (!parsed.success) throw new Refusal("not_a_cursor", { field: "cursor" });
  return parsed.data;
}

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString("base64url");

/** Cuts a page from up to `size + 1` rows: the extra row only tells that more follow. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  size = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last ? cursorOf(keyOf(last)) : null };
}

export interface JsonPage {
  items: string;
  /** Null on the last page. */
  lastKey: number | string | null;
}

/** A subquery for a `JsonPage`, from an ordered query with the columns `sort_key` and `item`. */
export const jsonPageOf = (select: string, size = PAGE_SIZE) => `(
  SELECT array_to_json(coalesce((array_agg(item))[:${size}], '{}'))::text AS items,
         CASE WHEN count(*) > ${size} THEN (array_agg(sort_key))[${size}] END AS last_key
  FROM (${select} LIMIT ${size + 1}) listed)`;

export function pageReply({ items, lastKey }: JsonPage, otherFields?: object) {
  const rest = { nextCursor: lastKey === null ? null : cursorOf(lastKey), ...otherFields };
  return new JsonText(`{"items":${items},${JSON.stringify(rest).slice(1)}`);
}
