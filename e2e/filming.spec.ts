import { logSession, publishClip } from '../server/test/actions.ts';
import { generateVideo } from '../server/test/videos.ts';
import { batchJourney } from './support/batch-journey.ts';
import { dropOnPage } from './support/card.ts';
import { expect, openAs, test } from './support/test.ts';

test('a card with its clock nine hours off is published in six actions at most', async ({
  page,
  server,
}, info) => {
  expect(await batchJourney(page, server, info.outputPath('card'), 6)).toBeLessThanOrEqual(6);
});

test('a clip is watchable from its small copy, and on sale once its original is verified', async ({
  page,
  server,
}) => {
  const file = await generateVideo('heavy.mov', [
    ...'-f lavfi -i testsrc2=size=1280x720:rate=60 -t 2.5 -c:v libx264 -preset ultrafast -pix_fmt yuv420p'.split(
      ' ',
    ),
    ...'-b:v 16M -minrate 16M -maxrate 16M -bufsize 2M -nal-hrd cbr -movflags use_metadata_tags'.split(' '),
    ...['-metadata', 'com.apple.quicktime.location.ISO6709=+35.3150+139.4680/'],
    ...['-metadata', 'com.apple.quicktime.creationdate=2026-11-14T08:00:00+0900'],
  ]);
  const [filmer, surfer, spot] = [await server.person(), await server.person(), await server.spot()];
  await logSession(surfer, spot.id, '2026-11-14T07:30:00+09:00', '2026-11-14T09:00:00+09:00');
  const offered = async () =>
    (await surfer.api.matches.list({})).items.map((clip) => [clip.filmer.name, clip.buyable]);
  const isOriginal = (url: URL) => /^\/uploads\/[\w-]{36}$/.test(url.pathname);
  await page.context().route(isOriginal, (route) => route.abort());

  await openAs(page, server, filmer, '/film');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose videos' }).click();
  await (await chooser).setFiles(file);
  await page.getByLabel('Name that surfers will see').fill('Pier camera');
  await page.getByLabel('Price per clip').fill('２，０００');
  await expect(page.getByText('You keep ¥1,500')).toBeVisible();
  await page.getByRole('button', { name: 'Publish 1 clip' }).click();
  await expect.poll(offered, { timeout: 60_000 }).toEqual([['Pier camera', false]]);
  await expect(page.getByText('safe to erase')).toBeHidden();

  await page.context().unroute(isOriginal);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(page.getByText('safe to erase')).toBeVisible({ timeout: 60_000 });
  expect(await offered()).toEqual([['Pier camera', true]]);

  await page.getByRole('button', { name: 'Share the link' }).click();
  for (const name of ['LINE', 'Instagram', 'Copy the link'])
    await expect(page.getByRole('dialog').getByRole('button', { name, exact: true })).toBeVisible();
  await page.keyboard.press('Escape');

  await dropOnPage(page, file);
  await expect(page.getByText('1 clip already added or uploaded')).toBeVisible();
});

test('a file that only the server can read waits for its time', async ({ page, server }) => {
  const file = await generateVideo(
    'RIDE.AVI',
    '-f lavfi -i testsrc2=size=320x180:rate=10 -t 2.5 -c:v mjpeg'.split(' '),
  );
  const filmer = await server.person('Beach camera');
  const spot = await server.spot();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: spot.lat, longitude: spot.lon });
  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, file);
  await page.getByRole('button', { name: 'Where I am now' }).click();
  await page.getByRole('button', { name: 'Publish 1 clip' }).click();

  await page.getByText('1 waiting for a time').click({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Set the time' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2026-11-15');
  await page.getByLabel('Time at the spot').fill('07:42');
  await page.getByRole('button', { name: 'Set the time of 1 clip' }).click();
  await expect(page.getByText('On sale')).toBeVisible();
  expect((await filmer.api.clips.list({})).items[0].recordedStart).toBe('2026-11-14T22:42:00.000Z');
});

test('My uploads: stack, reprice offline, move the clock, withdraw and republish', async ({
  page,
  server,
}) => {
  const filmer = await server.person('Beach camera');
  const spotId = (await server.spot()).id;
  for (const minute of ['00', '05']) {
    await publishClip(filmer, {
      spotId,
      fileName: `${minute}.mp4`,
      recordedStart: `2026-11-16T08:${minute}:00+09:00`,
    });
  }
  const saved = async (field: string) =>
    (await filmer.api.clips.list({})).items
      .sort((a, b) => a.fileName.localeCompare(b.fileName))
      .map((clip) => clip[field]);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const second = page.getByRole('checkbox', { name: '05.mp4' });

  await openAs(page, server, filmer, '/film');
  await page.getByRole('link', { name: '2 clips' }).click();
  await second.click();
  await press('Same rider as previous');
  await expect(page.getByText('Rider 1')).toHaveCount(2);

  await page.context().setOffline(true);
  await second.click();
  await press('Price');
  await page.getByLabel('Price per clip').fill('1500');
  await press('Apply to 1 clip');
  await expect(second).toHaveAccessibleName(/Waiting to sync/);
  await page.context().setOffline(false);
  await expect.poll(() => saved('priceJpy')).toEqual([1000, 1500]);

  await second.click();
  await press('Time');
  await page.getByLabel('Time at the spot').fill('07:42');
  await press('Set the time of 2 clips');
  await expect
    .poll(() => saved('recordedStart'))
    .toEqual(['2026-11-15T22:37:00.000Z', '2026-11-15T22:42:00.000Z']);

  await press('Select all');
  await press('Withdraw');
  await expect(page.getByText('Withdrawn', { exact: true })).toHaveCount(2);
  await second.click();
  await press('Republish');
  await expect.poll(() => saved('state')).toEqual(['withdrawn', 'published']);
});
