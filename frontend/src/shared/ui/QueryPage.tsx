import { Page } from "./Page";
import { QueryView, type QueryViewProps } from "./QueryView";

export function QueryPage<Data>({
  query,
  narrow,
  children,
}: QueryViewProps<Data> & { narrow?: boolean }) {
  return (
    <Page narrow={narrow} onRefresh={query.refetch}>
      <QueryView query={query}>{children}</QueryView>
    </Page>
  );
}
