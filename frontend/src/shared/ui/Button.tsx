import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFocusReturn } from "../platform/focus";
import { CONTROL_HEIGHT, radius, space } from "../theme/metrics";
import { useAppTheme, type AppTheme } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Touchable } from "./Touchable";

type Kind = "primary" | "secondary" | "outlined" | "text" | "danger";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

function coloursOf(kind: Kind, disabled: boolean, { colors }: AppTheme) {
  const none = "transparent";
  if (disabled) {
    return { fill: kind === "text" ? none : colors.surfaceDisabled, ink: colors.onSurfaceDisabled };
  }
  return {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    secondary: { fill: colors.primaryContainer, ink: colors.onPrimaryContainer },
    outlined: { fill: none, ink: colors.primary },
    text: { fill: none, ink: colors.primary },
    danger: { fill: colors.error, ink: colors.onError },
  }[kind];
}

/** Paper's own button cuts its label off after one line, which German and large text outgrow. */
export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  disabled = false,
  busy = false,
}: ButtonProps) {
  const theme = useAppTheme();
  const { fill, ink } = coloursOf(kind, disabled, theme);
  const borderColor = kind === "outlined" && !disabled ? theme.colors.outline : "transparent";
  useFocusReturn(busy);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor }]}
    >
      <View style={styles.content}>
        {busy && <ActivityIndicator color={ink} aria-hidden />}
        {!busy && icon && <Icon name={icon} color={ink} />}
        <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const BORDER = 1;

const styles = StyleSheet.create({
  button: { maxWidth: "100%", borderRadius: radius.control, borderWidth: BORDER },
  content: {
    minHeight: CONTROL_HEIGHT - 2 * BORDER,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  label: { flexShrink: 1, textAlign: "center" },
});
