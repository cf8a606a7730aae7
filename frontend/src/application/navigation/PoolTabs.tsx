import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGetPoolQuery } from "../../features/pools/api";
import { discussionTab } from "../../screens/discussion";
import { membersTab } from "../../screens/members";
import { overviewTab } from "../../screens/pools";
import { outOfReach } from "../../shared/platform/focus";
import {
  POOL_TABS,
  type PoolTabProps,
  type PoolTabRoutes,
  type ScreenProps,
} from "../../shared/routes/navigation";
import { MODEST_TEXT } from "../../shared/theme/fonts";
import { barHeight, radius } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { Icon } from "../../shared/ui/Icon";
import { UnbrokenText } from "../../shared/ui/UnbrokenText";

const Tabs = createBottomTabNavigator<PoolTabRoutes>();

const CONTENT = { ...overviewTab, ...membersTab, ...discussionTab };
const ICONS = { Overview: "overview", Members: "members", Discussion: "discussion" } as const;

/** The pool's id is a parameter of the stack's route, so it is handed down to each tab. */
function PoolTab({ poolId, route, navigation }: PoolTabProps & { poolId: string }) {
  const Content = CONTENT[route.name];
  return (
    <View {...outOfReach(!useIsFocused())} style={styles.tab}>
      {Content && (
        <Content key={poolId} navigation={navigation} route={{ ...route, params: { poolId } }} />
      )}
    </View>
  );
}

export function PoolTabs({ route, navigation }: ScreenProps<"Pool">) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { poolId } = route.params;
  const title = useGetPoolQuery({ id: poolId }).currentData?.name ?? t("poolTabs.pool");
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        title,
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarActiveTintColor: colors.onPrimaryContainer,
        tabBarLabelPosition: "below-icon",
        tabBarIconStyle: styles.pill,
        tabBarStyle: { height: barHeight.tabs + bottom },
      }}
    >
      {POOL_TABS.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarLabel: ({ color }) => (
              <UnbrokenText variant="labelMedium" {...MODEST_TEXT} style={{ color }}>
                {t(`poolTabs.${name}`)}
              </UnbrokenText>
            ),
            tabBarIcon: ({ color, focused }) => (
              <View style={[styles.pill, focused && { backgroundColor: colors.primaryContainer }]}>
                <Icon name={ICONS[name]} color={color} />
              </View>
            ),
            tabBarAccessibilityLabel: t(`poolTabs.${name}`),
          }}
        >
          {(props) => <PoolTab {...props} poolId={poolId} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  pill: {
    width: 60,
    height: 30,
    marginVertical: 3,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
