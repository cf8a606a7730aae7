import type { FieldValues } from "react-hook-form";
import { SwitchRow } from "../ui/SwitchRow";
import { FieldFrame } from "./FieldFrame";
import { useField, type FieldProps } from "./useField";

export function SwitchField<Values extends FieldValues, Output>({
  label,
  hint,
  ...field
}: FieldProps<Values, Output>) {
  const { value, onChange, error } = useField(field);
  return (
    <FieldFrame error={error}>
      <SwitchRow label={label} description={hint} value={value === true} onChange={onChange} />
    </FieldFrame>
  );
}
