import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@surf/core/common';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, openCheckout, pay } from '../../../test/actions.ts';
import { openStock, submit } from '../../../test/market.ts';
import { startServer } from '../../../test/server.ts';
import { standInPayments } from '../../services/payments/stand-in/index.ts';
import { startCheckout } from '../purchases/checkout.ts';
import { expireCheckouts, filmerTerms, takeDownClip } from '../purchases/index.ts';
import { spots } from '../spots/index.ts';

let server, stock, filmer, buyer, quietBank, withheld;

beforeAll(async () => {
  server = await startServer({ OPERATOR_NAME: '<b>Surf & Co</b>', LOG_LEVEL: 'silent' });
  server.clock.set('2027-02-01T09:00:00+09:00');
  stock = await openStock(server.ctx);
  // The same provider, but its webhooks are kept here instead of being sent.
  quietBank = standInPayments(server.ctx, async (webhook) => void withheld.push(webhook)).bank;
});
afterAll(() => server.stop());
beforeEach(async () => {
  withheld = [];
  [filmer, buyer] = [await server.person(), await server.person()];
});
afterEach(async () => {
  await server.idle();
  expect((await server.command('audit')).rows).toEqual([]);
});

const earnings = (who = filmer) => who.api.earnings.summary();
const sell = async (priceJpy) => buyClips(buyer, await stock(filmer.id, priceJpy));
const read = ({ id }) => buyer.api.purchases.checkout({ id });
const canDownload = (id) => buyer.api.purchases.download({ id }).then(Boolean, () => false);
const refundsOf = async ({ id }) =>
  (await server.ctx.payments.readCheckout(id)).refunds.map(({ amountJpy }) => amountJpy);
const deliver = (webhook) => fetch(`${server.url}/webhooks/payments`, { method: 'POST', ...webhook });
const inbox = async () => (await filmer.api.notifications.list({})).items.map(({ body }) => body);
const times = (count, work) => Promise.allSettled(Array.from({ length: count }, work));

