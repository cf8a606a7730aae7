import type { SocketEvent } from "@rainpot/contract/realtime";
import { tags, type Tag } from "../../shared/api/tags";

const GATHER_MS = 400;

/** What has to be read again after an event. Events about posts say all there is to know. */
export function staleAfter(event: SocketEvent, userId: string): Tag[] {
  const poolAndMine = [tags.pool(event.poolId), tags.mine];
  switch (event.type) {
    case "post.created":
    case "post.deleted":
      return [];
    case "activity.created":
      return [tags.mine];
    case "payment.changed":
      return [...poolAndMine, tags.account];
    case "member.left":
      return event.userId === userId ? [...poolAndMine, tags.posts(event.poolId)] : poolAndMine;
    default:
      return poolAndMine;
  }
}

/** Gathers tags for a moment, so that a burst of events causes one round of reads. */
export function gatherTags(invalidate: (stale: Tag[]) => void) {
  const gathered = new Map<string, Tag>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    timer = undefined;
    invalidate([...gathered.values()]);
    gathered.clear();
  }

  return {
    add(stale: Tag[]) {
      for (const tag of stale) gathered.set(`${tag.type} ${tag.id}`, tag);
      if (gathered.size > 0) timer ??= setTimeout(flush, GATHER_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
