import { useState, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { growingWithText, typeScale } from "../theme/fonts";
import { CONTROL_HEIGHT, radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

export interface InputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  /** How far a multiline field shrinks and grows with its text. Beyond that, it scrolls. */
  lines?: { min: number; max: number };
  /** A unit or a small button, inside the field's right end. */
  adornment?: ReactNode;
}

const USUAL_LINES = { min: 3, max: 10 };

// A phone's field grows unasked, and the outline below stands in for a browser's focus ring.
const browserStyle = Platform.select<object>({
  web: { fieldSizing: "content", outlineStyle: "none", textOverflow: "ellipsis" },
});

function heightOf(lines: number) {
  const text = lines * typeScale.bodyLarge.lineHeight;
  return growingWithText(text + 2 * space.md, text);
}

export function Input({
  label,
  invalid,
  lines = USUAL_LINES,
  adornment,
  onFocus,
  onBlur,
  ...input
}: InputProps) {
  const { colors, dark, fonts } = useAppTheme();
  const [focused, setFocused] = useState(false);

  const { fontFamily, fontSize, lineHeight } = fonts.bodyLarge;
  const restingColor = focused ? colors.primary : colors.outline;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        // A browser would offer what was typed to the next person who signs in.
        autoComplete="off"
        keyboardAppearance={dark ? "dark" : "light"}
        cursorColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        textAlignVertical={input.multiline ? "top" : "center"}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          browserStyle,
          { fontFamily, fontSize, color: colors.onSurface },
          input.multiline && {
            lineHeight,
            minHeight: heightOf(lines.min),
            maxHeight: heightOf(lines.max),
          },
        ]}
        {...input}
      />
      {adornment !== undefined && <View style={styles.adornment}>{adornment}</View>}
      <View
        style={[
          styles.outline,
          { borderWidth: focused ? 2 : 1, borderColor: invalid ? colors.error : restingColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", borderRadius: radius.control, overflow: "hidden" },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  adornment: {
    minWidth: TOUCH_TARGET,
    marginRight: space.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.control,
    pointerEvents: "none",
  },
});
