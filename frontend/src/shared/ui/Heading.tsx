import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

const VARIANTS = { 1: "headlineSmall", 2: "titleLarge", 3: "titleMedium" } as const;
// Without these, iOS would enlarge a heading by the same factor as small print.
const IOS_STYLES = { 1: "title2", 2: "title3", 3: "headline" } as const;

interface Props {
  level?: keyof typeof VARIANTS;
  centered?: boolean;
  color?: string;
}

export function Heading({ level = 2, centered, color, children }: PropsWithChildren<Props>) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={VARIANTS[level]}
      dynamicTypeRamp={IOS_STYLES[level]}
      android_hyphenationFrequency="normal"
      style={[styles.heading, centered && styles.centered, color !== undefined && { color }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
