const room = () => visualViewport?.height ?? innerHeight;

/** A browser's keyboard shrinks the viewport. If both do not fit into the rest, the field wins. */
function keepInSight(field: HTMLElement, button: HTMLElement | null) {
  function reveal() {
    const end = button?.getBoundingClientRect().bottom ?? Infinity;
    const isNear = end - field.getBoundingClientRect().top < room();
    if (isNear) button?.scrollIntoView({ block: "nearest" });
    field.scrollIntoView({ block: "nearest" });
  }
  visualViewport?.addEventListener("resize", reveal);
  field.addEventListener("blur", () => visualViewport?.removeEventListener("resize", reveal), {
    once: true,
  });

  return () => {
    // Someone who has left the field, or scrolled away from it, is not taken back.
    const { top, bottom } = field.getBoundingClientRect();
    if (document.activeElement === field && top > 0 && bottom < room()) reveal();
  };
}

export const useKeyboardClearance = () => ({ keepInSight });
