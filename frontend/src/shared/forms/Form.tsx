import { useState, type PropsWithChildren } from "react";
import { FormProvider, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import { toApiError } from "../api/apiError";
import { useOnline } from "../api/connection";
import { useFormElement } from "../platform/formElement";
import { space } from "../theme/metrics";
import { Stack } from "../ui/Stack";
import { useTask } from "../ui/useTask";
import { SubmissionContext } from "./submission";
import { useButtonInSight } from "./useButtonInSight";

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
  const { busy, start } = useTask();
  const [refusal, setRefusal] = useState<string>();
  const [shownFields] = useState(() => new Set<string>());
  const [hold, setHold] = useState<string>();
  const [heldBack, setHeldBack] = useState(false);
  const { buttonRef, onFieldFocus, onLayout } = useButtonInSight();

  function showRefusal(error: unknown) {
    const { message, fields } = toApiError(error);
    if (!fields) return setRefusal(message);
    for (const [name, problem] of Object.entries(fields)) {
      if (!shownFields.has(name)) setRefusal(problem);
      else form.setError(name as Path<Values>, { message: problem }, { shouldFocus: true });
    }
  }

  async function send(values: Output) {
    await onSubmit(values);
    // What was sent is the new starting point, so the form no longer counts as changed.
    form.reset(form.getValues());
  }

  function attempt() {
    setRefusal(undefined);
    setHeldBack(hold !== undefined);
    if (available && !hold) start(() => form.handleSubmit(send)().catch(showRefusal));
  }

  const { ref, submit } = useFormElement(attempt);
  const failure = heldBack ? hold : refusal;
  return (
    <FormProvider {...form}>
      <SubmissionContext
        value={{ submit, available, busy, failure, shownFields, setHold, buttonRef, onFieldFocus }}
      >
        <Stack ref={ref} role="form" gap={space.lg} onLayout={onLayout}>
          {children}
        </Stack>
      </SubmissionContext>
    </FormProvider>
  );
}
