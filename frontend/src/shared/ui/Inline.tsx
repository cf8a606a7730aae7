import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../theme/metrics";

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the parts to both ends, and onto separate lines when they do not fit. */
  spread?: boolean;
  wrap?: boolean;
}

export function Inline({ gap = space.sm, spread, wrap = spread, style, ...view }: Props) {
  return (
    <View
      {...view}
      style={[
        styles.inline,
        { columnGap: gap },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  inline: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", rowGap: space.xs },
  spread: { justifyContent: "space-between" },
});
