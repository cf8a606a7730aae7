import type { Post } from "@rainpot/contract/posts";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFormat } from "../../shared/i18n/useFormat";
import { space } from "../../shared/theme/metrics";
import { Avatar } from "../../shared/ui/Avatar";
import { Card } from "../../shared/ui/Card";
import { IconButton } from "../../shared/ui/IconButton";
import { Inline } from "../../shared/ui/Inline";
import { Muted } from "../../shared/ui/Muted";

interface Props {
  post: Post;
  /** Left out where the reader may not delete the post. */
  onDelete?: (post: Post) => void;
}

export const PostCard = memo(function PostCard({ post, onDelete }: Props) {
  const { t } = useTranslation("discussion");
  const { moment } = useFormat();
  return (
    <Card>
      <Inline gap={space.md}>
        <Avatar name={post.authorName} />
        <View style={styles.author}>
          <Text variant="titleSmall">{post.authorName}</Text>
          <Muted small>{moment(post.createdAt)}</Muted>
        </View>
        {onDelete && (
          <IconButton
            icon="delete"
            label={t("delete.action", { name: post.authorName })}
            onPress={() => onDelete(post)}
          />
        )}
      </Inline>
      <Text variant="bodyLarge" selectable>
        {post.body}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ author: { flex: 1 } });
