import { hash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { MINUTE_MS, plusMs } from '@surf/core/common';
import sharp from 'sharp';
import { logSession, publishClip } from '../server/test/actions.ts';
import { copyClip } from '../server/test/clip-copies.ts';
import type { Person, TestServer } from '../server/test/server.ts';
import { generateVideo, sampleVideo } from '../server/test/videos.ts';
import { expect, openAs, signIn, test } from './support/test.ts';

const tiles = (page: Page): Locator =>
  page.getByTestId('clip-grid').getByRole('button', { name: /^\d+:\d\d/ });
const tile = (page: Page, time: string): Locator => tiles(page).filter({ hasText: time });
const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
const video = (page: Page): Locator => page.getByTestId('current-preview').locator('video');
const expectPlaying = (page: Page): Promise<void> =>
  expect
    .poll(() => video(page).evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);

/** A surfer who was at Kugenuma from 07:30 to 09:00 on a day that no other journey uses. */
async function morningAt(server: TestServer, day: string) {
  const [spot, surfer, filmer] = await Promise.all([
    server.spot(),
    server.person(),
    server.person('Beach camera'),
  ]);
  const at = (clock: string): Date => new Date(`${day}T${clock}+09:00`);
  await logSession(surfer, spot.id, at('07:30').toISOString(), at('09:00').toISOString());
  const publish = (clock: string, details = {}, by: Person = filmer) =>
    publishClip(by, { spotId: spot.id, recordedStart: at(clock).toISOString(), ...details });
  return { spot, surfer, filmer, at, publish };
}

async function swipe(page: Page, dx: number, dy: number): Promise<void> {
  await page.mouse.move(195, 260);
  await page.mouse.down();
  await page.mouse.move(195 + dx, 260 + dy, { steps: 4 });
  await page.mouse.up();
}

test('acceptance 3: a clip filmed during the session is listed, and so is one published later', async ({
  page,
  server,
}) => {
  const { surfer, at, publish } = await morningAt(server, '2023-03-03');
  const clip = await publish('08:00');
  await openAs(page, server, surfer, '/clips');
  await expect(page.getByRole('heading', { name: 'Kugenuma' })).toBeVisible();
  await expect(tiles(page)).toHaveAccessibleName(/8:00\sAM, ¥1,000, Beach camera/);
  await expect
    .poll(() =>
      tiles(page)
        .locator('img')
        .evaluate((image) => image.getAnimations().length),
    )
    .toBe(1);
  await copyClip(server, clip.id, [{ recordedStart: at('08:30') }]);
  await expect(tiles(page)).toHaveCount(2);
});

test('acceptance 4: the same clip at another spot is not listed, and "I was there" brings it in', async ({
  page,
  server,
}) => {
  const { surfer, publish } = await morningAt(server, '2023-03-04');
  const elsewhere = await server.spot('jp-kanagawa-shichirigahama');
  await publish('08:00', { spotId: elsewhere.id });
  await openAs(page, server, surfer, '/clips');
  await expect(page.getByText('No clips yet')).toBeVisible();

  await page.goto(`${server.url}/spots/${elsewhere.id}/clips`);
  await page.getByRole('checkbox', { name: 'Mar 4, 2023' }).click();
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'I was there').click();
  await button(page, 'Add session anyway').click();
  await button(page, 'Show').click();
  await expect(page.getByRole('heading', { name: 'Shichirigahama', level: 2 })).toBeVisible();
});

