import { Page, type PageProps } from "./Page";
import { QueryView, type QueryViewProps } from "./QueryView";

export function QueryPage<Data>({
  query,
  children,
  ...page
}: QueryViewProps<Data> & Omit<PageProps, "onRefresh">) {
  return (
    <Page {...page} onRefresh={query.refetch}>
      <QueryView query={query}>{children}</QueryView>
    </Page>
  );
}
