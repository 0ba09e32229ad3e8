import { describe, expect, test } from 'vitest';
import { generateVideo, sampleVideo } from '../../../test/videos.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { modelsDirFrom, ModelsMissing } from '../models/index.ts';
import { probeVideo } from '../video/index.ts';
import { trackingFrames } from './frames.ts';
import { riderFinder } from './index.ts';

const file = await sampleVideo();
const facts = await probeVideo(file);

test('each tracking frame is the one on show at its time', async () => {
  const counting = 'color=size=64x48:rate=25:duration=1,geq=lum=16+8*N:cb=128:cr=128';
  const clip = await generateVideo('counting.mp4', ['-f', 'lavfi', '-i', counting, '-qp', '0']);
  const shown: number[][] = [];
  for await (const { t, data } of trackingFrames(clip, await probeVideo(clip), new AbortController().signal))
    shown.push([t, Math.round(((data[1] ?? 0) * 219) / 255 / 8)]);
  expect(shown).toEqual(Array.from({ length: 10 }, (_, tick) => [tick / 10, Math.floor(tick * 2.5)]));
});

test('without models it says so, and how to get them', () =>
  withScratchDir(async (empty) => {
    const finder = riderFinder(empty);
    expect(finder.available()).toBe(false);
    const search = finder.find(file, facts);
    await expect(search).rejects.toThrow(ModelsMissing);
    await expect(search).rejects.toThrow('surf models fetch');
  }));

const finder = riderFinder(modelsDirFrom(process.env));

describe.runIf(finder.available())('with the models', () => {
  test('a search that is stopped, runs out of time or cannot decode leaves the next one working', async () => {
    const stopping = new AbortController();
    const stopped = finder.find(file, facts, { signal: stopping.signal });
    setImmediate(() => stopping.abort(new Error('Shutting down')));
    await expect(stopped).rejects.toThrow('Shutting down');
    await expect(finder.find(file, facts, { timeLimitMs: 1 })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
    await expect(finder.find(import.meta.filename, facts)).rejects.toThrow('ffmpeg failed');
    expect(await finder.find(file, facts)).toEqual({ rides: [], boxes: [], others: [] });
  });
});
