import { z } from 'zod';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';

export interface VideoFacts {
  /** As displayed, after rotation and pixel aspect. */
  width: number;
  height: number;
  durationS: number;
  fps: number;
  hdr: boolean;
}

const probeSchema = z.object({
  format: z.object({ duration: z.coerce.number() }),
  streams: z.tuple([
    z.object({
      width: z.number(),
      height: z.number(),
      avg_frame_rate: z.string(),
      sample_aspect_ratio: z.string().default('1:1'),
      color_transfer: z.string().optional(),
      side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
    }),
  ]),
});

function ratio(text: string): number {
  const [top = 0, bottom = 0] = text.split(/[:/]/).map(Number);
  return top && bottom ? top / bottom : 1;
}

export async function probeVideo(file: string): Promise<VideoFacts> {
  const args = [
    '-select_streams',
    'V:0',
    '-show_streams',
    '-show_format',
    '-of',
    'json',
    ...untrustedInput(file),
  ];
  const probed = probeSchema.safeParse(
    JSON.parse(String(await runVideoTool('ffprobe', args, { timeLimitMs: 30_000 }))),
  );
  if (!probed.success) throw new VideoRejected('No video track');
  const [stream] = probed.data.streams;
  const width = Math.round(stream.width * ratio(stream.sample_aspect_ratio));
  const sideways = stream.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    width: sideways ? stream.height : width,
    height: sideways ? width : stream.height,
    durationS: probed.data.format.duration,
    fps: ratio(stream.avg_frame_rate),
    hdr: ['arib-std-b67', 'smpte2084'].includes(stream.color_transfer ?? ''),
  };
}
