import { brotliCompressSync, constants } from 'node:zlib';
import { logSession } from '../server/test/actions.ts';
import { generateVideo } from '../server/test/videos.ts';
import { dropOnPage } from './support/card.ts';
import { expect, openAs, test } from './support/test.ts';

test('the scripts that every visit loads stay under 700 kB compressed', async ({ server }) => {
  const html = await (await fetch(server.url, { headers: { accept: 'text/html' } })).text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, src]) => `${server.url}${src}`);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  let bytes = 0;
  for (const url of scripts) bytes += brotliCompressSync(await (await fetch(url)).bytes(), { params }).length;
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(700_000);
});

test('a portrait clip that the browser cannot decode is listed by its keyframes, and keeps its marks', async ({
  page,
  server,
}) => {
  const stored = await generateVideo('hevc.mp4', [
    ...'-f lavfi -i testsrc2=size=640x360:rate=30,noise=c0s=40:c0f=t -t 3 -c:v libx265 -preset ultrafast'.split(
      ' ',
    ),
    ...'-tag:v hvc1 -x265-params keyint=30:qp=14:log-level=error'.split(' '),
  ]);
  const file = await generateVideo('portrait.mov', [
    ...['-i', stored, '-c', 'copy', '-metadata:s:v', 'rotate=90', '-movflags', 'use_metadata_tags'],
    ...['-metadata', 'com.apple.quicktime.location.ISO6709=+35.3150+139.4680/'],
    ...['-metadata', 'com.apple.quicktime.creationdate=2026-09-12T08:00:00+0900'],
  ]);
  const [filmer, surfer, spot] = [
    await server.person('Pier camera'),
    await server.person(),
    await server.spot(),
  ];
  await logSession(surfer, spot.id, '2026-09-12T07:30:00+09:00', '2026-09-12T09:00:00+09:00');
  const offered = async () => (await surfer.api.matches.list({})).items;
  const isOriginal = (url: URL) => /^\/uploads\/[\w-]{36}$/.test(url.pathname);
  await page.context().route(isOriginal, (route) => route.abort());
  await page.addInitScript('VideoDecoder.isConfigSupported = async () => ({ supported: false })');

  await openAs(page, server, filmer, '/film');
  await page.getByRole('button', { name: 'Choose videos' }).waitFor();
  await dropOnPage(page, file);
  await page.getByRole('button', { name: 'Publish 1 clip' }).click();
  await expect.poll(offered, { timeout: 60_000 }).toMatchObject([{ buyable: false }]);
  await surfer.api.matches.judge({ clipIds: (await offered()).map(({ id }) => id), verdict: 'me' });

  await page.context().unroute(isOriginal);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect
    .poll(offered, { timeout: 60_000 })
    .toMatchObject([{ buyable: true, verdict: 'me', previewUrl: expect.not.stringContaining('from-copy') }]);
});
