import { useState } from "react";
import { useWindowDimensions, type HostInstance } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { growingWithText } from "../theme/fonts";
import { barHeight, space } from "../theme/metrics";

/** Gives the function to call when the two may have moved, as they do when an error appears. */
export type KeepInSight = (field: HostInstance, button: HostInstance | null) => () => void;

/** The rest of the field, and its hint or error. */
const LEAST_CLEARANCE = growingWithText(64, 40);

/**
 * How far the cursor must stay above the keyboard for the form's button to show as well. In a form
 * too long for that, the field comes first.
 */
export function useKeyboardClearance() {
  const keyboard = useKeyboardState(({ height }) => height);
  const above = useSafeAreaInsets().top + barHeight.header;
  const room = useWindowDimensions().height - above - keyboard;
  const [heights, setHeights] = useState({ field: 0, rest: 0 });

  function measure(field: HostInstance, button: HostInstance | null) {
    if (!button) return setHeights({ field: 0, rest: 0 });
    field.measureInWindow((_x, top, _width, height) =>
      button.measureInWindow((_x, buttonTop, _width, buttonHeight) =>
        setHeights({ field: height, rest: buttonTop + buttonHeight - top - height }),
      ),
    );
  }

  const keepInSight: KeepInSight = (field, button) => {
    measure(field, button);
    return () => measure(field, button);
  };

  const wanted = Math.max(heights.rest + space.page, LEAST_CLEARANCE);
  return { clearance: heights.field + wanted <= room ? wanted : LEAST_CLEARANCE, keepInSight };
}
