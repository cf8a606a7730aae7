import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useListPostsInfiniteQuery } from "../../features/posts/api";
import { useUserId } from "../../shared/api/session";
import type { PoolTabProps } from "../../shared/routes/navigation";
import { EmptyState } from "../../shared/ui/EmptyState";
import { KeyboardArea } from "../../shared/ui/KeyboardArea";
import { PagedList } from "../../shared/ui/PagedList";
import { isDenied } from "../../shared/ui/QueryView";
import { Composer } from "./Composer";
import { PostCard } from "./PostCard";
import { useDeletePost } from "./useDeletePost";

export function DiscussionTab({ route }: PoolTabProps) {
  const { poolId } = route.params;
  const { t } = useTranslation("discussion");
  const userId = useUserId();
  const deletePost = useDeletePost();
  // The socket keeps the thread fresh.
  const thread = useListPostsInfiniteQuery({ id: poolId }, { refetchOnFocus: false });
  const canModerate = thread.data?.pages[0]?.can.moderate;

  return (
    <KeyboardArea>
      {!isDenied(thread) && <Composer poolId={poolId} />}
      <Divider />
      <PagedList
        query={thread}
        keyOf={(post) => post.id}
        renderItem={(post) => (
          <PostCard
            post={post}
            onDelete={canModerate || post.authorId === userId ? deletePost : undefined}
          />
        )}
        empty={<EmptyState picture="talk" title={t("empty.title")} message={t("empty.message")} />}
      />
    </KeyboardArea>
  );
}
