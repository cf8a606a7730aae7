import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { radius, space } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Inline } from "./Inline";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const QUARTER_OPAQUE = "40";

export function StatusBadge({ label, tone = "neutral", icon }: Props) {
  const { main, container, onContainer } = useAppTheme().tones[tone];
  return (
    <Inline
      gap={space.xs}
      style={[styles.badge, { backgroundColor: container, borderColor: main + QUARTER_OPAQUE }]}
    >
      {icon && <Icon name={icon} size={14} color={onContainer} />}
      <Text variant="labelMedium" style={[styles.label, { color: onContainer }]}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
