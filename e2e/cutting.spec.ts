import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { plusMs } from '@surf/core/common';
import { buyClips, logSession } from '../server/test/actions.ts';
import { framesOf, packetsOf } from '../server/test/packets.ts';
import { generateVideo } from '../server/test/videos.ts';
import { dropOnPage } from './support/card.ts';
import { goTo, markRide, rollingArgs } from './support/recording.ts';
import { expect, openAs, test } from './support/test.ts';

/** No two frames are alike, and a keyframe comes every two seconds. */
const minute = () =>
  generateVideo(
    'minute.mp4',
    '-f lavfi -i testsrc2=size=160x90:rate=10 -t 62 -c:v libx264 -pix_fmt yuv420p -g 20 -sc_threshold 0'.split(
      ' ',
    ),
  );
const PATIENT = { timeout: 120_000 };

test.use({ viewport: { width: 1280, height: 800 } });

test('a 25-minute recording becomes five clips of its own packets, each at its own time', async ({
  page,
  server,
}, info) => {
  test.slow();
  const [filmer, spot] = [await server.person('Beach camera'), await server.spot()];
  const at = (time: string) => `2026-09-12T${time}:00+09:00`;
  const source = await generateVideo('C0001.MP4', rollingArgs(await minute(), 1500, at('10:00'), spot));
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const hosts = new Set<string>();
  page.context().on('request', (request) => {
    if (request.url().startsWith('http')) hosts.add(new URL(request.url()).origin);
  });

  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, source);
  await expect(page.getByText('C0001.MP4 · 25:0').last()).toBeVisible();
  const position = page.getByRole('slider', { name: 'Place in the recording' });
  const start = page.getByRole('slider', { name: 'Start of the cut' });
  await position.waitFor();

  await page.keyboard.type('llll');
  await expect(page.getByRole('button', { name: 'Speed: 8×' })).toBeVisible();
  await expect.poll(async () => Number(await position.getAttribute('aria-valuenow'))).toBeGreaterThan(8);
  await page.keyboard.press('k');

  await markRide(page, { startS: 61, endS: 66 });
  await expect(start).toHaveAttribute('aria-valuenow', '60');
  await goTo(page, 385);
  await page.keyboard.press('r');
  await markRide(page, { startS: 740, endS: 745 });
  await markRide(page, { startS: 900, endS: 905 });
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+z');

  await page.reload();
  await expect(page.getByText('Your marks are kept')).toBeVisible();
  await dropOnPage(page, source);
  await expect(page.getByRole('button', { name: 'Review 3 clips' })).toBeVisible();
  await markRide(page, { startS: 1440, endS: 1444 });
  await markRide(page, { startS: 1116, endS: 1120 });
  // At this width the strip has 14 pixels a second, so the handle is let go between keyframes.
  await start.hover();
  const box = await start.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - 70, box.y + box.height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(start).toHaveAttribute('aria-valuenow', '1110');
  await press('Review 5 clips');

  // The cuts outlast a reload without their recording.
  await page.getByRole('button', { name: 'Publish 5 clips' }).waitFor();
  await page.reload();
  await press('Publish 5 clips');
  await expect(page.getByText('The rest of 1 recording, which is only on the card')).toBeVisible(PATIENT);

  const rides = [
    [60, 66],
    [370, 385],
    [740, 745],
    [1110, 1120],
    [1440, 1444],
  ];
  const clips = (await filmer.api.clips.list({})).items.sort((a, b) =>
    a.recordedStart.localeCompare(b.recordedStart),
  );
  expect(clips.map(({ recordedStart, state }) => [recordedStart, state])).toEqual(
    rides.map(([startS]) => [plusMs(at('10:00'), startS * 1000).toISOString(), 'published']),
  );
  const buyer = await server.person();
  await buyClips(buyer, ...clips);
  const packets = (await packetsOf(source, 'v')).map(({ hash }) => hash);
  for (const [place, [startS, endS]] of rides.entries()) {
    const { url } = await buyer.api.purchases.download({ id: clips[place].id });
    const bought = info.outputPath(`bought-${place}.mp4`);
    await writeFile(bought, await (await fetch(url)).bytes());
    const own = (await packetsOf(bought, 'v')).map(({ hash }) => hash);
    expect(own).toEqual(packets.slice(10 * startS, 10 * startS + own.length));
    expect(own.length - 10 * (endS - startS)).toBeGreaterThanOrEqual(0);
    expect(own.length - 10 * (endS - startS)).toBeLessThan(5);
    expect((await framesOf(bought))[0]).toBe((await framesOf(source, startS, 1))[0]);
  }

  const matchesOf = async (from: string, to: string) => {
    const surfer = await server.person();
    await logSession(surfer, spot.id, at(from), at(to));
    const { items } = await surfer.api.matches.list({});
    return clips.flatMap(({ id }, place) => (items.some((match) => match.id === id) ? place : []));
  };
  expect(await matchesOf('09:00', '09:57')).toEqual([0, 1]);
  expect(await matchesOf('10:27', '11:00')).toEqual([3, 4]);
  expect(await matchesOf('10:40', '11:00')).toEqual([]);

  await dropOnPage(page, source);
  await press('Review 5 clips');
  await expect(page.getByText('5 clips already added or uploaded')).toBeVisible();
  expect([...hosts]).toEqual([server.url]);
});

