import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Card } from "./Card";
import { Muted } from "./Muted";
import { UnbrokenText } from "./UnbrokenText";

interface Figure {
  label: string;
  value: string;
}

interface Props {
  headline: Figure & { note?: string };
  figures: readonly Figure[];
}

export function Figures({ headline, figures, children }: PropsWithChildren<Props>) {
  const { colors } = useAppTheme();
  return (
    <Card>
      <View accessible>
        <Muted>{headline.label}</Muted>
        <UnbrokenText variant="headlineLarge" style={{ color: colors.primary }}>
          {headline.value}
        </UnbrokenText>
        {headline.note ? <Muted>{headline.note}</Muted> : null}
      </View>
      <Divider />
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Muted small>{label}</Muted>
            <UnbrokenText variant="titleMedium">{value}</UnbrokenText>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  figure: { flexGrow: 1, maxWidth: "100%" },
});
