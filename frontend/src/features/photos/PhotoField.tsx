import { useFormContext, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "../../shared/forms/FieldFrame";
import { useHold } from "../../shared/forms/submission";
import { useField, type FieldProps } from "../../shared/forms/useField";
import { Stack } from "../../shared/ui/Stack";
import { PhotoSources } from "./PhotoSources";
import { PhotoStrip } from "./PhotoStrip";
import { UploadStatus } from "./UploadStatus";
import { useUploads } from "./useUploads";

const urlsIn = (value: unknown) => (value ?? []) as string[];

export function PhotoField<Values extends FieldValues, Output>({
  label,
  hint,
  max,
  ...field
}: FieldProps<Values, Output> & { max: number }) {
  const { t } = useTranslation("photos");
  const { getValues } = useFormContext();
  const { value, onChange, error } = useField(field);
  // The list may have changed while a photo was on its way.
  const { uploads, add, retry, drop } = useUploads((url) =>
    onChange([...urlsIn(getValues(field.name)), url]),
  );
  useHold(uploads.length > 0 ? t("unfinished") : undefined);

  const urls = urlsIn(value);
  const room = max - urls.length - uploads.length;
  return (
    <FieldFrame
      label={label}
      aside={t("position", { number: urls.length, total: max })}
      hint={hint}
      error={error}
    >
      <Stack>
        <PhotoStrip
          urls={urls}
          label={label}
          onRemove={(removed) => onChange(urls.filter((url) => url !== removed))}
        />
        {uploads.map((upload) => (
          <UploadStatus
            key={upload.id}
            upload={upload}
            onRetry={() => retry(upload)}
            onDrop={() => drop(upload.id)}
          />
        ))}
        <PhotoSources room={room} onPhotos={(photos) => void add(photos)} />
      </Stack>
    </FieldFrame>
  );
}
