import { readFile } from 'node:fs/promises';
import type { OwnClip } from '@surf/core/clips';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buyClips, publishClip } from '../../../../test/actions.ts';
import {
  clap,
  colr,
  HEVC,
  joinedSizes,
  lumaRows,
  patches,
  patchLumas,
  withExtension,
  withSonyGamma,
} from '../../../../test/edited-videos.ts';
import { fileHolding, H264, lavfi } from '../../../../test/odd-videos.ts';
import { startServer, type Person, type TestServer } from '../../../../test/server.ts';
import { generateVideo, sampleVideo } from '../../../../test/videos.ts';
import { probeVideo } from '../../../services/video/index.ts';
import { changesSize } from '../../../services/video/resizing.ts';
import { startSurvey } from '../../uploads/survey.ts';
import { clips, lockClip, saveClip } from '../index.ts';

let server: TestServer, filmer: Person, surfer: Person, spotId: string;
beforeAll(async () => {
  server = await startServer();
  [filmer, surfer, spotId] = [await server.person(), await server.person(), (await server.spot()).id];
});
afterAll(() => server.stop());

async function bought(file: string, fileName?: string): Promise<OwnClip> {
  const details = { file, spotId, recordedStart: '2026-07-01T00:00:00Z', ...(fileName && { fileName }) };
  const clip = await publishClip(filmer, details);
  await buyClips(surfer, clip);
  return clip;
}

const bytesAt = async (url: string | null): Promise<Buffer> =>
  Buffer.from(await (await fetch(url ?? '')).arrayBuffer());
const fileAt = async (url: string | null): Promise<string> => fileHolding('fetched.mp4', await bytesAt(url));
const source = 'testsrc2=size=256x144:rate=10[out0];sine[out1]';
const ANYWHERE = { codecTag: 'avc1', pixelFormat: 'yuv420p', hdr: null, durationS: 2 };

test('a master that plays anywhere is its own phone file and playback, at once', async () => {
  const { id } = await bought(await sampleVideo());
  const { url, phoneUrl } = await surfer.api.purchases.download({ id });
  const played = await surfer.api.studio.playback({ id });
  expect([phoneUrl, played.preparing]).toEqual([url, false]);
  expect((await bytesAt(played.url)).equals(await readFile(await sampleVideo()))).toBe(true);
});

test.for([
  { kind: 'hev1', name: 'a.mp4', args: `${HEVC} -tag:v hev1`, phone: 'hvc1', untouched: true },
  { kind: 'PCM sound', name: 'a.mov', args: `${H264} -c:a pcm_s16be`, phone: 'avc1', untouched: true },
  { kind: 'VP9', name: 'a.mp4', args: '-c:v libvpx-vp9 -deadline realtime', phone: 'avc1', untouched: false },
  {
    kind: 'DNxHR',
    name: 'a.mov',
    args: '-c:v dnxhd -profile:v dnxhr_lb -pix_fmt yuv422p',
    phone: 'avc1',
    untouched: false,
  },
  {
    kind: '10-bit 4:2:2',
    name: 'a.mov',
    args: `${H264} -pix_fmt yuv422p10le`,
    phone: 'avc1',
    untouched: false,
  },
])(
  '$kind is sold as it is, beside a file for phones and a clean playback',
  async ({ name, args, phone, untouched }) => {
    const file = await lavfi(name, source, `-t 2 ${args}`);
    const { id } = await bought(file);
    expect(await surfer.api.purchases.download({ id })).toMatchObject({ phoneUrl: null });
    expect(await surfer.api.studio.playback({ id })).toMatchObject({
      preparing: true,
      url: expect.stringContaining('preview'),
    });
    await server.idle();

    const { url, phoneUrl, phoneFile } = await surfer.api.purchases.download({ id });
    expect((await bytesAt(url)).equals(await readFile(file))).toBe(true);
    const saved = await fileAt(phoneUrl);
    expect(await probeVideo(saved)).toMatchObject({
      ...ANYWHERE,
      codecTag: phone,
      audioTracks: [{ codec: 'aac' }],
    });
    expect(phoneFile?.sizeBytes).toBe((await readFile(saved)).length);
    if (untouched) expect(await lumaRows(saved, 256)).toEqual(await lumaRows(file, 256));

    const played = await surfer.api.studio.playback({ id });
    expect([played.preparing, played.url.includes('preview')]).toEqual([false, false]);
    expect(await probeVideo(await fileAt(played.url))).toMatchObject({
      ...ANYWHERE,
      width: 256,
      height: 144,
    });
  },
);

