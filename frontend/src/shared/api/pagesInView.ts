import type { Page } from "@rainpot/contract/core";
import { isEqual } from "es-toolkit/predicate/isEqual";

/** A page is outdated when its list was read again without it. */
export type HeldPage<Item = unknown> = Page<Item> & { outdated?: true };

export interface Span {
  first: number;
  last: number;
}

export interface ListRead {
  endpointName?: string;
  originalArgs?: unknown;
}

interface OpenList extends ListRead {
  rowsNeeded: () => Span;
}

const openLists = new Set<OpenList>();

/** Narrows a list's reads to the rows that it needs, until the returned function is called. */
export function watchList(list: OpenList) {
  openLists.add(list);
  return () => void openLists.delete(list);
}

/** A row that has yet to be read counts for the last page. */
export function pageOfRow(pages: HeldPage[], row: number) {
  let rows = 0;
  const page = pages.findIndex(({ items }) => (rows += items.length) > row);
  return page === -1 ? pages.length - 1 : page;
}

/** All the pages are in view where no list says otherwise. */
export function pagesInView(read: ListRead, pages: HeldPage[]): Span {
  const spans = [...openLists]
    .filter(({ endpointName }) => endpointName === read.endpointName)
    .filter(({ originalArgs }) => isEqual(originalArgs, read.originalArgs))
    .map((list) => list.rowsNeeded());
  if (spans.length === 0) return { first: 0, last: pages.length - 1 };
  return {
    first: pageOfRow(pages, Math.min(...spans.map(({ first }) => first))),
    last: pageOfRow(pages, Math.max(...spans.map(({ last }) => last))),
  };
}
