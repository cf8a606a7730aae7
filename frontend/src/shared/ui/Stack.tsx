import { View, type ViewProps } from "react-native";
import { space } from "../theme/metrics";

export function Stack({ gap = space.md, style, ...view }: ViewProps & { gap?: number }) {
  return <View {...view} style={[{ gap }, style]} />;
}
