import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { radius, space } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Muted } from "./Muted";

interface Step {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

export function Timeline({ steps }: { steps: readonly Step[] }) {
  const { colors, tones } = useAppTheme();
  return (
    <View role="list">
      {steps.map(({ title, detail, icon = "check", tone = "primary" }, index) => {
        const continues = index < steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.dot, { backgroundColor: tones[tone].container }]}>
                <Icon name={icon} size={16} color={tones[tone].main} />
              </View>
              {continues && (
                <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <View style={[styles.words, continues && styles.spaced]}>
              <Text variant="titleSmall">{title}</Text>
              {detail ? <Muted>{detail}</Muted> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: space.md },
  track: { alignItems: "center" },
  dot: { padding: space.sm, borderRadius: radius.round },
  line: { flex: 1, width: 2 },
  words: { flex: 1, paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
});
