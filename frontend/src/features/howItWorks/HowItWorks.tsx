import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { RULE_FIGURES } from "../../shared/i18n/ruleFigures";
import { Card } from "../../shared/ui/Card";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Notice } from "../../shared/ui/Notice";

const STEPS = [
  { step: "gather", icon: "members" },
  { step: "pay", icon: "moneyOut" },
  { step: "claim", icon: "jury" },
  { step: "refund", icon: "refund" },
] as const;

export function HowItWorks() {
  const { t } = useTranslation("auth");
  return (
    <>
      <EmptyState picture="pot" title={t("how.intro")} />
      {STEPS.map(({ step, icon }) => (
        <Card key={step} icon={icon} title={t(`how.${step}.title`)}>
          <Text variant="bodyLarge">{t(`how.${step}.text`, RULE_FIGURES)}</Text>
        </Card>
      ))}
      <Notice
        tone="accent"
        icon="warning"
        title={t("invitation.riskTitle")}
        message={t("invitation.risk")}
      />
    </>
  );
}
