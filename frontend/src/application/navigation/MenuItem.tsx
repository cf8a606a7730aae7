import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { radius, space } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { CountBadge } from "../../shared/ui/CountBadge";
import { Icon } from "../../shared/ui/Icon";
import type { MenuEntry } from "./menuEntries";

interface MenuItemProps {
  entry: MenuEntry;
  count: number;
  active: boolean;
  focusable: boolean;
  onPress: () => void;
}

export function MenuItem({ entry, count, active, focusable, onPress }: MenuItemProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const name = t(`menu.${entry.name}`);
  const color = active ? colors.onPrimaryContainer : colors.onSurfaceVariant;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={count > 0 ? t("menu.withCount", { name, count }) : name}
      aria-current={active && "page"}
      tabIndex={focusable ? 0 : -1}
      onPress={onPress}
      style={[styles.item, active && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.content}>
        <Icon name={entry.icon} color={color} />
        <Text variant="titleMedium" style={[styles.label, { color }]}>
          {name}
        </Text>
        {count > 0 && <CountBadge count={count} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  item: { borderRadius: radius.control, marginBottom: space.xs },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1 },
});
