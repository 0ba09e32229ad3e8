import { TZDate } from '@date-fns/tz';
import { differenceInCalendarISOWeeks } from 'date-fns';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, localDay } from '../common/index.ts';
import { longestStreak, weeklyStreak, weeksOfMonth } from './index.ts';

test.each([
  ['nothing', [], '2027-01-06', 0],
  ['a week with no session yet', ['2026-12-21', '2027-01-03'], '2027-01-10', 2],
  ['a week that ended with none', ['2026-12-21', '2027-01-03'], '2027-01-11', 0],
  ['Sunday, then Monday', ['2027-01-03', '2027-01-04'], '2027-01-04', 2],
  ['both sides of New Year in one week', ['2026-12-31', '2027-01-01'], '2027-01-02', 1],
  ['Monday in Japan while the device says Sunday', ['2027-01-03', '2027-01-04'], '2027-01-03', 2],
])('the streak after %s', (_name, days, today, weeks) => {
  expect(weeklyStreak(days, today).weeks).toBe(weeks);
});

test('streaks agree with ISO weeks across New Year, time zones and clock changes', () => {
  const zones = [
    'Asia/Tokyo',
    'Pacific/Honolulu',
    'Pacific/Kiritimati',
    'Europe/Lisbon',
    'Australia/Lord_Howe',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: 2015, max: 2033 }),
      fc.nat(24 * 100),
      fc.array(fc.nat(24 * 100), { maxLength: 40, size: 'max' }),
      (zone, year, hoursIn, hoursAgo) => {
        const now = Date.UTC(year, 0, 1) + hoursIn * HOUR_MS;
        const times = hoursAgo.map((hours) => now - hours * HOUR_MS);
        const weeksAgo = times.map((time) =>
          differenceInCalendarISOWeeks(new TZDate(now, zone), new TZDate(time, zone)),
        );
        const marks = Array.from({ length: 20 }, (_, week) => (weeksAgo.includes(week) ? 'x' : ' ')).join('');
        const days = times.map((time) => localDay(new Date(time), zone));
        expect(weeklyStreak(days, localDay(new Date(now), zone)).weeks).toBe(/^ ?(x*)/.exec(marks)[1].length);
        expect(longestStreak(days)).toBe(Math.max(...marks.split(' ').map((run) => run.length)));
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});

test('a month is shown as whole weeks from Monday', () => {
  expect(weeksOfMonth('2027-02').map(([monday]) => monday)).toEqual([
    '2027-02-01',
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
  ]);
  expect(weeksOfMonth('2027-01')[0][0]).toBe('2026-12-28');
});
