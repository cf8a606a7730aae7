import { get, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Stack } from "../ui/Stack";
import { useSubmission } from "./submission";

const MOST_FIELDS_IN_SIGHT = 3;

/** In a long form the marked field may be out of sight, and the button would seem to do nothing. */
function MarkedFields() {
  const { t } = useTranslation("ui");
  const { shownFields } = useSubmission();
  const { errors } = useFormState();
  const count = [...shownFields].filter((name) => get(errors, name)).length;
  if (count === 0 || shownFields.size <= MOST_FIELDS_IN_SIGHT) return null;
  return <Notice tone="accent" message={t("checkFields", { count })} />;
}

export function SubmitButton({
  disabled = false,
  ...button
}: Omit<ButtonProps, "onPress" | "busy">) {
  const { submit, available, busy, failure, buttonRef } = useSubmission();
  return (
    <Stack ref={buttonRef}>
      {failure ? <Notice tone="negative" message={failure} /> : <MarkedFields />}
      <Button {...button} busy={busy} disabled={disabled || !available} onPress={submit} />
    </Stack>
  );
}
