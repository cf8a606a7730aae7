import { createDrawerNavigator } from "@react-navigation/drawer";
import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { useRealtime } from "../../features/realtime/useRealtime";
import { selectDestination } from "../../shared/api/session";
import { addSignedInText } from "../../shared/i18n/signedInText";
import { outOfReach } from "../../shared/platform/focus";
import type { Routes } from "../../shared/routes/navigation";
import { documentTitle } from "./documentTitle";
import { Menu } from "./Menu";
import { MENU_WIDTH, useMenuCoversScreen, useMenuStaysOpen } from "./menuEntries";
import { PoolTabs } from "./PoolTabs";
import { SignedInHeader } from "./SignedInHeader";
import { signedInLinks, stateForPath } from "./signedInLinks";
import { goUp, openSection } from "./stackActions";
import { stackScreens } from "./stackScreens";

addSignedInText();

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator<Routes>();

function ScreenStack() {
  const { i18n } = useTranslation();
  return (
    <Stack.Navigator
      initialRouteName="MyPools"
      screenOptions={{ header: (props) => <SignedInHeader {...props} /> }}
    >
      {stackScreens.map(([name, { component, title }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: i18n.t(title) }}
        />
      ))}
      <Stack.Screen name="Pool" component={PoolTabs} options={{ title: i18n.t("poolTabs.pool") }} />
    </Stack.Navigator>
  );
}

function BesideMenu({ children }: PropsWithChildren) {
  return (
    <View {...outOfReach(useMenuCoversScreen())} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

/** The stack sits inside the drawer, so that a wide window shows the menu beside every screen. */
export default function SignedInNavigator({ theme }: { theme: Theme }) {
  const { t } = useTranslation();
  const container = useNavigationContainerRef<Routes>();
  const destination = useSelector(selectDestination);
  const staysOpen = useMenuStaysOpen();
  useRealtime();

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={signedInLinks}
      documentTitle={documentTitle}
      initialState={destination ? stateForPath(destination) : undefined}
      onUnhandledAction={({ type }) => {
        if (type === "GO_BACK") container.dispatch(goUp(container.getCurrentRoute()));
      }}
    >
      <Drawer.Navigator
        drawerContent={(props) => (
          <Menu
            {...props}
            onOpen={(name) => container.dispatch(openSection(container.getRootState(), name))}
          />
        )}
        screenLayout={({ children }) => <BesideMenu>{children}</BesideMenu>}
        screenOptions={{
          headerShown: false,
          drawerType: staysOpen ? "permanent" : "front",
          drawerStyle: { width: MENU_WIDTH },
          overlayAccessibilityLabel: t("closeMenu"),
          // The screen's edge belongs to the gesture that goes back.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name="Stack" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
