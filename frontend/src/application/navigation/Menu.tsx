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

export function Menu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const counts = useMenuCounts();
  const staysOpen = useMenuStaysOpen();
  const isShown = useDrawerStatus() === "open" || staysOpen;
  const [stackRoute] = state.routes;
  const stack: { name: string }[] = stackRoute?.state?.routes ?? [];
  const section = stack.findLast((route) => MENU_ENTRIES.some(({ name }) => name === route.name));

  // My Pools lies beneath every other section, so the system's back button leads home.
  function open(name: MenuEntry["name"]) {
    const home = stack.find((route) => route.name === "MyPools") ?? { name: "MyPools" };
    const routes = name === "MyPools" ? [home] : [home, { name }];
    navigation.reset({ routes: [{ key: stackRoute?.key, name: "Stack", state: { routes } }] });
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
