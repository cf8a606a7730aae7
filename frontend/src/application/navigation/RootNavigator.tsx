import { lazy, Suspense, useEffect } from "react";
import { useSelector } from "react-redux";
import { reportCrashesAs } from "../../features/crashReports/crashReports";
import { selectSignInCount, useUserId } from "../../shared/api/session";
import { navigationTheme } from "../../shared/theme/navigationTheme";
import { useAppTheme } from "../../shared/theme/theme";
import { Loading } from "../../shared/ui/Loading";
import { SignedOutNavigator } from "./SignedOutNavigator";

// One chunk for all signed-in screens: what two chunks share, Expo would download before sign-in.
const SignedInNavigator = lazy(() => import("./SignedInNavigator"));

export function RootNavigator() {
  const userId = useUserId();
  const signInCount = useSelector(selectSignInCount);
  const theme = navigationTheme(useAppTheme().dark ? "dark" : "light");

  useEffect(() => reportCrashesAs(userId), [userId]);

  if (!userId) return <SignedOutNavigator theme={theme} />;
  return (
    <Suspense fallback={<Loading />}>
      <SignedInNavigator key={signInCount} theme={theme} />
    </Suspense>
  );
}
