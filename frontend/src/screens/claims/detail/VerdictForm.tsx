import { newVote, REASON_LENGTH, type ClaimDetail, type Decision } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { CheckboxField } from "../../../shared/forms/CheckboxField";
import { Form } from "../../../shared/forms/Form";
import { LeaveGuard } from "../../../shared/forms/LeaveGuard";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { ButtonRow } from "../../../shared/ui/ButtonRow";
import { useFeedback } from "../../../shared/ui/feedback";

type Verdict = z.output<typeof newVote>;

interface Props {
  claim: ClaimDetail;
  /** A juror's vote, or the organizer's decision. */
  kind: "vote" | "decision";
  onVerdict: (verdict: Verdict) => Promise<unknown>;
}

export function VerdictForm({ claim, kind, onVerdict }: Props) {
  const { t } = useTranslation("claims");
  const { confirm, celebrate } = useFeedback();
  const form = useSchemaForm(newVote, { reason: "", shareReason: false });

  const { payoutIfApproved: payout, fullPayout, currency } = claim;
  const approval = payout === fullPayout ? "paysInFull" : "paysInPart";

  function askOnceMore(verdict: Verdict) {
    const words = `${kind}.${verdict.decision}` as const;
    const effect = verdict.decision === "approve" ? approval : "paysNothing";
    confirm({
      title: t(`${words}.title`),
      message: t(`${kind}.${effect}`, { payout, fullPayout, currency }),
      confirmLabel: t(`${words}.confirm`),
      destructive: verdict.decision === "deny",
      async onConfirm() {
        await onVerdict(verdict);
        form.reset(verdict);
        celebrate(t(`${kind}.done`));
      },
    });
  }

  function choose(decision: Decision) {
    form.setValue("decision", decision);
    return form.handleSubmit(askOnceMore)();
  }

  return (
    <Form form={form} onSubmit={askOnceMore}>
      <LeaveGuard />
      <TextField
        control={form.control}
        name="reason"
        label={t("verdict.reason")}
        hint={t(`${kind}.hint`, { min: REASON_LENGTH.min })}
        maxCharacters={REASON_LENGTH.max}
        multiline
      />
      {kind === "vote" && (
        <CheckboxField control={form.control} name="shareReason" label={t("vote.share")} />
      )}
      <ButtonRow>
        <ActionButton
          kind="secondary"
          icon="approve"
          label={t("verdict.approve")}
          onPress={() => choose("approve")}
        />
        <ActionButton
          kind="secondary"
          icon="deny"
          label={t("verdict.deny")}
          onPress={() => choose("deny")}
        />
      </ButtonRow>
    </Form>
  );
}
