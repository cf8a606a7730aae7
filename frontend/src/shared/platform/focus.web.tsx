import { useEffectEvent, useLayoutEffect, useRef } from "react";

/** Not a Pressable, on which a modal's focus trap would stop. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return <div aria-hidden onClick={onPress} style={{ position: "absolute", inset: 0 }} />;
}

/** The ref of a widget that has keys of its own: Tab passes over everything inside it. */
export function singleTabStop(widget: HTMLElement | null) {
  if (!widget) return;
  function skipParts() {
    widget
      ?.querySelectorAll("button, [tabindex]")
      .forEach((part) => part.setAttribute("tabindex", "-1"));
  }
  skipParts();
  new MutationObserver(skipParts).observe(widget, { childList: true, subtree: true });
}

/** Moves the focus to a panel's first button when it opens, and back when it closes. */
export function useFocusWhileOpen(open: boolean, onEscape: () => void) {
  const panel = useRef<HTMLElement>(null);
  const onKey = useEffectEvent(({ key }: KeyboardEvent) => key === "Escape" && onEscape());

  useLayoutEffect(() => {
    if (!open) return;
    const opener = document.activeElement;
    const listener = (event: KeyboardEvent) => onKey(event);
    panel.current?.querySelector("button")?.focus({ preventScroll: true });
    document.addEventListener("keydown", listener);
    return () => {
      document.removeEventListener("keydown", listener);
      // React puts the focus back where it was after each update, so this waits for that.
      if (opener instanceof HTMLElement) queueMicrotask(() => opener.focus());
    };
  }, [open]);

  return panel;
}

/** A browser takes the focus from a button that is disabled while it works. This gives it back. */
export function useFocusAfterWork(busy: boolean) {
  const ref = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const button = ref.current;
    if (!busy || button !== document.activeElement) return;
    return () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) button?.focus({ preventScroll: true });
      });
  }, [busy]);

  return ref;
}

/** Props that keep keys and screen readers out of a view. */
export const outOfReach = (hidden: boolean) => ({ "aria-hidden": hidden, inert: hidden });
