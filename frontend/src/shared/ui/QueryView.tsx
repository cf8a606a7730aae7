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

export const isDenied = ({ error }: Query<unknown>) =>
  Boolean(error) && toApiError(error).status === 403;

/** Saved data outlasts a failed read, unless the server says that the reader may no longer see it. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !isDenied(query)) return children(query.data);
  if (!query.error) return <Loading />;
  return <LoadFailure failure={toApiError(query.error)} onRetry={query.refetch} />;
}
