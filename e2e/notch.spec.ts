import type { Page } from '@playwright/test';
import { publishClip } from '../server/test/actions.ts';
import { expect, signIn, test } from './support/test.ts';

type Insets = Record<'top' | 'bottom' | 'left' | 'right', number>;

/** An iPhone 15, and a Pro Max on its side. */
const HOLDS: Record<string, { width: number; height: number; insets: Insets }> = {
  portrait: { width: 393, height: 852, insets: { top: 59, bottom: 34, left: 0, right: 0 } },
  landscape: { width: 852, height: 393, insets: { top: 0, bottom: 21, left: 59, right: 59 } },
  wide: { width: 932, height: 430, insets: { top: 0, bottom: 21, left: 59, right: 59 } },
};

/** Titles and controls that can be seen and lie under the notch or the home bar. What scrolls may pass under the bar. */
const covered = (page: Page, insets: Insets): Promise<string[]> =>
  page.evaluate(({ top, bottom, left, right }) => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      ((element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto') ||
        scrolls(element.parentElement));
    return [...document.querySelectorAll('h1, h2, button, [role=tab], [role=button]')]
      .filter((element) => {
        const box = element.getBoundingClientRect();
        const seen = element.contains(
          document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2),
        );
        const sideways = box.left < left - 1 || box.right > innerWidth - right + 1;
        const upright = box.top < top - 1 || box.bottom > innerHeight - bottom + 1;
        return seen && (sideways || (upright && !scrolls(element)));
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  }, insets);

const drawHardware = (page: Page): Promise<unknown> =>
  page.addStyleTag({
    content: `html::after { content: ''; position: fixed; inset: 0; z-index: 99999; pointer-events: none; border: solid #f004;
      border-width: ${['top', 'right', 'bottom', 'left'].map((side) => `env(safe-area-inset-${side})`).join(' ')} }`,
  });

test('nothing lies under a notch or a home bar, upright or on its side', async ({ page, server }, info) => {
  const filmer = await server.person('Beach camera');
  const clip = await publishClip(filmer, {
    spotId: (await server.spot()).id,
    recordedStart: '2023-03-21T08:00:00+09:00',
  });
  const devtools = await page.context().newCDPSession(page);
  async function check(name: string): Promise<void> {
    await drawHardware(page);
    for (const [hold, { insets, ...size }] of Object.entries(HOLDS)) {
      await page.setViewportSize(size);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await expect
        .configure({ soft: true })
        .poll(() => covered(page, insets), { message: `${name}, ${hold}` })
        .toEqual([]);
      await page.screenshot({ path: info.outputPath(`${name}-${hold}.png`) });
    }
  }

  await page.goto((await filmer.api.sharing.open({ id: clip.outingId })).url);
  const tile = page.getByTestId('clip-grid').getByRole('button', { name: /^8:00/ });
  await tile.waitFor();
  await check('link');
  await tile.click();
  await page.getByTestId('current-preview').waitFor();
  await check('feed');
  await page.getByRole('button', { name: 'Buy for' }).click();
  await page.getByRole('dialog').waitFor();
  await check('sheet');
  await page.goto(`${server.url}/log`);
  await page.locator('input[autocomplete=email]').waitFor();
  await check('sign-in');
  await signIn(page, server, filmer.email);
  await page.getByRole('tab', { name: 'Film' }).waitFor();
  await check('tabs');
});
