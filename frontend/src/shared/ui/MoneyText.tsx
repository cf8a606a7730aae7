import { StyleSheet, View } from "react-native";
import { useFormat } from "../i18n/useFormat";
import { useAppTheme } from "../theme/theme";
import { Muted } from "./Muted";
import { UnbrokenText } from "./UnbrokenText";

const DIRECTIONS = {
  in: { sign: "+", tone: "positive" },
  out: { sign: "−", tone: "negative" },
} as const;

interface Props {
  amount: number;
  currency: string;
  direction?: keyof typeof DIRECTIONS;
  caption?: string;
}

export function MoneyText({ amount, currency, direction, caption }: Props) {
  const { money } = useFormat();
  const { colors, tones } = useAppTheme();
  const moving = direction && amount !== 0 ? DIRECTIONS[direction] : undefined;
  const resting = amount === 0 ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <View style={styles.money}>
      <UnbrokenText
        variant="titleMedium"
        style={[styles.amount, { color: moving ? tones[moving.tone].main : resting }]}
      >
        {moving ? moving.sign + money(Math.abs(amount), currency) : money(amount, currency)}
      </UnbrokenText>
      {caption ? <Muted small>{caption}</Muted> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  money: { maxWidth: "100%", marginLeft: "auto", alignItems: "flex-end" },
  amount: { fontWeight: "700", fontVariant: ["tabular-nums"] },
});
