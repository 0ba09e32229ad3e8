import type { VideoFacts } from './probe.ts';
import { quarterToneMap, toneMap } from './tone-map.ts';

/** Averaging is the quickest scaler that does not shimmer, but it only suits shrinking. */
const resize = (facts: VideoFacts, width: number, height: number): string =>
  `scale=${width}:${height}:flags=${height * 2 <= facts.height ? 'area' : 'bicubic'}`;

const AS_BT709 =
  'format=yuv420p,setsar=1,setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709';

/**
 * The filter chain that gives deinterlaced, square-pixel, 8-bit BT.709 pictures (`yuv420p`, limited range) of this
 * displayed size. ffmpeg turns them upright before it, so leave its autorotation on. Frames keep their times.
 */
export function displayFilters(facts: VideoFacts, width: number, height: number): string {
  const scale = resize(facts, width, height);
  return [
    ...(facts.interlaced ? ['yadif'] : []),
    // Shrinking before the change to RGB takes swscale's vector code; doing both at once does not.
    facts.hdr
      ? `${scale},format=yuv444p10le,${toneMap(facts.hdr, 16)}`
      : `${scale}:in_color_matrix=${facts.matrix}:out_color_matrix=bt709:out_range=tv`,
    AS_BT709,
  ].join(',');
}

const MATRIX_NAMES = { bt601: 'smpte170m', bt709: 'bt709', bt2020: 'bt2020nc' };

/** Like `displayFilters`, for an even size only. It is quicker, and a small, compressed picture hides the difference. */
export function quickDisplayFilters(facts: VideoFacts, width: number, height: number): string {
  const { hdr, matrix } = facts;
  // swscale would change the matrix by way of RGB, which costs as much again as shrinking.
  const toBt709 = `colorspace=all=bt709:iall=bt709:ispace=${MATRIX_NAMES[matrix]}:range=tv:irange=tv:fast=1`;
  return [
    ...(facts.interlaced ? ['yadif'] : []),
    `${resize(facts, width, height)}:in_color_matrix=${matrix}:out_color_matrix=${matrix}:out_range=tv,format=yuv420p`,
    ...(hdr ? [quarterToneMap(hdr)] : matrix === 'bt709' ? [] : [toBt709]),
    AS_BT709,
  ].join(',');
}

/** The output options that label what `displayFilters` made. */
export const BT709_TAGS = [
  '-color_range',
  'tv',
  '-colorspace',
  'bt709',
  '-color_primaries',
  'bt709',
  '-color_trc',
  'bt709',
];

/** Never larger than the picture, and even, as H.264 needs. The long side is bounded too, for panoramas. */
export function fitSize({ width, height }: VideoFacts, shortSide: number): [number, number] {
  const scale = Math.min(1, shortSide / Math.min(width, height), (3 * shortSide) / Math.max(width, height));
  const even = (length: number): number => Math.max(2, Math.floor(Math.round(length * scale) / 2) * 2);
  return [even(width), even(height)];
}
