import { useSyncExternalStore } from "react";
import { DeviceEventEmitter, Keyboard } from "react-native";

/** Sends the events that a phone sends when its keyboard takes this height. */
export function moveKeyboard(height) {
  const change = height > 0 ? "Show" : "Hide";
  for (const moment of ["Will", "Did"]) {
    DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates: { height } });
  }
}

function onKeyboardChange(listener) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((event) =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** In the keyboard library's own mock, the keyboard never opens. */
export function useKeyboardState(select) {
  const height = useSyncExternalStore(onKeyboardChange, () => Keyboard.metrics()?.height ?? 0);
  return select({ height });
}
