import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { MODEST_TEXT_SCALE, space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Card } from "./Card";
import { Muted } from "./Muted";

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
        <Text
          variant="headlineLarge"
          maxFontSizeMultiplier={MODEST_TEXT_SCALE}
          style={{ color: colors.primary }}
        >
          {headline.value}
        </Text>
        {headline.note ? <Muted>{headline.note}</Muted> : null}
      </View>
      <Divider />
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Muted small>{label}</Muted>
            <Text variant="titleMedium">{value}</Text>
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
