import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../../shared/theme/metrics";
import { Inline } from "../../shared/ui/Inline";
import { Logo } from "../../shared/ui/Logo";
import { MENU_ENTRIES, useMenuCounts, useMenuStaysOpen, type MenuEntry } from "./menuEntries";
import { MenuItem } from "./MenuItem";

const LOGO_SIZE = 40;

type MenuProps = DrawerContentComponentProps & { onOpen: (name: MenuEntry["name"]) => void };

export function Menu({ state, navigation, onOpen }: MenuProps) {
  const { t } = useTranslation();
  const counts = useMenuCounts();
  const staysOpen = useMenuStaysOpen();
  const isShown = useDrawerStatus() === "open" || staysOpen;
  const stack: { name: string }[] = state.routes[0]?.state?.routes ?? [];
  const section = stack.findLast((route) => MENU_ENTRIES.some(({ name }) => name === route.name));

  function open(name: MenuEntry["name"]) {
    navigation.closeDrawer();
    // In one step with the closing, the browser's history would take this for going back.
    requestAnimationFrame(() => onOpen(name));
  }

  return (
    <DrawerContentScrollView role="navigation" aria-hidden={!isShown}>
      <Inline gap={space.md} style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text variant="titleLarge">{t("appName")}</Text>
      </Inline>
      {MENU_ENTRIES.map((entry) => (
        <MenuItem
          key={entry.name}
          entry={entry}
          count={counts[entry.name] ?? 0}
          active={entry.name === (section?.name ?? "MyPools")}
          focusable={isShown}
          onPress={() => open(entry.name)}
        />
      ))}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  brand: {
    padding: space.sm,
    paddingBottom: space.page,
  },
});
