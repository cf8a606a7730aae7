import { privateReason, REASON_LENGTH } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useStandAsideMutation } from "../../../features/claims/api";
import { FormDialogButton } from "../../../shared/forms/FormDialogButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useFeedback } from "../../../shared/ui/feedback";

export function StandAsideButton({ claimId }: { claimId: string }) {
  const { t } = useTranslation("claims");
  const { toast } = useFeedback();
  const [standAside] = useStandAsideMutation();
  const form = useSchemaForm(privateReason, { reason: "" });
  return (
    <FormDialogButton
      button={{ kind: "text", label: t("standAside.action") }}
      title={t("standAside.title")}
      message={t("standAside.message")}
      submitLabel={t("standAside.submit")}
      form={form}
      onSubmit={async (body) => {
        await standAside({ id: claimId, body }).unwrap();
        toast(t("standAside.done"));
      }}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t("standAside.label")}
        hint={t("privateReason")}
        maxCharacters={REASON_LENGTH.max}
        multiline
      />
    </FormDialogButton>
  );
}
