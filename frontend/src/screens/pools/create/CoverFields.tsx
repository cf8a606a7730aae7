import { CATEGORIES, coverCapLimits, PERIOD_MONTHS } from "@rainpot/rules/actuary";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountField } from "../../../shared/forms/AmountField";
import { ChipsField } from "../../../shared/forms/ChipsField";
import { ChoiceField } from "../../../shared/forms/ChoiceField";
import { useFormat } from "../../../shared/i18n/useFormat";
import { currencyOptions } from "./currencies";
import { ownCurrency, type PoolControl } from "./usePoolForm";

export function CoverFields({ control }: { control: PoolControl }) {
  const { t } = useTranslation("pools");
  const { locale } = useFormat();
  const currency = useWatch({ control, name: "currency" });
  const currencies = useMemo(() => currencyOptions(ownCurrency, locale), [locale]);
  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label={t("fields.category")}
        options={CATEGORIES.map((value) => ({ value, icon: value, label: t(`category.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="currency"
        label={t("fields.currency")}
        options={currencies}
      />
      <AmountField
        control={control}
        name="coverCap"
        currency={currency}
        label={t("fields.coverCap")}
        hint={t("fields.coverCapHint", { ...coverCapLimits(currency), currency })}
      />
      <ChipsField
        control={control}
        name="periodMonths"
        label={t("fields.period")}
        options={PERIOD_MONTHS.map((months) => ({ value: months, label: t("months", { months }) }))}
      />
    </>
  );
}
