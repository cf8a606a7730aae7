import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { radius, space } from "../../shared/theme/metrics";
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
  focusable: boolean;
  onPress: () => void;
}

export function MenuItem({ entry, count, active, focusable, onPress }: MenuItemProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const name = t(`menu.${entry.name}`);
  const color = active ? colors.onPrimaryContainer : colors.onSurfaceVariant;

  return (
    <Touchable
      aria-label={count > 0 ? t("menu.withCount", { name, count }) : name}
      aria-current={active && "page"}
      tabIndex={focusable ? 0 : -1}
      onPress={onPress}
      style={[styles.item, active && { backgroundColor: colors.primaryContainer }]}
    >
      <Inline gap={space.md} style={styles.content}>
        <Icon name={entry.icon} color={color} />
        <Text variant="titleMedium" style={[styles.label, { color }]}>
          {name}
        </Text>
        {count > 0 && <CountBadge count={count} />}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { borderRadius: radius.control, marginBottom: space.xs },
  content: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1 },
});
