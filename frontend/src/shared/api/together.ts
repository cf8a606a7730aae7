import type { Query } from "../ui/QueryView";

/** Reads that a screen sends side by side, as one that has its data once all of them have. */
export function together<Data extends object>(queries: {
  [Name in keyof Data]: Query<Data[Name]>;
}): Query<Data> {
  const named = Object.entries<Query<unknown>>(queries);
  const complete = named.every(([, query]) => query.data !== undefined);
  return {
    data: complete
      ? (Object.fromEntries(named.map(([name, query]) => [name, query.data])) as Data)
      : undefined,
    error: named.map(([, query]) => query.error).find(Boolean),
    refetch: () => Promise.all(named.map(([, query]) => query.refetch())),
  };
}
