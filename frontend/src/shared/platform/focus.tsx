import { Pressable, StyleSheet } from "react-native";

/** Where the Tab key goes in a browser. A phone's system sees to that itself. */

export function Backdrop({ onPress }: { onPress: () => void }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}

export const singleTabStop = null;

export function useFocusWhileOpen(_open: boolean, _onEscape?: () => void) {
  return null;
}

export function useFocusReturn(_away: boolean) {}

export const outOfReach = (hidden: boolean) => ({ "aria-hidden": hidden });
