import {
  DrawerContentScrollView,
  type DrawerContentComponentProps,
} from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { outOfReach, useFocusWhileOpen } from "../../shared/platform/focus";
import { space } from "../../shared/theme/metrics";
import { Inline } from "../../shared/ui/Inline";
import { Logo } from "../../shared/ui/Logo";
import {
  isInMenu,
  MENU_ENTRIES,
  sectionOf,
  useMenuCounts,
  useMenuCoversScreen,
  useMenuStaysOpen,
  type MenuEntry,
} from "./menuEntries";
import { MenuItem } from "./MenuItem";

const LOGO_SIZE = 40;

type MenuProps = DrawerContentComponentProps & { onOpen: (name: MenuEntry["name"]) => void };

export function Menu({ state, navigation, onOpen }: MenuProps) {
  const { t } = useTranslation();
  const counts = useMenuCounts();
  const coversScreen = useMenuCoversScreen();
  const isShown = useMenuStaysOpen() || coversScreen;
  const ref = useFocusWhileOpen(coversScreen, () => navigation.closeDrawer());
  const stack: { name: string }[] = state.routes[0]?.state?.routes ?? [];
  const section = stack.findLast(isInMenu)?.name ?? sectionOf(stack[0]?.name);

  function open(name: MenuEntry["name"]) {
    navigation.closeDrawer();
    // In one step with the closing, the browser's history would take this for going back.
    requestAnimationFrame(() => onOpen(name));
  }

  return (
    <View ref={ref} role="navigation" {...outOfReach(!isShown)} style={styles.menu}>
      <DrawerContentScrollView>
        <Inline gap={space.md} style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <Text variant="titleLarge">{t("appName")}</Text>
        </Inline>
        {MENU_ENTRIES.map((entry) => (
          <MenuItem
            key={entry.name}
            entry={entry}
            count={counts[entry.name] ?? 0}
            active={entry.name === section}
            onPress={() => open(entry.name)}
          />
        ))}
      </DrawerContentScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  brand: {
    padding: space.sm,
    paddingBottom: space.page,
  },
});
