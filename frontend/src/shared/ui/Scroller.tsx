import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "../platform/keyboard";

/** Enough for a field's hint or error and the button that follows it. */
const ROOM_BELOW_CURSOR = 130;

/** Fills its parent, and scrolls the focused field clear of the keyboard. */
export function Scroller({ contentContainerStyle, ...scrollView }: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_BELOW_CURSOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
      {...scrollView}
    />
  );
}
