import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { probeVideo } from '../server/src/services/video/index.ts';
import { box, clap, lumaRows, withEdits, withExtension } from '../server/test/edited-videos.ts';
import { numberedClips } from '../server/test/numbered-clips.ts';
import { fileHolding } from '../server/test/odd-videos.ts';
import { sampleVideo } from '../server/test/videos.ts';
import { dropOnPage } from './support/card.ts';
import { expect, openAs, test } from './support/test.ts';

const tags = {
  'com.apple.quicktime.location.ISO6709': '+35.3150+139.4680/',
  'com.apple.quicktime.creationdate': '2025-11-14T08:00:00+0900',
};

test('a review outlasts a reload, and the end says what the server does not hold', async ({
  page,
  server,
}, info) => {
  const card = info.outputPath('CARD');
  await mkdir(path.join(card, 'DCIM'), { recursive: true });
  const files = {
    'IMG_0001.MOV': await readFile(await sampleVideo({ tags })),
    'A001.MXF': 'video',
    'DSC1.JPG': 'photo',
  };
  for (const [name, content] of Object.entries(files))
    await writeFile(path.join(card, 'DCIM', name), content);
  const filmer = await server.person('Beach camera');
  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, card);
  await page.getByLabel('Price per clip').fill('2500');

  await page.reload();
  await expect(page.getByLabel('Price per clip')).toHaveValue('2500');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose the same folder' }).click();
  await (await chooser).setFiles(card);
  await expect(page.getByText('Choose the files again')).toBeHidden();
  await page.getByRole('button', { name: 'Publish 1 clip' }).click();

  const held = page.getByText('The server holds 1 video, safe to erase: CARD/DCIM/IMG_0001.MOV');
  await expect(held).toBeVisible({ timeout: 60_000 });
  await expect(
    page.getByText('1 video in a format that cannot be uploaded: CARD/DCIM/A001.MXF'),
  ).toBeVisible();
  await expect(page.getByText('1 photo: CARD/DCIM/DSC1.JPG')).toBeVisible();
  expect((await filmer.api.clips.list({})).items).toMatchObject([{ priceJpy: 2500, original: 'verified' }]);

  await dropOnPage(page, path.join(card, 'DCIM/DSC1.JPG'));
  await expect(page.getByText('There were no videos to publish')).toBeVisible();
  await expect(held).toBeHidden();
});

test('the copy of a trimmed and cropped clip shows only what was kept', async ({ page, server }) => {
  const whole = await numberedClips['long keyframe gaps'].make();
  const edited = await withExtension(await withEdits(whole, [[1.5, 3]]), clap(320, 80, 0, -50));
  // Only a heavy original is worth a copy.
  const bytes = Buffer.concat([await readFile(edited), box('free', Buffer.alloc(12e6))]);
  const file = await fileHolding('VID_20251114_080000.mp4', bytes);
  const [filmer, spot] = [await server.person('Beach camera'), await server.spot()];
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: spot.lat, longitude: spot.lon });
  await page.context().route(/\/uploads\/[\w-]{36}(\?|$)/, (route) => route.abort());
  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, file);
  await page.getByRole('button', { name: 'Where I am now' }).click();
  await page.getByRole('button', { name: 'The time is right' }).click();
  await page.getByRole('button', { name: 'Publish 1 clip' }).click();

  const previewUrl = async () => (await filmer.api.clips.list({})).items[0]?.previewUrl;
  await expect.poll(previewUrl, { timeout: 60_000 }).toContain('from-copy');
  const preview = await fileHolding(
    'preview.mp4',
    Buffer.from(await (await fetch(await previewUrl())).arrayBuffer()),
  );
  expect(await probeVideo(preview)).toMatchObject({ width: 320, height: 80 });
  const numbers = (await lumaRows(preview, 10)).map((bars) =>
    bars.reduce((sum, luma, bit) => sum + (luma > 150 ? 2 ** bit : 0), 0),
  );
  expect(numbers).toEqual(Array.from({ length: 90 }, (_, n) => 45 + n));
});
