import type { Post } from "@rainpot/contract/posts";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { postRemoved, useDeletePostMutation, type CacheDispatch } from "../../features/posts/api";
import { useUserId } from "../../shared/api/session";
import { useFeedback } from "../../shared/ui/feedback";

/** Asks first, and then deletes. */
export function useDeletePost() {
  const { t } = useTranslation("discussion");
  const { confirm } = useFeedback();
  const dispatch = useDispatch<CacheDispatch>();
  const userId = useUserId();
  const [deletePost] = useDeletePostMutation();

  return useCallback(
    ({ id, poolId, authorId, authorName }: Post) =>
      confirm({
        title: t("delete.title"),
        message: authorId === userId ? t("delete.own") : t("delete.others", { name: authorName }),
        confirmLabel: t("delete.confirm"),
        destructive: true,
        async onConfirm() {
          await deletePost({ id }).unwrap();
          dispatch(postRemoved(poolId, id));
        },
      }),
    [confirm, deletePost, dispatch, t, userId],
  );
}
