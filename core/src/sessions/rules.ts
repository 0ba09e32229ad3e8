import { distanceM, HOUR_MS, MINUTE_MS, type Localized, type Position } from '../common/index.ts';

export const MAX_OPEN_SESSION_MS = 4 * HOUR_MS;
export const MAX_MANUAL_SESSION_MS = 12 * HOUR_MS;
/** How far ahead of the server a device's clock may run. */
const CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** A session closes once the surfer is this far from its spot. */
export const LEAVE_RADIUS_M = 2000;

export const sessionProblems = {
  time_in_future: { en: 'That time is in the future.', ja: '未来の日時は指定できません。' },
  end_before_start: { en: 'The end must be after the start.', ja: '終了は開始より後にしてください。' },
  session_too_long: { en: 'A session lasts at most 12 hours.', ja: 'セッションは最長12時間です。' },
  session_active: {
    en: 'Check out before changing the spot or the start.',
    ja: 'ポイントや開始時刻は、海から上がったあとに変更してください。',
  },
} satisfies Record<string, Localized>;
export type SessionProblem = keyof typeof sessionProblems;

export const isInFuture = (time: Date, now: Date): boolean => time.getTime() > now.getTime() + CLOCK_SKEW_MS;

export function manualSessionProblem(startAt: Date, endAt: Date, now: Date): SessionProblem | null {
  const lengthMs = endAt.getTime() - startAt.getTime();
  if (lengthMs <= 0) return 'end_before_start';
  if (lengthMs > MAX_MANUAL_SESSION_MS) return 'session_too_long';
  return isInFuture(endAt, now) ? 'time_in_future' : null;
}

/** A rough fix, such as a mast's, counts only when all of its error lies outside the radius. */
export const hasLeft = (spot: Position, fix: Position & { accuracyM: number }): boolean =>
  distanceM(spot, fix) - fix.accuracyM > LEAVE_RADIUS_M;

/** As the crow flies, with traffic and changing. */
const JOURNEY_M_PER_HOUR = 30_000;

/** When a surfer who turns up far away came out of the water. The journey takes at most half the time since check-in. */
export function likelyLeftAt(session: Position & { startAt: string }, here: Position, now: Date): Date {
  const journeyMs = (distanceM(session, here) / JOURNEY_M_PER_HOUR) * HOUR_MS;
  return new Date(now.getTime() - Math.min(journeyMs, (now.getTime() - Date.parse(session.startAt)) / 2));
}
