import { useAppTheme } from "../theme/theme";
import { icons, type IconName } from "./icons";

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color }: Props) {
  const { colors } = useAppTheme();
  const Drawing = icons[name];
  return (
    <Drawing
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}
