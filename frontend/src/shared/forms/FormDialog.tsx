import { useState, type Ref } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Text } from "react-native-paper";
import { useFocusWhileOpen } from "../platform/focus";
import { space } from "../theme/metrics";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Dialog } from "../ui/Dialog";
import { Stack } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";
import { Form, type FormProps } from "./Form";
import { SubmitButton } from "./SubmitButton";

export interface FormDialogProps<Values extends FieldValues, Output> extends FormProps<
  Values,
  Output
> {
  title: string;
  message?: string;
  submitLabel: string;
  destructive?: boolean;
  onClose: () => void;
}

interface QuestionProps {
  ref: Ref<View>;
  onStay: () => void;
  onDiscard: () => void;
}

/** Takes the form's place in its dialog, because iOS cannot close two modals at once. */
function DiscardQuestion({ ref, onStay, onDiscard }: QuestionProps) {
  const { t } = useTranslation("ui");
  useAnnouncement(t("leave.title"));
  return (
    <Stack ref={ref} gap={space.lg}>
      <Text role="alert" variant="bodyLarge">
        {t("leave.message")}
      </Text>
      <ButtonRow>
        <Button kind="outlined" label={t("leave.stay")} onPress={onStay} />
        <Button kind="danger" label={t("leave.discard")} onPress={onDiscard} />
      </ButtonRow>
    </Stack>
  );
}

/** Closes once its form is sent, and asks before it closes over anything that was entered. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  message,
  submitLabel,
  destructive,
  onClose,
  form,
  onSubmit,
  worksOffline,
  children,
}: FormDialogProps<Values, Output>) {
  const { t } = useTranslation("ui");
  const { isDirty } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  const question = useFocusWhileOpen(asking);

  const cancel = () => (isDirty ? setAsking(!asking) : onClose());

  async function send(values: Output) {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog title={asking ? t("leave.title") : title} onClose={cancel}>
      {asking && (
        <DiscardQuestion ref={question} onStay={() => setAsking(false)} onDiscard={onClose} />
      )}
      <Stack gap={space.lg} style={asking && { display: "none" }}>
        {message ? <Text variant="bodyMedium">{message}</Text> : null}
        <Form form={form} onSubmit={send} worksOffline={worksOffline}>
          {children}
          <Stack gap={space.sm}>
            <SubmitButton kind={destructive ? "danger" : "primary"} label={submitLabel} />
            <Button kind="text" label={t("cancel")} onPress={cancel} />
          </Stack>
        </Form>
      </Stack>
    </Dialog>
  );
}
