import { expect } from "@playwright/test";

/** Runs in the page. Lists the text that is cut off or spills out of its box, and split numbers. */
function findSpoiltText() {
  const SLACK = 2;
  const NUMBER = /(?<![\w@./-])\d[\d.,]*\d(?![\w@-])/g;

  function linesOf(node, start, length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, start + length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }
  const matchesIn = (node, pattern) =>
    [...node.data.matchAll(pattern)].map((match) => linesOf(node, match.index, match[0].length));

  function sticksOut(node) {
    const words = matchesIn(node, /\S+/g).flat();
    let scrollsDown = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const { left, right, top, bottom, width } = box.getBoundingClientRect();
      if (overflowX === "auto") return false;
      scrollsDown ||= overflowY === "auto";
      const cuts = overflowY === "hidden" && !scrollsDown;
      const isOutside = (word) =>
        word.left < left - SLACK ||
        word.right > right + SLACK ||
        (cuts && (word.top < top - SLACK || word.bottom > bottom + SLACK));
      if (width > 0 && words.some(isOutside)) return true;
    }
    return false;
  }

  const findings = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const element = node.parentElement;
    const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isShown || element.closest("[aria-hidden=true], [role=img], svg")) continue;
    if (sticksOut(node)) findings.push(`cut off: ${node.data}`);
    if (matchesIn(node, NUMBER).some((lines) => lines.length > 1)) {
      findings.push(`split number: ${node.data}`);
    }
  }
  return findings;
}

export const spoiltText = (page) => page.evaluate(findSpoiltText);

/** Does what the font size in Chromium's settings does. */
export async function setTextScale(page, scale) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

/** Checks that all text can be read whole, at its usual size and at 200%. */
export async function expectLegible(page) {
  await expect.poll(() => spoiltText(page)).toEqual([]);
  await setTextScale(page, 2);
  await expect.poll(() => spoiltText(page), "text at 200%").toEqual([]);
  await setTextScale(page, 1);
}
