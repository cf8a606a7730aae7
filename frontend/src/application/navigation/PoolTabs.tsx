import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGetPoolQuery } from "../../features/pools/api";
import { discussionTab } from "../../screens/discussion";
import { membersTab } from "../../screens/members";
import { overviewTab } from "../../screens/pools";
import {
  POOL_TABS,
  type PoolTabProps,
  type PoolTabRoutes,
  type ScreenProps,
} from "../../shared/routes/navigation";
import { useAppTheme } from "../../shared/theme/theme";
import { Icon } from "../../shared/ui/Icon";

const Tabs = createBottomTabNavigator<PoolTabRoutes>();

const BAR_HEIGHT = 60;
const CONTENT = { ...overviewTab, ...membersTab, ...discussionTab };
const ICONS = { Overview: "overview", Members: "members", Discussion: "discussion" } as const;

/** The pool's id is a parameter of the stack's route, so it is handed down to each tab. */
function PoolTab({ poolId, route, navigation }: PoolTabProps & { poolId: string }) {
  const Content = CONTENT[route.name];
  return (
    Content && (
      <Content key={poolId} navigation={navigation} route={{ ...route, params: { poolId } }} />
    )
  );
}

export function PoolTabs({ route, navigation }: ScreenProps<"Pool">) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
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
        tabBarActiveBackgroundColor: colors.primaryContainer,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {POOL_TABS.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarLabel: t(`poolTabs.${name}`),
            tabBarIcon: ({ color }) => <Icon name={ICONS[name]} color={color} />,
          }}
        >
          {(props) => <PoolTab {...props} poolId={poolId} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
