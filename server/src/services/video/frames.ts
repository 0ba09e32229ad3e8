import { jpegFilters, letterbox, loopFilterShortcut } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { listPackets, type Packet } from './packets.ts';
import type { VideoFacts } from './probe.ts';

/** Microseconds on the file's own clock, ascending. */
export interface Timeline {
  framesUs: number[];
  keyframesUs: number[];
}

const timesUs = (packets: Packet[]): number[] =>
  [...new Set(packets.map(({ timeS }) => Math.round(timeS * 1e6)))].sort((a, b) => a - b);

/** Some decoders make grey pictures of the frames before the first keyframe. */
export const skipLeadIn = ({ leadInS }: VideoFacts): string[] =>
  leadInS > 0 ? ["select='st(0,ld(0)+key)'"] : [];

/** When the first picture is shown, on the file's own clock. Only decoding tells what a cut has left without its references. */
export async function firstFrameUs(file: string, facts: VideoFacts, signal?: AbortSignal): Promise<number> {
  const args = [
    ...[
      '-copyts',
      ...untrustedInput(file),
      '-map',
      '0:V:0',
      '-vf',
      [...skipLeadIn(facts), 'scale=2:2'].join(','),
    ],
    ...[
      '-fps_mode',
      'passthrough',
      '-enc_time_base',
      '1:1000000',
      '-frames:v',
      '1',
      '-f',
      'framecrc',
      'pipe:1',
    ],
  ];
  const listing = await runVideoTool('ffmpeg', args, { timeLimitMs: 120_000, signal });
  const [, timeUs] = /^0, *-?\d+, *(-?\d+)/m.exec(String(listing)) ?? [];
  if (!timeUs) throw new VideoRejected('No frame could be decoded');
  return Number(timeUs);
}

/** Covers the rounding of times to microseconds. */
export const ROUNDING_US = 10;

export async function readTimeline(file: string, facts: VideoFacts): Promise<Timeline> {
  const packets = await listPackets(file);
  if (packets.length === 0) throw new VideoRejected('No frames');
  const storedUs = timesUs(packets);
  // Frames that are stored after the first keyframe and shown before it may lean on footage that was cut off.
  const doubtful = packets[0]?.key && (storedUs[0] ?? 0) < packets[0].timeS * 1e6 - ROUNDING_US;
  const firstUs = doubtful ? (await firstFrameUs(file, facts)) - ROUNDING_US : -Infinity;
  const packetsUs = storedUs.filter((time) => time >= firstUs);
  return {
    framesUs: facts.inFields ? packetsUs.filter((_, place) => place % 2 === 0) : packetsUs,
    keyframesUs: timesUs(packets.filter(({ key }) => key)),
  };
}

export interface FrameRun {
  first: number;
  count: number;
  width: number;
  height: number;
  quality: 'screen' | 'print';
}

const QUANTISERS = { screen: '4', print: '2' };

/** Decodes an MP4's frames by their place in the timeline, and gives them as upright sRGB JPEGs, back to back. */
export function extractFrames(
  file: string,
  facts: VideoFacts,
  { framesUs, keyframesUs }: Timeline,
  { first, count, width, height, quality }: FrameRun,
  signal?: AbortSignal,
): Promise<Buffer> {
  const startUs = framesUs[first] ?? 0;
  // Seeking to the frame itself can land on a later keyframe, where frames are stored out of order.
  const keyframeUs = keyframesUs.findLast((time) => time <= startUs) ?? 0;
  const seek = ['-seek_timestamp', '1', '-noaccurate_seek', '-ss', `${keyframeUs + 1}us`];
  const filters = [
    // Deinterlacing looks at the frame before, so it comes ahead of the selection.
    ...(facts.interlaced ? ['yadif'] : []),
    `select='gte(t,${(startUs - ROUNDING_US) / 1e6})'`,
    ...letterbox(facts),
    jpegFilters({ ...facts, interlaced: false }, width, height),
  ];
  return runVideoTool(
    'ffmpeg',
    [
      // An MP4's header says enough, and looking further would decode a frame for nothing.
      ...[
        '-nofind_stream_info',
        '-copyts',
        ...loopFilterShortcut(facts, Math.min(width, height)),
        ...(keyframeUs > (framesUs[0] ?? 0) ? seek : []),
        ...untrustedInput(file),
      ],
      ...['-map', '0:V:0', '-vf', filters.join(','), '-fps_mode', 'passthrough', '-enc_time_base', '1:60000'],
      ...['-frames:v', String(Math.min(count, framesUs.length - first))],
      ...['-c:v', 'mjpeg', '-q:v', QUANTISERS[quality], '-f', 'image2pipe', 'pipe:1'],
    ],
    { timeLimitMs: 120_000, signal },
  );
}
