import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon } from "../ui/Icon";
import { Inline } from "../ui/Inline";
import { Touchable } from "../ui/Touchable";
import { FieldFrame } from "./FieldFrame";
import { useField, type FieldProps } from "./useField";

export function CheckboxField<Values extends FieldValues, Output>({
  label,
  hint,
  ...field
}: FieldProps<Values, Output>) {
  const { colors } = useAppTheme();
  const { value, onChange, setFocusTarget, error } = useField(field);
  const checked = value === true;
  return (
    <FieldFrame hint={hint} error={error}>
      <Touchable
        ref={setFocusTarget}
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.target}
      >
        <Inline gap={space.md} style={styles.content}>
          <Icon
            name={checked ? "checked" : "unchecked"}
            size={24}
            color={checked ? colors.primary : undefined}
          />
          <Text variant="bodyMedium" style={styles.label}>
            {label}
          </Text>
        </Inline>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  content: { minHeight: TOUCH_TARGET },
  label: { flex: 1 },
});
