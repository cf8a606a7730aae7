import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { MODEST_TEXT } from "../theme/fonts";
import { radius, space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

const HIGHEST_SHOWN = 99;

export function CountBadge({ count }: { count: number }) {
  const { colors } = useAppTheme();
  if (count === 0) return null;
  return (
    <Text
      variant="labelMedium"
      {...MODEST_TEXT}
      style={[styles.badge, { backgroundColor: colors.tertiary, color: colors.onTertiary }]}
    >
      {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    overflow: "hidden",
  },
});
