import { Button, type ButtonProps } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Stack } from "../ui/Stack";
import { useSubmission } from "./submission";

export function SubmitButton({
  disabled = false,
  ...button
}: Omit<ButtonProps, "onPress" | "busy">) {
  const { submit, available, busy, failure } = useSubmission();
  return (
    <Stack>
      {failure ? <Notice tone="negative" message={failure} /> : null}
      <Button {...button} busy={busy} disabled={disabled || !available} onPress={submit} />
    </Stack>
  );
}
