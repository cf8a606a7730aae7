import type { PayoutBand } from "@rainpot/contract/outlook";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Chart } from "../../shared/ui/charts/Chart";
import { Muted } from "../../shared/ui/Muted";
import { inHundred } from "./odds";

const QUARTERS = ["quarter", "half", "threeQuarters", "whole"] as const;

export function PayoutBands({ bands }: { bands: PayoutBand[] }) {
  const { t } = useTranslation("outlook");
  const bars = bands.map(({ upTo, chance }, place) => {
    const { nearness, cases } = inHundred(chance);
    return {
      value: chance,
      tone: upTo === null ? "accent" : "primary",
      label: t(`bands.upTo.${QUARTERS[place] ?? "beyond"}`),
      cases: t(`bands.cases.${nearness}`, { cases }),
      odds: t(`odds.${nearness}`, { cases }),
    } as const;
  });
  const figures = bars.map(({ label, odds }) => `${label}: ${odds}`).join("; ");
  return (
    <>
      <Text variant="titleSmall">{t("bands.question")}</Text>
      <Chart description={t("bands.description", { figures })} plot={{ bars }}>
        <View style={styles.labels}>
          {bars.map(({ label, cases }) => (
            <View key={label} style={styles.label}>
              <Text variant="titleSmall">{cases}</Text>
              <Muted small centered>
                {label}
              </Muted>
            </View>
          ))}
        </View>
      </Chart>
      <Muted small>{t("bands.caption")}</Muted>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row" },
  label: { flex: 1, alignItems: "center" },
});
