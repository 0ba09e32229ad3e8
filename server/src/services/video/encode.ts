import { BT709_TAGS, displayFilters, fitSize, letterbox } from './display.ts';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';
import { firstFrameUs, ROUNDING_US } from './frames.ts';
import type { VideoFacts } from './probe.ts';

export interface Encoding {
  shortSide: number;
  crf: number;
  /** For streaming: a ceiling on the rate, 60 frames a second at most, and a keyframe every second to seek to. */
  maxKbps?: number;
  silent?: boolean;
}

const MAX_STREAMED_FPS = 60;

export const aacOptions = (track: number): string[] => [
  ...[`-c:a:${track}`, 'aac', `-b:a:${track}`, '256k', `-ar:a:${track}`, '48000', `-ac:a:${track}`, '2'],
];

/** Writes 8-bit 4:2:0 H.264 and AAC, which play anywhere. The picture is as displayed, and its first frame is at 0. */
export async function encode(
  file: string,
  facts: VideoFacts,
  target: string,
  { shortSide, crf, maxKbps, silent }: Encoding,
  signal?: AbortSignal,
): Promise<void> {
  // A change of size restarts the filters, so none of them may count from its own first frame.
  const originS = (await firstFrameUs(file, facts, signal)) / 1e6;
  const toOrigin = `PTS-(${originS})/TB`;
  const thinning = maxKbps ? Math.ceil(facts.fps / (MAX_STREAMED_FPS + 1)) : 1;
  const picture = [
    `select='gte(t,${originS - ROUNDING_US / 1e6})*not(mod(n,${thinning}))'`,
    `setpts='round(${toOrigin})'`,
    ...letterbox(facts),
    displayFilters(facts, ...fitSize(facts, shortSide)),
  ];
  const sound = (silent ? [] : facts.audioTracks).flatMap(({ index }, track) => [
    ...['-map', `0:${index}`, ...aacOptions(track)],
    ...[`-filter:a:${track}`, `atrim=start=${originS},asetpts=${toOrigin}`],
  ]);
  const streaming = maxKbps
    ? ['-maxrate', `${maxKbps}k`, '-bufsize', `${maxKbps}k`, '-g', String(Math.ceil(facts.fps / thinning))]
    : [];
  await runVideoTool(
    'ffmpeg',
    [
      ...['-y', '-copyts', ...untrustedInput(file), '-map', '0:V:0', '-vf', picture.join(',')],
      ...['-fps_mode', 'vfr', '-enc_time_base:v', '1:60000'],
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', String(crf), ...streaming, ...BT709_TAGS],
      // x264 would take the fine time base for the frame rate, and claim a level that phones refuse.
      ...['-x264-params', `fps=${Math.max(1, Math.round(facts.fps / thinning))}`],
      ...[...sound, '-t', String(facts.durationS + 1), '-map_chapters', '-1'],
      ...['-movflags', '+faststart', '-f', 'mp4', target],
    ],
    { timeLimitMs: 120_000 + facts.durationS * 30_000, signal },
  );
}
