import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@surf/core/common';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips } from '../../../test/actions.ts';
import { openStock, setUpPayouts, submit } from '../../../test/market.ts';
import { startServer } from '../../../test/server.ts';

let server, stock, filmer, buyer;

beforeAll(async () => {
  server = await startServer({ LOG_LEVEL: 'silent' });
  server.clock.set('2027-02-01T09:00:00+09:00');
  stock = await openStock(server.ctx);
});
afterAll(() => server.stop());
beforeEach(async () => {
  [filmer, buyer] = [await server.person(), await server.person()];
});
afterEach(async () => {
  await server.idle();
  expect((await server.command('audit')).rows).toEqual([]);
});

const earnings = (who = filmer) => who.api.earnings.summary();
const sell = async (priceJpy) => buyClips(buyer, await stock(filmer.id, priceJpy));
const request = (amountJpy, id = randomUUID()) => filmer.api.earnings.requestPayout({ id, amountJpy });
const inbox = async () => (await filmer.api.notifications.list({})).items.map(({ body }) => body).join('\n');
const owed = async () => (await server.command('show <view>', { view: 'owed' })).rows;
const times = (count, work) => Promise.allSettled(Array.from({ length: count }, work));

/** Leaves the filmer ¥7,500 available. */
async function readyToBePaid(bank) {
  const checkout = await sell(10_000);
  await setUpPayouts(filmer, bank);
  server.clock.advance(14 * DAY_MS);
  return checkout;
}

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
      rows: [{ outcome: 'failed', reason: 'The bank account refuses payouts' }],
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
    expect(await inbox()).toContain('Nothing is left of the ¥7,500. A sale was refunded');
  });

  test('is lowered by a refund that comes before the run, and shows the day it was sent', async () => {
    const [{ id }] = [await sell(777), await sell(8003)];
    await setUpPayouts(filmer);
    server.clock.advance(14 * DAY_MS);
    await request(6584);
    await server.command('refund <id>', { id });
    expect(await earnings()).toMatchObject({ availableJpy: 0, payingOutJpy: 6002 });
    server.clock.advance(3 * DAY_MS);
    expect((await server.command('payouts run')).rows).toMatchObject([{ amountJpy: 6002, outcome: 'sent' }]);
    expect((await filmer.api.earnings.payouts({})).items).toMatchObject([
      {
        amountJpy: 6002,
        requestedJpy: 6584,
        problem: 'refund',
        sentAt: server.ctx.clock.now().toISOString(),
      },
    ]);
    expect(await inbox()).toContain('¥6,002 was sent to your payout account. A sale was refunded');
  });

  test('is requested once a month for a filmer who chose that', async () => {
    await expect(filmer.api.earnings.schedule({ monthly: true })).rejects.toMatchObject({
      code: 'payout_account_needed',
    });
    server.clock.set('2028-01-01T00:00:00+09:00');
    await readyToBePaid();
    await filmer.api.earnings.schedule({ monthly: true });
    const run = async () => (await server.command('payouts run')).rows.map(({ amountJpy }) => amountJpy);
    expect(await run()).toEqual([7500]);
    await sell(4000);
    server.clock.set('2028-01-31T23:59:59+09:00');
    expect(await run()).toEqual([]);
    server.clock.advance(1000);
    expect(await run()).toEqual([3000]);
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
    await filmer.api.profile.deleteAccount();
    expect((await server.command('payouts run')).rows).toMatchObject([{ amountJpy: 7500, outcome: 'sent' }]);
    expect((await server.command('payouts run')).rows).toEqual([]);
  });

  test.each([
    ['closed', 'failed'],
    [null, 'owed'],
  ])(
    'stays owed to a deleted filmer whose account is %s, and goes once they mend it',
    async (bank, outcome) => {
      await (bank ? readyToBePaid(bank) : sell(10_000));
      await filmer.api.profile.deleteAccount();
      server.clock.advance(14 * DAY_MS);
      expect((await server.command('payouts run')).rows).toMatchObject([{ amountJpy: 7500, outcome }]);
      expect(await owed()).toMatchObject([{ filmer_id: filmer.id, owed_jpy: 7500 }]);
      const { rows } = await server.command('payouts account <filmer> <email>', {
        filmer: filmer.id,
        email: filmer.email,
      });
      await submit(rows[0].link, { bank: 'open' });
      expect((await server.command('payouts run')).rows).toMatchObject([
        { amountJpy: 7500, outcome: 'sent' },
      ]);
      expect(await owed()).toEqual([]);
    },
  );

  test('to a deleted filmer can be made by hand, which leaves the provider’s cash alone', async () => {
    await readyToBePaid('closed');
    const settle = () => server.command('payouts settle <filmer>', { filmer: filmer.id });
    const cash = async () => (await server.command('show <view>', { view: 'books' })).rows[0].cash_jpy;
    expect(await settle()).toMatchObject({ failed: true });
    await filmer.api.profile.deleteAccount();
    const before = await cash();
    expect((await settle()).summary).toBe('Recorded as paid: ¥7,500.');
    expect([(await settle()).failed, await owed(), await cash()]).toEqual([true, [], before]);
  });
});

test('earnings go by JST month and by outing, and a refunded sale is not a sale', async () => {
  const outingId = randomUUID();
  server.clock.set('2029-01-31T23:59:59+09:00');
  const { id } = await buyClips(buyer, await stock(filmer.id, 2000, { outingId }));
  await buyClips(buyer, await stock(filmer.id, 1000, { outingId }));
  server.clock.advance(1000);
  await sell(400);
  server.clock.set('2029-08-01T09:00:00+09:00');
  await server.command('refund <id>', { id });
  const { months, weeks } = await earnings();
  expect(months).toEqual([
    { month: '2029-01', earnedJpy: 2250, sales: 1 },
    { month: '2029-02', earnedJpy: 300, sales: 1 },
    { month: '2029-08', earnedJpy: -1500, sales: 0 },
  ]);
  expect(weeks.at(-1)).toMatchObject({ earnedJpy: -1500, sales: 0 });
  const first = await filmer.api.earnings.outings({ limit: 1 });
  const second = await filmer.api.earnings.outings({ cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toMatchObject([
    { earnedJpy: 300, sales: 1 },
    { id: outingId, earnedJpy: 750, sales: 1 },
  ]);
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
  server.clock.set('2027-06-01T09:00:00+09:00');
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
