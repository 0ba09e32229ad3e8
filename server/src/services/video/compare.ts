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
const KEYFRAMES_AT_ONCE = 3;

/** The first `count` frames that the `pick` filters make of `files`, as small RGB pictures back to back. */
function smallPictures(
  { files, facts }: { files: string[]; facts: VideoFacts },
  pick: string,
  count: number,
  signal?: AbortSignal,
): Promise<Buffer> {
  const quickly = ['-threads', '1', '-skip_loop_filter', 'all', '-nofind_stream_info'];
  const inputs = files.map((_, index) => `[${index}:V:0]`).join('');
  const shrink = `${quickDisplayFilters(facts, 2 * GRID, 2 * GRID)},scale=${GRID}:${GRID}:flags=area:in_color_matrix=bt709`;
  return runVideoTool(
    'ffmpeg',
    [
      ...files.flatMap((file) => [...quickly, ...untrustedInput(file)]),
      ...['-filter_complex_threads', '1', '-filter_complex', `${inputs}${pick},${shrink}`],
      ...[
        '-frames:v',
        String(count),
        '-fps_mode',
        'passthrough',
        '-pix_fmt',
        'rgb24',
        '-f',
        'rawvideo',
        'pipe:1',
      ],
    ],
    { timeLimitMs: TIME_LIMIT_MS, signal },
  );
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
    const pictures: Buffer[] = [];
    // A deinterlacer would blend the unrelated pictures on either side.
    const atOnce = facts.interlaced ? 1 : KEYFRAMES_AT_ONCE;
    for (let first = 0; first < timesS.length; first += atOnce) {
      const files = timesS.slice(first, first + atOnce).map(fileAt);
      const inTurn = `concat=n=${files.length},setpts=N/TB`;
      pictures.push(await smallPictures({ files, facts }, inTurn, files.length, signal));
    }
    return Buffer.concat(pictures);
  });

function nearestPictures({ file, facts }: Video, offsetsS: number[], signal?: AbortSignal): Promise<Buffer> {
  const starts = offsetsS.map((offsetS) => (offsetS - 0.5 / facts.fps).toFixed(4));
  const wanted = starts.map((start) => `gte(t,${start})*not(gte(prev_t,${start}))`).join('+');
  return smallPictures(
    { files: [file], facts },
    `setpts=PTS-STARTPTS,select='${wanted}'`,
    offsetsS.length,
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
