import type { Endpoint } from "@rainpot/contract/core";
import type { BaseQueryApi, EndpointBuilder, InfiniteData } from "@reduxjs/toolkit/query/react";
import type { ApiState, BaseQuery } from "./baseApi";
import { pagesInView, type HeldPage } from "./pagesInView";
import { request, type Args, type Reply } from "./request";
import { tags, type Tag } from "./tags";

type Build = EndpointBuilder<BaseQuery, Tag["type"], "api">;
type TagsOf<E extends Endpoint> = (args: Args<E>, reply: Reply<E> | undefined) => readonly Tag[];

const untagged = () => [];

/** A read. One that has tags is also kept on the device, for a fast start and for offline use. */
export const query = <E extends Endpoint>(
  build: Build,
  endpoint: E,
  tagsOf: TagsOf<E> = untagged,
) =>
  build.query<Reply<E>, Args<E>>({
    query: (args) => () => request(endpoint, args),
    providesTags: (reply, _error, args) => tagsOf(args, reply),
  });

type HeldList = InfiniteData<HeldPage, string>;

/** The held copy of a page that the reader has scrolled past. */
function passedPage({ getState, queryCacheKey = "" }: BaseQueryApi, cursor: string) {
  const read = (getState() as ApiState).api.queries[queryCacheKey];
  if (!read?.data) return undefined;
  const { pages, pageParams } = read.data as HeldList;
  return pages.slice(0, pagesInView(read, pages).first)[pageParams.indexOf(cursor)];
}

/**
 * A list that is read page by page. Its first page is kept on the device. When it is read again,
 * only the pages in view are: those below go, and those above stay to hold the reader's place.
 */
export const pagedQuery = <E extends Endpoint>(
  build: Build,
  endpoint: E,
  tagsOf: (args: Args<E>) => readonly Tag[],
) =>
  build.infiniteQuery<Reply<E>, Args<E>, string>({
    infiniteQueryOptions: {
      initialPageParam: "",
      getNextPageParam: (page) => (page as unknown as HeldPage).nextCursor,
    },
    query:
      ({ queryArg, pageParam }) =>
      async (context) => {
        const passed = passedPage(context, pageParam);
        if (passed) return { ...passed, outdated: true };
        return request(endpoint, queryArg, pageParam || undefined);
      },
    onQueryStarted(_args, lifecycle) {
      const read = lifecycle.getCacheEntry();
      if (!read.data || lifecycle.startReason === "nextPage") return;
      const { last } = pagesInView(read, (read.data as HeldList).pages);
      lifecycle.updateCachedData(({ pages, pageParams }) => {
        pages.splice(last + 1);
        pageParams.splice(last + 1);
      });
    },
    providesTags: (_pages, _error, args) => tagsOf(args),
  });

/** A write. What it changed is read again, as it is after a 409, which means our copy was stale. */
export const mutation = <E extends Endpoint>(
  build: Build,
  endpoint: E,
  tagsOf: TagsOf<E> = untagged,
) =>
  build.mutation<Reply<E>, Args<E>>({
    query: (args) => () => request(endpoint, args),
    invalidatesTags(reply, error, args) {
      if (error && error.status !== 409) return [];
      const changed = tagsOf(args, reply);
      return changed.some((tag) => tag.type === "Pool") ? [...changed, tags.mine] : changed;
    },
  });
