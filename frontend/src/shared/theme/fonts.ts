import { PixelRatio, Platform } from "react-native";
import { configureFonts } from "react-native-paper";

const isWeb = Platform.OS === "web";

const BODY_SIZE = 16;
const MODEST_SCALE = 1.3;

/** A length of which `growing` points follow the text size that the user has set, up to `limit`. */
export function growingWithText(points: number, growing = points, limit = 10) {
  if (!isWeb) return points + growing * (Math.min(PixelRatio.getFontScale(), limit) - 1);
  const rem = `min(1rem, ${BODY_SIZE * limit}px)`;
  // React Native Web takes any CSS length where React Native's types allow only a number.
  return `calc(${points - growing}px + ${growing / BODY_SIZE} * ${rem})` as unknown as number;
}

const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  ios: "System",
  default: "sans-serif",
});

const material = configureFonts({ config: { fontFamily, letterSpacing: 0 } });

/** The sizes in points, before the user's setting enlarges them. */
export const typeScale: typeof material = {
  ...material,
  headlineLarge: { ...material.headlineLarge, fontWeight: "700", letterSpacing: -0.5 },
  headlineSmall: { ...material.headlineSmall, fontWeight: "700", letterSpacing: -0.3 },
  titleLarge: { ...material.titleLarge, fontWeight: "600", fontSize: 20, lineHeight: 26 },
  titleMedium: { ...material.titleMedium, fontWeight: "600", lineHeight: 22 },
  titleSmall: { ...material.titleSmall, fontWeight: "600" },
  labelLarge: { ...material.labelLarge, fontWeight: "600", fontSize: 15 },
  labelMedium: { ...material.labelMedium, fontWeight: "600" },
  labelSmall: { ...material.labelSmall, fontWeight: "600" },
};

// As on a phone. A browser would let a word that is wider than its box push the box open.
const BREAKS_LONG_WORDS = { minWidth: 0, maxWidth: "100%" };

/**
 * A phone enlarges text by itself, but a browser's font size reaches only what is measured in rem.
 * As on phones, a heading gains no more points than body text does.
 */
function adjustableFonts(limit?: number) {
  if (!isWeb) return typeScale;
  const variants = Object.entries(typeScale).map(([variant, font]) => {
    if (!("fontSize" in font)) return [variant, font];
    const share = Math.min(1, BODY_SIZE / font.fontSize);
    const grown = (points: number) => growingWithText(points, points * share, limit);
    return [
      variant,
      {
        ...font,
        ...BREAKS_LONG_WORDS,
        fontSize: grown(font.fontSize),
        lineHeight: grown(font.lineHeight),
      },
    ];
  });
  return Object.fromEntries(variants) as typeof typeScale;
}

export const fonts = adjustableFonts();

/** Props for text in a bar or on a badge, which would crowd out the page if it grew as the rest does. */
export const MODEST_TEXT = {
  maxFontSizeMultiplier: MODEST_SCALE,
  theme: { fonts: adjustableFonts(MODEST_SCALE) },
};
