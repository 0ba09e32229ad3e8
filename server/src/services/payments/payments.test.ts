import { randomUUID } from 'node:crypto';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openCheckout } from '../../../test/actions.ts';
import { openStock } from '../../../test/market.ts';
import { startServer } from '../../../test/server.ts';
import { startStripe } from '../../../test/stripe/index.ts';
import { balanceOf } from '../../../test/stripe/objects.ts';
import { standInPayments } from './stand-in/index.ts';

let server, stripe;
const providers = {};

beforeAll(async () => {
  stripe = await startStripe();
  stripe.books.move('topup', 100_000);
  server = await startServer({
    STRIPE_SECRET_KEY: stripe.settings.key,
    STRIPE_WEBHOOK_SECRETS: stripe.settings.webhookSecrets.join(','),
    STRIPE_API_URL: stripe.settings.apiUrl,
    EARNINGS_HOLD_DAYS: '0',
    LOG_LEVEL: 'silent',
  });
  const sent = [];
  const standIn = standInPayments(server.ctx, async (webhook) => void sent.push(webhook));
  providers['the stand-in'] = { payments: standIn, bank: standIn.bank, lastWebhook: () => sent.at(-1) };
  providers.Stripe = {
    payments: server.ctx.payments,
    bank: stripe.bank,
    lastWebhook: () => stripe.webhookFor(stripe.books.events.at(-1)),
  };
});
afterAll(async () => {
  await server.stop();
  stripe.stop();
});

const MEMO = '0123456789'.repeat(600);

const checkoutRequest = () => ({
  purchaseId: randomUUID(),
  amountJpy: 1500,
  lines: [1000, 500].map((amountJpy) => ({ name: '鵠沼 2027-01-06 08:00', amountJpy })),
  terms: ['No returns'],
  legalNotice: { label: 'Notice', url: `${server.url}/legal/notice` },
  locale: 'ja',
  memo: MEMO,
  returnUrl: server.url,
  expiresAt: plusMs(new Date(), HOUR_MS),
});

async function readyAccount({ payments, bank }, kind = 'open') {
  const accountId = await payments.createAccount(randomUUID(), 'filmer@example.com');
  await bank.setUpAccount(accountId, kind);
  return accountId;
}

