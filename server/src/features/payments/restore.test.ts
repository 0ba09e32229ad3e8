import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@surf/core/common';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openCheckout } from '../../../test/actions.ts';
import { openStock } from '../../../test/market.ts';
import { backUpTables } from '../../../test/rewind.ts';
import { startServer } from '../../../test/server.ts';
import { startStripe } from '../../../test/stripe/index.ts';
import { standInPayments } from '../../services/payments/stand-in/index.ts';

describe.for(['the stand-in', 'Stripe'])('after a restore, with %s', (provider) => {
  let server, stripe, bank, stock, filmer, buyer;

  beforeAll(async () => {
    stripe = provider === 'Stripe' ? await startStripe() : null;
    stripe?.books.move('topup', 100_000);
    server = await startServer({
      EARNINGS_HOLD_DAYS: '0',
      LOG_LEVEL: 'silent',
      ...(stripe && {
        STRIPE_SECRET_KEY: stripe.settings.key,
        STRIPE_WEBHOOK_SECRETS: stripe.settings.webhookSecrets.join(','),
        STRIPE_API_URL: stripe.settings.apiUrl,
      }),
    });
    bank = stripe?.bank ?? standInPayments(server.ctx, async () => undefined).bank;
    stock = await openStock(server.ctx);
  });
  afterAll(async () => {
    await server.stop();
    stripe?.stop();
  });
  beforeEach(async () => {
    [filmer, buyer] = [await server.person(), await server.person()];
  });
  afterEach(async () => {
    server.clock.set(null);
    expect((await server.command('audit')).rows).toEqual([]);
  });

  async function buy(who, ...clips) {
    const checkout = await openCheckout(who, ...clips);
    await bank.pay(checkout.id, 'paid');
    await server.command('reconcile');
    return checkout;
  }
  /** Leaves them ¥7,500 available. */
  const earn = async (who = filmer) => buy(buyer, await stock(who.id, 10_000));
  async function setUp(who = filmer) {
    await who.api.earnings.setUpAccount({});
    await bank.setUpAccount(stripe?.books.accounts.at(-1).id ?? who.id, 'open');
    await server.command('reconcile');
  }
  const request = (who = filmer) => who.api.earnings.requestPayout({ id: randomUUID(), amountJpy: 7500 });
  const run = async () => (await server.command('payouts run')).rows;
  async function backUp() {
    await server.idle();
    const restore = await backUpTables(server.ctx.db, server.ctx.settings.SURF_DATA_DIR);
    return () => server.idle().then(restore);
  }
  const transferCount = async () =>
    stripe?.books.transfers.length ?? (await server.ctx.db.execute(sql`table stand_in_payouts`)).rows.length;
  const owned = async () => (await buyer.api.purchases.myClips({})).items.map(({ id }) => id);

  test('a later payout, sale and refund are rebuilt, and asking again pays nothing', async () => {
    const [kept, refunded] = [await stock(filmer.id, 1000), await stock(filmer.id, 2000)];
    await earn();
    await setUp();
    const restore = await backUp();
    await request();
    await run();
    const { id, purchases } = await buy(buyer, kept, refunded);
    await server.command('refund <id>', { id: purchases.find(({ clipId }) => clipId === refunded.id).id });
    const [earnings, clips, transfers] = [
      await filmer.api.earnings.summary(),
      await owned(),
      await transferCount(),
    ];

    await restore();
    await request();
    // The operator does not reconcile first.
    await run();
    expect(await transferCount()).toBe(transfers);
    expect(await filmer.api.earnings.summary()).toEqual(earnings);
    expect(await owned()).toEqual(clips);
    expect(
      (await server.ctx.payments.readCheckout(stripe?.books.sessions.at(-1).id ?? id)).refunds,
    ).toHaveLength(1);
  });

  test('a payout is found with its account, also when the provider’s events have expired', async () => {
    await earn();
    const restore = await backUp();
    await setUp();
    await request();
    await run();
    await restore();
    stripe?.books.events.splice(0);
    server.clock.advance(40 * DAY_MS);
    expect(await server.command('reconcile')).toMatchObject({ failed: false });
    expect(await filmer.api.earnings.summary()).toMatchObject({
      availableJpy: 0,
      paidOutJpy: 7500,
      payoutAccount: 'ready',
    });
  });

  test('what cannot be rebuilt fails the audit and holds its filmer’s payout until it is settled', async () => {
    const [other, clip] = [await server.person(), await stock(filmer.id, 1000)];
    for (const who of [filmer, other]) await earn(who).then(() => setUp(who));
    const restore = await backUp();
    const newFilmer = await server.person();
    await buy(await server.person(), clip);
    await earn(newFilmer);
    await setUp(newFilmer);
    await request(newFilmer);
    await run();

    await restore();
    expect(await server.command('reconcile')).toMatchObject({ failed: true });
    expect((await server.command('audit')).rows).toEqual(
      Array(3).fill({ mismatch: expect.stringContaining('surf settle') }),
    );
    for (const who of [filmer, other]) await request(who);
    expect(await run()).toMatchObject([
      { filmer: filmer.id, outcome: 'held' },
      { filmer: other.id, outcome: 'sent' },
    ]);
    const { rows } = await server.command('settle');
    expect(rows.map(({ amountJpy, outcome }) => `${amountJpy} ${outcome}`).sort()).toEqual([
      '1000 refunded',
      '10000 refunded',
      '7500 booked as the platform’s loss',
    ]);
    expect((await buyer.api.notifications.list({})).items[0].body).toContain('¥10,000 goes back');
    expect(await run()).toMatchObject([{ filmer: filmer.id, outcome: 'sent' }]);
    expect((await server.command('settle')).rows).toEqual([]);
  });
});
