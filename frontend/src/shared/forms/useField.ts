import { use, useEffect } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { ShownFieldsContext } from "./submission";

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
  const shownFields = use(ShownFieldsContext);

  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [name, shownFields]);

  return {
    value: field.value as unknown,
    onChange: field.onChange,
    onBlur: field.onBlur,
    setFocusTarget: field.ref,
    error: fieldState.error?.message,
  };
}
