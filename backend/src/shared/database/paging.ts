import type { Page } from "@rainpot/contract";
import { attempt } from "es-toolkit";
import { z } from "zod";
import { Refusal } from "../refusal";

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

/** Cuts a page from up to `size + 1` rows: the extra row only tells that more follow. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  size = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null,
  };
}
