import { createContext, type ComponentProps } from "react";
import { KeyboardAwareScrollView } from "../platform/keyboard";
import { useKeyboardClearance, type KeepInSight } from "./useKeyboardClearance";

export const KeepInSightContext = createContext<KeepInSight>(() => () => {});

export type ScrollerProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** Fills its parent, and scrolls the focused field and its form's button clear of the keyboard. */
export function Scroller({ contentContainerStyle, ...scrollView }: ScrollerProps) {
  const { clearance, keepInSight } = useKeyboardClearance();
  return (
    <KeepInSightContext value={keepInSight}>
      <KeyboardAwareScrollView
        bottomOffset={clearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
        {...scrollView}
      />
    </KeepInSightContext>
  );
}
