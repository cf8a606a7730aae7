import { MIN_PASSWORD_LENGTH } from "@rainpot/contract/accounts";
import { useId } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { FramedInput } from "../../shared/forms/FramedInput";
import { PasswordField } from "../../shared/forms/PasswordField";
import { TextField } from "../../shared/forms/TextField";
import { Icon } from "../../shared/ui/Icon";
import { useGetMeQuery } from "./api";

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

/** Tells a password manager whose password the form asks for. Only a browser's reads it unseen. */
export function OwnEmailField() {
  const { t } = useTranslation("auth");
  const id = useId();
  const email = useGetMeQuery().data?.email;
  // An empty field would match no saved password.
  if (!email) return null;
  return (
    <View style={Platform.select({ web: { display: "none" } })}>
      <FramedInput
        id={`email${id}`}
        label={t("fields.account")}
        value={email}
        autoComplete="username"
        readOnly
        adornment={<Icon name="lock" size={16} />}
      />
    </View>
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

export function NameField<Values extends FieldValues, Output>({
  optional,
  ...props
}: AccountFieldProps<Values, Output> & { optional?: boolean }) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      {...props}
      label={t("fields.name")}
      hint={t(optional ? "fields.optionalNameHint" : "fields.nameHint")}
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
