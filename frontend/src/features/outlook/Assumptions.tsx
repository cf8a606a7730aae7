import { useTranslation } from "react-i18next";
import { RULE_FIGURES } from "../../shared/i18n/ruleFigures";
import { Disclosure } from "../../shared/ui/Disclosure";
import { Muted } from "../../shared/ui/Muted";
import { Notice } from "../../shared/ui/Notice";

/** `counted` says which items and claims the figures include. */
export function Assumptions({ lossRate, counted }: { lossRate: number; counted: string }) {
  const { t } = useTranslation("outlook");
  return (
    <Disclosure title={t("assumptions.title")}>
      <Muted>{t("assumptions.lossRate", { lossRate })}</Muted>
      <Muted>{t("assumptions.totalLoss", RULE_FIGURES)}</Muted>
      <Muted>{counted}</Muted>
      <Muted>{t("assumptions.surplus")}</Muted>
      <Notice tone="accent" message={t("assumptions.independence")} />
    </Disclosure>
  );
}
