import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "../ui/IconButton";
import { TextField } from "./TextField";
import type { FieldProps } from "./useField";

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation("ui");
  const [hidden, setHidden] = useState(true);
  const toggle = hidden ? "show" : "hide";
  return (
    <TextField
      {...field}
      secureTextEntry={hidden}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      adornment={
        <IconButton
          icon={toggle}
          label={t(`secret.${toggle}`)}
          onPress={() => setHidden(!hidden)}
        />
      }
    />
  );
}