test.describe('with no service worker, so that requests can be made to fail', () => {
  test.use({ serviceWorkers: 'block' });

  test('acceptance 5: a preview plays with the watermark and no download control, and recovers', async ({
    page,
    server,
  }) => {
    const { surfer, publish } = await morningAt(server, '2023-03-05');
    const plainSea = [
      '-f',
      'lavfi',
      '-i',
      'color=0x205070:size=640x360:rate=15:duration=3',
      '-pix_fmt',
      'yuv420p',
    ];
    await publish('08:00', { file: await generateVideo('sea.mp4', plainSea) });
    await openAs(page, server, surfer, '/clips');
    await tiles(page).waitFor();

    // The list's links have expired by the time that the clip is opened.
    server.clock.advance(16 * MINUTE_MS);
    await tiles(page).click();
    await expectPlaying(page);
    await expect(page.getByText('Original: 640 × 360 · 15 fps · 0:03')).toBeVisible();
    expect(await video(page).evaluate((element: HTMLVideoElement) => element.controls)).toBe(false);
    await expect(
      page.getByRole('button', { name: /download|save/i }).or(page.locator('a[download]')),
    ).toHaveCount(0);
    const frame = await video(page).evaluate((element: HTMLVideoElement) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
      canvas.getContext('2d').drawImage(element, 0, 0, 640, 360);
      return canvas.toDataURL().split(',')[1];
    });
    // The footage is one flat colour, so any contrast in a quarter of it is the watermark.
    for (const [left, top] of [
      [0, 0],
      [320, 0],
      [0, 180],
      [320, 180],
    ]) {
      const quarter = await sharp(Buffer.from(frame, 'base64'))
        .extract({ left, top, width: 320, height: 180 })
        .toBuffer();
      expect((await sharp(quarter).stats()).channels[0].stdev).toBeGreaterThan(5);
    }

    await page.route('**/preview*.mp4*', (route) => route.abort());
    await page.reload();
    await expect(page.getByText('The preview did not load')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Retry').click();
    await expectPlaying(page);
  });
});

