import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { expectLegible } from "./legibility";

const SMALLEST_TARGET = 44;
// A switch is left out, because its whole row can be pressed.
const TARGETS =
  ":is(button, textarea, input, [role=radio], [role=checkbox], [role=tab]):not([role=switch]):visible";

// The app has no frames, so axe can do without the second page that it would open for them.
const axeOn = (page) => new AxeBuilder({ page }).setLegacyMode();

async function seriousFindings(axe) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const smallTargets = (page) =>
  page.locator(TARGETS).evaluateAll(
    (targets, least) =>
      targets.flatMap((target) => {
        const { width, height } = target.getBoundingClientRect();
        const isSmall = Math.round(Math.min(width, height)) < least;
        return isSmall ? `${target.ariaLabel ?? target.textContent}: ${width} by ${height}` : [];
      }),
    SMALLEST_TARGET,
  );

async function switchScheme(page) {
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  await page.emulateMedia({ colorScheme: isDark ? "light" : "dark" });
  await page.evaluate(async () => {
    await new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn)));
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  });
}

/** Checks the page with axe, its contrast in light and in dark, its targets and its text. */
export async function expectAccessible(page) {
  expect(await seriousFindings(axeOn(page))).toEqual([]);
  expect(await smallTargets(page)).toEqual([]);
  await expectLegible(page);
  await switchScheme(page);
  expect(await seriousFindings(axeOn(page).withRules("color-contrast"))).toEqual([]);
  await switchScheme(page);
}

export async function tabTo(page, target) {
  await target.waitFor();
  await expect(async () => {
    await page.keyboard.press("Tab");
    expect(await target.evaluate((element) => element.matches(":focus"))).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
}

/** Presses a key as often as there are names, and expects a visible focus on each of them in turn. */
export async function expectFocusOrder(page, key, names) {
  for (const name of names) {
    await page.keyboard.press(key);
    const focused = page.locator(":focus-visible");
    await expect(focused).toHaveAccessibleName(name);
    await expect(focused).toBeInViewport();
  }
}
