import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";

/** Buttons that share a line while they fit, and otherwise take one each. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button !== null && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexGrow: 1, maxWidth: "100%", gap: space.sm },
});
