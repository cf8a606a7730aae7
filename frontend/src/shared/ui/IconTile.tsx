import { useAppTheme, type Tone } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Tile } from "./Tile";

export function IconTile({ icon, tone = "primary" }: { icon: IconName; tone?: Tone }) {
  const { tones } = useAppTheme();
  return (
    <Tile tone={tone}>
      <Icon name={icon} size={22} color={tones[tone].main} />
    </Tile>
  );
}
