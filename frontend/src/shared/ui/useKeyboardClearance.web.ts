/** A browser's keyboard shrinks the viewport. If both do not fit into the rest, the field wins. */
function keepInSight(field: HTMLElement, button: HTMLElement | null) {
  function reveal(this: VisualViewport) {
    const end = button?.getBoundingClientRect().bottom ?? Infinity;
    const isNear = end - field.getBoundingClientRect().top < this.height;
    if (isNear) button?.scrollIntoView({ block: "nearest" });
    field.scrollIntoView({ block: "nearest" });
  }
  visualViewport?.addEventListener("resize", reveal);
  field.addEventListener("blur", () => visualViewport?.removeEventListener("resize", reveal), {
    once: true,
  });
}

export const useKeyboardClearance = () => ({ keepInSight });
