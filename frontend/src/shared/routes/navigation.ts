import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useLinkTo, useNavigation, type CompositeScreenProps } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { FlatNamespace, ParseKeys } from "i18next";
import type { ComponentType } from "react";
import { APP_PATH } from "../config";
import type { ActivityRoutes } from "./activity";
import type { AuthRoutes } from "./auth";
import type { BookRoutes } from "./books";
import type { ClaimRoutes } from "./claims";
import type { ItemRoutes } from "./items";
import type { MemberRoutes } from "./members";
import type { PoolRoutes } from "./pools";
import type { ProfileRoutes } from "./profile";

export const POOL_TABS = ["Overview", "Members", "Discussion"] as const;

export type PoolTabRoutes = Record<(typeof POOL_TABS)[number], { poolId: string }>;

/** Every screen of the signed-in app. They share one stack, so any of them can open any other. */
export type Routes = ActivityRoutes &
  Pick<AuthRoutes, "ResetPassword"> &
  BookRoutes &
  ClaimRoutes &
  ItemRoutes &
  MemberRoutes &
  PoolRoutes &
  ProfileRoutes & { Pool: { poolId: string; screen?: keyof PoolTabRoutes }; NotFound: undefined };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type PoolTabProps = CompositeScreenProps<
  BottomTabScreenProps<PoolTabRoutes>,
  ScreenProps<"Pool">
>;

export type TextKey = ParseKeys<["shell", ...FlatNamespace[]]>;

export type ScreenList<Area> = {
  [Name in keyof Area & keyof Routes]: {
    path: string;
    title: TextKey;
    component: ComponentType<ScreenProps<Name>>;
  };
};

export type PoolTabList = Partial<Record<keyof PoolTabRoutes, ComponentType<PoolTabProps>>>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<Routes>>;

/** Opens a screen by a path that the server gave, such as `claims/<id>`. */
export function useOpenPath() {
  const linkTo = useLinkTo();
  return (path: string) => linkTo(`${APP_PATH}/${path}`);
}
