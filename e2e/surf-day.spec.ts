import { readFile } from 'node:fs/promises';
import { HOUR_MS, plusMs } from '@surf/core/common';
import sharp from 'sharp';
import { logSession, publishClip } from '../server/test/actions.ts';
import { expect, openAs, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const savedSessions = async (surfer) => (await surfer.api.sessions.list({})).items;

async function standAt(page, { lat, lon }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
}

test('acceptance 1: a new account has no sessions and a streak of 0, and can keep a log without location', async ({
  page,
  server,
}) => {
  const surfer = await server.person();
  await page.context().grantPermissions([]);
  await openAs(page, server, surfer);
  await openTab(page, 'Log');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect(page.getByText('0 weeks')).toBeVisible();

  await openTab(page, 'Home');
  await page.getByRole('searchbox').fill('辻堂');
  await button(page, 'Tsujido').click();
  await button(page, 'Add a session here').click();
  await page.getByLabel('Date', { exact: true }).fill('2025-08-02');
  await page.getByLabel('Start').fill('07:30');
  await page.getByLabel('End', { exact: true }).fill('06:00');
  await button(page, 'Save').click();
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await page.getByRole('checkbox', { name: '1.5 h' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => savedSessions(surfer))
    .toMatchObject([{ startAt: '2025-08-01T22:30:00.000Z', endAt: '2025-08-02T00:00:00.000Z' }]);

  await button(page, 'Back').click();
  await openTab(page, 'Log');
  const downloaded = async (name) => {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await download.path());
  };
  expect(String(await downloaded('Export as CSV'))).toContain('2025-08-02,07:30,09:00,90,Tsujido');
  await button(page, 'Year in review').click();
  await expect(page.getByText('1 session · 1.5 h')).toBeVisible();
  const card = sharp(await downloaded('Share as an image'));
  expect(await card.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect((await card.stats()).isOpaque).toBe(true);

  await button(page, 'Back').click();
  await button(page, /Tsujido.*1h 30m/).click();
  await button(page, 'Edit session').click();
  await page.getByLabel('Note').fill('Glassy');
  await button(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Delete session').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect.poll(() => savedSessions(surfer)).toEqual([]);
});

test('acceptance 2: check in at a known spot, check out, and the log lists it', async ({ page, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot('jp-kanagawa-zaimokuza')];
  await standAt(page, spot);
  await openAs(page, server, surfer);
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(button(page, 'Check in at Zaimokuza')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Yuigahama' }).click();
  await button(page, 'Check in at Yuigahama').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:\d\d$/);
  await button(page, 'Check out').click();
  await button(page, 'Add a note').click();
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await page.getByLabel('Note').fill('Waist high');
  await button(page, 'Save').click();

  await openTab(page, 'Log');
  await expect(page.getByRole('article')).toHaveText(/Yuigahama.*Waist high/);
  await expect(page.getByText('1 week')).toBeVisible();
  await expect
    .poll(() => savedSessions(surfer))
    .toMatchObject([{ state: 'closed', source: 'checkin', rating: 4 }]);

  await openTab(page, 'Home');
  await button(page, 'Check in at Yuigahama').click();
  await button(page, 'Check out').waitFor();
  await standAt(page, { lat: spot.lat + 0.05, lon: spot.lon });
  await expect(page.getByText('You left the spot')).toBeVisible();
  await expect.poll(() => savedSessions(surfer)).toMatchObject([{ state: 'closed' }, { state: 'closed' }]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 12: a check-in in airplane mode is queued, survives a restart and syncs', async ({
    page,
    context,
    server,
  }) => {
    const [surfer, spot] = [await server.person(), await server.spot('jp-iwate-namiita')];
    const hoursAgo = (hours) => plusMs(new Date(), -hours * HOUR_MS).toISOString();
    await logSession(surfer, spot.id, hoursAgo(50), hoursAgo(48));
    const clip = await publishClip(await server.person(), { spotId: spot.id, recordedStart: hoursAgo(49) });
    await surfer.api.matches.judge({ clipIds: [clip.id], verdict: 'me' });
    await standAt(page, spot);
    await openAs(page, server, surfer);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await openTab(page, 'Log');
    const thumbLoads = () =>
      expect
        .poll(() =>
          button(page, 'Clip 1')
            .locator('img')
            .evaluate((img) => img.naturalWidth),
        )
        .toBeGreaterThan(0);
    const cachedPictures = () =>
      page.evaluate(async () => (await (await caches.open('pictures')).keys()).length);
    await thumbLoads();
    await expect.poll(cachedPictures).toBe(1);

    await context.setOffline(true);
    await page.goto(server.url);
    await button(page, 'Check in at Namiita').click();
    await expect(page.getByText('Saved on this device')).toBeVisible();
    const queuedBy = new Date().toISOString();
    await page.goto(`${server.url}/log`);
    await expect(page.getByRole('article').first()).toHaveText(/Namiita.*In the water.*Waiting to sync/);
    await thumbLoads();
    expect(await savedSessions(surfer)).toHaveLength(1);

    // By now the access token has expired too.
    server.clock.advance(2 * HOUR_MS);
    await context.setOffline(false);
    await expect(page.getByText('Waiting to sync')).toBeHidden();
    const [synced] = await savedSessions(surfer);
    expect(synced).toMatchObject({ spotId: spot.id, state: 'active' });
    expect(synced.startAt <= queuedBy).toBe(true);

    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
    await expect.poll(cachedPictures).toBe(0);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(synced.id);
  });
});

test('a refused check-in is shown, and can be added by hand', async ({ page, context, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot('jp-hokkaido-zenibako')];
  await standAt(page, spot);
  await openAs(page, server, surfer);
  await button(page, 'Check in at Zenibako').waitFor();
  await server.command('spots move <slug>', { slug: spot.slug, lat: spot.lat, lon: spot.lon + 0.03 });
  await context.setOffline(true);
  await button(page, 'Check in at Zenibako').click();
  await button(page, 'Check out').click();
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toHaveText(/Not saved: Check in at Zenibako.*2\.5 km from this spot/);

  await button(page, 'Add it by hand').click();
  await page.getByRole('checkbox', { name: 'Yesterday' }).click();
  await page.getByLabel('Start').fill('07:00');
  await page.getByLabel('End', { exact: true }).fill('08:00');
  await button(page, 'Save').click();
  await expect.poll(() => savedSessions(surfer)).toMatchObject([{ spotId: spot.id, source: 'manual' }]);
  await expect(page.getByText('Not saved')).toHaveCount(0);
});

test('Mapbox tiles carry its logo, and when they fail the spots are listed', async ({ page, server }) => {
  const tile = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  let status = 200;
  await page.route('**/api/map', (route) => route.fulfill({ json: { mapboxToken: 'pk.test' } }));
  await page.route('https://api.mapbox.com/**', (route) => route.fulfill({ status, body: tile }));
  await standAt(page, await server.spot('jp-kanagawa-tsujido'));
  await openAs(page, server, await server.person());
  await expect(page.locator('.maplibregl-canvas')).toHaveCSS('opacity', '1');
  const logo = page.getByRole('link', { name: 'Mapbox', exact: true }).locator('img');
  await expect(logo).toHaveJSProperty('naturalWidth', 88);

  status = 503;
  await button(page, 'Zoom in').click();
  await expect(page.getByText('The map did not load, so here is the list.')).toBeVisible();
  await page.getByRole('searchbox').fill('Zushi');
  await expect(button(page, /^Zushi/)).toBeVisible();
});
