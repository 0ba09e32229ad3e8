import path from 'node:path';
import { withScratchDir } from '../../platform/scratch.ts';
import { BT709_TAGS, fitSize, loopFilterShortcut, quickDisplayFilters } from './display.ts';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';
import { listPackets, referencesSuffice } from './packets.ts';
import type { VideoFacts } from './probe.ts';
import { stillFilters, stillOutputs, writeStills } from './stills.ts';
import { writeWatermark } from './watermark.ts';

export const PREVIEW_FILES = ['preview.mp4', 'thumb.jpg', 'strip.jpg'] as const;

const PREVIEW_SHORT_SIDE = 540;

/** Threads cost CPU, so a worker runs several clips at once instead. Only a long clip is worth hurrying. */
const threadsFor = ({ durationS }: VideoFacts): string => (durationS > 60 ? '4' : '1');

/** A copy is decoded beside the encoder, which lists its clip a second sooner for little more CPU. */
const decoderThreadsFor = (facts: VideoFacts): string =>
  facts.durationS <= 60 && Math.min(facts.width, facts.height) <= PREVIEW_SHORT_SIDE
    ? '2'
    : threadsFor(facts);

/** Searches that a steady shot of the sea does not repay, and CABAC, which saves 7% of the bytes for 11% of the time. */
const X264_SHORTCUTS =
  'b-adapt=0:b-pyramid=none:scenecut=0:weightp=0:weightb=0:partitions=none:chroma-me=0:cabac=0';

/** Every second frame of 50 or 60 moves evenly, where picking 30 out of 50 would judder. */
export function previewFps({ nominalFps }: Pick<VideoFacts, 'nominalFps'>): number {
  const evenly = nominalFps / Math.ceil(nominalFps / 30.5);
  return nominalFps > 30 && evenly < 23.9 ? 30 : Math.min(30, Math.max(1, evenly));
}

/** Decoding is most of the cost, so leave out what the preview would not show. */
async function decoderShortcuts(file: string, facts: VideoFacts): Promise<string[]> {
  const fps = previewFps(facts);
  const hasSpareFrames =
    facts.reordersFrames &&
    !facts.interlaced &&
    facts.fps > 1.9 * fps &&
    referencesSuffice(await listPackets(file), fps);
  return [
    // An MP4's header says enough, and looking further would decode a frame for nothing.
    ...(facts.container === 'mp4' ? ['-nofind_stream_info'] : []),
    ...loopFilterShortcut(facts, PREVIEW_SHORT_SIDE),
    ...(hasSpareFrames ? ['-skip_frame', 'noref'] : []),
  ];
}

/** The filters that pick the preview's frames. They come first, so that no other is scaled. */
export const previewFrames = (facts: VideoFacts): string =>
  // A quarter of a frame keeps rounded times from falling on either side of a tie.
  `setpts=PTS-STARTPTS+${(0.25 / Math.max(facts.nominalFps, 1)).toFixed(6)}/TB,fps=${previewFps(facts)}`;

const filterGraph = (facts: VideoFacts): string =>
  [
    `[0:V:0]${previewFrames(facts)},${quickDisplayFilters(facts, ...fitSize(facts, PREVIEW_SHORT_SIDE))}[small]`,
    '[small][1]overlay,split[preview][stills]',
    `[stills]${stillFilters(facts)}`,
  ].join(';');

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

/** Writes the watermarked, silent preview, its thumbnail and its strip into `dir`, from one decode. */
export const makePreview = (
  file: string,
  facts: VideoFacts,
  dir: string,
  signal?: AbortSignal,
): Promise<void> =>
  withScratchDir(async (scratch) => {
    const watermark = path.join(scratch, 'watermark.png');
    const [shortcuts] = await Promise.all([
      decoderShortcuts(file, facts),
      writeWatermark(watermark, ...fitSize(facts, PREVIEW_SHORT_SIDE)),
    ]);
    await runVideoTool(
      'ffmpeg',
      [
        ...['-y', '-filter_complex_threads', '1', '-threads', decoderThreadsFor(facts), ...shortcuts],
        ...[...untrustedInput(file), '-i', watermark, '-filter_complex', filterGraph(facts)],
        // A file may hold more than its header admits.
        ...['-map', '[preview]', '-t', String(facts.durationS + 1), ...previewEncoder(facts)],
        path.resolve(dir, 'preview.mp4'),
        ...stillOutputs(scratch),
      ],
      { timeLimitMs: 120_000 + facts.durationS * 20_000, signal },
    );
    await writeStills(facts, scratch, dir);
  });
