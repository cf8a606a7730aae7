import { Text } from "react-native-paper";
import { useFormat } from "../i18n/useFormat";
import { useAppTheme } from "../theme/theme";
import { Tile } from "./Tile";

export function DateTile({ date, timeZone }: { date: Date | string; timeZone?: string }) {
  const { colors } = useAppTheme();
  const { month, day } = useFormat().monthAndDay(date, timeZone);
  return (
    <Tile tone="neutral">
      <Text
        variant="labelSmall"
        style={{ color: colors.onSurfaceVariant, textTransform: "uppercase" }}
      >
        {month}
      </Text>
      <Text variant="titleMedium">{day}</Text>
    </Tile>
  );
}
