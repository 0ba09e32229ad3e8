import { randomInt } from 'node:crypto';
import path from 'node:path';
import { withScratchDir } from '../../platform/scratch.ts';
import { quickDisplayFilters } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { GRID, looksAlike } from './likeness.ts';
import { listPackets, spanOf } from './packets.ts';
import type { VideoFacts } from './probe.ts';

export interface Video {
  file: string;
  facts: VideoFacts;
}

const LENGTH_TOLERANCE_S = 0.3;
/** Encoders round a copy's sides to a multiple of 2 or 16. */
const ASPECT_TOLERANCE = 0.03;
/** A copy may drop to 30 fps, and no further. */
const MIN_RATE_SHARE = 0.75;

/** One keyframe from each stretch of the clip, at random, so that a filmer cannot know which will be looked at. */
function sample(times: number[], count: number): number[] {
  const stretches = Math.min(count, times.length);
  const edge = (stretch: number): number => Math.floor((stretch * times.length) / stretches);
  return Array.from(
    { length: stretches },
    (_, stretch) => times[randomInt(edge(stretch), edge(stretch + 1))] ?? 0,
  );
}

const TIME_LIMIT_MS = 900_000;
const PICTURE_BYTES = GRID * GRID * 3;

/** Each decoder holds a picture of up to 100 MB, and each start of ffmpeg costs a third of a 4K keyframe. */
const INPUTS_AT_ONCE = 3;

/** The first frame of each input, given as ffmpeg's arguments for it, as small RGB pictures back to back. */
async function smallPictures(inputs: string[][], facts: VideoFacts, signal?: AbortSignal): Promise<Buffer> {
  const shrink = `${quickDisplayFilters(facts, 2 * GRID, 2 * GRID)},scale=${GRID}:${GRID}:flags=area:in_color_matrix=bt709`;
  // A deinterlacer would blend the unrelated pictures on either side.
  const atOnce = facts.interlaced ? 1 : INPUTS_AT_ONCE;
  const pictures: Buffer[] = [];
  for (let first = 0; first < inputs.length; first += atOnce) {
    const group = inputs.slice(first, first + atOnce);
    const graph = [
      ...group.map((_, n) => `[${n}:V:0]trim=end_frame=1[first${n}]`),
      `${group.map((_, n) => `[first${n}]`).join('')}concat=n=${group.length},setpts=N/TB,${shrink}`,
    ];
    const args = [
      ...group.flatMap((input) => ['-threads', '1', '-skip_loop_filter', 'all', ...input]),
      ...[
        '-filter_complex_threads',
        '1',
        '-filter_complex',
        graph.join(';'),
        '-frames:v',
        String(group.length),
      ],
      ...['-fps_mode', 'passthrough', '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    ];
    pictures.push(await runVideoTool('ffmpeg', args, { timeLimitMs: TIME_LIMIT_MS, signal }));
  }
  return Buffer.concat(pictures);
}

/**
 * Copies each keyframe into a file of its own first. After a seek a decoder reads two more before it gives one,
 * and distant keyframes in one file come out in the wrong order.
 */
const keyframePictures = ({ file, facts }: Video, timesS: number[], signal?: AbortSignal): Promise<Buffer> =>
  withScratchDir(async (dir) => {
    const fileAt = (timeS: number): string => path.join(dir, `at${timeS}.mp4`);
    const outputs = timesS.flatMap((timeS) => [
      ...['-map', '0:V:0', '-c', 'copy', '-bsf:v', `noise=amount=0:drop=gt(abs(pts*tb-${timeS})\\,0.001)`],
      // The muxer would multiply a coarse time base, like an iPhone's, and ffmpeg 5 does not tell the filter.
      ...['-time_base', '1/90000', '-use_editlist', '0', fileAt(timeS)],
    ]);
    await runVideoTool('ffmpeg', ['-copyts', '-nofind_stream_info', ...untrustedInput(file), ...outputs], {
      timeLimitMs: TIME_LIMIT_MS,
      signal,
    });
    const inputs = timesS.map((timeS) => ['-nofind_stream_info', ...untrustedInput(fileAt(timeS))]);
    return smallPictures(inputs, facts, signal);
  });

function nearestPictures({ file, facts }: Video, offsetsS: number[], signal?: AbortSignal): Promise<Buffer> {
  const seekTo = (offsetS: number): string[] => ['-ss', Math.max(0, offsetS - 0.5 / facts.fps).toFixed(4)];
  return smallPictures(
    offsetsS.map((offsetS) => [...seekTo(offsetS), ...untrustedInput(file)]),
    facts,
    signal,
  );
}

function sameOutline(original: VideoFacts, copy: VideoFacts): boolean {
  const aspectGap = Math.abs((copy.width / copy.height) * (original.height / original.width) - 1);
  return (
    Math.abs(original.durationS - copy.durationS) <= LENGTH_TOLERANCE_S &&
    aspectGap <= ASPECT_TOLERANCE &&
    Math.min(copy.width, copy.height) <= 1.05 * Math.min(original.width, original.height) &&
    copy.fps >= MIN_RATE_SHARE * Math.min(30, original.fps)
  );
}

/** Whether a copy shows what its original does, judged from a few keyframes. When in doubt, no. */
export async function copyAgrees(original: Video, copy: Video, signal?: AbortSignal): Promise<boolean> {
  if (!sameOutline(original.facts, copy.facts)) return false;
  const packets = await listPackets(original.file);
  const { firstS } = spanOf(packets);
  // The copy's last frame may come before a keyframe at the very end.
  const keyframes = packets.filter(({ key, timeS }) => key && timeS - firstS < copy.facts.durationS - 0.1);
  const count = 3 + Math.floor(original.facts.durationS / 20);
  // A first frame alone says too little about the rest.
  if (keyframes.length < 2) return false;
  try {
    const timesS = sample(
      keyframes.map(({ timeS }) => timeS),
      count,
    );
    const [ours, theirs] = await Promise.all([
      keyframePictures(original, timesS, signal),
      nearestPictures(
        copy,
        timesS.map((timeS) => timeS - firstS),
        signal,
      ),
    ]);
    const nth = (pictures: Buffer, n: number): Buffer =>
      pictures.subarray(n * PICTURE_BYTES, (n + 1) * PICTURE_BYTES);
    return timesS.every((_, n) =>
      looksAlike(nth(ours, n), nth(theirs, n), original.facts.hdr ? 'hdr' : 'sdr'),
    );
  } catch (error) {
    if (error instanceof VideoRejected) return false;
    throw error;
  }
}
