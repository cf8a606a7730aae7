import { Text } from "react-native-paper";
import { useFormat } from "../i18n/useFormat";
import { useAppTheme } from "../theme/theme";
import { Tile } from "./Tile";

export function DateTile({ date, timeZone }: { date: string; timeZone: string }) {
  const color = useAppTheme().colors.onSurfaceVariant;
  const { month, dayOfMonth, year } = useFormat();
  return (
    <Tile tone="neutral">
      <Text variant="labelSmall" style={{ color, textTransform: "uppercase" }}>
        {month(date, timeZone)}
      </Text>
      <Text variant="titleMedium" style={{ marginVertical: -2 }}>
        {dayOfMonth(date, timeZone)}
      </Text>
      <Text variant="labelSmall" style={{ color }}>
        {year(date, timeZone)}
      </Text>
    </Tile>
  );
}
