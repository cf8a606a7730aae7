import { createApi, type BaseQueryApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { toApiError, type ApiError } from "./apiError";
import { TAG_TYPES } from "./tags";

export type BaseQuery = BaseQueryFn<(context: BaseQueryApi) => Promise<unknown>, unknown, ApiError>;

const baseQuery: BaseQuery = (send, context) =>
  send(context).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );

/** The cache of server data. Each feature injects its own endpoints. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type ApiState = Record<typeof baseApi.reducerPath, ReturnType<typeof baseApi.reducer>>;
