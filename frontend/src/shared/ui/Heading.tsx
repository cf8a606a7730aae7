import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

const VARIANTS = { 1: "headlineSmall", 2: "titleLarge", 3: "titleMedium" } as const;

interface Props {
  level?: keyof typeof VARIANTS;
  centered?: boolean;
}

export function Heading({ level = 2, centered, children }: PropsWithChildren<Props>) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={VARIANTS[level]}
      style={[styles.heading, centered && styles.centered]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
