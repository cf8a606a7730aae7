import { useTheme } from "react-native-paper";
import { fonts } from "./fonts";
import { radius } from "./metrics";
import { palettes, type Scheme } from "./palettes";

// Written out whole, because importing Paper's own themes would bundle all of Paper.
function createTheme(scheme: Scheme) {
  const inverse = palettes[scheme === "dark" ? "light" : "dark"];
  const { page, card, text, muted, outline, rule, onTone, tones } = palettes[scheme];
  return {
    version: 3 as const,
    isV3: true as const,
    dark: scheme === "dark",
    animation: { scale: 1 },
    roundness: radius.card,
    fonts,
    tones,
    colors: {
      primary: tones.primary.main,
      onPrimary: onTone,
      primaryContainer: tones.primary.container,
      onPrimaryContainer: tones.primary.onContainer,
      secondary: tones.primary.main,
      onSecondary: onTone,
      secondaryContainer: tones.primary.container,
      onSecondaryContainer: tones.primary.onContainer,
      tertiary: tones.accent.main,
      onTertiary: onTone,
      tertiaryContainer: tones.accent.container,
      onTertiaryContainer: tones.accent.onContainer,
      error: tones.negative.main,
      onError: onTone,
      errorContainer: tones.negative.container,
      onErrorContainer: tones.negative.onContainer,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: tones.neutral.container,
      onSurfaceVariant: muted,
      outline,
      outlineVariant: rule,
      inverseSurface: inverse.tones.neutral.container,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.tones.primary.main,
      surfaceDisabled: tones.neutral.container,
      onSurfaceDisabled: outline,
      shadow: "#000000",
      scrim: "#000000",
      backdrop: "rgba(5, 10, 16, 0.6)",
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const themes = { light: createTheme("light"), dark: createTheme("dark") };

export type AppTheme = typeof themes.light;

/** What a colour means. The accent marks whatever needs the member to act. */
export type Tone = keyof AppTheme["tones"];

export const useAppTheme = () => useTheme<AppTheme>();
