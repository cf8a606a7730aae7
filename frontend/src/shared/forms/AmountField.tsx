import { editableAmount, parseAmount } from "@rainpot/rules/money";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../i18n/useFormat";
import { Muted } from "../ui/Muted";
import { FramedInput } from "./FramedInput";
import { useField, type FieldProps } from "./useField";
import { useNumberText } from "./useNumberText";

export function AmountField<Values extends FieldValues, Output>({
  label,
  hint,
  currency,
  ...field
}: FieldProps<Values, Output> & { currency: string }) {
  const { t } = useTranslation(["ui", "errors"]);
  const { locale } = useFormat();
  const { value, onChange, onBlur, setFocusTarget, error } = useField(field);
  const { text, setText } = useNumberText({
    value,
    onChange,
    write: (amount) => editableAmount(amount, currency, locale),
    read(typed) {
      const reading = parseAmount(typed, currency, locale);
      return reading.ok ? reading.amount : NaN;
    },
  });

  // The same digits are another number of minor units in another currency.
  const readAgain = useEffectEvent(() => text && setText(text));
  useEffect(() => void readAgain(), [currency]);

  const reading = parseAmount(text, currency, locale);
  return (
    <FramedInput
      ref={setFocusTarget}
      label={label}
      hint={hint}
      inputMode="decimal"
      value={text}
      onChangeText={setText}
      onBlur={onBlur}
      adornment={<Muted>{currency}</Muted>}
      aside={reading.ok ? t("readAs", { amount: reading.amount, currency }) : undefined}
      error={error && !reading.ok ? t(`errors:${reading.problem}`) : error}
    />
  );
}
