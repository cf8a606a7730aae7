import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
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

// A question often follows a sheet, and iOS shows no modal while another is still leaving.
const IOS_DELAY_MS = 150;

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
  const [waiting, setWaiting] = useState(Platform.OS === "ios");

  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setWaiting(false), IOS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  async function proceed() {
    await onConfirm();
    onClose();
  }

  if (waiting) return null;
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
