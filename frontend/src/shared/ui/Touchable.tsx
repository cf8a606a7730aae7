import type { ComponentProps, KeyboardEvent } from "react";
import { Platform } from "react-native";
import { TouchableRipple } from "react-native-paper";

interface Props extends Omit<ComponentProps<typeof TouchableRipple>, "onPress"> {
  role?: "button" | "radio" | "checkbox";
  onPress: () => void;
}

/** Whatever can be pressed, with a ripple that keeps to its corners. */
export function Touchable({ role = "button", onPress, ...ripple }: Props) {
  // React Native Web lets the space bar press buttons only.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== " " || role === "button") return;
    event.preventDefault();
    onPress();
  }

  return (
    <TouchableRipple
      {...ripple}
      {...Platform.select({ web: { onKeyDown } })}
      role={role}
      onPress={() => onPress()}
      borderless
    />
  );
}
