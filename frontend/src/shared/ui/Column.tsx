import { StyleSheet, View, type ViewProps } from "react-native";
import { columnWidth } from "../theme/metrics";

export function Column({ narrow, style, ...view }: ViewProps & { narrow?: boolean }) {
  return <View {...view} style={[styles.column, narrow && styles.narrow, style]} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: columnWidth.wide, alignSelf: "center" },
  narrow: { maxWidth: columnWidth.narrow },
});
