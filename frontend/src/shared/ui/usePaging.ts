import { useEffect, useRef } from "react";
import { pageOfRow, watchList, type HeldPage, type ListRead, type Span } from "../api/pagesInView";
import type { Query } from "./QueryView";

export interface PagedQuery<Item> extends Query<{ pages: HeldPage<Item>[] }>, ListRead {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

const ROWS_READ_AHEAD = 12;

/** Reads the pages that the reader comes to. Gives the function to tell of the rows in view. */
export function usePaging(query: PagedQuery<unknown>, rowCount: number) {
  const needed = useRef<Span>({ first: 0, last: 0 });

  const { endpointName, originalArgs } = query;
  useEffect(
    () => watchList({ endpointName, originalArgs, rowsNeeded: () => needed.current }),
    [endpointName, originalArgs],
  );

  function readWhatIsMissing() {
    if (!query.data || query.isFetching || query.error) return;
    const { pages } = query.data;
    const { first, last } = needed.current;
    if (pages[pageOfRow(pages, first)]?.outdated) query.refetch();
    else if (query.hasNextPage && last >= rowCount) query.fetchNextPage();
  }
  // A list makes one read at a time, so what was asked for during the last one is still to do.
  useEffect(readWhatIsMissing);

  return ({ first, last }: Span) => {
    needed.current = { first, last: last + ROWS_READ_AHEAD };
    readWhatIsMissing();
  };
}
