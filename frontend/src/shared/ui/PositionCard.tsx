import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Circle } from "react-native-svg";
import { radius, space } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";
import { Heading } from "./Heading";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { useCardSurface } from "./useCardSurface";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  badge?: ReactNode;
}

const RIPPLE_RADII = [36, 68, 100, 132];

/** Says where the member stands, in one sentence. Its children are the next step. */
export function PositionCard({
  icon,
  tone = "primary",
  title,
  detail,
  badge,
  children,
}: PropsWithChildren<Props>) {
  const { colors, tones } = useAppTheme();
  const { main, container, onContainer: color } = tones[tone];
  const surface = useCardSurface();
  return (
    <View style={[surface, styles.card]}>
      <Stack style={[styles.part, { backgroundColor: container }]}>
        <Svg width={170} height={150} style={styles.ripples} aria-hidden>
          {RIPPLE_RADII.map((r) => (
            <Circle key={r} cx={150} cy={10} r={r} fill={main} opacity={0.035} />
          ))}
        </Svg>
        <Inline spread>
          <View style={[styles.emblem, { backgroundColor: main }]}>
            <Icon name={icon} size={24} color={colors.onPrimary} />
          </View>
          {badge}
        </Inline>
        <Stack gap={space.xs} aria-live="polite">
          <Heading color={color}>{title}</Heading>
          {detail ? (
            <Text variant="bodyMedium" style={{ color }}>
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {Children.toArray(children).length > 0 && <Stack style={styles.part}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  part: { padding: space.lg, overflow: "hidden" },
  ripples: { position: "absolute", top: 0, right: 0 },
  emblem: { padding: space.sm, borderRadius: radius.control },
});
