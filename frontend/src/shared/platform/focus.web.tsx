import { useEffect, useEffectEvent, useMemo, useRef } from "react";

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

/** A browser drops the focus from whatever is disabled or hidden. This hands it back afterwards. */
export function useFocusReturn(away: boolean) {
  // Read while rendering, since an effect would find it gone.
  const holder = useMemo(() => away && document.activeElement, [away]);

  useEffect(() => {
    if (!(holder instanceof HTMLElement)) return;
    // A deleted row takes its button with it. The list or page around it then stands in.
    const area = holder.parentElement?.closest<HTMLElement>('[tabindex="0"]');
    return () =>
      queueMicrotask(() => {
        if (!document.activeElement?.matches("body, [inert] *")) return;
        (holder.isConnected ? holder : area)?.focus({ preventScroll: true });
      });
  }, [holder]);
}

/** Moves the focus to a panel's first button when it opens, and back when it closes. */
export function useFocusWhileOpen(open: boolean, onEscape?: () => void) {
  const panel = useRef<HTMLElement>(null);
  const onKey = useEffectEvent(({ key }: KeyboardEvent) => key === "Escape" && onEscape?.());
  useFocusReturn(open);

  useEffect(() => {
    if (!open) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    panel.current?.querySelector("button")?.focus({ preventScroll: true });
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [open]);

  return panel;
}

/** Props that keep keys and screen readers out of a view. */
export const outOfReach = (hidden: boolean) => ({ "aria-hidden": hidden, inert: hidden });
