import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import { buyClips, logSession, publishClip } from '../server/test/actions.ts';
import { dropOnPage, tinyClip, writeStamped } from './support/card.ts';
import { expect, signIn, test } from './support/test.ts';

const STEP_MS = 40;

/** The page's timers run only between the two taps, so the gap is the same on a busy machine. */
async function doubleTap(control: Locator, gapMs: number): Promise<void> {
  const page = control.page();
  await control.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  const { x, y, width, height } = await control.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  for (let ms = 0; ms < gapMs; ms += STEP_MS) await page.clock.runFor(STEP_MS);
  await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 4);
  await page.clock.resume();
}

test.use({ hasTouch: true });

test('a double tap on each primary button does its one thing, and steppers count both taps', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const button = (name) => page.getByRole('button', { name, exact: true });
  const [surfer, filmer] = [await server.person('Own camera'), await server.person('Beach camera')];
  const spot = await server.spot('jp-hokkaido-hamaatsuma');
  const publish = (clock) =>
    publishClip(filmer, { spotId: spot.id, recordedStart: `2022-05-05T${clock}+09:00` });
  const [bought] = [await publish('06:00:00'), await publish('08:00:00'), await publish('08:30:00')];
  await buyClips(surfer, bought);
  await logSession(surfer, spot.id, '2022-05-05T07:30:00+09:00', '2022-05-05T09:00:00+09:00');
  const sessions = async () => (await surfer.api.sessions.list({})).items;
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(new URL(request.url()).pathname));
  const posts = (path) => sent.filter((each) => each === `/api/${path}`).length;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: spot.lat, longitude: spot.lon });
  await page.clock.install();

  await test.step('Send me a code', async () => {
    await page.goto(server.url);
    await page.locator('input[autocomplete=email]').fill(`${randomUUID()}@example.com`);
    await doubleTap(button('Send me a code'), 120);
    await page.locator('input[autocomplete=one-time-code]').waitFor();
    expect(posts('auth/code')).toBe(1);
    await page.reload();
    await signIn(page, server, surfer.email);
  });

  await test.step('Check in, Check out and Undo', async () => {
    for (const gapMs of [120, 400]) {
      await doubleTap(button(/^Check in at/), gapMs);
      await expect.poll(async () => (await sessions())[0].state).toBe('active');
      await doubleTap(button('Check out'), gapMs);
      await expect.poll(async () => (await sessions())[0].state).toBe('closed');
    }
    await doubleTap(button('Undo'), 240);
    await expect
      .poll(sessions)
      .toMatchObject([{ state: 'active' }, { state: 'closed' }, { source: 'manual' }]);
    await button('Check out').click();
  });

  await test.step('Add a session and Save', async () => {
    await page.getByRole('tab', { name: 'Log' }).click();
    await doubleTap(button('Add a session'), 240);
    await page.getByRole('checkbox', { name: 'Yesterday' }).click();
    await doubleTap(button('Save'), 240);
    await expect(page).toHaveURL(/\/log$/);
    await expect.poll(sessions).toHaveLength(4);
  });

  await test.step('a stepper', async () => {
    await page.goto(`${server.url}/year/2022`);
    await doubleTap(button('Previous year'), 120);
    await expect(page.getByRole('heading', { name: '2020 in review' })).toBeVisible();
  });

  await test.step('I was there', async () => {
    await page.goto(`${server.url}/spots/${spot.id}/clips`);
    await page.getByRole('checkbox', { name: 'May 5, 2022' }).click();
    await doubleTap(button('I was there'), 240);
    await doubleTap(button(/^Add session/), 240);
    await expect.poll(sessions).toHaveLength(5);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('a tile, Send report and Buy', async () => {
    await page.goto(`${server.url}/clips`);
    await doubleTap(page.getByTestId('clip-grid').getByRole('button', { name: /^8:00/ }), 240);
    await button('Report or block').click();
    await button('This is me. Please remove it').click();
    await doubleTap(button('Send report'), 240);
    await expect.poll(() => posts('reports')).toBe(1);
    expect(posts('checkouts')).toBe(0);
    await doubleTap(button(/^Buy for/), 0);
    await button('Pay').waitFor();
    expect(posts('checkouts')).toBe(1);
  });

  await test.step('a pack, before the screen has had time to answer, and Generate', async () => {
    await page.goto(`${server.url}/art?clipId=${bought.id}&frameMs=400&crop=square&lettering=latin`);
    await doubleTap(button('Generate'), 240);
    await doubleTap(button('5 tries, Buy for ¥300'), 0);
    await button('5 tries left').waitFor();
    await doubleTap(button('Generate'), 0);
    await page.waitForURL('**/frames/*');
    expect([posts('art/packs'), (await surfer.api.accounts.me()).artTries]).toEqual([1, 4]);
  });

  await test.step('Save frame', async () => {
    await page.goto(`${server.url}/studio/${bought.id}`);
    await doubleTap(button('Save frame'), 120);
    await expect.poll(async () => (await surfer.api.studio.list({})).items).toHaveLength(2);
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  await test.step('Publish', async () => {
    const file = test.info().outputPath('ride.mp4');
    await writeStamped(await readFile(await tinyClip()), file, new Date('2022-05-06T10:00:00+09:00'));
    await page.goto(`${server.url}/film`);
    await page.getByText('Nothing published yet').waitFor();
    await dropOnPage(page, file);
    await button(/^Where I am now/).click();
    await button('The time is right').click();
    await doubleTap(button(/^Publish 1 clip/), 240);
    await expect(page.getByText('safe to erase')).toBeVisible({ timeout: 60_000 });
    await expect(page).toHaveURL(/\/film$/);
  });

  await test.step('Delete account, whose second tap would confirm it', async () => {
    await page.goto(`${server.url}/delete-account`);
    await doubleTap(button('Delete account'), 400);
    await button('Cancel').click();
    expect((await surfer.api.studio.list({})).items).toHaveLength(2);
  });
});
