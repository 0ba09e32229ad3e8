import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@surf/core/common';
import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, openCheckout, pay } from '../../../test/actions.ts';
import { openStock, setUpPayouts, submit } from '../../../test/market.ts';
import { startServer } from '../../../test/server.ts';
import { standInPayments } from '../../services/payments/stand-in/index.ts';
import { deleteAccount } from '../profile/delete-account.ts';
import { filmerTerms, takeDownClip } from '../purchases/index.ts';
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
const request = (amountJpy, id = randomUUID()) => filmer.api.earnings.requestPayout({ id, amountJpy });
const deliver = (webhook) => fetch(`${server.url}/webhooks/payments`, { method: 'POST', ...webhook });
const inbox = async () => (await filmer.api.notifications.list({})).items.map(({ body }) => body);
const times = (count, work) => Promise.allSettled(Array.from({ length: count }, work));

/** Leaves the filmer ¥7,500 available. */
async function readyToBePaid(bank) {
  const checkout = await sell(10_000);
  await setUpPayouts(filmer, bank);
  server.clock.advance(14 * DAY_MS);
  return checkout;
}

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

describe('a payout', () => {
  test('needs an account, the minimum, and money that is past its hold', async () => {
    await sell(10_000);
    await expect(request(7500)).rejects.toMatchObject({ code: 'payout_account_needed' });
    await setUpPayouts(filmer);
    await expect(request(2999)).rejects.toMatchObject({ code: 'below_minimum' });
    await expect(request(3000)).rejects.toMatchObject({ code: 'not_available' });
  });

  test('is paid once for 50 concurrent requests and two concurrent runs', async () => {
    await readyToBePaid();
    await filmer.accessToken();
    const made = (await times(50, () => request(7500))).filter(({ status }) => status === 'fulfilled');
    expect(made).toHaveLength(1);
    expect(await request(7500, made[0].value.id)).toEqual(made[0].value);
    expect((await server.command('payouts run', { dryRun: true })).rows).toMatchObject([
      { outcome: 'would send' },
    ]);
    expect(await earnings()).toMatchObject({ availableJpy: 0, payingOutJpy: 7500, paidOutJpy: 0 });
    await times(2, () => server.command('payouts run'));
    expect(await earnings()).toMatchObject({
      availableJpy: 0,
      payingOutJpy: 0,
      paidOutJpy: 7500,
      unpaidJpy: 0,
    });
    const sent = await server.ctx.db.execute(
      sql`select amount_jpy from stand_in_payouts where account_id = ${filmer.id}`,
    );
    expect(sent.rows).toEqual([{ amount_jpy: 7500 }]);
  });

  test('that fails returns to the balance', async () => {
    await readyToBePaid('closed');
    await request(7500);
    expect(await server.command('payouts run')).toMatchObject({
      failed: true,
      rows: [{ outcome: 'failed' }],
    });
    expect((await earnings()).availableJpy).toBe(7500);
    expect((await filmer.api.earnings.payouts({})).items).toMatchObject([{ state: 'failed' }]);
  });

  test('is not sent once refunds have emptied the balance', async () => {
    const { id } = await readyToBePaid();
    await request(7500);
    await server.command('refund <id>', { id });
    await server.command('payouts run');
    expect(await earnings()).toMatchObject({ availableJpy: 0, paidOutJpy: 0 });
  });

  test('followed by a refund comes out of later earnings', async () => {
    const { id } = await readyToBePaid();
    await request(7500);
    await server.command('payouts run');
    expect((await server.command('refund <id>', { id })).summary).toBe('Purchases refunded: 1 (¥10,000).');
    expect(await server.command('refund <id>', { id })).toMatchObject({ failed: true });
    expect((await earnings()).availableJpy).toBe(-7500);
    await Promise.all([sell(10_000), sell(4000)]);
    server.clock.advance(14 * DAY_MS);
    expect(await earnings()).toMatchObject({ earnedJpy: 10_500, availableJpy: 3000 });
  });

  test('goes unasked to a filmer who deleted their account, once', async () => {
    await readyToBePaid();
    await deleteAccount(server.ctx, filmer.id);
    expect((await server.command('payouts run')).rows).toMatchObject([{ amountJpy: 7500, outcome: 'sent' }]);
    expect((await server.command('payouts run')).rows).toEqual([]);
  });
});

