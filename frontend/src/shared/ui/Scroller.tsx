import type { ComponentProps } from "react";
import { KeyboardAwareScrollView } from "../platform/keyboard";

/** Enough for a field's hint or error and the button that follows it. */
const ROOM_BELOW_CURSOR = 130;

export type ScrollerProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** Fills its parent, and scrolls the focused field clear of the keyboard. */
export function Scroller({ contentContainerStyle, ...scrollView }: ScrollerProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_BELOW_CURSOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
      {...scrollView}
    />
  );
}
