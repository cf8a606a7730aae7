import { privateReason, REASON_LENGTH, type ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useWithdrawClaimMutation } from "../../../features/claims/api";
import { FormDialogButton } from "../../../shared/forms/FormDialogButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useFeedback } from "../../../shared/ui/feedback";

export function WithdrawButton({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const { toast } = useFeedback();
  const [withdrawClaim] = useWithdrawClaimMutation();
  const form = useSchemaForm(privateReason, { reason: "" });
  const { id, fullPayout, currency } = claim;
  return (
    <FormDialogButton
      button={{ kind: "outlined", label: t("withdraw.action") }}
      title={t("withdraw.title")}
      message={t(claim.refileAfterWithdrawal ? "withdraw.canRefile" : "withdraw.final", {
        fullPayout,
        currency,
      })}
      submitLabel={t("withdraw.submit")}
      destructive
      form={form}
      onSubmit={async (body) => {
        await withdrawClaim({ id, body }).unwrap();
        toast(t("withdraw.done"));
      }}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t("withdraw.label")}
        hint={t("privateReason")}
        maxCharacters={REASON_LENGTH.max}
        multiline
      />
    </FormDialogButton>
  );
}
