import { useState, type PropsWithChildren } from "react";
import { useFormState, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import { toApiError } from "../api/apiError";
import { useOnline } from "../api/connection";
import { space } from "../theme/metrics";
import { Stack } from "../ui/Stack";
import { useTask } from "../ui/useTask";
import { ShownFieldsContext, SubmissionContext } from "./submission";

export type FormProps<Values extends FieldValues, Output> = PropsWithChildren<{
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => unknown;
  worksOffline?: boolean;
}>;

export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  worksOffline = false,
  children,
}: FormProps<Values, Output>) {
  const available = useOnline() || worksOffline;
  const { isDirty } = useFormState({ control: form.control });
  const { busy, start } = useTask();
  const [failure, setFailure] = useState<string>();
  const [shownFields] = useState(() => new Set<string>());

  function showRefusal(error: unknown) {
    const { message, fields } = toApiError(error);
    if (!fields) return setFailure(message);
    for (const [name, problem] of Object.entries(fields)) {
      if (shownFields.has(name))
        form.setError(name as Path<Values>, { message: problem }, { shouldFocus: true });
      else setFailure(problem);
    }
  }

  async function send(values: Output) {
    await onSubmit(values);
    form.reset(undefined, { keepValues: true });
  }

  function submit() {
    if (!available) return;
    setFailure(undefined);
    start(() => form.handleSubmit(send)().catch(showRefusal));
  }

  return (
    <SubmissionContext value={{ submit, available, busy, unsent: isDirty && !busy, failure }}>
      <ShownFieldsContext value={shownFields}>
        <Stack role="form" gap={space.lg}>
          {children}
        </Stack>
      </ShownFieldsContext>
    </SubmissionContext>
  );
}
