import type { PayoutBand } from "@rainpot/contract/outlook";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Chart } from "../../shared/ui/charts/Chart";
import { Muted } from "../../shared/ui/Muted";
import { inHundred } from "./odds";

export function PayoutBands({ bands }: { bands: PayoutBand[] }) {
  const { t } = useTranslation("outlook");
  const percentPerBand = 100 / (bands.length - 1);
  const bars = bands.map(({ upTo, chance }, place) => {
    const { nearness, cases } = inHundred(chance);
    const range = `${place * percentPerBand}–${(place + 1) * percentPerBand}`;
    return {
      value: chance,
      tone: upTo === null ? "accent" : "primary",
      label: upTo === null ? t("bands.beyond") : range,
      cases: t(`bands.cases.${nearness}`, { cases }),
      odds: t(`odds.${nearness}`, { cases }),
    } as const;
  });
  const figures = bars.map(({ label, odds }) => `${label}: ${odds}`).join("; ");
  return (
    <>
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
        <Muted small centered>
          {t("bands.axis")}
        </Muted>
      </Chart>
      <Muted small>{t("bands.caption")}</Muted>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row" },
  label: { flex: 1, alignItems: "center" },
});
