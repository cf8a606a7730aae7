import type { ActivityEntry } from "@rainpot/contract/activity";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useMarkActivityReadMutation } from "../../features/activity/api";
import { useOnline } from "../../shared/api/connection";

/** Marks the feed as read, and tells which entries were new until the reader leaves the screen. */
export function useNewEntries(entries: ActivityEntry[]) {
  const [markRead] = useMarkActivityReadMutation();
  const online = useOnline();
  const [newIds, setNewIds] = useState(new Set<string>());

  useFocusEffect(
    useCallback(() => {
      const unreadIds = entries.filter(({ unread }) => unread).map(({ id }) => id);
      const [upTo] = unreadIds;
      if (!upTo || !online) return;
      setNewIds((known) => new Set([...known, ...unreadIds]));
      void markRead({ body: { upTo } });
    }, [entries, online, markRead]),
  );
  useFocusEffect(useCallback(() => () => setNewIds(new Set()), []));

  return (entry: ActivityEntry) => entry.unread || newIds.has(entry.id);
}
