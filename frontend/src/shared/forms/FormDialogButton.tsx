import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { ActionButton } from "../ui/ActionButton";
import type { ButtonProps } from "../ui/Button";
import { FormDialog, type FormDialogProps } from "./FormDialog";

/** A button that asks for a few details in a dialog. The form is empty each time it opens. */
export function FormDialogButton<Values extends FieldValues, Output>({
  button,
  ...dialog
}: Omit<FormDialogProps<Values, Output>, "onClose"> & { button: Omit<ButtonProps, "onPress"> }) {
  const [open, setOpen] = useState(false);
  const [blank] = useState(() => dialog.form.getValues());

  function begin() {
    dialog.form.reset(blank);
    setOpen(true);
  }

  return (
    <>
      <ActionButton {...button} onPress={begin} />
      {open && <FormDialog {...dialog} onClose={() => setOpen(false)} />}
    </>
  );
}
