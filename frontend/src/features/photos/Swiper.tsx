import type { ComponentProps } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Gallery } from "react-native-zoom-toolkit";

// Loaded late, as the gesture libraries are larger than all signed-in screens together.

export default function Swiper(gallery: ComponentProps<typeof Gallery<string>>) {
  // On Android, gestures inside a modal need a root of their own.
  return (
    <GestureHandlerRootView>
      <Gallery {...gallery} />
    </GestureHandlerRootView>
  );
}
