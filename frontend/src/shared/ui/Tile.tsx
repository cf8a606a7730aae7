import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";

/** The tinted square that leads a row. */
export function Tile({
  tone,
  round,
  children,
}: PropsWithChildren<{ tone: Tone; round?: boolean }>) {
  const backgroundColor = useAppTheme().tones[tone].container;
  return <View style={[styles.tile, round && styles.round, { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  round: { borderRadius: radius.round },
});
