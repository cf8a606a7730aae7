import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/**
 * A ref for a page that says at its top where the reader stands. When that changes, the page goes
 * back there, so that the result of an action is never out of view.
 */
export function useTopOnChange(standing: unknown) {
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const shown = useRef(standing);
  // A page beneath another screen cannot scroll, so it waits for its turn.
  useFocusEffect(
    useCallback(() => {
      if (standing !== shown.current) page.current?.scrollTo({ y: 0, animated: false });
      shown.current = standing;
    }, [standing]),
  );
  return page;
}
