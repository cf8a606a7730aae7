import { useTranslation } from "react-i18next";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Button } from "../../shared/ui/Button";
import { ButtonRow } from "../../shared/ui/ButtonRow";
import { Notice } from "../../shared/ui/Notice";
import { Progress } from "../../shared/ui/Progress";
import type { Upload } from "./useUploads";

interface Props {
  upload: Upload;
  onRetry: () => unknown;
  onDrop: () => void;
}

export function UploadStatus({ upload, onRetry, onDrop }: Props) {
  const { t } = useTranslation(["photos", "ui"]);
  if (!upload.failure) return <Progress value={upload.progress} max={1} label={t("uploading")} />;
  return (
    <Notice tone="negative" title={t("notUploaded")} message={upload.failure}>
      <ButtonRow>
        {!upload.unreadable && (
          <ActionButton kind="outlined" icon="refresh" label={t("ui:retry")} onPress={onRetry} />
        )}
        <Button kind="outlined" label={t("leaveOut")} onPress={onDrop} />
      </ButtonRow>
    </Notice>
  );
}
