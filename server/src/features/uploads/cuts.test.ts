import { execFileSync } from 'node:child_process';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { NO_TIME, readFootage } from '@surf/core/footage';
import { cutName, fitSpan } from '@surf/core/uploads';
import { openRecording, writeCut } from '@surf/core/uploads/cutting';
import { expect, test } from 'vitest';
import { framesOf, packetsOf } from '../../../test/packets.ts';
import { generateVideo } from '../../../test/videos.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { bytesOf } from '../../services/video/container.ts';
import { inspectVideo } from '../../services/video/inspect.ts';

const PROVEN = { recordedStart: '2026-12-05T01:00:00.000Z', wallClock: null, timeTrusted: true };
const SOURCE = '-f lavfi -i testsrc2=size=160x90:rate=30000/1001 -f lavfi -i anoisesrc=seed=1 -t 8';
const H264 = '-c:v libx264 -pix_fmt yuv420p -g 30 -sc_threshold 0';
const film = (name, args) => generateVideo(name, `${SOURCE} ${args}`.split(' '));

async function cut(sources, wanted, target, time = PROVEN) {
  const recording = await openRecording(await Promise.all(sources.map(bytesOf)));
  const span = fitSpan(recording, wanted);
  await using handle = await open(target, 'w');
  await writeCut(recording, { ...span, time }, (position, bytes) =>
    handle.write(bytes, 0, bytes.length, position),
  );
  recording.close();
  return span;
}

const looksOf = (file) =>
  execFileSync('ffprobe', [
    ...['-v', 'error', '-of', 'compact', '-show_entries'],
    'stream=codec_name,width,height,pix_fmt,color_range,color_space,color_transfer,color_primaries,sample_rate:stream_side_data=rotation',
    file,
  ]).toString();

const CAMERAS = {
  'H.264 with B-frames': () => film('a.mp4', H264),
  'open groups of HLG HEVC': () =>
    film(
      'a.mov',
      '-c:v libx265 -preset ultrafast -pix_fmt yuv420p10le -tag:v hvc1 -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc -x265-params keyint=30:scenecut=0:log-level=error',
    ),
  'uncompressed sound': () => film('a.mov', `${H264} -c:a pcm_s16be`),
  'a phone held upright': async () => {
    const bytes = await film('a.mp4', H264);
    return generateVideo('a.mp4', ['-i', bytes, '-c', 'copy', '-metadata:s:v', 'rotate=90']);
  },
};

test.for(Object.keys(CAMERAS))('a cut of %s shows the source’s own frames, with its tags', async (camera) => {
  const source = await CAMERAS[camera]();
  await withScratchDir(async (dir) => {
    const file = path.join(dir, 'cut');
    const { startS } = await cut([source], { startS: 2.6, endS: 5.3 }, file);
    expect(startS).toBeCloseTo(2.002, 3);

    const [all, kept] = [await framesOf(source), await framesOf(file)];
    expect(kept).toEqual(all.slice(60, 60 + kept.length));
    expect(kept.length).toBeGreaterThanOrEqual(99);
    expect(kept.length).toBeLessThan(105);
    const times = new Map((await packetsOf(source, 'v')).map(({ hash, atS }) => [hash, atS]));
    for (const { hash, atS } of await packetsOf(file, 'v'))
      expect(atS + startS).toBeCloseTo(times.get(hash), 3);
    const sound = await packetsOf(file, 'a');
    expect(sound[0].atS).toBeLessThanOrEqual(0);
    expect(sound.at(-1).atS).toBeGreaterThan(3.1);
    expect(looksOf(file)).toBe(looksOf(source));
    expect(await inspectVideo(file, `${cutName('C0001.MP4', startS)}.mp4`)).toMatchObject({
      problem: null,
      time: PROVEN,
    });
  });
});

test('a cut runs on from one chapter into the next, and is the same file when it is made again', async () => {
  const chapters = [await film('a.mp4', H264), await film('b.mp4', `-vf hflip ${H264}`)];
  await withScratchDir(async (dir) => {
    const [file, again] = [path.join(dir, 'cut'), path.join(dir, 'again')];
    for (const target of [file, again]) await cut(chapters, { startS: 6.1, endS: 10 }, target, NO_TIME);
    const all = [...(await framesOf(chapters[0])), ...(await framesOf(chapters[1]))];
    const kept = await framesOf(file);
    expect(kept.length).toBeGreaterThanOrEqual(120);
    expect(kept).toEqual(all.slice(180, 180 + kept.length));
    expect((await packetsOf(file, 'a')).at(-1).atS).toBeGreaterThan(3.9);
    expect((await readFile(again)).equals(await readFile(file))).toBe(true);
    expect(await readFootage(await bytesOf(file), 'cut.mp4')).toMatchObject({ ...NO_TIME, problem: null });
  });
});

test('a guessed time stays a guess, and a log curve stays known', async () => {
  const note = 'comment=<CaptureGamma>V-Log</CaptureGamma>';
  const source = await film('a.mp4', `${H264} -metadata ${note}`);
  const guess = { ...NO_TIME, wallClock: '2026-12-05T10:00:02' };
  await withScratchDir(async (dir) => {
    const file = path.join(dir, 'cut');
    await cut([source], { startS: 2.1, endS: 5 }, file, guess);
    expect(await inspectVideo(file, 'cut.mp4')).toMatchObject({ time: guess, facts: { log: 'v-log' } });
  });
});

test('a codec that cannot be copied is named', async () => {
  const source = await film('a.mp4', '-c:v mpeg4');
  await expect(openRecording([await bytesOf(source)])).rejects.toMatchObject({
    why: 'format',
    format: 'mp4v',
  });
});
