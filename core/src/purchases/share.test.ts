import { expect, test } from 'vitest';
import { filmerAmountJpy, shareRateBp } from './share.ts';

test.each([
  ['2026-11-01T10:00:00+09:00', '2026-11-01T10:00:00+09:00', 8500],
  ['2026-11-01T10:00:00+09:00', '2027-09-02T10:00:00+09:00', 7500],
  ['2026-12-31T23:59:59.999+09:00', '2027-03-01T00:00:00+09:00', 8500],
  ['2027-01-01T00:00:00+09:00', '2027-03-01T00:00:00+09:00', 7500],
  ['2026-11-01T10:00:00+09:00', '2027-08-31T23:59:59.999+09:00', 8500],
  ['2026-11-01T10:00:00+09:00', '2027-09-01T00:00:00+09:00', 7500],
])('first sale %s, sale %s: %i basis points', (firstSale, sale, rate) => {
  expect(shareRateBp(new Date(firstSale), new Date(sale))).toBe(rate);
});

test('the share is rounded down to whole yen', () => {
  expect(filmerAmountJpy(999, 8500)).toBe(849);
  expect(filmerAmountJpy(301, 7500)).toBe(225);
});
