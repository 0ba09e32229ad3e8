import { HOUR_MS } from '../common/index.ts';
import { sessionLengthMs } from '../sessions/index.ts';
import { longestStreak } from './calendar.ts';
import { TOP_SPOTS, type LogEntry, type YearInReview } from './contract.ts';

// A device knows only part of a long log, so it adds the difference that its unsent writes make to the server's totals.

type Dated = LogEntry & { day: string };

/** The sessions that a device knows, before and after the writes that it has not sent. */
export interface LogChange {
  before: Dated[];
  after: Dated[];
  now: Date;
}

export function daysAfter(days: readonly string[], { before, after }: LogChange): string[] {
  const [had, has] = [new Set(before.map(({ day }) => day)), new Set(after.map(({ day }) => day))];
  const kept = days.filter((day) => has.has(day) || !had.has(day));
  return [...new Set([...kept, ...[...has].filter((day) => !had.has(day))])];
}

/** Each session with the hours that it adds to those before it. */
function counted(sessions: Dated[], now: Date): (Dated & { hours: number })[] {
  let reachedMs = -Infinity;
  return [...sessions]
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt) || a.id.localeCompare(b.id))
    .map((session) => {
      const startMs = Date.parse(session.startAt);
      const fromMs = Math.max(startMs, reachedMs);
      reachedMs = Math.max(reachedMs, startMs + sessionLengthMs(session, now));
      return { ...session, hours: (reachedMs - fromMs) / HOUR_MS };
    });
}

export const mostSurfedFirst = (a: YearInReview['topSpots'][number], b: typeof a): number =>
  b.sessions - a.sessions || b.hours - a.hours || a.spotId.localeCompare(b.spotId);

/** `days` are all surf days, with the change in them already. The longest wave and the top speed stay until it is sent. */
export function yearAfter(review: YearInReview, days: readonly string[], change: LogChange): YearInReview {
  const inYear = (day: string): boolean => day.startsWith(`${review.year}-`);
  const ofYear = (sessions: Dated[]): Dated[] => sessions.filter(({ day }) => inYear(day));
  const [before, after] = [ofYear(change.before), ofYear(change.after)];
  if (before.length + after.length === 0) return review;

  const months = [...review.months];
  const spots = new Map(
    [...review.topSpots, ...(review.otherSpots ?? [])].map((spot) => [spot.spotId, spot]),
  );
  let waves = review.waveTotals?.count ?? 0;
  const count = (sessions: Dated[], sign: number): void => {
    for (const { day, spotId, hours, waveTotals } of counted(sessions, change.now)) {
      const month = Number(day.slice(5, 7)) - 1;
      const spot = spots.get(spotId) ?? { sessions: 0, hours: 0 };
      months[month] = (months[month] ?? 0) + sign;
      spots.set(spotId, { spotId, sessions: spot.sessions + sign, hours: spot.hours + sign * hours });
      waves += sign * (waveTotals?.count ?? 0);
    }
  };
  count(before, -1);
  count(after, 1);

  const surfed = [...spots.values()].filter(({ sessions }) => sessions > 0).sort(mostSurfedFirst);
  const clipIds = (sessions: Dated[]): string[] => sessions.flatMap(({ clips }) => clips.map(({ id }) => id));
  const [had, has] = [clipIds(before), clipIds(after)];
  const surfDays = days.filter(inYear);
  return {
    ...review,
    sessions: surfed.reduce((sum, { sessions }) => sum + sessions, 0),
    hours: surfed.reduce((sum, { hours }) => sum + hours, 0),
    days: surfDays.length,
    spots: surfed.length,
    longestStreak: longestStreak(surfDays),
    clips: review.clips.filter(({ id }) => has.includes(id) || !had.includes(id)),
    waveTotals: review.waveTotals && waves > 0 ? { ...review.waveTotals, count: waves } : null,
    months: months.map((sessions) => Math.max(0, sessions)),
    topSpots: surfed.slice(0, TOP_SPOTS),
    otherSpots: surfed.slice(TOP_SPOTS),
  };
}
