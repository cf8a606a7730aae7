import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { barHeight, columnWidth, radius, space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Entrance } from "./Entrance";

export function Toast({ text }: { text: string }) {
  const { colors } = useAppTheme();
  const marginBottom = useSafeAreaInsets().bottom + barHeight.tabs;
  return (
    <Entrance
      motion="rise"
      style={[styles.toast, { marginBottom, backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="bodyMedium" style={{ color: colors.inverseOnSurface }}>
        {text}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: "100%",
    maxWidth: columnWidth.narrow,
    marginTop: "auto",
    padding: space.lg,
    borderRadius: radius.control,
  },
});
