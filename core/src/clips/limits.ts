import { z } from 'zod';
import { HOUR_MS, plusMs, type Localized } from '../common/index.ts';

export const MIN_PRICE_JPY = 300;
export const MAX_PRICE_JPY = 10_000;
export const MIN_CLIP_S = 2;
export const MAX_CLIP_S = 600;
export const MAX_CLIP_BYTES = 2 * 1024 ** 3;
/** 8K, the most that a camera on a beach writes. */
const MAX_CLIP_PIXELS = 8192 * 4320;
/** Room for ten minutes at 3.5 Mbit/s. */
export const MAX_COPY_BYTES = 256 * 1024 ** 2;
/** How many clips of one filmer may await their originals, and how many bytes those may add up to. */
export const MAX_UNFINISHED_CLIPS = 1000;
export const MAX_UNFINISHED_BYTES = 512 * 1024 ** 3;
/** A clip whose original has not arrived this long after it was created is removed. */
export const ORIGINAL_DUE_HOURS = 72;
export const originalDueAt = (createdAt: Date): Date => plusMs(createdAt, ORIGINAL_DUE_HOURS * HOUR_MS);
/** Its filmer can fetch a refused file for this long. */
export const REFUSED_KEPT_DAYS = 7;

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
  no_video: {
    en: 'This file has sound but no picture.',
    ja: '音声のみのファイルです。映像が入っていません。',
  },
  cut_off: {
    en: 'The file is cut off. Copy it from the camera again.',
    ja: 'ファイルが途中で切れています。カメラからもう一度コピーしてください。',
  },
  too_many_pixels: {
    en: 'The picture is larger than 8K. Export it at a smaller size.',
    ja: '解像度が8Kを超えています。小さいサイズで書き出してください。',
  },
  speed_edit: {
    en: 'This file holds a slow-motion or speed edit that most players ignore. Export it as a new video, or choose the unedited clip.',
    ja: 'スローモーションなどの速度変更が編集情報のまま入っており、多くのプレーヤーで正しく再生されません。新しい動画として書き出すか、編集前のクリップを選んでください。',
  },
  checksum_mismatch: {
    en: 'The file was damaged on the way. Upload it again.',
    ja: '送信中にファイルが破損しました。もう一度アップロードしてください。',
  },
  original_missing: {
    en: `The original did not arrive within ${ORIGINAL_DUE_HOURS} hours. Upload it again.`,
    ja: `${ORIGINAL_DUE_HOURS}時間以内にオリジナルが届きませんでした。もう一度アップロードしてください。`,
  },
  cancelled: { en: 'You cancelled this upload.', ja: 'アップロードを取り消しました。' },
  taken_down: { en: 'This clip was taken down.', ja: 'このクリップは運営により削除されました。' },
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

export function videoProblem(video: {
  width: number;
  height: number;
  durationS: number;
}): ClipProblem | null {
  const { width, height, durationS } = video;
  if (width * height > MAX_CLIP_PIXELS) return 'too_many_pixels';
  if (durationS < MIN_CLIP_S) return 'too_short';
  return durationS > MAX_CLIP_S ? 'too_long' : null;
}
