import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { space } from "../theme/metrics";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Stack } from "../ui/Stack";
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

/** Closes once its form is sent. With text in it, a stray tap beside it does not close it. */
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

  async function send(values: Output) {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog title={title} onClose={() => isDirty || onClose()}>
      {message ? <Text variant="bodyMedium">{message}</Text> : null}
      <Form form={form} onSubmit={send} worksOffline={worksOffline}>
        {children}
        <Stack gap={space.sm}>
          <SubmitButton kind={destructive ? "danger" : "primary"} label={submitLabel} />
          <Button kind="text" label={t("cancel")} onPress={onClose} />
        </Stack>
      </Form>
    </Dialog>
  );
}
