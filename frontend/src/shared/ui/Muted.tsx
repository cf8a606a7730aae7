import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../theme/theme";

interface Props {
  small?: boolean;
  centered?: boolean;
}

export function Muted({ small, centered, children }: PropsWithChildren<Props>) {
  const color = useAppTheme().colors.onSurfaceVariant;
  return (
    <Text
      variant={small ? "bodySmall" : "bodyMedium"}
      style={[styles.text, centered && styles.centered, { color }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
