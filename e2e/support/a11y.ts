import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. Names each control or text that is off the screen with no way to scroll to it. */
function findCutOff(): string[] {
  const SLACK = 2;
  const CONTROLS = 'button, input, textarea, [role=checkbox], [role=radio], [role=tab], [role=link]';
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const scrolls = (element: Element | null, way: 'overflowX' | 'overflowY'): boolean =>
    element !== null &&
    ((/auto|scroll/.test(getComputedStyle(element)[way]) && element.clientHeight >= 40) ||
      scrolls(element.parentElement, way));
  const holdsText = (element: Element): boolean =>
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');

  return [...root.querySelectorAll('*')]
    .filter((element) => element.matches(CONTROLS) || holdsText(element))
    .filter((element) => !element.closest('[aria-hidden=true], svg, .maplibregl-marker'))
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return (
        ((left < -SLACK || right > innerWidth + SLACK) && !scrolls(element, 'overflowX')) ||
        ((top < -SLACK || bottom > innerHeight + SLACK) && !scrolls(element, 'overflowY'))
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent.slice(0, 60));
}

async function seriousFindings(page: Page): Promise<string[]> {
  // Contrast cannot be measured on a sheet that is still fading in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((each) => each.playState !== 'running' || each.effect?.getTiming().iterations === Infinity),
  );
  // It gets its role only once it is in, and is hidden from readers under another sheet.
  await expect(page.locator('[aria-modal]:not([role=dialog], [aria-hidden=true])')).toHaveCount(0);
  // The legacy mode saves opening a second page, which only frames from other origins need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/**
 * The screen as it stands has no serious or critical axe finding, and loses no control or text when zoomed to 200%.
 * A browser zooms by halving the viewport, so a phone's 390 points become 195. Wait for the content before calling.
 */
export async function expectAccessible(page: Page): Promise<void> {
  const screen = new URL(page.url()).pathname;
  expect.soft(await seriousFindings(page), `axe on ${screen}`).toEqual([]);

  const size = page.viewportSize();
  if (!size) throw new Error('The page needs a fixed viewport');
  const resize = async (width: number, height: number): Promise<void> => {
    await page.setViewportSize({ width, height });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  };
  await resize(Math.round(size.width / 2), Math.round(size.height / 2));
  await expect
    .configure({ soft: true, timeout: 8000 })
    .poll(() => page.evaluate(findCutOff), `cut off at 200% on ${screen}`)
    .toEqual([]);
  await resize(size.width, size.height);
}
