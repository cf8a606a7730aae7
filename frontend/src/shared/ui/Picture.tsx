import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useAppTheme } from "../theme/theme";
import { pictures, type Ink, type PictureName } from "./pictures";

export function Picture({ name }: { name: PictureName }) {
  const { colors, dark } = useAppTheme();
  const fills: Record<Ink, string> = {
    line: "none",
    paper: colors.surface,
    rain: colors.primary,
    warm: dark ? colors.tertiary : colors.tertiaryContainer,
  };
  return (
    <Svg width={180} height={144} viewBox="0 0 160 128" style={styles.picture} aria-hidden>
      <G fill={colors.primaryContainer}>
        <Circle cx={80} cy={64} r={60} />
        <Circle cx={14} cy={96} r={6} />
        <Circle cx={145} cy={26} r={8} />
      </G>
      <G stroke={colors.primary} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {pictures[name].map(([ink, path]) => (
          <Path key={path} d={path} fill={fills[ink]} />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ picture: { alignSelf: "center" } });
