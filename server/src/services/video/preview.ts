import { stat } from 'node:fs/promises';
import path from 'node:path';
import { withScratchDir } from '../../platform/scratch.ts';
import { mp4DurationS } from './container.ts';
import { BT709_TAGS, fitSize, loopFilterShortcut, quickDisplayFilters } from './display.ts';
import { encode } from './encode.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { skipLeadIn } from './frames.ts';
import { listPackets, referencesSuffice, spanOf } from './packets.ts';
import { probeVideo, type VideoFacts } from './probe.ts';
import { stillFilters, stillOutputs, writeStills } from './stills.ts';
import { writeWatermark } from './watermark.ts';

export const PREVIEW_FILES = ['preview.mp4', 'thumb.jpg', 'strip.jpg'] as const;

const PREVIEW_SHORT_SIDE = 540;
/** A cut leaves a few frames at either end that cannot be decoded. Any more is damage. */
const MAX_LOST_S = 0.5;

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
  [
    ...skipLeadIn(facts),
    // A quarter of a frame keeps rounded times from falling on either side of a tie.
    `setpts=PTS-STARTPTS+${(0.25 / Math.max(facts.nominalFps, 1)).toFixed(6)}/TB,fps=${previewFps(facts)}`,
  ].join(',');

function filterGraph(facts: VideoFacts, holdLastFrame: boolean): string {
  const { durationS } = facts;
  const picture = [
    previewFrames(facts),
    ...(holdLastFrame ? [`tpad=stop_mode=clone:stop_duration=${durationS},trim=duration=${durationS}`] : []),
    quickDisplayFilters(facts, ...fitSize(facts, PREVIEW_SHORT_SIDE)),
  ];
  return [
    '[0:V:0]split[source][counted]',
    `[source]${picture.join(',')}[small]`,
    // One byte each time the graph starts. A change of size midway restarts it, with no watermark and at time 0.
    "[counted]select='eq(n,0)',scale=1:1,format=gray[starts]",
    '[small][1]overlay,split[preview][stills]',
    `[stills]${stillFilters(facts)}`,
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

/** Rounding to the preview's frames may cost this much of a clip's length. */
export const previewSlackS = (facts: VideoFacts): number => 0.1 + 1.5 / previewFps(facts);

interface Drawing {
  /** Holds `watermark.png`, and takes the stills' pixels. */
  scratch: string;
  target: string;
  holdLastFrame: boolean;
  signal?: AbortSignal;
}

/** Gives whether the preview came out whole. */
async function draw(file: string, facts: VideoFacts, drawing: Drawing): Promise<boolean> {
  const { scratch, target, holdLastFrame, signal } = drawing;
  const starts = path.join(scratch, 'starts');
  await runVideoTool(
    'ffmpeg',
    [
      ...['-y', '-filter_complex_threads', '1', '-threads', decoderThreadsFor(facts)],
      ...[...(await decoderShortcuts(file, facts)), ...untrustedInput(file)],
      ...['-i', path.join(scratch, 'watermark.png'), '-filter_complex', filterGraph(facts, holdLastFrame)],
      // A file may hold more than its header admits.
      ...['-map', '[preview]', '-t', String(facts.durationS + 1), ...previewEncoder(facts), target],
      ...stillOutputs(scratch),
      ...['-map', '[starts]', '-fps_mode', 'passthrough', '-f', 'rawvideo', starts],
    ],
    { timeLimitMs: 120_000 + facts.durationS * 20_000, signal },
  );
  return (
    (await stat(starts)).size === 1 && (await mp4DurationS(target)) >= facts.durationS - previewSlackS(facts)
  );
}

/** For a file whose picture changes midway, or whose last frame lingers: draws from a small copy of one size. */
async function drawByCopy(file: string, facts: VideoFacts, drawing: Drawing): Promise<void> {
  const copy = path.join(drawing.scratch, 'even.mp4');
  await encode(file, facts, copy, { shortSide: PREVIEW_SHORT_SIDE, crf: 12, silent: true }, drawing.signal);
  const [stored, decoded] = [spanOf(await listPackets(file)), spanOf(await listPackets(copy))];
  const lostS = stored.lastS - stored.firstS - (decoded.lastS - decoded.firstS);
  const even = { ...(await probeVideo(copy)), durationS: facts.durationS, nominalFps: facts.nominalFps };
  if (lostS > MAX_LOST_S || !(await draw(copy, even, { ...drawing, holdLastFrame: true })))
    throw new VideoRejected('The frames end before the clip does', 'cut_off');
}

/** Writes the watermarked, silent preview, as long as the clip, with its thumbnail and its strip into `dir`. */
export const makePreview = (
  file: string,
  facts: VideoFacts,
  dir: string,
  signal?: AbortSignal,
): Promise<void> =>
  withScratchDir(async (scratch) => {
    await writeWatermark(path.join(scratch, 'watermark.png'), ...fitSize(facts, PREVIEW_SHORT_SIDE));
    const drawing = { scratch, target: path.resolve(dir, 'preview.mp4'), holdLastFrame: false, signal };
    if (!(await draw(file, facts, drawing))) await drawByCopy(file, facts, drawing);
    await writeStills(facts, scratch, dir);
  });
