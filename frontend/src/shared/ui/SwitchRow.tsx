import { Pressable, StyleSheet } from "react-native";
import { Switch, Text } from "react-native-paper";
import { space, TOUCH_TARGET } from "../theme/metrics";
import { Inline } from "./Inline";
import { Muted } from "./Muted";

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, disabled }: Props) {
  return (
    <Inline gap={space.md}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="bodyLarge">{label}</Text>
        {description ? <Muted>{description}</Muted> : null}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
});
