import { StyleSheet } from "react-native";
import { Text, type TextProps } from "react-native-paper";

/** An amount or a short label. Where its line is too short it shrinks, and is never split or cut. */
export function UnbrokenText({ style, ...text }: TextProps<never>) {
  return <Text {...text} numberOfLines={1} adjustsFontSizeToFit style={[style, styles.text]} />;
}

// A set line height would not shrink with the letters.
const styles = StyleSheet.create({ text: { maxWidth: "100%", lineHeight: undefined } });
