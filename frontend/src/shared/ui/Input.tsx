import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

export type InputProps = Omit<ComponentProps<typeof TextInput>, "label" | "style"> & {
  label: string;
  /** A unit or a small button, inside the field's right end. */
  adornment?: ReactNode;
};

const HEIGHT = 48;

export function Input({ label, adornment, ...input }: InputProps) {
  const { colors } = useAppTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={input.error}
        numberOfLines={input.multiline ? 4 : undefined}
        outlineStyle={styles.outline}
        style={[!input.multiline && styles.line, { backgroundColor: colors.surface }]}
        contentStyle={[input.multiline && styles.lines, adornment !== undefined && styles.adorned]}
        {...input}
      />
      {adornment !== undefined && <View style={styles.adornment}>{adornment}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  line: { height: HEIGHT },
  lines: { minHeight: 2 * HEIGHT, paddingTop: space.md, paddingBottom: space.md },
  adorned: { paddingRight: TOUCH_TARGET + space.md },
  adornment: {
    position: "absolute",
    top: 0,
    right: space.xs,
    bottom: 0,
    minWidth: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
