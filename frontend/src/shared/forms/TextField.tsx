import { characterCount } from "@rainpot/contract/core";
import { useId } from "react";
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
  // React Native Web passes no `name` on, and a password manager then reads the id instead.
  const id = name + useId();
  return (
    <FramedInput
      ref={setFocusTarget}
      id={id}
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
