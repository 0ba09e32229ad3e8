import { z } from 'zod';
import { DAY_MS, HOUR_MS, localDay, MINUTE_MS, plusMs, userText } from '../common/index.ts';

export const MAX_ABOUT = 300;
export const MAX_HOME_SPOTS = 5;
export const PICTURE_LIMITS = { megabytes: 20, megapixels: 64 };
/** "Filming here now" ends by itself after this long. */
export const FILMING_NOW_MS = 2 * HOUR_MS;
const MAX_PLAN_MS = 12 * HOUR_MS;
const PLAN_AHEAD_MS = 30 * DAY_MS;
const ASKING_DAYS = 7;

export const aboutSchema = userText(MAX_ABOUT);

/** Takes a name, an @name or a profile's address, and keeps only the name, so the link can lead nowhere else. */
export const instagramSchema = z
  .string()
  .max(300)
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .trim()
      .replace(/^(?:https?:\/\/)?(?:www\.)?instagram\.com\/([\w.]+)\/?(?:\?.*)?$/i, '$1')
      .replace(/^@/, ''),
  )
  .regex(/^(\w[\w.]{0,29})?$/, { error: 'Expected an Instagram name, or the address of its profile' });

export const instagramUrl = (name: string): string => `https://www.instagram.com/${name}/`;

export type PlanProblem = 'ends_before_start' | 'too_long' | 'over' | 'too_far_ahead';

export function planProblem(startAt: Date, endAt: Date, now: Date): PlanProblem | null {
  if (endAt <= startAt) return 'ends_before_start';
  if (endAt > plusMs(startAt, MAX_PLAN_MS)) return 'too_long';
  if (endAt <= now) return 'over';
  return startAt > plusMs(now, PLAN_AHEAD_MS) ? 'too_far_ahead' : null;
}

/** It starts a little early, so that a device whose clock is behind still sees "now" as now. */
export const isUnderWay = ({ startAt, endAt }: { startAt: string; endAt: string }, now: Date): boolean =>
  plusMs(startAt, -5 * MINUTE_MS) <= now && now < new Date(endAt);

/** The days on which a filmer can be asked for, from today at the spot. */
export const askingDays = (now: Date, timeZone: string): string[] =>
  Array.from({ length: ASKING_DAYS }, (_, ahead) =>
    localDay(plusMs(localDay(now, timeZone), ahead * DAY_MS), 'UTC'),
  );
