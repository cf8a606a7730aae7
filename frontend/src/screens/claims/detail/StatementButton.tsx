import {
  MAX_CASE_MESSAGE_LENGTH,
  MAX_CLAIM_PHOTOS,
  newCaseStatement,
  type JuryQuestion,
} from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useAddCaseStatementMutation } from "../../../features/claims/api";
import { PhotoField } from "../../../features/photos/PhotoField";
import { FormDialogButton } from "../../../shared/forms/FormDialogButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useFeedback } from "../../../shared/ui/feedback";

interface Props {
  claimId: string;
  /** Without a question, the claimant adds to the evidence unasked. */
  question?: JuryQuestion;
}

export function StatementButton({ claimId, question }: Props) {
  const { t } = useTranslation("claims");
  const { toast } = useFeedback();
  const [addStatement] = useAddCaseStatementMutation();
  const form = useSchemaForm(newCaseStatement, {
    questionId: question?.id,
    body: "",
    photoUrls: [],
  });
  const kind = question ? "answer" : "addition";
  return (
    <FormDialogButton
      button={{
        kind: question ? "primary" : "secondary",
        icon: question ? "send" : "add",
        label: t(`${kind}.action`),
      }}
      title={t(`${kind}.title`)}
      message={question?.body}
      submitLabel={t(`${kind}.submit`)}
      form={form}
      onSubmit={async (body) => {
        await addStatement({ id: claimId, body }).unwrap();
        toast(t(`${kind}.done`));
      }}
    >
      <TextField
        control={form.control}
        name="body"
        label={t(`${kind}.label`)}
        hint={t("evidence.permanent")}
        maxCharacters={MAX_CASE_MESSAGE_LENGTH}
        multiline
      />
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t("evidence.morePhotos")}
        max={MAX_CLAIM_PHOTOS}
      />
    </FormDialogButton>
  );
}
