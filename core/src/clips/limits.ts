import { z } from 'zod';
import type { Localized } from '../common/index.ts';

export const MIN_PRICE_JPY = 300;
export const MAX_PRICE_JPY = 10_000;
export const MIN_CLIP_S = 2;
export const MAX_CLIP_S = 600;
export const MAX_CLIP_BYTES = 2 * 1024 ** 3;

export const priceSchema = z.int().min(MIN_PRICE_JPY).max(MAX_PRICE_JPY);

/** Why a file cannot be sold, and what the filmer can do about it. */
export const clipProblems = {
  empty_file: {
    en: 'The file is empty. Copy it from the camera again.',
    ja: 'ファイルが空です。カメラからもう一度コピーしてください。',
  },
  too_large: {
    en: 'The file is over 2 GB. Trim it to the ride.',
    ja: '2GBを超えています。ライディング部分だけに切り出してください。',
  },
  too_short: {
    en: 'The clip is under 2 seconds. Choose a longer one.',
    ja: '2秒未満のクリップは公開できません。',
  },
  too_long: {
    en: 'The clip is over 10 minutes. Trim it to the ride.',
    ja: '10分を超えています。ライディング部分だけに切り出してください。',
  },
  unreadable: {
    en: 'This is not a video that can be played. If it was cut off, copy it from the camera again.',
    ja: '再生できる動画ではありません。コピーが途中で切れた場合は、カメラからもう一度コピーしてください。',
  },
  processing_failed: {
    en: 'We could not prepare this clip. Upload it again.',
    ja: 'クリップを準備できませんでした。もう一度アップロードしてください。',
  },
} satisfies Record<string, Localized>;
export type ClipProblem = keyof typeof clipProblems;
export const clipProblemSchema = z.enum(Object.keys(clipProblems) as ClipProblem[]);

export function sizeProblem(sizeBytes: number): ClipProblem | null {
  if (sizeBytes === 0) return 'empty_file';
  return sizeBytes > MAX_CLIP_BYTES ? 'too_large' : null;
}

export function durationProblem(durationS: number): ClipProblem | null {
  if (durationS < MIN_CLIP_S) return 'too_short';
  return durationS > MAX_CLIP_S ? 'too_long' : null;
}
