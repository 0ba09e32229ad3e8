import { CURVES } from './curves.ts';

/** lutrgb asks for 65,536 values at any depth. */
function curve(expression: string): string {
  const mapped = `'if(gt(val,maxval),maxval,st(0,val/maxval);maxval*min(1,${expression}))'`;
  return `lutrgb=r=${mapped}:g=${mapped}:b=${mapped}`;
}

/**
 * From HDR or log `yuv444p` of any depth to BT.709, by two look-up tables around a matrix, all in integers: every ffmpeg
 * build has these filters, while many lack zscale. The second table holds Reinhard's curve, which reaches white at
 * the display's peak. Tables of 14 bits stay in the processor's cache, and are coarser in the deepest shadows.
 */
export function toneMap(transfer: keyof typeof CURVES, bits: 14 | 16): string {
  const { toLinear, gamma, peak, gamut, matrix } = CURVES[transfer];
  return [
    `scale=in_color_matrix=${matrix},format=gbrp${bits}le`,
    curve(toLinear),
    `colorchannelmixer=${gamut}`,
    curve(`pow(st(1,${peak}*pow(ld(0),${gamma}))*(1+ld(1)/${peak ** 2})/(1+ld(1)),1/2.4)`),
    'scale=out_color_matrix=bt709:out_range=tv',
  ].join(',');
}

/**
 * Maps the tones of a `yuv420p` picture at the size of its colour planes, a quarter of the pixels, and adds what
 * changed there to the whole picture, which so keeps its detail.
 */
export const quarterToneMap = (transfer: keyof typeof CURVES): string =>
  [
    // Newer ffmpeg would convert between branches that are labelled differently.
    'setparams=colorspace=bt709,split[whole][quarter]',
    '[quarter]scale=iw/2:ih/2:flags=area,format=yuv444p,split[before][unmapped]',
    `[unmapped]${toneMap(transfer, 14)},format=yuv444p[after]`,
    '[after][before]blend=all_mode=grainextract,scale=iw*2:ih*2:flags=bilinear,format=yuv420p[change]',
    '[whole][change]blend=all_mode=grainmerge',
  ].join(';');
