import { HOUR_MS, MINUTE_MS, type Localized } from '../common/index.ts';

export const MAX_OPEN_SESSION_MS = 4 * HOUR_MS;
export const MAX_MANUAL_SESSION_MS = 12 * HOUR_MS;
/** How far ahead of the server a device's clock may run. */
export const CLOCK_SKEW_MS = 5 * MINUTE_MS;

export const sessionProblems = {
  time_in_future: { en: 'That time is in the future.', ja: '未来の日時は指定できません。' },
  end_before_start: { en: 'The end must be after the start.', ja: '終了は開始より後にしてください。' },
  session_too_long: { en: 'A session lasts at most 12 hours.', ja: 'セッションは最長12時間です。' },
} satisfies Record<string, Localized>;

export function manualSessionProblem(
  startAt: Date,
  endAt: Date,
  now: Date,
): keyof typeof sessionProblems | null {
  const lengthMs = endAt.getTime() - startAt.getTime();
  if (lengthMs <= 0) return 'end_before_start';
  if (lengthMs > MAX_MANUAL_SESSION_MS) return 'session_too_long';
  return endAt.getTime() > now.getTime() + CLOCK_SKEW_MS ? 'time_in_future' : null;
}
