import { DrawerActions } from "@react-navigation/native";
import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "../../shared/ui/CountBadge";
import { IconButton } from "../../shared/ui/IconButton";
import { BackButton, Header } from "./Header";
import { isInMenu, useMenuCounts, useMenuStaysOpen } from "./menuEntries";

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
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

export function SignedInHeader({ route, options, navigation }: NativeStackHeaderProps) {
  const menuStaysOpen = useMenuStaysOpen();
  const left = isInMenu(route) ? (
    !menuStaysOpen && <MenuButton onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
  ) : (
    <BackButton onPress={() => navigation.goBack()} />
  );
  return <Header title={options.title} left={left} right={options.headerRight?.({})} />;
}

const styles = StyleSheet.create({
  badge: { position: "absolute", bottom: "55%", end: 0, pointerEvents: "none" },
});
