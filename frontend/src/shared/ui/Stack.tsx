import type { ComponentPropsWithRef } from "react";
import { View } from "react-native";
import { space } from "../theme/metrics";

export function Stack({
  gap = space.md,
  style,
  ...view
}: ComponentPropsWithRef<typeof View> & { gap?: number }) {
  return <View {...view} style={[{ gap }, style]} />;
}
