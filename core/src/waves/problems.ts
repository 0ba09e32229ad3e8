import type { Localized } from '../common/index.ts';

const MAX_TRACK_MB = 32;
/** Applies to the file as it is sent, and again to what it unpacks to. */
export const MAX_TRACK_BYTES = MAX_TRACK_MB * 1024 * 1024;

export const trackProblems = {
  track_too_large: {
    en: `This file is too large. A track may be up to ${MAX_TRACK_MB} MB once unpacked.`,
    ja: `ファイルが大きすぎます。取り込めるのは展開後${MAX_TRACK_MB}MBまでです。`,
  },
  not_a_track: {
    en: 'This is not a FIT, GPX or TCX file. Export the activity from your watch’s app in one of those formats.',
    ja: 'FIT・GPX・TCXのファイルではありません。ウォッチのアプリから、いずれかの形式で書き出してください。',
  },
  track_damaged: {
    en: 'This file is damaged or cut short. Export it again.',
    ja: 'ファイルが壊れているか、途中で切れています。もう一度書き出してください。',
  },
  several_tracks: {
    en: 'This archive holds several tracks. Unpack it and choose the surfs.',
    ja: '複数の記録が入った圧縮ファイルです。展開して、サーフィンの記録を選んでください。',
  },
  no_positions: {
    en: 'This file has no GPS positions. Record with GPS on, and wait for a fix before paddling out.',
    ja: 'GPSの位置が記録されていません。GPSをオンにして、測位してから海に入ってください。',
  },
  no_times: {
    en: 'This file has positions but no times, like a planned route. Export the recorded activity.',
    ja: '位置はありますが、時刻が記録されていません。ルートではなく、アクティビティを書き出してください。',
  },
  track_too_short: {
    en: 'This track is too short to be a surf: it covers less than 2 minutes.',
    ja: '記録が2分未満のため、セッションとして取り込めません。',
  },
  track_too_long: {
    en: 'This track is too long: a session lasts at most 12 hours.',
    ja: '記録が長すぎます。セッションは最長12時間です。',
  },
  too_fast: {
    en: 'This does not look like surfing: it keeps moving fast, like a run, a ride or a windsurf.',
    ja: 'サーフィンの記録ではないようです。ランニングや自転車、ウインドサーフィンのように、速く動き続けています。',
  },
  never_waits: {
    en: 'This does not look like surfing: it travels on without waiting for a wave, like a swim or a walk.',
    ja: 'サーフィンの記録ではないようです。水泳やウォーキングのように、波待ちをせず移動し続けています。',
  },
} satisfies Record<string, Localized>;
export type TrackProblem = keyof typeof trackProblems;
