import { randomInt } from 'node:crypto';
import { displayFilters } from './display.ts';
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

function smallPicture({ file, facts }: Video, seek: string[], signal?: AbortSignal): Promise<Buffer> {
  const filters = `${displayFilters(facts, 2 * GRID, 2 * GRID)},scale=${GRID}:${GRID}:flags=area:in_color_matrix=bt709`;
  return runVideoTool(
    'ffmpeg',
    [
      ...[
        '-filter_threads',
        '1',
        '-threads',
        '1',
        ...seek,
        ...untrustedInput(file),
        '-map',
        '0:V:0',
        '-vf',
        filters,
      ],
      ...['-frames:v', '1', '-fps_mode', 'passthrough', '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    ],
    { timeLimitMs: 120_000, signal },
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
  const count = 4 + Math.floor(original.facts.durationS / 20);
  // A first frame alone says too little about the rest.
  if (keyframes.length < 2) return false;
  try {
    for (const timeS of sample(
      keyframes.map((packet) => packet.timeS),
      count,
    )) {
      const toKeyframe = [
        '-skip_frame',
        'nokey',
        '-seek_timestamp',
        '1',
        '-noaccurate_seek',
        '-ss',
        (timeS + 0.001).toFixed(4),
      ];
      const toNearestFrame = ['-ss', Math.max(0, timeS - firstS - 0.5 / copy.facts.fps).toFixed(4)];
      const pictures = await Promise.all([
        smallPicture(original, toKeyframe, signal),
        smallPicture(copy, toNearestFrame, signal),
      ]);
      if (!looksAlike(...pictures, original.facts.hdr ? 'hdr' : 'sdr')) return false;
    }
    return true;
  } catch (error) {
    if (error instanceof VideoRejected) return false;
    throw error;
  }
}
