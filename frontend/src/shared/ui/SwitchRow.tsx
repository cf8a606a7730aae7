import { Pressable, StyleSheet, View } from "react-native";
import { Switch, Text } from "react-native-paper";
import { TOUCH_TARGET } from "../theme/metrics";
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
    <View style={styles.row}>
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
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={styles.switch}
      />
    </View>
  );
}

const ROOM_FOR_SWITCH = 72;

// The switch alone is too small a target, so it lies on top of the words, which take the whole row.
const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  words: { minHeight: TOUCH_TARGET, paddingRight: ROOM_FOR_SWITCH, justifyContent: "center" },
  switch: { position: "absolute", right: 0 },
});
