import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../../../shared/theme/metrics";
import { useAppTheme } from "../../../shared/theme/theme";
import { Icon } from "../../../shared/ui/Icon";
import { Inline } from "../../../shared/ui/Inline";
import { Muted } from "../../../shared/ui/Muted";

/** Stands in for an act that cannot be taken now, and says why. */
export function BlockedRow({ title, reason }: { title: string; reason: string }) {
  const color = useAppTheme().colors.onSurfaceVariant;
  return (
    <Inline accessible gap={space.md} style={styles.row}>
      <Icon name="lock" size={22} />
      <View style={styles.words}>
        <Text variant="bodyLarge" style={{ color }}>
          {title}
        </Text>
        <Muted>{reason}</Muted>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  words: { flex: 1 },
});
