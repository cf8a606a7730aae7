import type { KeyboardEvent, PropsWithChildren } from "react";

const TAB_STOPS = ':is(button, input, [tabindex="0"]):not(:disabled, [inert] *)';
const ROW = { display: "flex", flexDirection: "column" } as const;

const rowOf = (stop: Element) => stop.closest("[data-row]");
const topOfRow = (stop: Element) => rowOf(stop)?.getBoundingClientRect().top ?? 0;

function tabInOrder(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== "Tab") return;
  const { currentTarget: list, target, shiftKey: backwards } = event;
  const stops = [list, ...list.querySelectorAll<HTMLElement>(TAB_STOPS)];
  const inRows = stops.filter(rowOf).sort((a, b) => topOfRow(a) - topOfRow(b));
  const asShown = stops.map((stop) => (rowOf(stop) ? inRows.shift() : stop));
  const place = asShown.findIndex((stop) => stop === target);
  if (place === -1) return;

  const next = asShown[place + (backwards ? -1 : 1)];
  // From the document's last stop in the list, the browser itself leads out of it.
  if (!next) return stops.at(backwards ? 0 : -1)?.focus({ preventScroll: true });
  event.preventDefault();
  next.focus();
}

/** Recycled rows lie in the document in no order. These props make Tab follow the order on show. */
export const tabsInOrder = { onKeyDownCapture: tabInOrder };

const passFocusOn = (row: HTMLDivElement) => () => {
  if (!row.contains(document.activeElement)) return;
  row.closest<HTMLElement>('[tabindex="0"]')?.focus({ preventScroll: true });
};

/** A row of such a list. If it goes while it has the focus, the list takes that over. */
export function FocusRow({ children }: PropsWithChildren) {
  return (
    <div ref={passFocusOn} data-row style={ROW}>
      {children}
    </div>
  );
}
