import type { PoolProgress } from "@rainpot/contract/members";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Chips } from "../../../shared/ui/Chips";
import { filtersFor, type Filter } from "./headcount";

interface Props {
  progress: PoolProgress;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export const StageChips = memo(function StageChips({ progress, value, onChange }: Props) {
  const { t } = useTranslation("members");
  const options = filtersFor(progress, value).map(({ filter, count }) => ({
    value: filter,
    label: t("filter.option", { name: t(`filter.${filter}`), count }),
  }));
  return <Chips label={t("filter.label")} options={options} value={value} onChange={onChange} />;
});
