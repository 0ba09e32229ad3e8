import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { STRIP_FRAMES } from '@surf/core/clips';
import sharp, { type Sharp } from 'sharp';
import { fitSize } from './display.ts';
import { VideoRejected } from './ffmpeg.ts';
import type { VideoFacts } from './probe.ts';

/** Together under 50 kB a clip, so that a grid of 300 costs under 15 MB. */
export const STILLS = {
  thumb: { shortSide: 270, frames: 1, maxBytes: 13_000 },
  strip: { shortSide: 180, frames: STRIP_FRAMES, maxBytes: 36_000 },
};

/** The filters from the preview's pictures to the outputs that `stillOutputs` writes. */
export function stillFilters(facts: VideoFacts): string {
  const toRgb = (shortSide: number): string =>
    `scale=${fitSize(facts, shortSide).join(':')}:flags=area:in_color_matrix=bt709,format=rgb24`;
  return [
    // The padding fills the strip when the last frame comes early.
    `tpad=stop_mode=clone:stop_duration=1,fps=${STRIP_FRAMES / facts.durationS},split[a][b]`,
    `[a]select='eq(n,${STRIP_FRAMES / 2 - 1})',${toRgb(STILLS.thumb.shortSide)}[thumb]`,
    `[b]${toRgb(STILLS.strip.shortSide)},tile=${STRIP_FRAMES}x1[strip]`,
  ].join(';');
}

/** The arguments that leave each still's pixels in `scratch`. */
export const stillOutputs = (scratch: string): string[] =>
  Object.keys(STILLS).flatMap((name) => [
    ...['-map', `[${name}]`, '-frames:v', '1', '-fps_mode', 'passthrough'],
    ...['-f', 'rawvideo', path.join(scratch, name)],
  ]);

/** The parts of mozjpeg that bring its gain. Its search for the best scans would double the CPU. */
const JPEG = { quantisationTable: 3, trellisQuantisation: true };
const LOWEST_QUALITY = 10;

/** At about the best quality that fits. Size is roughly in proportion to it, so two tries usually do. */
export async function compress(picture: Sharp, maxBytes: number, quality = 66): Promise<Buffer> {
  const jpeg = await picture.jpeg({ ...JPEG, quality }).toBuffer();
  if (jpeg.length <= maxBytes || quality === LOWEST_QUALITY) return jpeg;
  const fitting = Math.floor((quality * maxBytes) / jpeg.length);
  return compress(picture, maxBytes, Math.max(LOWEST_QUALITY, fitting));
}

/** Compresses the pixels in `scratch` into `dir`. */
export async function writeStills(facts: VideoFacts, scratch: string, dir: string): Promise<void> {
  for (const [name, { shortSide, frames, maxBytes }] of Object.entries(STILLS)) {
    const pixels = await readFile(path.join(scratch, name));
    if (pixels.length === 0) throw new VideoRejected('Too few frames could be decoded');
    const [width, height] = fitSize(facts, shortSide);
    const picture = sharp(pixels, { raw: { width: width * frames, height, channels: 3 } });
    await writeFile(path.join(dir, `${name}.jpg`), await compress(picture, maxBytes));
  }
}
