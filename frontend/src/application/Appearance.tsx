import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { languageFor, usePreferences } from "../features/preferences/preferences";
import { i18n } from "../shared/i18n/i18n";
import { describePage } from "../shared/platform/page";
import { UiProvider } from "../shared/ui/UiProvider";

export function Appearance({ children }: PropsWithChildren) {
  const preferences = usePreferences();
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preferences.theme === "device" ? deviceScheme : preferences.theme;
  const language = languageFor(preferences.language);

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useLayoutEffect(() => describePage({ language, scheme }), [language, scheme]);

  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <UiProvider scheme={scheme}>{children}</UiProvider>
    </SafeAreaProvider>
  );
}
