import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useListActivityInfiniteQuery } from "../../features/activity/api";
import { useOpenPath } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { EmptyState } from "../../shared/ui/EmptyState";
import { pagedItems } from "../../shared/ui/pagedItems";
import { PagedList } from "../../shared/ui/PagedList";
import { ActivityRow } from "./ActivityRow";
import { useNewEntries } from "./useNewEntries";

export function ActivityFeedScreen() {
  const { t } = useTranslation("activity");
  const openPath = useOpenPath();
  const feed = useListActivityInfiniteQuery();
  const isNew = useNewEntries(useMemo(() => pagedItems(feed.data), [feed.data]));
  return (
    <PagedList
      query={feed}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <ActivityRow entry={entry} isNew={isNew(entry)} />}
      empty={
        <EmptyState picture="bell" title={t("empty.title")} message={t("empty.message")}>
          <Button kind="secondary" label={t("empty.action")} onPress={() => openPath("pools")} />
        </EmptyState>
      }
    />
  );
}