describe.each(['the stand-in', 'Stripe'])('%s keeps the contract', (name) => {
  let payments, bank, lastWebhook;
  beforeAll(() => void ({ payments, bank, lastWebhook } = providers[name]));
  const lastEvent = () => payments.readWebhook(Buffer.from(lastWebhook().body), lastWebhook().headers);

  async function opened() {
    const request = checkoutRequest();
    return { id: request.purchaseId, request, ...(await payments.createCheckout(request)) };
  }
  async function paid() {
    const checkout = await opened();
    await bank.pay(checkout.id, 'paid');
    return checkout;
  }

  test('a checkout is made once, and is open until it is paid or fails', async () => {
    const [{ id, request, reference }, other] = [await opened(), await opened()];
    expect((await payments.createCheckout(request)).reference).toBe(reference);
    expect(await payments.readCheckout(reference)).toEqual({ status: 'open' });
    await bank.pay(other.id, 'failed');
    expect(await payments.readCheckout(other.reference)).toEqual({ status: 'failed' });
    await bank.pay(id, 'paid');
    expect(await payments.readCheckout(reference)).toEqual({
      status: 'paid',
      paidAt: expect.any(Date),
      amountJpy: 1500,
      memo: MEMO,
      refunds: [],
      disputes: [],
    });
  });

  test('an event comes by signed webhook, and can be found again', async () => {
    const { id } = await paid();
    const event = await lastEvent();
    expect(event).toMatchObject({ subject: 'checkout', id });
    expect(await payments.eventsSince(plusMs(new Date(), -HOUR_MS))).toContainEqual(event);
    expect(await payments.eventsSince(plusMs(new Date(), HOUR_MS))).toEqual([]);
    const { body, headers } = lastWebhook();
    for (const delivery of [
      [body, {}],
      [body.replace(id, randomUUID()), headers],
    ])
      await expect(payments.readWebhook(Buffer.from(delivery[0]), delivery[1])).rejects.toMatchObject({
        code: 'bad_signature',
      });
  });

  test('one key refunds once, and never more than was paid', async () => {
    const { id, reference } = await paid();
    const refund = { key: `${id}/0`, reference, amountJpy: 500, memo: MEMO };
    await Promise.all([payments.refund(refund), payments.refund(refund)]);
    expect(await lastEvent()).toMatchObject({ subject: 'checkout', id });
    await bank.refund(id, { id: randomUUID(), amountJpy: 100, ours: false });
    await expect(payments.refund({ key: `${id}/1`, reference, amountJpy: 901 })).rejects.toThrow();
    const { refunds } = await payments.readCheckout(reference);
    expect(refunds.toSorted((a, b) => a.amountJpy - b.amountJpy)).toMatchObject([
      { amountJpy: 100, ours: false, failed: false },
      { amountJpy: 500, ours: true, failed: false, memo: MEMO },
    ]);
  });

  test.each(['won', 'lost'])('a dispute is open and then %s', async (outcome) => {
    const { id, reference } = await paid();
    for (const state of ['open', outcome]) {
      await bank.dispute(id, state);
      expect(await lastEvent()).toMatchObject({ subject: 'checkout', id });
      expect((await payments.readCheckout(reference)).disputes).toMatchObject([{ amountJpy: 1500, state }]);
    }
  });

  test('a filmer has one account, which is ready once its page is done', async () => {
    const filmerId = randomUUID();
    const id = await payments.createAccount(filmerId, 'filmer@example.com');
    expect(await payments.createAccount(filmerId, 'filmer@example.com')).toBe(id);
    expect([await payments.accountPage(id, server.url), await payments.readAccount(id)]).toEqual([
      expect.stringContaining(id),
      { ready: false, filmerId },
    ]);
    await bank.setUpAccount(id, 'open');
    expect(await lastEvent()).toMatchObject({ subject: 'account', id });
    expect([await payments.accountPage(id, server.url), await payments.readAccount(id)]).toEqual([
      expect.stringContaining(id),
      { ready: true, filmerId },
    ]);
  });

  test('a payout is sent, refused or returned, and says the same when sent again', async () => {
    const payout = {
      payoutId: randomUUID(),
      accountId: await readyAccount(providers[name]),
      amountJpy: 3000,
    };
    expect(await payments.readPayout(payout.payoutId)).toBeNull();
    const sent = { status: 'sent', accountId: payout.accountId, amountJpy: 3000, sentAt: expect.any(Date) };
    const twice = (returnedJpy) => Array(2).fill({ ...sent, returnedJpy });
    expect([await payments.sendPayout(payout), await payments.sendPayout(payout)]).toEqual(twice(0));
    for (const [part, returnedJpy] of [
      [1000, 1000],
      [undefined, 3000],
    ]) {
      await bank.returnPayout(payout.payoutId, part);
      expect(await lastEvent()).toMatchObject({ subject: 'payout', id: payout.payoutId });
      expect([await payments.readPayout(payout.payoutId), await payments.sendPayout(payout)]).toEqual(
        twice(returnedJpy),
      );
    }
    const accountId = await readyAccount(providers[name], 'closed');
    expect(await payments.sendPayout({ payoutId: randomUUID(), accountId, amountJpy: 3000 })).toMatchObject({
      status: 'refused',
      cause: 'account',
    });
  });
});

