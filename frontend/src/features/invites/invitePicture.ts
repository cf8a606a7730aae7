import { Platform } from "react-native";
import type Svg from "react-native-svg";

export const INVITE_CARD = { width: 300, height: 400 };

// Phones draw at their screen's density by themselves. A browser would give one pixel a point.
const SHARPNESS = 4;
const PICTURE_SIZE = Platform.select({
  web: { width: SHARPNESS * INVITE_CARD.width, height: SHARPNESS * INVITE_CARD.height },
});

/** The card as it stands on the screen, as the bytes of a PNG. */
export async function pictureOf(card: Svg) {
  const base64 = await new Promise<string>((resolve) => card.toDataURL(resolve, PICTURE_SIZE));
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}
