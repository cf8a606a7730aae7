import { Input, type InputProps } from "../ui/Input";
import { FieldFrame } from "./FieldFrame";
import { useSubmission } from "./submission";

type Props = InputProps & { aside?: string; hint?: string; error?: string };

/** An input under its label. Enter sends the form, except where it starts a new line. */
export function FramedInput({ aside, hint, error, ...input }: Props) {
  const { submit, onFieldFocus } = useSubmission();
  return (
    <FieldFrame label={input.label} aside={aside} hint={hint} error={error}>
      <Input
        invalid={error !== undefined}
        onSubmitEditing={input.multiline ? undefined : submit}
        onFocus={({ currentTarget }) => onFieldFocus(currentTarget)}
        blurOnSubmit={false}
        {...input}
      />
    </FieldFrame>
  );
}
