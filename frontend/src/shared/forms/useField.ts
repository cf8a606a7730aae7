import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useShownField } from "./submission";

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function useField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, "control" | "name">) {
  const { field, fieldState } = useController({ control, name });
  useShownField(name);
  return {
    value: field.value as unknown,
    onChange: field.onChange,
    onBlur: field.onBlur,
    setFocusTarget: field.ref,
    error: fieldState.error?.message,
  };
}
