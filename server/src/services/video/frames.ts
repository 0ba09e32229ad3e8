import { z } from 'zod';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import type { VideoFacts } from './probe.ts';

/** Microseconds on the file's own clock, ascending. */
export interface Timeline {
  framesUs: number[];
  keyframesUs: number[];
  /** Plain 8-bit H.264. */
  playsAnywhere: boolean;
}

const packetsSchema = z.object({
  streams: z.array(z.object({ codec_name: z.string().optional(), pix_fmt: z.string().optional() })),
  packets: z.array(z.object({ pts_time: z.coerce.number().optional(), flags: z.string() })),
});

/** Lists every frame without decoding any. */
export async function readTimeline(file: string): Promise<Timeline> {
  const args = [
    '-select_streams',
    'V:0',
    '-show_entries',
    'packet=pts_time,flags:stream=codec_name,pix_fmt',
    '-of',
    'json=c=1',
  ];
  const listing = await runVideoTool('ffprobe', [...args, ...untrustedInput(file)], { timeLimitMs: 120_000 });
  const { packets, streams } = packetsSchema.parse(JSON.parse(String(listing)));
  const timesOf = (wanted: (flags: string) => boolean): number[] =>
    [...new Set(packets.filter(({ flags }) => wanted(flags)).map((packet) => packet.pts_time))]
      .flatMap((time) => (time === undefined ? [] : Math.round(time * 1e6)))
      .sort((a, b) => a - b);
  // D marks frames that a trimmed file still holds but does not show.
  const framesUs = timesOf((flags) => !flags.includes('D'));
  if (framesUs.length === 0) throw new VideoRejected('No frames');
  return {
    framesUs,
    keyframesUs: timesOf((flags) => flags.includes('K')),
    playsAnywhere: streams.some(
      (stream) => stream.codec_name === 'h264' && /^yuvj?420p$/.test(stream.pix_fmt ?? ''),
    ),
  };
}

export interface FrameRun {
  first: number;
  count: number;
  width: number;
  height: number;
  quality: 'screen' | 'print';
}

const ENCODING = {
  screen: { format: 'yuvj420p', quantiser: '4' },
  print: { format: 'yuvj444p', quantiser: '2' },
};

/** Decodes frames by their place in the timeline, and gives them as upright sRGB JPEGs, back to back. */
export function extractFrames(
  file: string,
  _facts: VideoFacts,
  { framesUs, keyframesUs }: Timeline,
  { first, count, width, height, quality }: FrameRun,
  signal?: AbortSignal,
): Promise<Buffer> {
  const startUs = framesUs[first] ?? 0;
  // Seeking to the frame itself can land on a later keyframe, where frames are stored out of order.
  const keyframeUs = keyframesUs.findLast((time) => time <= startUs) ?? 0;
  const seek = ['-seek_timestamp', '1', '-noaccurate_seek', '-ss', `${keyframeUs + 1}us`];
  const { format, quantiser } = ENCODING[quality];
  const filters = [
    // The margin covers the rounding of times to microseconds.
    `select='gte(t,${(startUs - 10) / 1e6})'`,
    `scale=${width}:${height}`,
    // JPEG readers assume this matrix and range.
    `scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=full,format=${format}`,
  ];
  return runVideoTool(
    'ffmpeg',
    [
      ...['-copyts', ...(keyframeUs > (framesUs[0] ?? 0) ? seek : []), ...untrustedInput(file)],
      ...['-map', '0:V:0', '-vf', filters.join(','), '-fps_mode', 'passthrough', '-enc_time_base', '1:60000'],
      ...['-frames:v', String(Math.min(count, framesUs.length - first))],
      ...['-c:v', 'mjpeg', '-q:v', quantiser, '-f', 'image2pipe', 'pipe:1'],
    ],
    { timeLimitMs: 120_000, signal },
  );
}
