import type { VideoFacts } from './probe.ts';

/**
 * By ITU-R BT.2100. `toLinear` turns a signal from 0 to 1, held in `ld(0)`, into light from 0 to 1,
 * and that light to the power of `gamma` is the share of a 1,000-nit display's peak.
 */
const TRANSFERS = {
  hlg: {
    toLinear: 'if(lte(ld(0),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12)',
    gamma: 1.2,
  },
  pq: {
    toLinear:
      '10*pow(max(st(1,pow(ld(0),1/78.84375))-0.8359375,0)/(18.8515625-18.6875*ld(1)),1/0.1593017578)',
    gamma: 1,
  },
};

/** Puts HDR's mid grey of 26 nits where SDR has it. */
const NITS_PER_UNIT = 145;
const PEAK = 1000 / NITS_PER_UNIT;

/** In linear light (ITU-R BT.2407). */
const BT2020_TO_BT709 =
  'rr=1.6605:rg=-0.5876:rb=-0.0728:gr=-0.1246:gg=1.1329:gb=-0.0083:br=-0.0182:bg=-0.1006:bb=1.1187';

const curve = (expression: string): string =>
  `lutrgb=${['r', 'g', 'b'].map((channel) => `${channel}='st(0,val/maxval);maxval*min(1,${expression})'`).join(':')}`;

/**
 * Two look-up tables around a matrix, all in integers: every ffmpeg build has these filters, while many lack zscale.
 * The second table holds Reinhard's curve, which reaches white at the display's peak.
 */
const toneMap = ({ toLinear, gamma }: (typeof TRANSFERS)['hlg']): string[] => [
  'format=gbrp16le',
  curve(toLinear),
  `colorchannelmixer=${BT2020_TO_BT709}`,
  curve(`pow(st(1,${PEAK}*pow(ld(0),${gamma}))*(1+ld(1)/${PEAK ** 2})/(1+ld(1)),1/2.4)`),
];

/**
 * The filter chain that gives deinterlaced, square-pixel, 8-bit BT.709 pictures (`yuv420p`, limited range) of this
 * displayed size. ffmpeg turns them upright before it, so leave its autorotation on. Frames keep their times.
 */
export function displayFilters(facts: VideoFacts, width: number, height: number): string {
  // Averaging is the quickest scaler that does not shimmer, but it only suits shrinking.
  const scaler = height * 2 <= facts.height ? 'area' : 'bicubic';
  const scale = `scale=${width}:${height}:flags=${scaler}:in_color_matrix=${facts.matrix}`;
  const toBt709 = 'out_color_matrix=bt709:out_range=tv';
  // Shrinking before the change to RGB takes swscale's vector code; doing both at once does not.
  const shrinkHdr = [
    `scale=${width}:${height}:flags=${scaler}`,
    'format=yuv444p10le',
    'scale=in_color_matrix=bt2020',
  ];
  return [
    ...(facts.interlaced ? ['yadif'] : []),
    ...(facts.hdr
      ? [...shrinkHdr, ...toneMap(TRANSFERS[facts.hdr]), `scale=${toBt709}`]
      : [`${scale}:${toBt709}`]),
    'format=yuv420p',
    'setsar=1',
    'setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709',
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
