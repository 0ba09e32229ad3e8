import { expect, test } from 'vitest';
import { daysAfter, yearAfter } from './index.ts';

const surf = (id, day, spotId, [from, to] = ['07', '09']) => ({
  id,
  day,
  spotId,
  startAt: `${day}T${from}:00:00Z`,
  endAt: `${day}T${to}:00:00Z`,
  clips: [{ id: `clip-${id}` }],
  waveTotals: { count: 3 },
});
const [a, b] = [surf('a', '2026-03-02', 'home'), surf('b', '2026-03-02', 'home', ['08', '10'])];
const c = surf('c', '2026-03-09', 'away');
// The device has not seen January's session.
const days = ['2026-01-05', '2026-03-02', '2026-03-09'];
const review = {
  year: 2026,
  months: [1, 0, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  clips: [{ id: 'clip-c' }, { id: 'clip-january' }],
  waveTotals: { count: 9 },
  topSpots: [{ spotId: 'home', sessions: 3, hours: 4 }],
  otherSpots: [{ spotId: 'away', sessions: 1, hours: 2 }],
};
function leaving(...after) {
  const change = { before: [a, b, c], after, now: new Date('2027-01-01') };
  const left = daysAfter(days, change);
  return { left, ...yearAfter(review, left, change) };
}

test('a deleted session takes its day, spot, waves and clips with it', () => {
  expect(leaving(a, b)).toMatchObject({
    left: ['2026-01-05', '2026-03-02'],
    sessions: 3,
    hours: 4,
    days: 2,
    spots: 1,
    longestStreak: 1,
    clips: [{ id: 'clip-january' }],
    waveTotals: { count: 6 },
  });
});

test('a day keeps its other session, and shared time was counted once', () => {
  expect(leaving(a, c)).toMatchObject({ left: days, sessions: 3, hours: 5, longestStreak: 2 });
});

test('a moved session counts in its new month, or in another year', () => {
  expect(leaving(a, b, surf('c', '2026-02-23', 'away')).months.slice(0, 3)).toEqual([1, 1, 2]);
  expect(leaving(a, b, surf('c', '2025-12-29', 'away'))).toMatchObject({ sessions: 3, days: 2 });
});
