import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { Scheme } from "./palettes";
import { themes } from "./theme";

export function navigationTheme(scheme: Scheme): Theme {
  const { dark, colors } = themes[scheme];
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.tertiary,
    },
  };
}