describe('Stripe', () => {
  const post = (event, signedAtS) =>
    fetch(`${server.url}/webhooks/payments`, { method: 'POST', ...stripe.webhookFor(event, signedAtS) });
  const postLast = () => post(stripe.books.events.at(-1));

  test('a sale, a refund that fails and a payout whose reply is lost, through the whole server', async () => {
    const [filmer, buyer, stock] = [
      await server.person(),
      await server.person(),
      await openStock(server.ctx),
    ];
    const checkout = await openCheckout(buyer, await stock(filmer.id, 8000), await stock(filmer.id, 1000));
    // The tests above paid at the same Stripe account with no checkout behind them, as another shop would.
    await server.command('settle', { keep: true });
    await stripe.bank.pay(checkout.id, 'paid');
    await postLast();
    await server.command('refund <id>', {
      id: checkout.purchases.find(({ amountJpy }) => amountJpy === 1000).id,
    });
    await server.idle();
    const owed = async () =>
      (await server.command('show <view>', { view: 'books' })).rows[0].owed_to_buyers_jpy;
    expect([stripe.books.refunds.at(-1).amount, await owed()]).toEqual([1000, 0]);
    stripe.books.move('refund_failure', 1000);
    stripe.books.announce('refund.failed', Object.assign(stripe.books.refunds.at(-1), { status: 'failed' }));
    await postLast();
    expect(await owed()).toBe(1000);

    await filmer.api.earnings.setUpAccount({});
    await stripe.bank.setUpAccount(stripe.books.accounts.at(-1).id, 'open');
    await postLast();
    const { id } = await filmer.api.earnings.requestPayout({ id: randomUUID(), amountJpy: 6000 });
    await server.idle();
    stripe.loseReplies(Infinity);
    expect((await server.command('payouts run')).rows).toMatchObject([{ outcome: 'no answer' }]);
    stripe.loseReplies(0);
    stripe.forgetIdempotencyKeys();
    await server.command('payouts run');
    await server.command('reconcile');
    expect(stripe.books.transfers.filter((transfer) => transfer.transfer_group === id)).toMatchObject([
      { amount: 6000 },
    ]);
    expect([(await filmer.api.earnings.summary()).paidOutJpy, await owed()]).toEqual([6000, 0]);

    await stripe.bank.returnPayout(id, 2500);
    stripe.books.move('stripe_fee', -250);
    stripe.books.move('payout', -50_000);
    await server.command('reconcile');
    expect(await filmer.api.earnings.summary()).toMatchObject({ paidOutJpy: 3500, availableJpy: 2500 });
    const [books] = (await server.command('show <view>', { view: 'books' })).rows;
    expect(books).toMatchObject({
      cash_jpy: balanceOf(stripe.books),
      provider_fees_jpy: stripe.books.transactions.reduce((sum, { fee }) => sum + fee, 250),
    });
    expect(await server.command('audit')).toMatchObject({ rows: [], failed: false });
  });

  test('a balance that is short is the platform’s fault', async () => {
    const payout = {
      payoutId: randomUUID(),
      accountId: await readyAccount(providers.Stripe),
      amountJpy: 9_000_000,
    };
    expect(await providers.Stripe.payments.sendPayout(payout)).toEqual({
      status: 'refused',
      cause: 'platform',
      reason: 'You have insufficient available funds',
    });
  });

  test('a completed session is not a paid one', async () => {
    const { payments } = providers.Stripe;
    const { reference } = await payments.createCheckout(checkoutRequest());
    const intent = { id: 'pi_delayed', object: 'payment_intent', status: 'processing', latest_charge: null };
    stripe.books.intents.push(intent);
    Object.assign(stripe.books.sessions.at(-1), { status: 'complete', payment_intent: intent.id });
    expect(await payments.readCheckout(reference)).toEqual({ status: 'open' });
    intent.status = 'requires_payment_method';
    expect(await payments.readCheckout(reference)).toEqual({ status: 'failed' });
  });

  test('an old signature is refused, and an event about something else is taken and ignored', async () => {
    const event = (object) => ({
      id: randomUUID(),
      object: 'event',
      type: 'checkout.session.completed',
      data: { object },
    });
    expect((await post(event({ object: 'plan' }), Math.floor(Date.now() / 1000) - 400)).status).toBe(400);
    for (const object of [
      { object: 'plan' },
      { object: 'checkout.session', metadata: { purchaseId: 'order-7' } },
    ])
      expect((await post(event(object))).status).toBe(200);
  });
});
