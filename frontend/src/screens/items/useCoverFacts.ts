import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../shared/i18n/useFormat";

/** Words a span of cover, which has no dates until the pool has started. */
export function useCoverFacts({ timeZone, periodMonths }: Pool) {
  const { t } = useTranslation(["items", "pools"]);
  const { day } = useFormat();
  return ({ coveredFrom, coveredUntil }: Pick<Item, "coveredFrom" | "coveredUntil">) =>
    coveredFrom && coveredUntil
      ? [
          { label: t("cover.from"), value: day(coveredFrom, timeZone) },
          { label: t("cover.until"), value: day(coveredUntil, timeZone) },
        ]
      : [
          { label: t("cover.from"), value: t("cover.poolStart") },
          { label: t("cover.length"), value: t("pools:months", { months: periodMonths }) },
        ];
}
