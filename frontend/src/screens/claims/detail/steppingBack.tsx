import { privateReason, REASON_LENGTH, type ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useStandAsideMutation, useWithdrawClaimMutation } from "../../../features/claims/api";
import { FormDialogButton } from "../../../shared/forms/FormDialogButton";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useFeedback } from "../../../shared/ui/feedback";

interface Props {
  act: "standAside" | "withdraw";
  message: string;
  onSubmit: (body: { reason: string }) => Promise<unknown>;
}

/** Steps back from a claim, for a reason that no member reads. */
function StepBackButton({ act, message, onSubmit }: Props) {
  const { t } = useTranslation("claims");
  const { toast } = useFeedback();
  const form = useSchemaForm(privateReason, { reason: "" });
  const destructive = act === "withdraw";
  return (
    <FormDialogButton
      button={{ kind: destructive ? "outlined" : "text", label: t(`${act}.action`) }}
      title={t(`${act}.title`)}
      message={message}
      submitLabel={t(`${act}.submit`)}
      destructive={destructive}
      form={form}
      onSubmit={async (body) => {
        await onSubmit(body);
        toast(t(`${act}.done`));
      }}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t(`${act}.label`)}
        hint={t("privateReason")}
        maxCharacters={REASON_LENGTH.max}
        multiline
      />
    </FormDialogButton>
  );
}

export function StandAsideButton({ claimId: id }: { claimId: string }) {
  const { t } = useTranslation("claims");
  const [standAside] = useStandAsideMutation();
  return (
    <StepBackButton
      act="standAside"
      message={t("standAside.message")}
      onSubmit={(body) => standAside({ id, body }).unwrap()}
    />
  );
}

export function WithdrawButton({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims", { keyPrefix: "withdraw" });
  const [withdrawClaim] = useWithdrawClaimMutation();
  const { id, fullPayout, currency, refileAfterWithdrawal } = claim;
  return (
    <StepBackButton
      act="withdraw"
      message={t(refileAfterWithdrawal ? "canRefile" : "final", { fullPayout, currency })}
      onSubmit={(body) => withdrawClaim({ id, body }).unwrap()}
    />
  );
}
