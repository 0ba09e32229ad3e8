import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { pay } from '../../../test/actions.ts';
import { openStock, submit } from '../../../test/market.ts';
import { startServer } from '../../../test/server.ts';

let server, stock, filmer, buyer, outingId;

beforeAll(async () => {
  server = await startServer({ LOG_LEVEL: 'silent' });
  server.clock.set('2027-02-01T09:00:00+09:00');
  stock = await openStock(server.ctx);
});
afterAll(() => server.stop());
beforeEach(async () => {
  [filmer, buyer, outingId] = [await server.person(), await server.person(), randomUUID()];
});
afterEach(async () => {
  await server.idle();
  expect((await server.command('audit')).rows).toEqual([]);
});

async function film(prices, who = filmer) {
  const ids = [];
  for (const priceJpy of prices) ids.push((await stock(who.id, priceJpy, { outingId })).id);
  return ids;
}
const offer = (sessionPrice) => filmer.api.outings.update({ id: outingId, sessionPrice });
const quote = async (clipIds) => (await buyer.api.purchases.quote({ clipIds })).amountJpy;
const order = (clipIds, amountJpy) =>
  buyer.api.purchases.startCheckout({ id: randomUUID(), clipIds, amountJpy });
const earned = async () => (await filmer.api.earnings.summary()).earnedJpy;

test('it covers one outing’s dearest clips, and shares, refunds, disputes and the receipt follow its parts', async () => {
  const own = await film([500, 2000, 1500, 1000]);
  // Another filmer's outing has the same id.
  const clipIds = [...own, ...(await film([4000], await server.person()))];
  const sessionPrice = { priceJpy: 3000, maxClips: 3 };
  expect(await offer(sessionPrice)).toMatchObject({ id: outingId, sessionPrice });
  expect(await buyer.api.matches.offer({ id: own[0] })).toMatchObject({ sessionPrice });
  expect([await quote(clipIds), await quote([own[0], own[3], own[3]])]).toEqual([7500, 1500]);

  const checkout = await order(clipIds, 7500);
  const lines = clipIds.map((id) => checkout.purchases.find(({ clipId }) => clipId === id));
  expect(lines.map(({ amountJpy }) => amountJpy)).toEqual([500, 1333, 1000, 667, 4000]);
  await pay(checkout);
  expect(await earned()).toBe(375 + 999 + 750 + 500);
  await server.command('refund <id>', { id: lines[1].id });
  expect((await server.ctx.payments.readCheckout(checkout.id)).refunds).toMatchObject([{ amountJpy: 1333 }]);
  const receipt = await (await fetch((await buyer.api.purchases.receipt(checkout)).url)).text();
  expect(receipt).toMatch(/session price, usually ¥2,000 · Refunded[^¥]*¥1,333/);
  for (const [dispute, earnedJpy] of [
    ['open', 0],
    ['won', 375 + 750 + 500],
  ]) {
    await submit(checkout.checkoutUrl, { dispute });
    expect(await earned()).toBe(earnedJpy);
  }
});

test('a clip whose part is nothing is sold and refunded like any other', async () => {
  const clipIds = await film([300, ...Array(20).fill(10_000)]);
  await offer({ priceJpy: 300, maxClips: 21 });
  const checkout = await order(clipIds, 300);
  const free = checkout.purchases.find(({ amountJpy }) => amountJpy === 0);
  await pay(checkout);
  expect(await buyer.api.purchases.myClip({ id: free.clipId })).toMatchObject({ priceJpy: 0 });
  await server.command('refund <id>', { id: free.id });
  expect((await filmer.api.earnings.summary()).months).toEqual([
    { month: '2027-02', earnedJpy: 220, sales: 20 },
  ]);
});

test('a buyer is told when it has changed, and a quote gives the retry its price', async () => {
  const clipIds = await film([2000, 2000]);
  await offer({ priceJpy: 3000, maxClips: 2 });
  await pay(await order(clipIds, 3000), 'failed');
  await offer(null);
  await expect(order(clipIds, 3000)).rejects.toMatchObject({ code: 'price_changed' });
  expect(await order(clipIds, await quote(clipIds))).toMatchObject({ amountJpy: 4000 });
});

test('it is remembered for the next outing, and so is its removal', async () => {
  await film([1000]);
  const spotId = (await server.spot()).id;
  async function nextOuting(recordedStart) {
    const clip = { id: randomUUID(), spotId, recordedStart, priceJpy: 1000, fileName: 'a.mp4', sizeBytes: 9 };
    await filmer.api.clips.create(clip);
    return filmer.api.outings.get({ id: (await filmer.api.clips.get(clip)).outingId });
  }
  for (const refused of [
    { priceJpy: 299, maxClips: 2 },
    { priceJpy: 300, maxClips: 1 },
    { priceJpy: 300.5, maxClips: 2 },
  ])
    await expect(offer(refused)).rejects.toMatchObject({ status: 400 });
  const sessionPrice = { priceJpy: 4000, maxClips: 6 };
  await offer(sessionPrice);
  expect(await nextOuting('2027-01-10T08:00:00+09:00')).toMatchObject({ sessionPrice });
  await offer(null);
  expect(await nextOuting('2027-01-20T08:00:00+09:00')).toMatchObject({ sessionPrice: null });
});
