import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { STRIP_FRAMES } from '@surf/core/clips';
import sharp from 'sharp';
import { withScratchDir } from '../../platform/scratch.ts';
import { BT709_TAGS, displayFilters, fitSize } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { listPackets, referencesSuffice } from './packets.ts';
import type { VideoFacts } from './probe.ts';
import { writeWatermark } from './watermark.ts';

export const PREVIEW_FILES = ['preview.mp4', 'thumb.jpg', 'strip.jpg'] as const;

/** Threads cost CPU, so a worker runs several clips at once instead. Only a long clip is worth hurrying. */
const threadsFor = ({ durationS }: VideoFacts): string => (durationS > 60 ? '4' : '1');

/** Searches that a steady shot of the sea does not repay. */
const X264_SHORTCUTS = 'b-adapt=0:scenecut=0:weightp=0:weightb=0:partitions=none:chroma-me=0';

const PREVIEW_SHORT_SIDE = 540;

/** Together at most 40 kB a clip, so that a grid of 300 loads on a weak signal. */
const STILLS = {
  thumb: { shortSide: 270, maxBytes: 13_000 },
  strip: { shortSide: 144, maxBytes: 27_000 },
};

/** Every second frame of 50 or 60 moves evenly, where picking 30 out of 50 would judder. */
export function previewFps({ nominalFps }: Pick<VideoFacts, 'nominalFps'>): number {
  const evenly = nominalFps / Math.ceil(nominalFps / 30.5);
  return nominalFps > 30 && evenly < 23.9 ? 30 : Math.min(30, Math.max(1, evenly));
}

/** Decoding is most of the cost, so leave out what the preview would not show. */
async function decoderShortcuts(file: string, facts: VideoFacts): Promise<string[]> {
  const fps = previewFps(facts);
  // Shrinking hides the block edges of a well-fed stream. In a starved one, errors build up between keyframes.
  const hidesBlocks = Math.min(facts.width, facts.height) >= 2 * PREVIEW_SHORT_SIDE && facts.bitRate >= 8e6;
  const hasSpareFrames =
    facts.reordersFrames &&
    !facts.interlaced &&
    facts.fps > 1.9 * fps &&
    referencesSuffice(await listPackets(file), fps);
  return [
    ...(hidesBlocks ? ['-skip_loop_filter', 'all'] : []),
    ...(hasSpareFrames ? ['-skip_frame', 'noref'] : []),
  ];
}

/** The chain from decoded frames to the preview's pictures, before the watermark. */
export const previewFilters = (facts: VideoFacts): string =>
  [
    // A quarter of a frame keeps rounded times from falling on either side of a tie.
    `setpts=PTS-STARTPTS+${(0.25 / Math.max(facts.nominalFps, 1)).toFixed(6)}/TB`,
    // Frames are dropped before they are scaled.
    `fps=${previewFps(facts)}`,
    displayFilters(facts, ...fitSize(facts, PREVIEW_SHORT_SIDE)),
  ].join(',');

function filterGraph(facts: VideoFacts): string {
  const toRgb = (shortSide: number): string =>
    `scale=${fitSize(facts, shortSide).join(':')}:flags=area:in_color_matrix=bt709,format=rgb24`;
  return [
    `[0:V:0]${previewFilters(facts)}[small]`,
    '[small][1]overlay,split[preview][stills]',
    // The padding fills the strip when the last frame comes early.
    `[stills]tpad=stop_mode=clone:stop_duration=1,fps=${STRIP_FRAMES / facts.durationS},split[a][b]`,
    `[a]select='eq(n,${STRIP_FRAMES / 2 - 1})',${toRgb(STILLS.thumb.shortSide)}[thumb]`,
    `[b]${toRgb(STILLS.strip.shortSide)},tile=${STRIP_FRAMES}x1[strip]`,
  ].join(';');
}

export function previewEncoder(facts: VideoFacts): string[] {
  const bufferKbit = 900;
  // The encoder may spend a full buffer on top of its rate, and the file must stay under 2 Mbit/s.
  const maxKbps = Math.round(1950 - bufferKbit / Math.max(1, facts.durationS));
  return [
    ...['-c:v', 'libx264', '-threads', threadsFor(facts), '-preset', 'superfast', '-crf', '24'],
    ...[
      '-maxrate',
      `${maxKbps}k`,
      '-bufsize',
      `${bufferKbit}k`,
      '-g',
      String(Math.ceil(2 * previewFps(facts))),
    ],
    ...['-x264-params', X264_SHORTCUTS],
    ...[...BT709_TAGS, '-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart'],
  ];
}

/** The best of a few qualities that fits. */
async function writeStill(picture: string, target: string, maxBytes: number): Promise<void> {
  let jpeg = Buffer.alloc(0);
  for (const quality of [66, 50, 39, 30]) {
    jpeg = await sharp(picture).jpeg({ quality, mozjpeg: true }).toBuffer();
    if (jpeg.length <= maxBytes) break;
  }
  await writeFile(target, jpeg);
}

/** Writes the watermarked, silent preview, its thumbnail and its strip into `dir`, from one decode. */
export const makePreview = (
  file: string,
  facts: VideoFacts,
  dir: string,
  signal?: AbortSignal,
): Promise<void> =>
  withScratchDir(async (scratch) => {
    const png = (name: string): string => path.join(scratch, `${name}.png`);
    const [shortcuts] = await Promise.all([
      decoderShortcuts(file, facts),
      writeWatermark(png('watermark'), ...fitSize(facts, PREVIEW_SHORT_SIDE)),
    ]);
    const stills = Object.keys(STILLS).flatMap((name) => [
      ...['-map', `[${name}]`, '-frames:v', '1', '-fps_mode', 'passthrough'],
      ...['-threads', '1', '-compression_level', '1', '-update', '1', png(name)],
    ]);
    await runVideoTool(
      'ffmpeg',
      [
        ...['-y', '-filter_complex_threads', '1', '-threads', threadsFor(facts), ...shortcuts],
        ...[...untrustedInput(file), '-i', png('watermark'), '-filter_complex', filterGraph(facts)],
        // A file may hold more than its header admits.
        ...['-map', '[preview]', '-t', String(facts.durationS + 1), ...previewEncoder(facts)],
        path.resolve(dir, 'preview.mp4'),
        ...stills,
      ],
      { timeLimitMs: 120_000 + facts.durationS * 20_000, signal },
    );
    for (const [name, { maxBytes }] of Object.entries(STILLS)) {
      if (!existsSync(png(name))) throw new VideoRejected('Too few frames could be decoded');
      await writeStill(png(name), path.join(dir, `${name}.jpg`), maxBytes);
    }
  });
