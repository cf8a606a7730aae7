import { StyleSheet, View } from "react-native";
import { radius, space } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";
import { Muted } from "./Muted";
import { Stack } from "./Stack";

interface Props {
  value: number;
  max: number;
  label: string;
  tone?: Tone;
  /** A threshold on the way to `max`, drawn as a notch. */
  mark?: number;
}

export function Progress({ value, max, label, tone = "primary", mark }: Props) {
  const { colors, tones } = useAppTheme();
  const reached = Math.min(value, max);
  const share = (part: number) => `${(100 * part) / Math.max(max, 1)}%` as const;
  return (
    <Stack gap={space.xs}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={reached}
        style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
      >
        <View style={[styles.bar, { width: share(reached), backgroundColor: tones[tone].main }]} />
        {mark !== undefined && (
          <View style={[styles.mark, { left: share(mark), backgroundColor: colors.onSurface }]} />
        )}
      </View>
      <Muted>{label}</Muted>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radius.round },
  mark: { position: "absolute", top: -3, bottom: -3, width: 2 },
});
