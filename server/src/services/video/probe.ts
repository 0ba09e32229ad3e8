import { changesSpeed, type Aperture, type LogCurve } from '@surf/core/footage';
import { z } from 'zod';
import { HDR_TRANSFERS, readContainer, type Container } from './container.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { readPackets, spanOf } from './packets.ts';
import { readScan, type Scan } from './scan.ts';

export interface VideoFacts extends Scan {
  /** As displayed, after crop, rotation and pixel aspect. */
  width: number;
  height: number;
  durationS: number;
  /** The average. */
  fps: number;
  /** The rate that the frames are timed by, which is higher than `fps` where their times are uneven. */
  nominalFps: number;
  hdr: 'hlg' | 'pq' | null;
  log: LogCurve | null;
  /** The part of the upright picture that the container says to show. */
  crop: Aperture | null;
  /** The stretch before the first keyframe, which cannot be decoded and is no part of `durationS`. */
  leadInS: number;
  /** Cut or joined in the container alone, which players follow differently. */
  edited: boolean;
  /** The container asks for a change of speed, which ffmpeg cannot follow. */
  changesSpeed: boolean;
  matrix: 'bt601' | 'bt709' | 'bt2020';
  /** `mp4` includes QuickTime. */
  container: 'mp4' | 'mpegts' | 'avi' | 'matroska';
  codec: string;
  /** Such as `hvc1`. */
  codecTag: string;
  pixelFormat: string;
  bitRate: number;
  reordersFrames: boolean;
  /** Those in a codec that ffmpeg knows. */
  audioTracks: { index: number; codec: string }[];
  /** GoPro's track of GPS and motion data. */
  hasTelemetry: boolean;
}

const optionalNumber = z.coerce.number().optional().catch(undefined);

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  codec_tag_string: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  channels: z.number().default(0),
  pix_fmt: z.string().optional(),
  duration: optionalNumber,
  avg_frame_rate: z.string().optional(),
  r_frame_rate: z.string().optional(),
  sample_aspect_ratio: z.string().optional(),
  color_space: z.string().optional(),
  color_transfer: z.string().default(''),
  field_order: z.string().default(''),
  has_b_frames: z.number().default(0),
  disposition: z.object({ attached_pic: z.number() }).optional(),
  side_data_list: z.array(z.object({ rotation: optionalNumber })).default([]),
});
type Stream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  format: z.object({ format_name: z.string(), duration: optionalNumber, bit_rate: optionalNumber }),
  streams: z.array(streamSchema),
});

function ratio(text = ''): number | undefined {
  const [top = 0, bottom = 0] = text.split(/[:/]/).map(Number);
  return top > 0 && bottom > 0 ? top / bottom : undefined;
}

/** Players take an untagged picture for BT.709 from 720 lines up. */
function matrixOf({ color_space: space, width, height }: Stream): VideoFacts['matrix'] {
  if (space?.startsWith('bt2020')) return 'bt2020';
  if (space === 'bt709') return 'bt709';
  return space === 'bt470bg' || space === 'smpte170m' || Math.min(width, height) < 720 ? 'bt601' : 'bt709';
}

function displaySize(stream: Stream, { aperture }: Container): { width: number; height: number } {
  const { width: storedWidth, height } = aperture?.stored ?? stream;
  const width = Math.max(1, Math.round(storedWidth * (ratio(stream.sample_aspect_ratio) ?? 1)));
  const sideways = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(Math.round(rotation)) % 180 === 90,
  );
  return sideways ? { width: height, height: width } : { width, height };
}

type Length = { durationS: number | undefined; leadInS: number };

/** MPEG-TS states no length, nor does Matroska that was written live. Cut off, Matroska states all that it had. */
async function countedLength(file: string, fps: number, statedS = 0): Promise<Length> {
  const { shown, leadIn } = await readPackets(file);
  const { firstS, lastS } = spanOf(shown);
  if (statedS > lastS + 1.5) throw new VideoRejected('The frames end early', 'cut_off');
  return { durationS: lastS - firstS + 1 / fps, leadInS: Math.max(0, firstS - spanOf(leadIn).firstS) };
}

/** ffmpeg's figure counts frames that cannot be decoded, and for several edits, those between them. */
const mp4Length = ({ shown }: Container, statedS: number | undefined): Length =>
  shown && (shown.cut || shown.leadInS > 0) ? shown : { durationS: statedS, leadInS: 0 };

export async function probeVideo(file: string): Promise<VideoFacts> {
  const args = ['-show_streams', '-show_format', '-of', 'json', ...untrustedInput(file)];
  const probed = probeSchema.safeParse(
    JSON.parse(String(await runVideoTool('ffprobe', args, { timeLimitMs: 30_000 }))),
  );
  if (!probed.success) throw new VideoRejected(probed.error.message);
  const { format, streams } = probed.data;
  const audioTracks = streams.flatMap(({ index, codec_type, codec_name: codec, channels }) =>
    codec_type === 'audio' && codec && channels > 0 ? { index, codec } : [],
  );
  const video = streams.find((stream) => stream.codec_type === 'video' && !stream.disposition?.attached_pic);
  if (!video) throw new VideoRejected('No video track', audioTracks.length > 0 ? 'no_video' : 'unreadable');
  if (!video.codec_name || !video.pix_fmt || !video.width || !video.height)
    throw new VideoRejected('No picture');

  const container =
    (['mpegts', 'avi', 'matroska'] as const).find((name) => format.format_name.includes(name)) ?? 'mp4';
  const fps = ratio(video.avg_frame_rate) ?? ratio(video.r_frame_rate) ?? 30;
  const stated = await readContainer(file, container, video);
  const { durationS, leadInS } = await {
    matroska: () => countedLength(file, fps, format.duration),
    mpegts: () => countedLength(file, fps),
    avi: () => ({ durationS: video.duration ?? format.duration, leadInS: 0 }),
    mp4: () => mp4Length(stated, video.duration ?? format.duration),
  }[container]();
  if (!durationS || !(durationS > 0)) throw new VideoRejected('No length');
  return {
    ...displaySize(video, stated),
    durationS,
    fps,
    nominalFps: ratio(video.r_frame_rate) ?? fps,
    // A decoder reports only what the stream says, even where that is nothing.
    hdr: stated.log ? null : (stated.hdr ?? HDR_TRANSFERS[video.color_transfer] ?? null),
    log: stated.log,
    crop: stated.aperture?.upright ?? null,
    leadInS,
    edited: stated.joined || Boolean(stated.shown?.cut),
    changesSpeed: changesSpeed(stated.edits),
    matrix: matrixOf(video),
    ...(await readScan(file, video.codec_name, video.field_order)),
    container,
    codec: video.codec_name,
    codecTag: video.codec_tag_string ?? '',
    pixelFormat: video.pix_fmt,
    bitRate: format.bit_rate ?? 0,
    reordersFrames: video.has_b_frames > 0,
    audioTracks,
    hasTelemetry: streams.some((stream) => stream.codec_tag_string === 'gpmd'),
  };
}
