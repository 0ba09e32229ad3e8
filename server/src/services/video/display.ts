import type { Aperture } from '@surf/core/footage';
import type { VideoFacts } from './probe.ts';
import { quarterToneMap, toneMap } from './tone-map.ts';

/** Averaging is the quickest scaler that does not shimmer, but it only suits shrinking. */
const resize = (facts: VideoFacts, width: number, height: number): string =>
  `scale=${width}:${height}:flags=${height * 2 <= facts.height ? 'area' : 'bicubic'}`;

/** ffmpeg 7.1 and later crop by themselves, which leaves this nothing to do. */
const cropFilter = ({ width, height, offsetX, offsetY }: Aperture): string =>
  `crop='min(iw,${width})':'min(ih,${height})':(iw-ow)/2+${offsetX}:(ih-oh)/2+${offsetY}:exact=1`;

/** Deinterlaces, and cuts to the part that the container says to show. */
export const wholeFrames = ({ interlaced, crop }: VideoFacts): string[] => [
  ...(interlaced ? ['yadif'] : []),
  ...(crop ? [cropFilter(crop)] : []),
];

/** For a file whose picture changes shape midway: adds black bars where scaling to the first shape would stretch. */
export function letterbox({ width, height, crop }: VideoFacts): string[] {
  // The filter would round an odd picture down.
  if (crop || width % 2 === 1 || height % 2 === 1) return [];
  const aspect = width / height;
  const across = `'2*ceil(if(lt(dar,${aspect / 1.05}),ih*${aspect}/sar,iw)/2)'`;
  const down = `'2*ceil(if(gt(dar,${aspect * 1.05}),iw*sar/${aspect},ih)/2)'`;
  return [`pad=${across}:${down}:(ow-iw)/2:(oh-ih)/2`];
}

const AS_BT709 =
  'format=yuv420p,setsar=1,setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709';

/**
 * The filter chain that gives deinterlaced, cropped, square-pixel, 8-bit BT.709 pictures (`yuv420p`, limited range) of this
 * displayed size. ffmpeg turns them upright before it, so leave its autorotation on. Frames keep their times.
 */
export function displayFilters(facts: VideoFacts, width: number, height: number): string {
  const scale = resize(facts, width, height);
  const curve = facts.log ?? facts.hdr;
  return [
    ...wholeFrames(facts),
    // Shrinking before the change to RGB takes swscale's vector code; doing both at once does not.
    curve
      ? `${scale},format=yuv444p10le,${toneMap(curve, 16)}`
      : `${scale}:in_color_matrix=${facts.matrix}:out_color_matrix=bt709:out_range=tv`,
    AS_BT709,
  ].join(',');
}

const MATRIX_NAMES = { bt601: 'smpte170m', bt709: 'bt709', bt2020: 'bt2020nc' };

/** Like `displayFilters`, for an even size only. It is quicker, and a small, compressed picture hides the difference. */
export function quickDisplayFilters(facts: VideoFacts, width: number, height: number): string {
  const { hdr, matrix } = facts;
  // Log is stretched so far that eight bits would band.
  if (facts.log) return displayFilters(facts, width, height);
  // swscale would change the matrix by way of RGB, which costs as much again as shrinking.
  const toBt709 = `colorspace=all=bt709:iall=bt709:ispace=${MATRIX_NAMES[matrix]}:range=tv:irange=tv:fast=1`;
  return [
    ...wholeFrames(facts),
    `${resize(facts, width, height)}:in_color_matrix=${matrix}:out_color_matrix=${matrix}:out_range=tv,format=yuv420p`,
    ...(hdr ? [quarterToneMap(hdr)] : matrix === 'bt709' ? [] : [toBt709]),
    AS_BT709,
  ].join(',');
}

/** Like `displayFilters`, but ending in the matrix and range that JPEG readers assume. */
export function jpegFilters(facts: VideoFacts, width: number, height: number): string {
  const matrix = (facts.log ?? facts.hdr) ? 'bt709' : facts.matrix;
  return [
    // Told that the picture is BT.709 already, it leaves the matrix alone, which is then changed only once.
    displayFilters({ ...facts, matrix: 'bt709' }, width, height),
    // The first is several times quicker, but takes even sizes only.
    width % 2 === 0 && height % 2 === 0
      ? `colorspace=all=bt709:iall=bt709:ispace=${MATRIX_NAMES[matrix]}:space=smpte170m:irange=tv:range=pc:fast=1`
      : `scale=in_color_matrix=${matrix}:out_color_matrix=bt601:out_range=full`,
    'format=yuvj420p',
  ].join(',');
}

/**
 * The decoder option that saves a fifth of its work, where pictures this small would not show it. Shrinking hides the
 * block edges of a well-fed stream. In a starved one, errors build up between keyframes.
 */
export const loopFilterShortcut = ({ width, height, bitRate }: VideoFacts, shortSide: number): string[] =>
  Math.min(width, height) >= 2 * shortSide && bitRate >= 8e6 ? ['-skip_loop_filter', 'all'] : [];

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
