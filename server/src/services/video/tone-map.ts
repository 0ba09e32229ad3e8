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

/** lutrgb asks for 65,536 values at any depth. */
function curve(expression: string): string {
  const mapped = `'if(gt(val,maxval),maxval,st(0,val/maxval);maxval*min(1,${expression}))'`;
  return `lutrgb=r=${mapped}:g=${mapped}:b=${mapped}`;
}

/**
 * From BT.2020 `yuv444p` of any depth to BT.709, by two look-up tables around a matrix, all in integers: every ffmpeg
 * build has these filters, while many lack zscale. The second table holds Reinhard's curve, which reaches white at
 * the display's peak. Tables of 14 bits stay in the processor's cache, and are coarser in the deepest shadows.
 */
export function toneMap(transfer: keyof typeof TRANSFERS, bits: 14 | 16): string {
  const { toLinear, gamma } = TRANSFERS[transfer];
  return [
    `scale=in_color_matrix=bt2020,format=gbrp${bits}le`,
    curve(toLinear),
    `colorchannelmixer=${BT2020_TO_BT709}`,
    curve(`pow(st(1,${PEAK}*pow(ld(0),${gamma}))*(1+ld(1)/${PEAK ** 2})/(1+ld(1)),1/2.4)`),
    'scale=out_color_matrix=bt709:out_range=tv',
  ].join(',');
}

/**
 * Maps the tones of a `yuv420p` picture at the size of its colour planes, a quarter of the pixels, and adds what
 * changed there to the whole picture, which so keeps its detail.
 */
export const quarterToneMap = (transfer: keyof typeof TRANSFERS): string =>
  [
    // Newer ffmpeg would convert between branches that are labelled differently.
    'setparams=colorspace=bt709,split[whole][quarter]',
    '[quarter]scale=iw/2:ih/2:flags=area,format=yuv444p,split[before][unmapped]',
    `[unmapped]${toneMap(transfer, 14)},format=yuv444p[after]`,
    '[after][before]blend=all_mode=grainextract,scale=iw*2:ih*2:flags=bilinear,format=yuv420p[change]',
    '[whole][change]blend=all_mode=grainmerge',
  ].join(';');