test('a clip plays in the review, and is trimmed, stacked or left out there', async ({
  page,
  server,
}, info) => {
  const [filmer, spot, card] = [
    await server.person('Beach camera'),
    await server.spot(),
    info.outputPath('card'),
  ];
  await mkdir(card, { recursive: true });
  for (const n of [1, 2, 3]) {
    const clip = await generateVideo(
      'clip.mp4',
      rollingArgs(await minute(), 20, `2026-09-13T08:0${n}:00+09:00`, spot),
    );
    await copyFile(clip, path.join(card, `IMG_000${n}.MP4`));
  }
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();

  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, card);
  await press('Play IMG_0003.MP4');
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await press('Leave out');
  await page.getByRole('checkbox', { name: 'Same rider as previous' }).click();
  await press('Trim');
  await page.getByRole('slider', { name: 'Start of the cut' }).waitFor();
  await markRide(page, { startS: 7, endS: 12 });
  await press('Use this part');
  await expect(page.getByRole('checkbox', { name: /IMG_0002_00m06s.mp4.*Rider 1/ })).toBeVisible();
  await press('Publish 2 clips');
  await expect(page.getByText('The rest of 1 recording')).toBeVisible(PATIENT);

  const clips = (await filmer.api.clips.list({})).items.sort((a, b) => a.fileName.localeCompare(b.fileName));
  expect(clips.map(({ recordedStart, durationS }) => [recordedStart, Math.floor(durationS ?? 0)])).toEqual([
    ['2026-09-12T23:01:00.000Z', 20],
    ['2026-09-12T23:02:06.000Z', 6],
  ]);
});

test('a GoPro’s chapters open as one, and a format that cannot be cut is named', async ({
  page,
  server,
}, info) => {
  const [filmer, spot] = [await server.person('Beach camera'), await server.spot()];
  const chapters = [info.outputPath('GX010007.MP4'), info.outputPath('GX020007.MP4')];
  for (const [place, file] of chapters.entries()) {
    const args = rollingArgs(await minute(), [620, 62][place], '2026-09-14T08:00:00', spot);
    await copyFile(await generateVideo('chapter.mp4', args), file);
  }
  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, ...chapters);
  await expect(page.getByText('GX010007.MP4 · 2 chapters · 11:2')).toBeVisible();
  const position = page.getByRole('slider', { name: 'Place in the recording' });
  await position.waitFor();
  await markRide(page, { startS: 616, endS: 626 });
  await goTo(page, 619);
  await page.keyboard.press('l');
  await expect.poll(async () => Number(await position.getAttribute('aria-valuenow'))).toBeGreaterThan(621);
  await page.getByRole('button', { name: 'Review 1 clip' }).click();
  await expect(page.getByRole('checkbox', { name: 'GX010007_10m16s.mp4, 8:10' })).toContainText('0:10');

  const old = await generateVideo(
    'old.mp4',
    '-f lavfi -i color=size=64x36:rate=1 -t 660 -c:v mpeg4'.split(' '),
  );
  await dropOnPage(page, old);
  await expect(page.getByText('MPEG-4 Visual cannot be cut on this device')).toBeVisible();
});
