import { MAX_POST_LENGTH, newPost } from "@rainpot/contract/posts";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { postAdded, useCreatePostMutation, type CacheDispatch } from "../../features/posts/api";
import { Form } from "../../shared/forms/Form";
import { LeaveGuard } from "../../shared/forms/LeaveGuard";
import { useSubmission } from "../../shared/forms/submission";
import { TextField } from "../../shared/forms/TextField";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { space, TOUCH_TARGET } from "../../shared/theme/metrics";
import { Button } from "../../shared/ui/Button";
import { Column } from "../../shared/ui/Column";
import { Notice } from "../../shared/ui/Notice";
import { usePagePadding } from "../../shared/ui/usePagePadding";

/** The button stands beside the field, which leaves room for posts above an open keyboard. */
function WithPostButton({ children }: PropsWithChildren) {
  const { t } = useTranslation("discussion");
  const { submit, available, busy, failure } = useSubmission();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>{children}</View>
        <View style={styles.belowLabel}>
          <Button label={t("post")} busy={busy} disabled={!available} onPress={submit} />
        </View>
      </View>
      {failure ? <Notice tone="negative" message={failure} /> : null}
    </>
  );
}

export function Composer({ poolId }: { poolId: string }) {
  const { t } = useTranslation("discussion");
  const padding = usePagePadding();
  const dispatch = useDispatch<CacheDispatch>();
  const [createPost, { isLoading: isSending }] = useCreatePostMutation();
  const form = useSchemaForm(newPost, { body: "" });

  async function send(draft: { body: string }) {
    const post = await createPost({ id: poolId, body: draft }).unwrap();
    dispatch(postAdded(post));
    form.reset();
  }

  return (
    <View style={[padding, styles.bar]}>
      <Column>
        <Form form={form} onSubmit={send}>
          <LeaveGuard />
          <WithPostButton>
            <TextField
              control={form.control}
              name="body"
              label={t("message")}
              placeholder={t("prompt")}
              multiline
              numberOfLines={3}
              maxCharacters={MAX_POST_LENGTH}
              readOnly={isSending}
              contentStyle={styles.draft}
            />
          </WithPostButton>
        </Form>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.md, paddingBottom: space.md },
  row: { flexDirection: "row", gap: space.sm },
  field: { flex: 1 },
  belowLabel: { paddingTop: space.page + space.xs },
  draft: { maxHeight: 2 * TOUCH_TARGET, paddingTop: space.md, paddingBottom: space.md },
});
