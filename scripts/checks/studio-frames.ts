// For every playable camera file: the frames that the studio finds by seeking are, byte for byte, those
// that decoding from the start gives, and the first, middle and last come out at the displayed size.
import { globSync } from 'node:fs';
import path from 'node:path';
import { splitJpegs } from '@surf/core/studio';
import sharp from 'sharp';
import { withScratchDir } from '../../server/src/platform/scratch.ts';
import { extractFrames, readTimeline } from '../../server/src/services/video/frames.ts';
import { probeVideo, repackage } from '../../server/src/services/video/index.ts';

const SMALL = { width: 96, height: 96, quality: 'screen' } as const;

async function masterOf(file: string, dir: string): Promise<string> {
  const facts = await probeVideo(file);
  if (facts.container === 'mp4') return file;
  await repackage(file, facts, path.join(dir, 'master.mp4'));
  return path.join(dir, 'master.mp4');
}

async function problemsOf(file: string): Promise<string[]> {
  const facts = await probeVideo(file);
  const timeline = await readTimeline(file, facts);
  const count = timeline.framesUs.length;
  const all = splitJpegs(await extractFrames(file, facts, timeline, { ...SMALL, first: 0, count }));
  const problems = all.length === count ? [] : [`${count} frames listed, ${all.length} decoded`];
  for (const first of [0, count >> 1, count - 1]) {
    const found = await extractFrames(file, facts, timeline, { ...SMALL, first, count: 1 });
    if (!found.equals(all[first] ?? new Uint8Array())) problems.push(`frame ${first} differs`);
  }
  const full = await extractFrames(file, facts, timeline, { ...facts, first: 0, count: 1, quality: 'print' });
  const { width, height } = await sharp(full).metadata();
  if (width !== facts.width || height !== facts.height) problems.push(`saved at ${width}x${height}`);
  return problems;
}

const files = globSync(path.join(String(process.argv[2]), 'camera-files/*.{mp4,mov,avi,mts}'));
for (const file of files.filter((name) => !path.basename(name).startsWith('unplayable')).sort()) {
  const problems = await withScratchDir(async (dir) => problemsOf(await masterOf(file, dir)));
  console.log(path.basename(file), problems.join('; ') || 'ok');
  if (problems.length > 0) process.exitCode = 1;
}
