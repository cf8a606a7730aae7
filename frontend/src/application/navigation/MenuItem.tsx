import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { CONTROL_HEIGHT, radius, space } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { CountBadge } from "../../shared/ui/CountBadge";
import { Icon } from "../../shared/ui/Icon";
import { Inline } from "../../shared/ui/Inline";
import { Touchable } from "../../shared/ui/Touchable";
import type { MenuEntry } from "./menuEntries";

interface MenuItemProps {
  entry: MenuEntry;
  count: number;
  active: boolean;
  onPress: () => void;
}

export function MenuItem({ entry, count, active, onPress }: MenuItemProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const name = t(`menu.${entry.name}`);
  const color = active ? colors.onPrimaryContainer : colors.onSurfaceVariant;

  return (
    <Touchable
      aria-label={count > 0 ? t("menu.withCount", { name, count }) : name}
      aria-current={active && "page"}
      onPress={onPress}
      style={[styles.item, active && { backgroundColor: colors.primaryContainer }]}
    >
      <Inline gap={space.md} style={styles.content}>
        <Icon name={entry.icon} color={color} />
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {name}
        </Text>
        <CountBadge count={count} />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { borderRadius: radius.control, marginBottom: space.xs },
  content: {
    minHeight: CONTROL_HEIGHT,
    paddingVertical: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  label: { flex: 1 },
});
