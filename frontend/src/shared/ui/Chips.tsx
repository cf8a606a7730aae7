import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import type { Option, OptionValue } from "./option";
import { Touchable } from "./Touchable";

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Chips<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = option.value === value;
        const icon = chosen ? "check" : option.icon;
        const color = chosen ? colors.onPrimaryContainer : colors.onSurface;
        const look = chosen
          ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
          : { borderColor: colors.outline };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, look]}
          >
            <Inline gap={space.xs} style={styles.content}>
              {icon && <Icon name={icon} size={18} color={color} />}
              <Text variant="labelLarge" style={[styles.label, { color }]}>
                {option.label}
              </Text>
            </Inline>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: { flexGrow: 1, maxWidth: "100%", borderWidth: 1, borderRadius: radius.control },
  content: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm, justifyContent: "center" },
  label: { flexShrink: 1 },
});
