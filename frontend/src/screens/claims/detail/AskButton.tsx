import { MAX_CASE_MESSAGE_LENGTH, newQuestion } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useAskQuestionMutation } from "../../../features/claims/api";
import { FormDialogButton } from "../../../shared/forms/FormDialogButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";

export function AskButton({ claimId }: { claimId: string }) {
  const { t } = useTranslation("claims");
  const [askQuestion] = useAskQuestionMutation();
  const form = useSchemaForm(newQuestion, { body: "" });
  return (
    <FormDialogButton
      button={{ kind: "secondary", icon: "help", label: t("ask.action") }}
      title={t("ask.title")}
      message={t("ask.message")}
      submitLabel={t("ask.submit")}
      form={form}
      onSubmit={(body) => askQuestion({ id: claimId, body }).unwrap()}
    >
      <TextField
        control={form.control}
        name="body"
        label={t("ask.label")}
        maxCharacters={MAX_CASE_MESSAGE_LENGTH}
        multiline
      />
    </FormDialogButton>
  );
}
