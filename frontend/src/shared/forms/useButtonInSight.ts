import { use, useRef } from "react";
import type { HostInstance, View } from "react-native";
import { KeepInSightContext } from "../ui/Scroller";

/** Keeps a form's focused field and its button above the keyboard, also when the form grows. */
export function useButtonInSight() {
  const keepInSight = use(KeepInSightContext);
  const buttonRef = useRef<View>(null);
  const measureAgain = useRef<() => void>(undefined);

  function onFieldFocus(field: HostInstance) {
    measureAgain.current = keepInSight(field, buttonRef.current);
  }

  return { buttonRef, onFieldFocus, onLayout: () => measureAgain.current?.() };
}
