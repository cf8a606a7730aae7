import type { Claim } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { Card } from "../../../shared/ui/Card";
import { Muted } from "../../../shared/ui/Muted";
import { DECISION_TONES } from "../statusLooks";
import { Quote } from "./Quote";

export function LockedVote({ vote }: { vote: NonNullable<Claim["myVote"]> }) {
  const { t } = useTranslation("claims");
  return (
    <Card title={t("vote.locked")} icon="lock">
      <Quote
        by={t(`vote.${vote.decision}.cast`)}
        text={vote.reason}
        tone={DECISION_TONES[vote.decision]}
      />
      <Muted small>{t("vote.secret")}</Muted>
    </Card>
  );
}
