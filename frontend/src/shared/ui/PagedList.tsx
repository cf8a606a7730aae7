import type { Page } from "@rainpot/contract/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { List, type ListProps } from "./List";
import { pagedItems } from "./pagedItems";
import { QueryPage } from "./QueryPage";
import { isDenied, type Query } from "./QueryView";

interface Props<Item> extends Omit<ListProps<Item>, "items" | "onRefresh" | "onEndReached"> {
  query: Query<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

export function PagedList<Item>({ query, footer, ...list }: Props<Item>) {
  const { t } = useTranslation("ui");
  // Never defer these: FlashList changes its own state while rendering, and fails if interrupted.
  const items = useMemo(() => pagedItems(query.data), [query.data]);

  if (!query.data || isDenied(query)) return <QueryPage query={query}>{() => null}</QueryPage>;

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
    <List
      {...list}
      items={items}
      footer={query.hasNextPage ? more : footer}
      onRefresh={query.refetch}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}
