import { useEffect, useState } from "react";
import { Animated, Easing, Platform, type ViewProps } from "react-native";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

const DURATION_MS = 220;

/** Moves its content into place. Paper's animation scale is 0 for people who ask for no motion. */
export function Entrance({ motion, style, ...view }: ViewProps & { motion: "rise" | "pop" }) {
  const { scale } = useAppTheme().animation;
  const [progress] = useState(() => new Animated.Value(scale === 0 ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS * scale,
      easing: Easing.out(motion === "pop" ? Easing.back(2) : Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [motion, progress, scale]);

  const between = (...outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const transform =
    motion === "pop" ? [{ scale: between(0.7, 1) }] : [{ translateY: between(space.xl, 0) }];
  return <Animated.View {...view} style={[style, { transform }]} />;
}
