import type { FieldValues } from "react-hook-form";
import { FramedInput } from "./FramedInput";
import { useField, type FieldProps } from "./useField";
import { useNumberText } from "./useNumberText";
import { readWholeNumber } from "./wholeNumber";

export function NumberField<Values extends FieldValues, Output>({
  label,
  hint,
  ...field
}: FieldProps<Values, Output>) {
  const { value, onChange, onBlur, setFocusTarget, error } = useField(field);
  const { text, setText } = useNumberText({
    value,
    onChange,
    read: readWholeNumber,
    write: String,
  });
  return (
    <FramedInput
      ref={setFocusTarget}
      label={label}
      hint={hint}
      inputMode="numeric"
      value={text}
      onChangeText={setText}
      onBlur={onBlur}
      error={error}
    />
  );
}
