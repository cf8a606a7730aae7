import Svg, { Path, Rect } from "react-native-svg";
import { logo } from "../theme/logo";

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`} aria-hidden>
      <Rect width={logo.size} height={logo.size} rx={logo.corner} fill={logo.ground} />
      {logo.shapes.map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
