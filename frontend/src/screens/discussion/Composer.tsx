import { characterCount } from "@rainpot/contract/core";
import { MAX_POST_LENGTH, newPost } from "@rainpot/contract/posts";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import type { z } from "zod";
import { postAdded, useCreatePostMutation, type CacheDispatch } from "../../features/posts/api";
import { FieldFrame } from "../../shared/forms/FieldFrame";
import { Form } from "../../shared/forms/Form";
import { LeaveGuard } from "../../shared/forms/LeaveGuard";
import { useSubmission } from "../../shared/forms/submission";
import { useField } from "../../shared/forms/useField";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { growingWithText } from "../../shared/theme/fonts";
import { space } from "../../shared/theme/metrics";
import { Button } from "../../shared/ui/Button";
import { Column } from "../../shared/ui/Column";
import { Inline } from "../../shared/ui/Inline";
import { Input } from "../../shared/ui/Input";
import { usePagePadding } from "../../shared/ui/usePagePadding";

type Draft = z.output<typeof newPost>;

const LINES = { min: 1, max: 4 };
const COUNTED_FROM = 0.8 * MAX_POST_LENGTH;

/** One line with the button beside it, which leaves room for posts above an open keyboard. */
function DraftField({ control }: { control: Control<Draft> }) {
  const { t } = useTranslation("discussion");
  const { submit, available, busy, failure } = useSubmission();
  const { value, onChange, setFocusTarget, error } = useField({ control, name: "body" });
  const text = String(value);
  const length = characterCount(text);
  return (
    <FieldFrame
      label={t("message")}
      error={error ?? failure}
      hint={length >= COUNTED_FROM ? t("length", { length, max: MAX_POST_LENGTH }) : undefined}
    >
      <Inline wrap style={styles.row}>
        <View style={styles.field}>
          <Input
            ref={setFocusTarget}
            label={t("message")}
            value={text}
            onChangeText={onChange}
            invalid={error !== undefined}
            readOnly={busy}
            lines={LINES}
            multiline
          />
        </View>
        <Button label={t("post")} busy={busy} disabled={!available} onPress={submit} />
      </Inline>
    </FieldFrame>
  );
}

export function Composer({ poolId }: { poolId: string }) {
  const padding = usePagePadding();
  const dispatch = useDispatch<CacheDispatch>();
  const [createPost] = useCreatePostMutation();
  const form = useSchemaForm(newPost, { body: "" });

  async function send(draft: Draft) {
    const post = await createPost({ id: poolId, body: draft }).unwrap();
    dispatch(postAdded(post));
    form.reset();
  }

  return (
    <View style={[padding, styles.bar]}>
      <Column>
        <Form form={form} onSubmit={send}>
          <LeaveGuard />
          <DraftField control={form.control} />
        </Form>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.md, paddingBottom: space.md },
  row: { alignItems: "flex-end", justifyContent: "flex-end" },
  // With less room than this for the field, the button moves below it.
  field: { flexGrow: 1, flexShrink: 1, flexBasis: growingWithText(140) },
});
