import type { StartProjection } from "@rainpot/contract/outlook";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../shared/i18n/useFormat";
import { StepChart } from "../../shared/ui/charts/StepChart";
import { Facts } from "../../shared/ui/Facts";
import { Muted } from "../../shared/ui/Muted";
import { inHundred, sizesCompared } from "./odds";

// It stands in a form, where every key stroke would otherwise draw it again.
export const ChanceBySize = memo(function ChanceBySize({ start }: { start: StartProjection }) {
  const { t } = useTranslation("outlook");
  const { percent } = useFormat();
  const { smallest, chances } = start.chanceBySize;
  const largest = smallest + chances.length - 1;
  const comparison = sizesCompared(start).map(({ size, chance }) => {
    const { nearness, cases } = inHundred(chance);
    return { label: t("bySize.members", { size }), value: t(`odds.${nearness}`, { cases }) };
  });
  return (
    <>
      <StepChart
        description={t("bySize.description", { smallest, largest })}
        values={chances}
        marked={start.members - smallest}
        max={1}
        labelOf={percent}
        from={t("bySize.members", { size: smallest })}
        to={t("bySize.members", { size: largest })}
      />
      <Muted small>{t("bySize.caption", { size: start.members })}</Muted>
      <Facts facts={comparison} />
    </>
  );
});
