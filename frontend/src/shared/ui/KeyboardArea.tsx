import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView } from "../platform/keyboard";

/** Fills its parent and shrinks above the keyboard. For a list with a field above it. */
export function KeyboardArea({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
