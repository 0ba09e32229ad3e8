import { DAY_MS } from '../common/index.ts';

// Days are `2027-01-06` and months `2027-01`, already in the zone that matters, so all the sums here are in UTC.

/** 1 January 1970 was a Thursday, three days into its week. */
const weekOf = (day: string): number => Math.floor((Date.parse(day) / DAY_MS + 3) / 7);
const dayOfWeek = (week: number, weekday: number): string =>
  new Date((week * 7 - 3 + weekday) * DAY_MS).toISOString().slice(0, 10);

export interface Streak {
  weeks: number;
  /** False while the streak is waiting for this week's session. */
  surfedThisWeek: boolean;
}

/** Weeks in a row with a session. They start on Monday, and the current one breaks nothing until it ends. */
export function weeklyStreak(days: readonly string[], today: string): Streak {
  const surfed = new Set(days.map(weekOf));
  // East of the device it may be Monday already.
  const thisWeek = weekOf(today) + (surfed.has(weekOf(today) + 1) ? 1 : 0);
  const surfedThisWeek = surfed.has(thisWeek);
  const last = surfedThisWeek ? thisWeek : thisWeek - 1;
  let weeks = 0;
  while (surfed.has(last - weeks)) weeks++;
  return { weeks, surfedThisWeek };
}

export function longestStreak(days: readonly string[]): number {
  const runs = new Map<number, number>();
  for (const week of [...new Set(days.map(weekOf))].sort((a, b) => a - b))
    runs.set(week, (runs.get(week - 1) ?? 0) + 1);
  return Math.max(0, ...runs.values());
}

export const mondayOf = (day: string): string => dayOfWeek(weekOf(day), 0);

/** Monday to Sunday of the week that holds `day`. */
export const weekAround = (day: string): string[] =>
  Array.from({ length: 7 }, (_, weekday) => dayOfWeek(weekOf(day), weekday));

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

/** The whole weeks that cover a month. */
export function weeksOfMonth(month: string): string[][] {
  const weeks: string[][] = [];
  const next = `${addMonths(month, 1)}-01`;
  for (let week = weekOf(`${month}-01`); dayOfWeek(week, 0) < next; week++)
    weeks.push(weekAround(dayOfWeek(week, 0)));
  return weeks;
}
