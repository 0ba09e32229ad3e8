import type { Localized } from '../common/index.ts';

/** Each size reaches up to this many metres. */
const SIZES: [number, Localized][] = [
  [0.2, { en: 'Flat', ja: 'フラット' }],
  [0.5, { en: 'Knee', ja: 'ヒザ' }],
  [0.7, { en: 'Thigh', ja: 'モモ' }],
  [0.95, { en: 'Waist', ja: '腰' }],
  [1.15, { en: 'Belly', ja: '腹' }],
  [1.4, { en: 'Chest', ja: '胸' }],
  [1.6, { en: 'Shoulder', ja: '肩' }],
  [2, { en: 'Head', ja: '頭' }],
  [3, { en: 'Overhead', ja: '頭オーバー' }],
];

/** A wave's height against a surfer's body, as Japanese reports give it. */
export const waveSize = (heightM: number): Localized =>
  SIZES.find(([mostM]) => heightM < mostM)?.[1] ?? { en: 'Double overhead', ja: 'ダブル' };
