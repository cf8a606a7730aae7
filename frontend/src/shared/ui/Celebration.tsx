import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { radius, space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Entrance } from "./Entrance";
import { Icon } from "./Icon";

export function Celebration({ text }: { text: string }) {
  const { main, container, onContainer } = useAppTheme().tones.positive;
  return (
    <Entrance motion="pop" style={[styles.panel, { backgroundColor: container }]}>
      <Icon name="done" size={56} color={main} />
      <Text variant="titleMedium" style={[styles.text, { color: onContainer }]}>
        {text}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: 280,
    padding: space.xl,
    gap: space.md,
    alignItems: "center",
    borderRadius: radius.sheet,
    boxShadow: "0 12px 40px rgba(5, 10, 16, 0.3)",
  },
  text: { textAlign: "center" },
});