test('a picture that changes size gets a phone file and a playback of one size', async () => {
  const resizes = async (file: string) => changesSize({ file, facts: await probeVideo(file) });
  const joined = await joinedSizes([
    ['256x144', 1],
    ['384x216', 2],
  ]);
  expect(await resizes(await generateVideo('trimmed.mp4', ['-ss', '0.5', '-i', joined, '-c', 'copy']))).toBe(
    true,
  );
  const { id } = await bought(joined);
  await Promise.all([surfer.api.purchases.download({ id }), surfer.api.studio.playback({ id })]);
  await server.idle();
  const { url, phoneUrl } = await surfer.api.purchases.download({ id });
  const urls = [url, phoneUrl, (await surfer.api.studio.playback({ id })).url];
  expect(await Promise.all(urls.map((each) => fileAt(each).then(resizes)))).toEqual([true, false, false]);
});

test('HDR stays HDR for a phone, and is tone-mapped for playback', async () => {
  const { id } = await bought(
    await withExtension(await lavfi('a.mp4', source, `-t 2 ${HEVC} -pix_fmt yuv420p10le`), colr(18)),
  );
  await Promise.all([surfer.api.purchases.download({ id }), surfer.api.studio.playback({ id })]);
  await server.idle();
  const { phoneUrl } = await filmer.api.purchases.download({ id });
  expect(await probeVideo(await fileAt(phoneUrl))).toMatchObject({ codecTag: 'hvc1', hdr: 'hlg' });
  expect(await probeVideo(await fileAt((await surfer.api.studio.playback({ id })).url))).toMatchObject(
    ANYWHERE,
  );
});

test('a clip from before formats were kept gains its crop, its tones and the notice that it is log', async () => {
  const flat = await patches([95, 420, 598], 'pc');
  const { id } = await bought(await withSonyGamma(await withExtension(flat, clap(192, 60)), 's-log3'));
  expect(await surfer.api.purchases.myClip({ id })).toMatchObject({ log: 'S-Log3', height: 60 });
  const { ctx } = server;
  const [{ previewKey } = { previewKey: null }] = await ctx.db.select().from(clips).where(eq(clips.id, id));
  await ctx.storage.put(previewKey ?? '', { path: await sampleVideo() });
  await ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, id);
    if (clip) await saveClip(ctx, tx, clip, { format: null, height: 108 });
  });

  await startSurvey(ctx);
  await surfer.api.purchases.download({ id });
  await server.idle();
  const card = await surfer.api.purchases.myClip({ id });
  expect(card).toMatchObject({ log: 'S-Log3', width: 192, height: 60 });
  expect(await patchLumas(await fileAt(card.previewUrl))).toEqual(
    [16, 120, 197].map((luma) => expect.closeTo(luma, -1)),
  );
  const { phoneUrl } = await surfer.api.purchases.download({ id });
  expect(await probeVideo(await fileAt(phoneUrl))).toMatchObject({ ...ANYWHERE, height: 60 });
});

test('the server reads a later chapter’s time from the earlier one that it holds', async () => {
  const chapter = (seconds: number): Promise<string> =>
    sampleVideo({ seconds, tags: { creation_time: '2026-07-01T00:00:00Z' } });
  await bought(await chapter(8), 'GX010123.MP4');
  const second = await bought(await chapter(3), 'GX020123.MP4');
  expect(second.fileTime).toMatchObject({ recordedStart: '2026-07-01T00:00:08.000Z', timeTrusted: false });
});
