import { NavigationContainer, type Theme } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { usePostponedSignOut } from "../../features/account/useSession";
import { InvitationScreen } from "../../screens/auth/InvitationScreen";
import { ResetPasswordScreen } from "../../screens/auth/ResetPasswordScreen";
import { ServerAddressScreen } from "../../screens/auth/ServerAddressScreen";
import { SignInScreen } from "../../screens/auth/SignInScreen";
import { SignUpScreen } from "../../screens/auth/SignUpScreen";
import { IntroductionScreen } from "../../screens/auth/IntroductionScreen";
import { selectSignOutReason, useServerUrl } from "../../shared/api/session";
import type { AuthRoutes } from "../../shared/routes/auth";
import { documentTitle } from "./documentTitle";
import { BackButton, Header } from "./Header";
import { signedOutLinks } from "./signedOutLinks";

const Stack = createNativeStackNavigator<AuthRoutes>();

const AT_SIGN_IN = { routes: [{ name: "SignIn" }] };

function SignedOutHeader({ route, options, navigation, back }: NativeStackHeaderProps) {
  const hasServer = useServerUrl() !== "";
  if (route.name === "SignIn") return <Header />;
  const goBack = () => (back ? navigation.goBack() : navigation.replace("SignIn"));
  return <Header title={options.title} left={hasServer && <BackButton onPress={goBack} />} />;
}

export function SignedOutNavigator({ theme }: { theme: Theme }) {
  const { t } = useTranslation("auth");
  const serverUrl = useServerUrl();
  const reason = useSelector(selectSignOutReason);
  // Only someone whose sign-in ran out wants to return to the screen that was open.
  const startsAfresh = reason === "asked" || reason === "deleted";
  usePostponedSignOut();

  return (
    <NavigationContainer
      theme={theme}
      linking={signedOutLinks}
      documentTitle={documentTitle}
      initialState={startsAfresh ? AT_SIGN_IN : undefined}
    >
      <Stack.Navigator screenOptions={{ header: (props) => <SignedOutHeader {...props} /> }}>
        {serverUrl !== "" && (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ title: t("signIn.title") }}
            />
            <Stack.Screen
              name="SignUp"
              component={SignUpScreen}
              options={{ title: t("signUp.title") }}
            />
            <Stack.Screen
              name="ResetPassword"
              component={ResetPasswordScreen}
              options={{ title: t("reset.title") }}
            />
            <Stack.Screen
              name="HowItWorks"
              component={IntroductionScreen}
              options={{ title: t("how.title") }}
            />
            <Stack.Screen
              name="Invitation"
              component={InvitationScreen}
              options={{ title: t("invitation.title") }}
            />
          </>
        )}
        <Stack.Screen
          name="ServerAddress"
          component={ServerAddressScreen}
          navigationKey={serverUrl || "none"}
          options={{ title: t("server.title") }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
