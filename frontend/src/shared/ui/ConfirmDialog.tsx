import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useOnline } from "../api/connection";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Dialog } from "./Dialog";
import { Notice } from "./Notice";
import { useTask } from "./useTask";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  worksOffline?: boolean;
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  worksOffline,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }) {
  const { t } = useTranslation("ui");
  const available = useOnline() || worksOffline;
  const { busy, failure, start } = useTask();

  async function proceed() {
    await onConfirm();
    onClose();
  }

  return (
    <Dialog title={title} onClose={() => busy || onClose()}>
      <Text variant="bodyLarge">{message}</Text>
      {failure && <Notice tone="negative" message={failure.message} />}
      <ButtonRow>
        <Button
          kind="outlined"
          label={cancelLabel ?? t("cancel")}
          disabled={busy}
          onPress={onClose}
        />
        <Button
          kind={destructive ? "danger" : "primary"}
          label={confirmLabel}
          busy={busy}
          disabled={!available}
          onPress={() => start(proceed)}
        />
      </ButtonRow>
    </Dialog>
  );
}
