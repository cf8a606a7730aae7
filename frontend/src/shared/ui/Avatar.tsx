import { Text } from "react-native-paper";
import { MODEST_TEXT } from "../theme/fonts";
import { useAppTheme } from "../theme/theme";
import { Icon } from "./Icon";
import { initials } from "./initials";
import { Tile } from "./Tile";

export function Avatar({ name }: { name: string | null }) {
  const color = useAppTheme().colors.onPrimaryContainer;
  const letters = initials(name ?? "");
  return (
    <Tile tone={letters ? "primary" : "neutral"} round>
      {letters ? (
        <Text aria-hidden variant="titleSmall" {...MODEST_TEXT} style={{ color }}>
          {letters}
        </Text>
      ) : (
        <Icon name="person" />
      )}
    </Tile>
  );
}
