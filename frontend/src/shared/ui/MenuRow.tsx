import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { growingWithText } from "../theme/fonts";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Inline } from "./Inline";
import { Muted } from "./Muted";
import { Touchable } from "./Touchable";

interface Props {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  tone?: Tone;
  /** Set on the rows of a choice, which end in a tick or nothing instead of a chevron. */
  chosen?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, title, subtitle, value, tone, chosen, onPress }: Props) {
  const { colors, tones } = useAppTheme();
  return (
    <Touchable
      role={chosen === undefined ? "button" : "radio"}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.target}
    >
      <Inline gap={space.md} style={styles.content}>
        <Inline wrap gap={space.md} style={styles.main}>
          {icon && <Icon name={icon} size={22} color={tones[tone ?? "primary"].main} />}
          <View style={styles.words}>
            <Inline spread>
              <Text variant="bodyLarge" style={[styles.title, tone && { color: tones[tone].main }]}>
                {title}
              </Text>
              {value ? <Muted>{value}</Muted> : null}
            </Inline>
            {subtitle ? <Muted>{subtitle}</Muted> : null}
          </View>
        </Inline>
        {chosen === undefined && <Icon name="forward" />}
        {chosen && <Icon name="check" color={colors.primary} />}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: -space.sm, marginVertical: -space.xs, borderRadius: radius.card },
  content: { minHeight: TOUCH_TARGET, padding: space.sm },
  main: { flex: 1 },
  // Large text moves below the icon.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: growingWithText(110) },
  title: { flexShrink: 1, maxWidth: "100%" },
});
