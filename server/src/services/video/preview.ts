import path from 'node:path';
import { STRIP_FRAMES } from '@surf/core/clips';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';
import type { VideoFacts } from './probe.ts';
import { writeWatermark } from './watermark.ts';

export const PREVIEW_FILES = ['preview.mp4', 'thumb.jpg', 'strip.jpg'] as const;

const TO_SDR =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv';

function fit({ width, height }: VideoFacts, shortSide: number): [number, number] {
  const scale = Math.min(1, shortSide / Math.min(width, height));
  const even = (length: number): number => Math.max(2, Math.floor((length * scale) / 2) * 2);
  return [even(width), even(height)];
}

/** Writes the watermarked, silent preview, its thumbnail and its strip into `dir`, from one decode. */
export async function makePreview(
  file: string,
  facts: VideoFacts,
  dir: string,
  signal?: AbortSignal,
): Promise<void> {
  const size = fit(facts, 540);
  const watermark = path.join(dir, 'watermark.png');
  await writeWatermark(watermark, ...size);
  const graph = [
    `[0:V:0]fps=${Math.min(30, facts.fps)},scale=${size.join(':')},setsar=1,${facts.hdr ? TO_SDR : 'null'},format=yuv420p[small]`,
    '[small][1]overlay,split=3[preview][a][b]',
    `[a]trim=start=${facts.durationS * 0.4}[thumb]`,
    `[b]fps=${STRIP_FRAMES / facts.durationS},scale=${fit(facts, 180).join(':')},tile=${STRIP_FRAMES}x1[strip]`,
  ];
  const still = (name: string): string[] => [
    '-map',
    `[${name}]`,
    '-frames:v',
    '1',
    '-q:v',
    '5',
    path.join(dir, `${name}.jpg`),
  ];
  await runVideoTool(
    'ffmpeg',
    [
      '-y',
      ...untrustedInput(file),
      '-i',
      watermark,
      '-filter_complex',
      graph.join(';'),
      ...[
        '-map',
        '[preview]',
        '-c:v',
        'libx264',
        '-preset',
        'veryfast',
        '-crf',
        '25',
        '-maxrate',
        '1600k',
        '-bufsize',
        '800k',
      ],
      ...['-map_metadata', '-1', '-movflags', '+faststart', path.join(dir, 'preview.mp4')],
      ...still('thumb'),
      ...still('strip'),
    ],
    { timeLimitMs: 60_000 + facts.durationS * 10_000, signal },
  );
}
