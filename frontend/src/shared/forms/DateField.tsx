import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useFormat } from "../i18n/useFormat";
import { DateSheet } from "./DateSheet";
import { PickerButton } from "./PickerButton";
import { useField, type FieldProps } from "./useField";

export function DateField<Values extends FieldValues, Output>({
  label,
  hint,
  min,
  max,
  ...field
}: FieldProps<Values, Output> & { min: string; max: string }) {
  const { day } = useFormat();
  const { value, onChange, setFocusTarget, error } = useField(field);
  const [picking, setPicking] = useState(false);
  const date = typeof value === "string" ? value : undefined;
  return (
    <>
      <PickerButton
        ref={setFocusTarget}
        label={label}
        hint={hint}
        error={error}
        icon="calendar"
        picked={date && day(date)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateSheet
          title={label}
          date={date}
          min={min}
          max={max}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
