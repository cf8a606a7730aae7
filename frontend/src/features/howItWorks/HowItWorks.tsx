import { useTranslation } from "react-i18next";
import { RULE_FIGURES } from "../../shared/i18n/ruleFigures";
import { Card } from "../../shared/ui/Card";
import { Notice } from "../../shared/ui/Notice";
import { Picture } from "../../shared/ui/Picture";
import { Timeline } from "../../shared/ui/Timeline";
import { Welcome } from "../../shared/ui/Welcome";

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
      <Welcome picture={<Picture name="pot" />} title={t("how.motto")} message={t("how.intro")} />
      <Card>
        <Timeline
          steps={STEPS.map(({ step, icon }) => ({
            icon,
            title: t(`how.${step}.title`),
            detail: t(`how.${step}.text`, RULE_FIGURES),
          }))}
        />
      </Card>
      <Notice
        tone="accent"
        icon="warning"
        title={t("invitation.riskTitle")}
        message={t("invitation.risk")}
      />
    </>
  );
}
