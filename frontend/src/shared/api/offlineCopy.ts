import type { Middleware, MiddlewareAPI, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { isAction } from "@reduxjs/toolkit";
import type { InfiniteData, QueryCacheKey } from "@reduxjs/toolkit/query/react";
import type { ApiError } from "./apiError";
import { baseApi, type ApiState } from "./baseApi";
import { poolForgotten, replyForgotten, replySaved, selectSavedReply } from "./savedReplies";
import { tags } from "./tags";

type State = Parameters<typeof selectSavedReply>[0] & ApiState;
type Dispatch = ThunkDispatch<State, unknown, UnknownAction>;
type Store = MiddlewareAPI<Dispatch, State>;

interface Read {
  endpointName: string;
  originalArgs: unknown;
  queryCacheKey: string;
}

interface ReadAction {
  payload?: ApiError;
  meta: { arg: Read; requestStatus: "pending" | "fulfilled" | "rejected" };
}

const isReadAction = (action: unknown): action is ReadAction =>
  isAction(action) && action.type.startsWith(`${baseApi.reducerPath}/executeQuery/`);

// Features inject their endpoints later, so the base API's type knows none of their names.
const setData = (read: Read, value: unknown) =>
  baseApi.util.patchQueryData(read.endpointName as never, read.originalArgs as never, [
    { op: "replace", path: [], value },
  ]);

const isPaged = (data: unknown): data is InfiniteData<unknown, unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

const firstPageOnly = (data: unknown) =>
  isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

function showSaved(store: Store, read: Read) {
  const state = store.getState();
  const saved = selectSavedReply(state, read.queryCacheKey);
  if (saved && state.api.queries[read.queryCacheKey]?.data === undefined) {
    store.dispatch(setData(read, JSON.parse(saved.json)));
  }
}

function save(store: Store, { queryCacheKey: key }: Read) {
  const { queries, provided } = store.getState().api;
  const data = queries[key]?.data;
  const [tag] = provided.keys[key as QueryCacheKey] ?? [];
  // A reply that arrives after sign-out finds no cache entry, and so is not saved either.
  if (!tag || data === undefined) return;
  store.dispatch(
    replySaved({ key, poolId: tag.id?.toString(), json: JSON.stringify(firstPageOnly(data)) }),
  );
}

function wipePool(store: Store, poolId: string) {
  const poolTags = [tags.pool(poolId), tags.posts(poolId)];
  for (const read of baseApi.util.selectInvalidatedBy(store.getState(), poolTags)) {
    store.dispatch(setData(read, undefined));
  }
  store.dispatch(poolForgotten(poolId));
  store.dispatch(baseApi.util.invalidateTags([...poolTags, tags.mine]));
}

/** A former organizer loses only the refused read, and a former member the whole pool. */
function forget(store: Store, read: Read, refusal: ApiError) {
  const saved = selectSavedReply(store.getState(), read.queryCacheKey);
  if (!saved) return;
  store.dispatch(setData(read, undefined));
  store.dispatch(replyForgotten(saved.key));
  if (saved.poolId && refusal.code === "access_denied") wipePool(store, saved.poolId);
}

/** Shows a read's saved reply until the fresh one comes, then saves that. */
export const offlineCopy: Middleware<object, State, Dispatch> = (store) => (next) => (action) => {
  const result = next(action);
  if (!isReadAction(action)) return result;
  const { arg: read, requestStatus } = action.meta;
  if (requestStatus === "pending") showSaved(store, read);
  else if (requestStatus === "fulfilled") save(store, read);
  else if (action.payload?.status === 403) forget(store, read, action.payload);
  return result;
};
