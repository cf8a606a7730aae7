import { QueryPage } from "./QueryPage";
import { isDenied, type QueryViewProps } from "./QueryView";

/** For content that scrolls by itself, such as a list. Only loading and failure get a page. */
export function QueryScreen<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !isDenied(query)) return children(query.data);
  return <QueryPage query={query}>{() => null}</QueryPage>;
}
