import type { ScreenList } from "../../shared/routes/navigation";
import type { ProfileRoutes } from "../../shared/routes/profile";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { HowItWorksScreen } from "./HowItWorksScreen";
import { ProfileScreen } from "./ProfileScreen";
import { VerifyEmailScreen } from "./VerifyEmailScreen";

export const profileScreens: ScreenList<ProfileRoutes> = {
  Profile: { path: "profile", title: "profile:title", component: ProfileScreen },
  ChangePassword: {
    path: "profile/password",
    title: "profile:password.title",
    component: ChangePasswordScreen,
  },
  DeleteAccount: {
    path: "profile/delete",
    title: "profile:deletion.title",
    component: DeleteAccountScreen,
  },
  VerifyEmail: {
    path: "verify-email",
    title: "profile:verify.title",
    component: VerifyEmailScreen,
  },
  HowItWorks: { path: "how-it-works", title: "auth:how.title", component: HowItWorksScreen },
};
