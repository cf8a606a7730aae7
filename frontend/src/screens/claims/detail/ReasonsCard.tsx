import type { ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { Card } from "../../../shared/ui/Card";
import { DECISION_TONES } from "../statusLooks";
import { Quote } from "./Quote";

export function ReasonsCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const { organizerReason, jurorReasons } = claim;
  if (organizerReason === null && jurorReasons.length === 0) return null;
  return (
    <Card title={t("reasons.title")} icon="appeal">
      {organizerReason !== null && (
        <Quote by={t("reasons.organizer")} text={organizerReason} tone="primary" />
      )}
      {jurorReasons.map(({ decision, reason }, index) => (
        <Quote
          key={index}
          by={t(`reasons.${decision}`)}
          text={reason}
          tone={DECISION_TONES[decision]}
        />
      ))}
    </Card>
  );
}
