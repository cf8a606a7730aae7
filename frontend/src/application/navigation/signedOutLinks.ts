import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { APP_PATH } from "../../shared/config";
import type { AuthRoutes } from "../../shared/routes/auth";
import { linkPrefixes } from "./linkPrefixes";

const HOME_PATHS = ["", "pools"];

/** A link to a signed-in screen leads to Sign in, which carries it along. */
function signInFirst(path: string) {
  const next = path.replace(new RegExp(`^/?${APP_PATH.slice(1)}/?|^/`), "");
  return { routes: [{ name: "SignIn", params: HOME_PATHS.includes(next) ? undefined : { next } }] };
}

export const signedOutLinks: LinkingOptions<AuthRoutes> = {
  prefixes: linkPrefixes,
  config: {
    path: APP_PATH,
    screens: {
      SignIn: "sign-in",
      SignUp: "sign-up",
      ResetPassword: "reset-password",
      HowItWorks: "how-it-works",
      Invitation: "join/:code",
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(path, config) ?? signInFirst(path),
};
