import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { List, type ListProps } from "./List";
import { pagedItems } from "./pagedItems";
import { QueryScreen } from "./QueryScreen";
import { usePaging, type PagedQuery } from "./usePaging";

interface Props<Item> extends Omit<ListProps<Item>, "items" | "onRefresh" | "onRowsInView"> {
  query: PagedQuery<Item>;
}

export function PagedList<Item>({ query, footer, ...list }: Props<Item>) {
  const { t } = useTranslation("ui");
  // Never defer these: FlashList changes its own state while rendering, and fails if interrupted.
  const items = useMemo(() => pagedItems(query.data), [query.data]);
  const onRowsInView = usePaging(query, items.length);

  // Scrolling asks for the next page by itself. The button is for when that request failed.
  const more = (
    <Button
      kind="text"
      label={t("showMore")}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
  return (
    <QueryScreen query={query}>
      {() => (
        <List
          {...list}
          items={items}
          footer={query.hasNextPage ? more : footer}
          onRefresh={query.refetch}
          onRowsInView={onRowsInView}
        />
      )}
    </QueryScreen>
  );
}
