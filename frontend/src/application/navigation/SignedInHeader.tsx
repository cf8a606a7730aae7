import { DrawerActions } from "@react-navigation/native";
import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "../../shared/ui/CountBadge";
import { IconButton } from "../../shared/ui/IconButton";
import { BackButton, Header } from "./Header";
import { MENU_ENTRIES, useMenuCounts, useMenuStaysOpen } from "./menuEntries";

function MenuButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const counts = useMenuCounts();
  const count = counts.JuryDuty || counts.Activity || 0;
  return (
    <View>
      <IconButton
        icon="menu"
        label={count > 0 ? t("openMenuWithNews", { count }) : t("openMenu")}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={count} />
        </View>
      )}
    </View>
  );
}

export function SignedInHeader({ route, options, navigation }: NativeStackHeaderProps) {
  const menuStaysOpen = useMenuStaysOpen();
  const isInMenu = MENU_ENTRIES.some(({ name }) => name === route.name);
  const left = isInMenu ? (
    !menuStaysOpen && <MenuButton onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
  ) : (
    <BackButton onPress={() => navigation.goBack()} />
  );
  return <Header title={options.title} left={left} right={options.headerRight?.({})} />;
}

const styles = StyleSheet.create({
  badge: { position: "absolute", bottom: "50%", start: "50%", pointerEvents: "none" },
});
