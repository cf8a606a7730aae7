import type { FieldValues } from "react-hook-form";
import { Chips } from "../ui/Chips";
import type { Option, OptionValue } from "../ui/option";
import { FieldFrame } from "./FieldFrame";
import { useField, type FieldProps } from "./useField";

export function ChipsField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  ...field
}: FieldProps<Values, Output> & { options: readonly Option<OptionValue>[] }) {
  const { value, onChange, error } = useField(field);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={chosen?.value} onChange={onChange} />
    </FieldFrame>
  );
}
