import type { ComponentType } from "react";
import { activityScreens } from "../../screens/activity";
import { ResetPasswordScreen } from "../../screens/auth/ResetPasswordScreen";
import { bookScreens } from "../../screens/books";
import { claimScreens } from "../../screens/claims";
import { itemScreens } from "../../screens/items";
import { memberScreens } from "../../screens/members";
import { poolScreens } from "../../screens/pools";
import { profileScreens } from "../../screens/profile";
import type { Routes, ScreenList, TextKey } from "../../shared/routes/navigation";
import { NotFoundScreen } from "./NotFoundScreen";

const screens: ScreenList<Omit<Routes, "Pool">> = {
  ...poolScreens,
  ...itemScreens,
  ...memberScreens,
  ...claimScreens,
  ...activityScreens,
  ...bookScreens,
  ...profileScreens,
  ResetPassword: {
    path: "reset-password",
    title: "auth:reset.title",
    component: ResetPasswordScreen,
  },
  NotFound: { path: "*", title: "notFound.title", component: NotFoundScreen },
};

export const stackScreens = Object.entries(screens) as [
  keyof Routes,
  { path: string; title: TextKey; component: ComponentType },
][];
