import type { PeriodMonths } from "@rainpot/rules/actuary";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { inHundred } from "./odds";

export function Verdict({ chance, periodMonths }: { chance: number; periodMonths: PeriodMonths }) {
  const { t } = useTranslation("outlook");
  const { nearness, cases } = inHundred(chance);
  return (
    <Text variant="titleLarge" aria-live="polite">
      {t(periodMonths === 12 ? "verdict.years" : "verdict.periods", {
        odds: t(`odds.${nearness}`, { cases }),
      })}
    </Text>
  );
}
