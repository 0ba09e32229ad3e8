import { TRACKING_FPS, type Frame } from '@surf/core/riders';
import { fitSize, loopFilterShortcut, quickDisplayFilters } from '../video/display.ts';
import { streamFromFfmpeg, untrustedInput } from '../video/ffmpeg.ts';
import type { VideoFacts } from '../video/probe.ts';

/** A copy is read as it is. An original's further pixels show smaller riders. */
const SHORT_SIDE = 1080;

/** The upright frames on show at each tick of the tracking rate. Each is written over by the next. */
export async function* trackingFrames(
  file: string,
  facts: VideoFacts,
  signal: AbortSignal,
): AsyncGenerator<Frame> {
  const [width, height] = fitSize(facts, SHORT_SIDE);
  const filters = `setpts=PTS-STARTPTS,fps=${TRACKING_FPS}:round=up,${quickDisplayFilters(facts, width, height)}`;
  const args = [
    ...[
      '-threads',
      '1',
      '-filter_threads',
      '1',
      ...loopFilterShortcut(facts, SHORT_SIDE),
      ...untrustedInput(file),
    ],
    // A file may hold more than its header admits.
    ...['-map', '0:V:0', '-vf', filters, '-t', String(facts.durationS)],
    ...['-threads', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
  ];
  const data = new Uint8Array(width * height * 3);
  let [filled, count] = [0, 0];
  for await (const chunk of streamFromFfmpeg(args, signal)) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(data, filled, taken);
      taken += copied;
      filled += copied;
      if (filled < data.length) continue;
      yield { t: count++ / TRACKING_FPS, width, height, data };
      filled = 0;
    }
  }
}
