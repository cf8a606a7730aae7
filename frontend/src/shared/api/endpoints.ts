import type { Endpoint, Page } from "@rainpot/contract/core";
import type { EndpointBuilder } from "@reduxjs/toolkit/query/react";
import type { BaseQuery } from "./baseApi";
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

/** A list that is read page by page. Its first page is kept on the device. */
export const pagedQuery = <E extends Endpoint>(
  build: Build,
  endpoint: E,
  tagsOf: (args: Args<E>) => readonly Tag[],
  options?: { refetchCachedPages: boolean },
) =>
  build.infiniteQuery<Reply<E>, Args<E>, string>({
    infiniteQueryOptions: {
      ...options,
      initialPageParam: "",
      getNextPageParam: (page) => (page as unknown as Page<unknown>).nextCursor,
    },
    query:
      ({ queryArg, pageParam }) =>
      () =>
        request(endpoint, queryArg, pageParam || undefined),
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
