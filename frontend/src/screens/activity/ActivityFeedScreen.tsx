import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useListActivityInfiniteQuery } from "../../features/activity/api";
import { EmptyState } from "../../shared/ui/EmptyState";
import { HomeButton } from "../../shared/ui/HomeButton";
import { pagedItems } from "../../shared/ui/pagedItems";
import { PagedList } from "../../shared/ui/PagedList";
import { ActivityRow } from "./ActivityRow";
import { useNewEntries } from "./useNewEntries";

export function ActivityFeedScreen() {
  const { t } = useTranslation("activity");
  const feed = useListActivityInfiniteQuery();
  const isNew = useNewEntries(useMemo(() => pagedItems(feed.data), [feed.data]));
  return (
    <PagedList
      query={feed}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <ActivityRow entry={entry} isNew={isNew(entry)} />}
      empty={
        <EmptyState picture="bell" title={t("empty.title")} message={t("empty.message")}>
          <HomeButton />
        </EmptyState>
      }
    />
  );
}
