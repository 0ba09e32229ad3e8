// Holds the tests' loopback Stripe against Stripe's published samples, and feeds those samples to the adapter.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { systemClock } from '../../server/src/platform/clock.ts';
import type { PaymentEvent } from '../../server/src/services/payments/index.ts';
import { stripePayments } from '../../server/src/services/payments/stripe/index.ts';
import { startStripe } from '../../server/test/stripe/index.ts';

type Sample = Record<string, unknown>;
const sample = <Shape>(name: string): Shape =>
  JSON.parse(
    readFileSync(path.join(String(process.argv[2]), 'service-replies/stripe', name), 'utf8'),
  ) as Shape;

const stripe = await startStripe();
try {
  const payments = stripePayments(stripe.settings, { clock: systemClock });
  const purchaseId = randomUUID();
  const { reference } = await payments.createCheckout({
    ...{
      purchaseId,
      amountJpy: 1500,
      lines: [{ name: 'Clip', amountJpy: 1500 }],
      terms: [],
      memo: '',
      locale: 'en',
    },
    legalNotice: { label: 'Notice', url: 'https://surf.example/legal/notice' },
    returnUrl: 'https://surf.example',
    expiresAt: plusMs(new Date(), HOUR_MS),
  });
  await stripe.bank.pay(purchaseId, 'paid');
  await payments.refund({ key: purchaseId, reference, amountJpy: 500 });
  await stripe.bank.dispute(purchaseId, 'open');
  stripe.books.move('topup', 10_000);
  const accountId = await payments.createAccount(randomUUID(), 'filmer@example.com');
  await stripe.bank.setUpAccount(accountId, 'open');
  await payments.sendPayout({ payoutId: randomUUID(), accountId, amountJpy: 3000 });

  const resources = sample<Record<string, Sample>>('openapi-resources.json');
  const { sessions, intents, charges, refunds, disputes, transfers, events } = stripe.books;
  for (const [ours] of [sessions, intents, charges, refunds, disputes, transfers, events]) {
    assert.ok(ours);
    const theirs = resources[ours.object] ?? {};
    for (const [field, value] of Object.entries(ours)) {
      assert.ok(field in theirs, `Stripe's ${ours.object} has no ${field}`);
      if (value !== null && theirs[field] !== null)
        assert.equal(typeof value, typeof theirs[field], `${ours.object}.${field}`);
    }
  }

  const read = (event: object): Promise<PaymentEvent | null> => {
    const { body, headers } = stripe.webhookFor(event);
    return payments.readWebhook(Buffer.from(body), headers);
  };
  const wrap = (type: string, object: unknown, changes = {}): object => ({
    ...resources.event,
    type,
    data: { object: { ...(object as Sample), ...changes } },
  });
  const session = sample<Sample>('checkout.session.completed.data.json').object;
  const charge = sample<Sample>('charge.refunded.data.json').object;
  const ourPayment = { payment_intent: intents[0]?.id };
  for (const foreign of [
    resources.event ?? {},
    wrap('checkout.session.completed', session),
    wrap('charge.refunded', charge),
  ])
    assert.equal(await read(foreign), null);
  for (const event of [
    wrap('checkout.session.completed', session, { metadata: { purchaseId } }),
    wrap('checkout.session.expired', resources['checkout.session'], { metadata: { purchaseId } }),
    wrap('charge.refunded', charge, ourPayment),
    wrap('refund.failed', resources.refund, ourPayment),
    wrap('charge.dispute.created', resources.dispute, ourPayment),
  ])
    assert.partialDeepStrictEqual(await read(event), { subject: 'checkout', id: purchaseId });

  const updated = sample<{ account: string }>('account.updated.event.json');
  assert.partialDeepStrictEqual(await read(updated), { subject: 'account', id: updated.account });
  console.log('The loopback server and the Stripe adapter agree with the samples.');
} finally {
  stripe.stop();
}
