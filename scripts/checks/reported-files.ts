/**
 * Reads the reported video files as the app does, sells each on a real server, and holds what comes out against the
 * right values in their README.
 * Usage: node scripts/checks/reported-files.ts SHARED_DIR
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chapterTime, readFootage, type Footage } from '@surf/core/footage';
import { kindOfName } from '@surf/core/uploads';
import { withScratchDir } from '../../server/src/platform/scratch.ts';
import { bytesOf, probeVideo, type VideoFacts } from '../../server/src/services/video/index.ts';
import { buyClips, publishClip } from '../../server/test/actions.ts';
import { lumaRows, patchLumas } from '../../server/test/edited-videos.ts';
import { startServer } from '../../server/test/server.ts';

const [sharedDir] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the first argument');
const at = (name: string): string => path.join(sharedDir, 'reported-inputs', name);
const onDevice = async (name: string): Promise<Footage> =>
  readFootage(await bytesOf(at(name)), path.basename(name));

const server = await startServer();
const [filmer, surfer, spot] = [await server.person(), await server.person(), await server.spot()];
const upload = (name: string): ReturnType<typeof publishClip> =>
  publishClip(filmer, { file: at(name), spotId: spot.id, recordedStart: '2026-07-01T00:00:00Z' });

type Fetched = VideoFacts & { file: string };
interface Sold {
  card: Awaited<ReturnType<typeof surfer.api.purchases.myClip>>;
  frames: number;
  preview: Fetched;
  phone: Fetched;
  playback: Fetched;
}

/** Whatever the kind, the buyer gets the filmer's bytes, a whole preview, and a clean playback that plays anywhere. */
async function sell(name: string, dir: string): Promise<Sold> {
  const clip = await upload(name);
  const { id } = clip;
  await buyClips(surfer, clip);
  const links = () =>
    Promise.all([surfer.api.purchases.download({ id }), surfer.api.studio.playback({ id })]);
  await links();
  await server.idle();
  const [[download, played], card] = [await links(), await surfer.api.purchases.myClip({ id })];
  async function fetched(url: string | null): Promise<Fetched> {
    const file = path.join(dir, `${randomUUID()}.mp4`);
    await writeFile(file, await (await fetch(url ?? '')).bytes());
    return { ...(await probeVideo(file)), file };
  }
  const [master, preview] = [await fetched(download.url), await fetched(card.previewUrl)];
  const [phone, playback] = [await fetched(download.phoneUrl), await fetched(played.url)];
  assert.deepEqual(await readFile(master.file), await readFile(at(name)));
  assert.ok(Math.abs(preview.durationS - card.durationS) < 0.1, 'The preview is as long as the clip');
  assert.deepEqual([played.preparing, playback.codecTag, playback.pixelFormat], [false, 'avc1', 'yuv420p']);
  return {
    card,
    preview,
    phone,
    playback,
    frames: (await surfer.api.studio.frameTimes({ id })).timesMs.length,
  };
}

const checks: Record<string, (name: string, dir: string) => Promise<void>> = {
  async '01-hev1.mp4'(name, dir) {
    const { phone } = await sell(name, dir);
    assert.equal(phone.codecTag, 'hvc1');
    assert.deepEqual(await lumaRows(phone.file, 64), await lumaRows(at(name), 64));
  },
  async '02-h264-422-10bit-pcm.mov'(name, dir) {
    const { phone } = await sell(name, dir);
    assert.deepEqual([phone.pixelFormat, phone.audioTracks[0]?.codec], ['yuv420p', 'aac']);
  },
  async '03'(folder) {
    const name = path.join(folder, (await readdir(at(folder)))[0] ?? '');
    for (const time of [await onDevice(name), (await upload(name)).fileTime])
      assert.match(time?.recordedStart ?? '', /^2026-12-05T22:50:20/);
  },
  async '04-end-trimmed.mov'(name, dir) {
    const { card, frames } = await sell(name, dir);
    assert.deepEqual([(await onDevice(name)).video?.durationS, card.durationS, frames], [3, 3, 90]);
  },
  async '05-joined-two-sizes.mp4'(name, dir) {
    assert.equal((await sell(name, dir)).preview.durationS, 6);
  },
  async '06-starts-between-keyframes.mp4'(name, dir) {
    const { frames, playback } = await sell(name, dir);
    assert.deepEqual([frames, new Set((await lumaRows(playback.file, 640)).map(String)).size], [122, 122]);
  },
  async '07-slog3.mp4'(name, dir) {
    const { card, preview } = await sell(name, dir);
    const [black = NaN, grey = NaN, white = NaN] = await patchLumas(preview.file);
    assert.ok(black < 21 && grey >= 110 && grey <= 130 && white > 190, `Luma ${black}, ${grey}, ${white}`);
    assert.equal(card.log, 'S-Log3');
  },
  async '08'() {
    const [first, second] = [await onDevice('08/GX010123.MP4'), await onDevice('08/GX020123.MP4')];
    const earlier = { fileName: 'GX010123.MP4', time: first, durationS: first.video?.durationS ?? 0 };
    await upload('08/GX010123.MP4');
    const times = [
      chapterTime({ fileName: 'GX020123.MP4', time: second }, [earlier]),
      (await upload('08/GX020123.MP4')).fileTime,
    ];
    for (const time of times) assert.equal(time?.wallClock, '2026-12-06T07:50:52');
  },
  async '09'(folder) {
    assert.deepEqual((await readdir(at(folder))).sort().map(kindOfName), ['proxy', 'clip']);
  },
  async '10-clap-crop.mp4'(name, dir) {
    const { card, preview, phone, playback } = await sell(name, dir);
    for (const size of [(await onDevice(name)).video, card, preview, phone, playback])
      assert.deepEqual([size?.width, size?.height], [202, 360]);
  },
  async '11-hlg-in-container-only.mov'(name, dir) {
    const { phone, playback } = await sell(name, dir);
    assert.deepEqual([(await onDevice(name)).video?.hdr, phone.hdr, playback.hdr], [true, 'hlg', null]);
  },
  async '12-slow-motion-edit.mov'(name) {
    assert.deepEqual(
      [(await onDevice(name)).problem, (await upload(name)).problem],
      ['speed_edit', 'speed_edit'],
    );
  },
};

for (const [name, check] of Object.entries(checks).sort(([a], [b]) => a.localeCompare(b))) {
  try {
    await withScratchDir((dir) => check(name, dir));
    console.log(`ok  ${name}`);
  } catch (error) {
    console.log(`WRONG  ${name}  ${String(error)}`);
    process.exitCode = 1;
  }
}
await server.stop();
