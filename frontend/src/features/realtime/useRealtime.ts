import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { baseApi } from "../../shared/api/baseApi";
import { useOnline } from "../../shared/api/connection";
import { useServerUrl, useUserId } from "../../shared/api/session";
import { TAG_TYPES } from "../../shared/api/tags";
import { accessToken } from "../../shared/api/tokens";
import { postAdded, postRemoved, type CacheDispatch } from "../posts/api";
import { stayConnected } from "./socket";
import { gatherTags, staleAfter } from "./staleTags";

const EVERYTHING = TAG_TYPES.map((type) => ({ type }));

/** Keeps the cache in step with the server while someone is signed in and online. */
export function useRealtime() {
  const dispatch = useDispatch<CacheDispatch>();
  const serverUrl = useServerUrl();
  const userId = useUserId();
  const online = useOnline();

  useEffect(() => {
    if (!userId || !online) return;
    const stale = gatherTags((tags) => dispatch(baseApi.util.invalidateTags(tags)));
    const disconnect = stayConnected({
      serverUrl,
      getToken: accessToken,
      onListening: () => stale.add(EVERYTHING),
      onEvent(event) {
        if (event.type === "post.created") dispatch(postAdded(event.post));
        if (event.type === "post.deleted") dispatch(postRemoved(event.poolId, event.postId));
        stale.add(staleAfter(event, userId));
      },
    });
    return () => {
      disconnect();
      stale.cancel();
    };
  }, [dispatch, serverUrl, userId, online]);
}
