import { newVote, REASON_LENGTH, type Decision } from "@rainpot/contract/claims";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckboxField } from "../../../shared/forms/CheckboxField";
import { Form } from "../../../shared/forms/Form";
import { LeaveGuard } from "../../../shared/forms/LeaveGuard";
import { useSubmission } from "../../../shared/forms/submission";
import { TextField } from "../../../shared/forms/TextField";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { ButtonRow } from "../../../shared/ui/ButtonRow";
import { Card } from "../../../shared/ui/Card";
import { Muted } from "../../../shared/ui/Muted";
import { StandAsideButton } from "./steppingBack";
import { VerdictDialog, type Verdict, type VerdictProps } from "./VerdictDialog";

const DECISIONS = ["approve", "deny"] as const;

function Choices({ onChoose }: { onChoose: (decision: Decision) => unknown }) {
  const { t } = useTranslation("claims");
  const { buttonRef } = useSubmission();
  return (
    <View ref={buttonRef}>
      <ButtonRow>
        {DECISIONS.map((decision) => (
          <ActionButton
            key={decision}
            kind="secondary"
            icon={decision}
            label={t(`verdict.${decision}`)}
            onPress={() => onChoose(decision)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

export function VerdictCard({ claim, kind }: VerdictProps) {
  const { t } = useTranslation("claims");
  const form = useSchemaForm(newVote, { reason: "", shareReason: false });
  const [verdict, setVerdict] = useState<Verdict>();
  const asJuror = kind === "vote";

  function choose(decision: Decision) {
    form.setValue("decision", decision);
    return form.handleSubmit((values) => setVerdict(values))();
  }

  return (
    <Card title={t(`${kind}.title`)} icon={asJuror ? "jury" : "organizer"}>
      {asJuror && <Muted>{t("vote.guidance")}</Muted>}
      <Form form={form} onSubmit={setVerdict}>
        <LeaveGuard />
        <TextField
          control={form.control}
          name="reason"
          label={t("verdict.reason")}
          hint={t(`${kind}.hint`, { min: REASON_LENGTH.min })}
          maxCharacters={REASON_LENGTH.max}
          multiline
        />
        {asJuror && (
          <CheckboxField control={form.control} name="shareReason" label={t("vote.share")} />
        )}
        <Choices onChoose={choose} />
      </Form>
      {asJuror && <StandAsideButton claimId={claim.id} />}
      {verdict && (
        <VerdictDialog
          claim={claim}
          kind={kind}
          verdict={verdict}
          onSent={() => form.reset(verdict)}
          onClose={() => setVerdict(undefined)}
        />
      )}
    </Card>
  );
}