describe('the books', () => {
  const reason = (statement) =>
    server.ctx.db.execute(sql.raw(statement)).then(
      () => 'accepted',
      ({ cause }) => cause.message,
    );

  test('are guarded by the database', async () => {
    const { id, purchases } = await sell(1000);
    const share = (kind, buyerJpy, filmerJpy, platformJpy) => `
      insert into ledger_entries (kind, at, buyer_jpy, filmer_jpy, platform_jpy, reference, checkout_id, purchase_id, filmer_id, available_at)
      values ('${kind}', now(), ${buyerJpy}, ${filmerJpy}, ${platformJpy}, '${purchases[0].id}', '${id}', '${purchases[0].id}', '${filmer.id}', now())`;
    const overdraw = `
      with p as (insert into payouts values (gen_random_uuid(), '${filmer.id}', 751, 'requested', now()) returning *)
      insert into ledger_entries (kind, at, filmer_jpy, payout_jpy, reference, payout_id, filmer_id)
      select 'payout', '2099-01-01', -751, 751, id, id, filmer_id from p`;
    for (const [statement, refusal] of [
      ['update ledger_entries set at = now()', 'final'],
      ['delete from ledger_entries', 'final'],
      ['truncate ledger_entries', 'final'],
      [`update purchases set paid_at = now() where checkout_id = '${id}'`, 'final'],
      [share('sale', -1000, 750, 250), 'once_each'],
      [share('refund', 1000, -750, -249), 'balanced'],
      [share('refund', -1000, 750, 250), 'fits_its_kind'],
      [share('refund', 1000, -700, -300), 'exactly its price'],
      [overdraw, 'more than its filmer has available'],
    ])
      expect(await reason(statement)).toContain(refusal);
  });

  test('are recomputed by the audit, which names each mismatch', async () => {
    const { id, purchases } = await sell(1000);
    const [{ id: purchaseId, clipId }] = purchases;
    for (const [table, where, wrong, right, named] of [
      ['purchases', `id = '${purchaseId}'`, `state = 'refunded'`, `state = 'paid'`, purchaseId],
      ['checkouts', `id = '${id}'`, 'amount_jpy = 999', 'amount_jpy = 1000', id],
      ['filmer_days', `filmer_id = '${filmer.id}'`, 'earned_jpy = 751', 'earned_jpy = 750', filmer.id],
      [
        'clips',
        `id = '${clipId}'`,
        `master_key = master_key || 'x'`,
        `master_key = rtrim(master_key, 'x')`,
        clipId,
      ],
    ]) {
      await reason(`update ${table} set ${wrong} where ${where}`);
      expect(await server.command('audit')).toMatchObject({
        failed: true,
        rows: [{ mismatch: expect.stringContaining(named) }],
      });
      await reason(`update ${table} set ${right} where ${where}`);
    }
  });
});

test('an imported first sale gives later sales 85%, and the command is logged', async () => {
  await sell(1000);
  const file = path.join(server.ctx.settings.SURF_DATA_DIR, 'first-sales.csv');
  const run = async (csv) => (
    await writeFile(file, csv),
    server.command('first-sale import <file>', { file })
  );
  const good = `\uFEFFメールアドレス,初回販売日\r\n${filmer.email},2026/12/31 23:59\r\n`;
  expect((await run(`${good}nobody@example.com,2026/11/1`)).summary).toMatch(/Nothing was imported.\nLine 3/);
  expect((await earnings()).rateBp).toBe(7500);
  await run(good);
  await server.command('first-sale set <filmer> <time>', { filmer: filmer.email, time: '2027-01-15' });
  await sell(1000);
  expect(await earnings()).toMatchObject({ earnedJpy: 1600, rateBp: 8500, rateUntil: '2027-08-31' });
  expect((await server.command('show <view>', { view: 'commands', limit: '1' })).rows).toMatchObject([
    { command: 'first-sale set <filmer> <time>', input: { filmer: '(address)' }, failed: false },
  ]);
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
  expect(receipt).toContain('Refunded: ¥1,000');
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
