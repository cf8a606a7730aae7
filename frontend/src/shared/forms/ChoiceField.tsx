import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { ChoiceSheet } from "../ui/ChoiceSheet";
import type { Option, OptionValue } from "../ui/option";
import { PickerButton } from "./PickerButton";
import { useField, type FieldProps } from "./useField";

export function ChoiceField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  ...field
}: FieldProps<Values, Output> & { options: readonly Option<OptionValue>[] }) {
  const { value, onChange, setFocusTarget, error } = useField(field);
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        ref={setFocusTarget}
        label={label}
        hint={hint}
        error={error}
        icon={chosen?.icon}
        picked={chosen?.label}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={label}
          options={options}
          value={chosen?.value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