test('from 300 clips, five from two filmers are picked, paid for once and received', async ({
  page,
  server,
}) => {
  const { spot, surfer, filmer, at, publish } = await morningAt(server, '2023-03-06');
  const drone = await server.person('Drone');
  const files = await Promise.all([sampleVideo(), sampleVideo({ seconds: 4 })]);
  const sources = await Promise.all([
    publish('12:00', { file: files[0] }),
    publish('12:00', { file: files[1], priceJpy: 2000 }, drone),
  ]);
  const stackId = randomUUID();
  // Each filmer has a clip every 36 s. Drone's first two are one rider.
  const rides = (offsetS: number) =>
    Array.from({ length: 150 }, (_, n) => ({
      recordedStart: plusMs(at('07:30'), (n * 36 + offsetS) * 1000),
    }));
  await copyClip(server, sources[0].id, rides(0));
  await copyClip(
    server,
    sources[1].id,
    rides(18).map((ride, n) => ({ ...ride, stackId: n < 2 ? stackId : null })),
  );

  await openAs(page, server, surfer, '/clips');
  await tiles(page).first().click();
  await expectPlaying(page);
  await swipe(page, -120, 0);
  await expect(page.getByRole('radio', { name: 'Clip 2 of 2' })).toBeVisible();
  await swipe(page, 120, 0);
  await page.keyboard.press('ArrowRight');
  await expect(button(page, '3 clips · ¥5,000')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, '2 clips · ¥4,000')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Me').click();
  await expect(button(page, '3 clips · ¥5,000')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^4 \// })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: '4 / 299' })).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'Beach camera', exact: true }).click();
  await button(page, /^(Time|\d+:\d\d\sAM)$/).click();
  await page.getByRole('button', { name: /^8:45\sAM 25 clips/ }).click();
  await page
    .getByRole('checkbox', { name: /^Me: 8:46/ })
    .first()
    .click();
  expect(await tiles(page).count()).toBeLessThan(40);

  // A clip that arrives further up, and a look at a preview, both leave the grid where it was.
  const place = async () => (await tile(page, '8:47').first().boundingBox())?.y;
  const before = await place();
  const height = () => page.getByTestId('clip-grid').evaluate((grid) => grid.scrollHeight);
  const heightBefore = await height();
  await copyClip(
    server,
    sources[0].id,
    ['07:40', '07:41'].map((clock) => ({ recordedStart: at(clock) })),
  );
  await expect.poll(height).toBeGreaterThan(heightBefore);
  await tile(page, '8:47').first().click();
  await button(page, 'Me').click();
  await button(page, 'Close').click();
  await expect.poll(place).toBe(before);

  const saved: string[] = [];
  await button(page, /^Basket · 5 clips/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Buy 5/ })
    .click();
  page.on('download', async (download) => saved.push(hash('sha256', await readFile(await download.path()))));
  await button(page, 'Pay').click();
  const [beach, aerial] = await Promise.all(files.map(async (file) => hash('sha256', await readFile(file))));
  await expect.poll(() => saved.toSorted()).toEqual([beach, beach, beach, aerial, aerial].sort());
  const earned = (who: Person) => who.api.earnings.summary().then(({ earnedJpy }) => earnedJpy);
  expect([await earned(filmer), await earned(drone)]).toEqual([2250, 3000]);

  await page.goto(`${server.url}/clips`);
  await expect(tiles(page).first()).toHaveAccessibleName(/Bought, Drone/);
  await page.getByRole('checkbox', { name: 'Beach camera', exact: true }).click();
  await expect(async () => {
    await page.getByTestId('clip-grid').evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
    await button(page, 'Not me · 1 clip').click({ timeout: 500 });
  }).toPass();
  await page.getByRole('button', { name: /^Bring back: 7:30/ }).click();
  await expect(button(page, 'Not me · 1 clip')).toBeHidden();

  // On a laptop, the log leads to an earlier session's clips, pages down, and the feed can skip ahead.
  const earlier = (minutes: number) => plusMs('2023-02-06T07:00:00+09:00', minutes * MINUTE_MS);
  await logSession(surfer, spot.id, earlier(0).toISOString(), earlier(60).toISOString());
  await copyClip(
    server,
    sources[0].id,
    [1, 2, 3, 4].map((minutes) => ({ recordedStart: earlier(minutes) })),
  );
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${server.url}/log`);
  await button(page, 'Look for yourself in 4 clips').click();
  await tile(page, '7:01').click();
  await button(page, /^Skip to 7:04/).click();
  await expect(page.getByText(/Feb 6, 2023, 7:04/)).toBeVisible();
});

test('a shared link leads a stranger to a bought clip in five actions, until it is turned off', async ({
  page,
  browser,
  server,
}) => {
  const { filmer, at, publish } = await morningAt(server, '2023-03-07');
  const outingId = randomUUID();
  const clip = await publish('08:00', { outingId });
  await copyClip(server, clip.id, [{ recordedStart: at('08:10') }]);
  const filming = await browser.newPage();
  await openAs(filming, server, filmer, `/share/${outingId}`);
  const link = await filming.getByText(/\/o\/[\w-]+$/).innerText();

  await page.goto(link);
  await expect(page.locator('meta[name=robots]')).toHaveAttribute('content', /noindex/);
  await page.getByRole('checkbox', { name: /^Me: 8:00/ }).click(); // 1
  await button(page, /^Basket · 1 clip/).click(); // 2
  await signIn(page, server, `${randomUUID()}@example.com`); // 3 sends the code, which is then only typed
  await page.getByRole('dialog').getByRole('button', { name: /^Buy/ }).click(); // 4
  const download = page.waitForEvent('download');
  await button(page, 'Pay').click(); // 5
  expect(await readFile(await (await download).path())).toEqual(await readFile(await sampleVideo()));

  await page.goto(link);
  await tile(page, '8:10').click();
  await button(page, 'Report or block').click();
  await button(page, 'This is me. Please remove it').click();
  await button(page, 'Send report').click();
  await button(page, 'Back to the clips').click();
  await expect(tiles(page)).toHaveAccessibleName(/8:00.*Bought/);

  await filming.getByRole('switch', { name: 'Link is on' }).click();
  await filming.getByText('The link is off').waitFor();
  await page.reload();
  await expect(page.getByText('These clips are not available')).toBeVisible();
  await filming.close();
});