describe('a payment', () => {
  test('for two filmers gives each their share, held for 14 days', async () => {
    const other = await server.person();
    expect(await earnings()).toMatchObject({
      earnedJpy: 0,
      rateBp: 7500,
      rateUntil: null,
      payoutAccount: 'none',
    });
    await buyClips(
      buyer,
      await stock(filmer.id, 999),
      await stock(filmer.id, 301),
      await stock(other.id, 2000),
    );
    expect(await inbox()).toEqual(['Your share is ¥974.']);
    expect((await earnings(other)).weeks.at(-1)).toEqual({ start: '2027-02-01', earnedJpy: 1500, sales: 1 });
    server.clock.advance(14 * DAY_MS - 1);
    expect(await earnings()).toMatchObject({
      earnedJpy: 974,
      onHoldJpy: 974,
      availableJpy: 0,
      unpaidJpy: 974,
    });
    server.clock.advance(1);
    expect(await earnings()).toMatchObject({ onHoldJpy: 0, availableJpy: 974 });
    const first = await filmer.api.earnings.sales({ limit: 1 });
    const second = await filmer.api.earnings.sales({ cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ shareJpy }) => shareJpy).sort()).toEqual([225, 749]);
  });

  test('is refused for a changed price, one’s own clip or a clip already owned', async () => {
    const clip = await stock(filmer.id, 1000);
    await expect(openCheckout(buyer, { ...clip, priceJpy: 900 })).rejects.toMatchObject({
      code: 'price_changed',
    });
    await expect(openCheckout(filmer, clip)).rejects.toMatchObject({ code: 'own_clip' });
    await buyClips(buyer, clip);
    await expect(openCheckout(buyer, clip)).rejects.toMatchObject({ code: 'already_owned' });
  });

  test('is not started for an account that was deleted while it asked', async () => {
    const clipIds = [(await stock(filmer.id, 1000)).id];
    await buyer.api.profile.deleteAccount();
    const asked = { id: randomUUID(), clipIds, amountJpy: 1000, channel: 'web', locale: 'en' };
    await expect(startCheckout(server.ctx, buyer.id, asked)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused while a hundred others are unpaid', async () => {
    const clip = await stock(filmer.id, 1000);
    await times(100, () => openCheckout(buyer, clip));
    await expect(openCheckout(buyer, clip)).rejects.toMatchObject({ code: 'too_many_checkouts' });
    server.clock.advance(30 * MINUTE_MS);
    await expireCheckouts(server.ctx);
    expect(await openCheckout(buyer, clip)).toMatchObject({ state: 'pending' });
  });

  test('expires after 30 minutes, and is honoured when it comes later with its webhook lost', async () => {
    const clip = await stock(filmer.id, 1000);
    const checkout = await openCheckout(buyer, clip);
    for (const [waitMs, state] of [
      [30 * MINUTE_MS - 1, 'pending'],
      [1, 'failed'],
    ]) {
      server.clock.advance(waitMs);
      await server.command('reconcile');
      expect((await read(checkout)).purchases).toMatchObject([{ state }]);
    }
    await quietBank.pay(checkout.id, 'paid');
    expect(await canDownload(clip.id)).toBe(false);
    server.clock.advance(DAY_MS);
    await server.command('reconcile');
    expect(await canDownload(clip.id)).toBe(true);
  });

  test('made twice at once sells the clip once and is refunded once', async () => {
    const clip = await stock(filmer.id, 1000);
    const both = [await openCheckout(buyer, clip), await openCheckout(buyer, clip)];
    await Promise.all(both.map((checkout) => pay(checkout)));
    await server.idle();
    expect((await Promise.all(both.map(refundsOf))).flat()).toEqual([1000]);
    expect([(await earnings()).earnedJpy, await canDownload(clip.id)]).toEqual([750, true]);
  });

  test('counts once for 50 concurrent copies of its webhook', async () => {
    await quietBank.pay((await openCheckout(buyer, await stock(filmer.id, 1000))).id, 'paid');
    const replies = await times(50, () => deliver(withheld[0]));
    expect(replies.map(({ value }) => value.status)).toEqual(Array(50).fill(200));
    expect([(await earnings()).earnedJpy, (await inbox()).length]).toEqual([750, 1]);
  });

  test('fixes one first sale when two arrive together', async () => {
    const firstSaleAt = server.ctx.clock.now();
    for (const person of [buyer, await server.person()]) {
      await quietBank.pay((await openCheckout(person, await stock(filmer.id, 1000))).id, 'paid');
      server.clock.advance(1000);
    }
    await Promise.all(withheld.toReversed().map(deliver));
    expect(
      await server.ctx.db.select().from(filmerTerms).where(eq(filmerTerms.filmerId, filmer.id)),
    ).toMatchObject([{ firstSaleAt }]);
  });

  test('for a removed clip goes back, whether it came before or after', async () => {
    const [gone, kept] = [await stock(filmer.id, 1000), await stock(filmer.id, 2000)];
    const [before, after] = [
      await buyClips(buyer, gone, kept),
      await openCheckout(await server.person(), gone),
    ];
    expect(await server.command('clips remove <id>', { id: gone.id })).toMatchObject({ failed: false });
    await pay(after);
    await server.idle();
    expect([await refundsOf(before), await refundsOf(after)]).toEqual([[1000], [1000]]);
    expect([await canDownload(gone.id), await canDownload(kept.id), (await earnings()).earnedJpy]).toEqual([
      false,
      true,
      1500,
    ]);
  });

  test('for a removed clip goes back even when its job never runs', async () => {
    const checkout = await sell(1000);
    const withoutJobs = { ...server.ctx, queue: { send: async () => undefined } };
    await server.command('reconcile');
    await server.ctx.db.transaction((tx) => takeDownClip(withoutJobs, tx, checkout.purchases[0].clipId));
    await server.command('reconcile');
    expect(await refundsOf(checkout)).toEqual([1000]);
  });

  test('refunded in the dashboard ends access only when all of it is', async () => {
    const { id, purchases } = await sell(1000);
    for (const [amountJpy, access, earnedJpy] of [
      [400, true, 750],
      [600, false, 0],
    ]) {
      await quietBank.refund(id, { id: randomUUID(), amountJpy, ours: false });
      await deliver(withheld.at(-1));
      expect([await canDownload(purchases[0].clipId), (await earnings()).earnedJpy]).toEqual([
        access,
        earnedJpy,
      ]);
    }
  });

  test.each([
    ['won', true, 750],
    ['lost', false, 0],
  ])('under dispute is withheld until it is %s', async (dispute, access, earnedJpy) => {
    const { checkoutUrl, purchases } = await sell(1000);
    await submit(checkoutUrl, { dispute: 'open' });
    expect([await canDownload(purchases[0].clipId), (await earnings()).earnedJpy]).toEqual([true, 0]);
    expect((await filmer.api.earnings.sales({})).items).toMatchObject([{ state: 'disputed' }]);
    await submit(checkoutUrl, { dispute });
    expect([await canDownload(purchases[0].clipId), (await earnings()).earnedJpy]).toEqual([
      access,
      earnedJpy,
    ]);
  });

  test('under dispute is not called refunded, even before its webhook has come', async () => {
    const { id, purchases } = await sell(1000);
    await quietBank.dispute(id, 'open');
    expect(await server.command('refund <id>', { id })).toMatchObject({
      failed: true,
      summary: expect.stringContaining('disputed'),
    });
    expect(await canDownload(purchases[0].clipId)).toBe(true);
    expect(await server.command('clips remove <id>', { id: purchases[0].clipId })).toMatchObject({
      summary: 'The clip is removed. Purchases refunded: 0 (¥0). Not sent yet: 1 (¥1,000).',
      rows: [{ outcome: expect.stringContaining('no money moved') }],
    });
    await submit((await read({ id })).checkoutUrl, { dispute: 'won' });
    await server.idle();
    expect(await refundsOf({ id })).toEqual([1000]);
  });

  test('that is refunded is explained to its buyer, in the inbox, the history and the receipt', async () => {
    await filmer.api.accounts.update({ displayName: 'Beach camera' });
    const clips = [await stock(filmer.id, 1000), await stock(filmer.id, 2000), await stock(filmer.id, 3000)];
    const { id, purchases } = await buyClips(buyer, ...clips);
    await server.command('refund <id>', { id: purchases.find(({ amountJpy }) => amountJpy === 1000).id });
    server.clock.advance(1000);
    await server.command('clips remove <id>', { id: clips[1].id });
    expect((await buyer.api.notifications.list({})).items).toMatchObject([
      { title: 'A clip you paid for was removed', body: expect.stringContaining('¥2,000') },
      { title: 'Your purchase is being refunded', body: expect.stringContaining('¥1,000') },
    ]);
    expect(await inbox()).toContainEqual(expect.stringContaining('we removed it'));
    expect((await buyer.api.purchases.history({})).items[0].purchases[0].filmer.name).toBe('Beach camera');
    const receipt = await (await fetch((await buyer.api.purchases.receipt({ id })).url)).text();
    expect(receipt.match(/filmed by Beach camera( · Refunded)?/g).sort()).toEqual([
      'filmed by Beach camera',
      ...Array(2).fill('filmed by Beach camera · Refunded'),
    ]);
  });

  test('has each report about it answered, also with the same outcome', async () => {
    const [{ clipId }] = (await sell(1000)).purchases;
    for (const id of [randomUUID(), randomUUID()]) {
      await buyer.api.safety.report({ id, clipId, reason: 'purchase_problem' });
      await server.command('reports resolve <id> <outcome>', { id, outcome: 'dismiss' });
    }
    expect((await buyer.api.notifications.list({})).items).toMatchObject(
      Array(2).fill({ kind: 'report_resolved' }),
    );
  });

  test('from a phone records its channel and returns to the app', async () => {
    const clipIds = [(await stock(filmer.id, 1000)).id];
    const checkout = await buyer.api.purchases.startCheckout({
      id: randomUUID(),
      clipIds,
      amountJpy: 1000,
      channel: 'ios',
    });
    const back = await fetch((await pay(checkout)).headers.get('location'), { redirect: 'manual' });
    expect(back.headers.get('location')).toBe(`surfclips://checkout/${checkout.id}`);
    expect((await server.command('show <view>', { view: 'sales', find: checkout.id })).rows).toMatchObject([
      { channel: 'ios' },
    ]);
    await expect(filmer.api.purchases.receipt({ id: checkout.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

test('names stay text in the statement, the pages and the mail', async () => {
  const script = '<script>alert(1)</script>';
  const spotId = (await server.spot()).id;
  await server.ctx.db.update(spots).set({ name: script }).where(eq(spots.id, spotId));
  await buyer.api.accounts.update({ displayName: script });
  const checkout = await openCheckout(buyer, await stock(filmer.id, 1000, { spotId, fileName: '=1+1' }));
  const paymentPage = await (await fetch(checkout.checkoutUrl)).text();
  await pay(checkout);
  await server.command('refund <id>', { id: checkout.id });
  const receipt = await (await fetch((await buyer.api.purchases.receipt({ id: checkout.id })).url)).text();
  for (const page of [paymentPage, receipt]) {
    expect(page).toContain('&lt;script&gt;');
    expect(page).not.toMatch(/<script>|<b>/);
  }
  expect(paymentPage).toMatch(
    /Total for 1 clip, tax included[^]*Payment:[^]*Delivery:[^]*Cancellation[^]*legal\/notice/,
  );
  expect(receipt).toMatch(/Refunded<\/dt>\s*<dd>¥1,000/);
  await server.idle();
  expect(server.mailbox.filter(({ to }) => to === buyer.email)).toEqual([
    { to: buyer.email, subject: 'Your Surf Clips receipt', text: expect.stringContaining(script) },
  ]);
  const { csv } = await filmer.api.earnings.statement({ year: 2027 });
  expect(csv).toMatch(/^\uFEFF.*\r\n/);
  expect(parse(csv, { bom: true, from: 2 }).map((row) => row.slice(1, 9))).toEqual([
    ['Sale', script, "'=1+1", '75', '1000', '250', '750', '0'],
    ['Refund', script, "'=1+1", '75', '-1000', '-250', '-750', '0'],
    ['Total', '', '', '', '0', '0', '0', '0'],
  ]);
});

test.each(['notice', 'terms', 'privacy'])('the %s page names the operator to anyone', async (page) => {
  const { sections } = await server.anonymous.legal.page({ page, locale: 'ja' });
  expect(sections.map(({ text }) => text)).toContain('<b>Surf & Co</b>');
});
