import type { LogCurve } from '@surf/core/footage';

/** To BT.709's primaries in linear light, worked out from each gamut's published ones. */
const GAMUTS = {
  bt2020: 'rr=1.6605:rg=-0.5876:rb=-0.0728:gr=-0.1246:gg=1.1329:gb=-0.0083:br=-0.0182:bg=-0.1006:bb=1.1187',
  sGamut: 'rr=1.8779:rg=-0.7942:rb=-0.0837:gr=-0.1768:gg=1.3510:gb=-0.1742:br=-0.0262:bg=-0.1484:bb=1.1746',
  sGamutCine:
    'rr=1.6269:rg=-0.5401:rb=-0.0868:gr=-0.1785:gg=1.4179:gb=-0.2394:br=-0.0444:bg=-0.1959:bb=1.2404',
  appleWide:
    'rr=1.7073:rg=-0.5190:rb=-0.1883:gr=-0.1250:gg=1.3147:gb=-0.1897:br=-0.0436:bg=-0.1912:bb=1.2348',
  vGamut: 'rr=1.8066:rg=-0.6957:rb=-0.1109:gr=-0.1701:gg=1.3060:gb=-0.1359:br=-0.0252:bg=-0.1545:bb=1.1797',
};

export interface Curve {
  /** An ffmpeg expression that turns a signal from 0 to 1, held in `ld(0)`, into light from 0 to 1. */
  toLinear: string;
  /** That light to this power, times `peak`, is what the display is asked for, where SDR's mid grey is about 0.2. */
  gamma: number;
  peak: number;
  gamut: string;
  matrix: 'bt709' | 'bt2020';
}

/** A 1,000-nit display's peak, in units that put HDR's mid grey of 26 nits where SDR has it. */
const hdr = { peak: 1000 / 145, gamut: GAMUTS.bt2020, matrix: 'bt2020' } as const;

/** Reflectance is kept up to five and a half stops over mid grey. */
const LOG_WHITE = 8;
/** Takes off the noise floor, which a log curve lifts into sight. */
const LOG_BLACK = 0.001;
/** The contrast that a camera's ordinary picture has. */
const LOG_GAMMA = 1.35;

/** `reflectance` is the maker's published curve, which gives 0.18 for mid grey. */
const log = (reflectance: string, gamut: string, matrix: Curve['matrix']): Curve => ({
  toLinear: `max(0,${reflectance}-${LOG_BLACK})/${LOG_WHITE}`,
  gamma: LOG_GAMMA,
  peak: 0.2 * (LOG_WHITE / 0.18) ** LOG_GAMMA,
  gamut,
  matrix,
});

const S_LOG3 =
  'if(gte(st(1,ld(0)*1023),171.2102947),pow(10,(ld(1)-420)/261.5)*0.19-0.01,(ld(1)-95)*0.01125/76.2102947)';
const S_LOG2 = '(pow(10,((ld(0)*1023-64)/876-0.646596)/0.432699)-0.037584)*0.9*219/155';
const APPLE_LOG =
  'if(gte(ld(0),0.20855532),pow(2,(ld(0)-0.69336945)/0.08550479)-0.00964052,sqrt(ld(0)/47.28711236)-0.05641088)';
const V_LOG = 'if(gte(ld(0),0.181),pow(10,(ld(0)-0.598206)/0.241514)-0.00873,(ld(0)-0.125)/5.6)';

/** HLG and PQ are by ITU-R BT.2100. */
export const CURVES: Record<'hlg' | 'pq' | LogCurve, Curve> = {
  hlg: {
    toLinear: 'if(lte(ld(0),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12)',
    gamma: 1.2,
    ...hdr,
  },
  pq: {
    toLinear:
      '10*pow(max(st(1,pow(ld(0),1/78.84375))-0.8359375,0)/(18.8515625-18.6875*ld(1)),1/0.1593017578)',
    gamma: 1,
    ...hdr,
  },
  's-log2': log(S_LOG2, GAMUTS.sGamut, 'bt709'),
  's-log3': log(S_LOG3, GAMUTS.sGamut, 'bt709'),
  's-log3-cine': log(S_LOG3, GAMUTS.sGamutCine, 'bt709'),
  'apple-log': log(APPLE_LOG, GAMUTS.bt2020, 'bt2020'),
  'apple-log-2': log(APPLE_LOG, GAMUTS.appleWide, 'bt2020'),
  'v-log': log(V_LOG, GAMUTS.vGamut, 'bt709'),
};
