import { characterCount } from "@rainpot/contract/core";
import type { FieldValues } from "react-hook-form";
import { useFormat } from "../i18n/useFormat";
import type { InputProps } from "../ui/Input";
import { FramedInput } from "./FramedInput";
import { useField, type FieldProps } from "./useField";

type Extras = InputProps & { maxCharacters?: number };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  maxCharacters,
  ...input
}: FieldProps<Values, Output> & Extras) {
  const { number } = useFormat();
  const { value, onChange, onBlur, setFocusTarget, error } = useField({ control, name });
  const text = typeof value === "string" ? value : "";
  return (
    <FramedInput
      ref={setFocusTarget}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      aside={
        maxCharacters && text
          ? `${number(characterCount(text))} / ${number(maxCharacters)}`
          : undefined
      }
      {...input}
    />
  );
}
