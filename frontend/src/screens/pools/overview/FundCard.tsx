import type { Outlook } from "@rainpot/contract/outlook";
import type { Pool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { compact } from "es-toolkit/array/compact";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../shared/i18n/useFormat";
import { Figures } from "../../../shared/ui/Figures";

export function FundCard({ pool, outlook }: { pool: Pool; outlook: Outlook | undefined }) {
  const { t } = useTranslation("pools");
  const { money } = useFormat();
  const figure = (label: string, amount: number) => ({
    label,
    value: money(amount, pool.currency),
  });
  const surplus = outlook?.atStart
    ? figure(
        t("figures.surplusAtStart", { size: outlook.atStart.members }),
        outlook.atStart.expectedSurplus,
      )
    : outlook && figure(t("figures.projectedSurplus"), outlook.expectedSurplus);
  return (
    <Figures
      headline={{
        ...figure(t("figures.fund"), pool.fundBalance),
        note: isFinished(pool.status) ? t("figures.emptied") : undefined,
      }}
      figures={compact([
        figure(t("figures.payouts"), pool.paidOut),
        pool.reserved > 0 && figure(t("figures.reserved"), pool.reserved),
        surplus,
      ])}
    />
  );
}
