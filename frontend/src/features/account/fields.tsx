import { MIN_PASSWORD_LENGTH } from "@rainpot/contract/accounts";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PasswordField } from "../../shared/forms/PasswordField";
import { TextField } from "../../shared/forms/TextField";

interface AccountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      {...props}
      label={t("fields.email")}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function MailedCodeField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      {...props}
      label={t("fields.code")}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      {...props}
      label={t("fields.name")}
      hint={t("fields.nameHint")}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output> & { label?: string },
) {
  const { t } = useTranslation("auth");
  const hint = t("fields.passwordHint", { min: MIN_PASSWORD_LENGTH });
  return <PasswordField label={t("fields.newPassword")} {...props} hint={hint} isNew />;
}
