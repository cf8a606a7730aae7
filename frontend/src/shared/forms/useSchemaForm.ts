import { checkInput } from "@rainpot/contract/core";
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

// An emptied number field holds null, because react-hook-form reads undefined as "use the default".
const withoutEmptied = (values: FieldValues) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));

/** A form that is checked by the same schema, and in the same words, as its request on the server. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  const { t } = useTranslation("errors");
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver(values) {
      const checked = checkInput(schema, withoutEmptied(values));
      if (checked.ok) return { values: checked.value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [name, { code, params }] of Object.entries(checked.problems)) {
        set(errors, name, { type: code, message: t(code, { replace: params }) });
      }
      return { values: {}, errors };
    },
  });
}
