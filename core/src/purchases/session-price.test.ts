import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkoutAmounts, savingJpy, totalJpy } from './session-price.ts';

const clipsOf = (prices, offer, filmerId = 'a') =>
  prices.map((priceJpy, index) => ({
    id: `${filmerId}${index}`,
    priceJpy,
    filmer: { id: filmerId },
    sessionPrice: offer && { ...offer, outingId: 'one' },
  }));
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

test.each([
  [
    [1500, 1500, 1500],
    [1000, 1000, 1000],
  ],
  [
    [1500, 1500],
    [1500, 1500],
  ],
  [
    [1000, 1000],
    [1000, 1000],
  ],
  [[5000], [3000]],
  [
    [500, 2000, 1500, 1000],
    [500, 1333, 1000, 667],
  ],
  [
    [1500, 1500, 1500, 1500, 1500, 1500],
    [1000, 1000, 1000, 1500, 1500, 1500],
  ],
])('with up to 3 clips for ¥3,000, %j cost %j', (prices, amounts) => {
  expect([...checkoutAmounts(clipsOf(prices, { priceJpy: 3000, maxClips: 3 })).values()]).toEqual(amounts);
});

const offer = fc.record({
  priceJpy: fc.integer({ min: 300, max: 30_000 }),
  maxClips: fc.integer({ min: 2, max: 40 }),
});
const prices = fc.array(fc.integer({ min: 300, max: 10_000 }), { maxLength: 33, size: 'max' });
const outings = fc.array(fc.tuple(prices, fc.option(offer)), { minLength: 1, maxLength: 3 });
const seeded = { seed: 1, numRuns: 500 };

test('the parts are whole yen, in proportion, and add up to the session price', () => {
  fc.assert(
    fc.property(prices, offer, (own, { priceJpy, maxClips }) => {
      const dearestFirst = own.toSorted((a, b) => b - a);
      const coveredJpy = sum(dearestFirst.slice(0, maxClips));
      const clips = clipsOf(dearestFirst, { priceJpy, maxClips });
      const parts = [...checkoutAmounts(clips).values()];
      const scale = Math.min(1, priceJpy / coveredJpy);
      expect(sum(parts)).toBe(Math.min(priceJpy, coveredJpy) + sum(dearestFirst.slice(maxClips)));
      expect(savingJpy(clips)).toBe(sum(own) - sum(parts));
      const isFair = (part, index) =>
        Number.isInteger(part) &&
        (part === dearestFirst[index] || Math.abs(part - dearestFirst[index] * scale) < 1);
      expect(parts.every(isFair)).toBe(true);
    }),
    seeded,
  );
});

test('adding a clip never lowers the total, and neither order nor another outing changes a price', () => {
  fc.assert(
    fc.property(outings, (each) => {
      const groups = each.map(([own, price], index) => clipsOf(own, price, `filmer ${index} `));
      const clips = groups.flat();
      expect(checkoutAmounts(clips.toReversed())).toEqual(checkoutAmounts(clips));
      expect(totalJpy(clips)).toBe(sum(groups.map(totalJpy)));
      const totals = clips.map((_, count) => totalJpy(clips.slice(0, count + 1)));
      expect(totals).toEqual(totals.toSorted((a, b) => a - b));
    }),
    { ...seeded, numRuns: 100 },
  );
});
