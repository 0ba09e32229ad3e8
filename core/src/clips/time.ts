import { z } from 'zod';
import { fromWallClock, isoTime, MINUTE_MS, type Localized } from '../common/index.ts';

/** What a file says about when it began. At most one of the two times is set; neither means "ask the filmer". */
export const fileTimeSchema = z.object({
  recordedStart: isoTime.nullable(),
  /** A camera's clock with no zone, as zoneless ISO. Always a guess. */
  wallClock: z.string().nullable(),
  /** The file proves `recordedStart`. Otherwise it is a guess, for the filmer to confirm. */
  timeTrusted: z.boolean(),
});
export type FileTime = z.infer<typeof fileTimeSchema>;

/** The file's best word on its start, reading a zoneless clock in the spot's zone. */
export function startOf({ recordedStart, wallClock }: FileTime, timeZone: string): Date | null {
  if (recordedStart) return new Date(recordedStart);
  return wallClock ? fromWallClock(wallClock, timeZone) : null;
}

/**
 * Where a clip's `recordedStart` came from.
 * - `file`: the device found it proved in the file.
 * - `guess`: the device's guess, which the filmer left as it was.
 * - `corrected`: a guess that moved when the filmer corrected another clip from its camera.
 * - `filmer`: typed or corrected on purpose, or taken from the device at capture. It always stands.
 * - `unknown`: a placeholder, since the device could not read the file. The clip is not listed under it.
 */
export const timeSourceSchema = z.enum(['file', 'guess', 'corrected', 'filmer', 'unknown']);
export type TimeSource = z.infer<typeof timeSourceSchema>;

/** Why a clip waits for its filmer to confirm its time. */
export const clipHolds = {
  time_unknown: {
    en: 'Confirm when this clip was filmed, and it will be published.',
    ja: '撮影日時を確認すると公開されます。',
  },
  time_differs: {
    en: 'The file records a different time from the one given. Choose the right one, and it will be published.',
    ja: 'ファイルに記録された撮影日時が、指定の日時と異なります。正しい方を選ぶと公開されます。',
  },
  time_future: {
    en: 'This clip is dated in the future. Set when it was filmed, and it will be published.',
    ja: '撮影日時が未来になっています。正しい日時に直すと公開されます。',
  },
} satisfies Record<string, Localized>;
export type ClipHold = keyof typeof clipHolds;
export const clipHoldSchema = z.enum(Object.keys(clipHolds) as ClipHold[]);

/** A camera's clock drifts; this much is well inside the match rule's padding. */
const TIME_TOLERANCE_MS = 2 * MINUTE_MS;

/** Whether a clip must wait, now that the server has read its original. */
export function holdFor(
  clip: { timeSource: TimeSource; recordedStart: Date },
  file: FileTime,
): ClipHold | null {
  if (clip.timeSource === 'unknown') return 'time_unknown';
  if (clip.timeSource === 'filmer' || !file.timeTrusted || !file.recordedStart) return null;
  const gapMs = Math.abs(Date.parse(file.recordedStart) - clip.recordedStart.getTime());
  return gapMs > TIME_TOLERANCE_MS ? 'time_differs' : null;
}

/** A camera's clock may run a little ahead. */
const FUTURE_SLACK_MS = 10 * MINUTE_MS;

export const isFutureStart = (start: Date, now: Date): boolean =>
  start.getTime() > now.getTime() + FUTURE_SLACK_MS;

/** Whether a clip's time rests on proof in its file, and so owes nothing to its camera's clock. */
export const isProven = (clip: {
  timeSource: TimeSource;
  fileTime: FileTime | null;
  hold: ClipHold | null;
}): boolean => clip.timeSource === 'file' || (Boolean(clip.fileTime?.timeTrusted) && !clip.hold);
