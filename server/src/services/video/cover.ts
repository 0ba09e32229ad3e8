import type { Box } from '@surf/core/riders';
import sharp from 'sharp';
import { displayFilters, fitSize } from './display.ts';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';
import { skipLeadIn } from './frames.ts';
import { grabCrop } from './moving-crop.ts';
import { probeVideo } from './probe.ts';

const SHORT_SIDE = 540;

const JPEG = { quality: 72, mozjpeg: true };

/** A JPEG with no watermark: the rider at their best, or else the last keyframe before the middle, which costs one decode. */
export async function makeCover(file: string, rider?: { bestS: number; cover: Box } | null): Promise<Buffer> {
  const facts = await probeVideo(file);
  const middleS = facts.leadInS + facts.durationS / 2;
  if (rider) {
    const { bestS, cover } = rider;
    const size = {
      width: Math.round((SHORT_SIDE * cover.w * facts.width) / (cover.h * facts.height)),
      height: SHORT_SIDE,
    };
    const pixels = await grabCrop({ file, facts }, bestS, cover, size);
    return sharp(pixels, { raw: { ...size, channels: 3 } })
      .jpeg(JPEG)
      .toBuffer();
  }
  const filters = [
    ...skipLeadIn(facts),
    displayFilters(facts, ...fitSize(facts, SHORT_SIDE)),
    'scale=in_color_matrix=bt709,format=rgb24',
  ];
  const png = await runVideoTool(
    'ffmpeg',
    [
      ...['-threads', '1', '-noaccurate_seek', '-ss', String(middleS), ...untrustedInput(file)],
      ...['-map', '0:V:0', '-vf', filters.join(','), '-fps_mode', 'passthrough', '-frames:v', '1'],
      ...['-c:v', 'png', '-compression_level', '1', '-f', 'image2pipe', 'pipe:1'],
    ],
    { timeLimitMs: 60_000 },
  );
  return sharp(png).jpeg(JPEG).toBuffer();
}
