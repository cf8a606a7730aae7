import type { ReactNode } from "react";
import { toApiError } from "../api/apiError";
import { LoadFailure } from "./LoadFailure";
import { Loading } from "./Loading";

export interface Query<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Saved data outlasts a failed read, unless the server says that the reader may no longer see it. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const failure = query.error ? toApiError(query.error) : undefined;
  if (query.data !== undefined && failure?.status !== 403) return children(query.data);
  return failure ? <LoadFailure failure={failure} onRetry={query.refetch} /> : <Loading />;
}
