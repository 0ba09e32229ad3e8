import type Stripe from 'stripe';
import type { DisputeState, Payment, Payments } from '../payments.ts';
import { idOf, memoFields, memoOf, secondsOf } from './fields.ts';

/** Inquiries (`warning_…`) and prevented disputes take no money, so they are left out. */
const disputeStates: Partial<Record<string, DisputeState>> = {
  needs_response: 'open',
  under_review: 'open',
  won: 'won',
  lost: 'lost',
};

async function readPayment(stripe: Stripe, session: Stripe.Checkout.Session): Promise<Payment> {
  const intent = session.payment_intent as Stripe.PaymentIntent;
  const charge = intent.latest_charge as Stripe.Charge;
  if (charge.currency !== 'jpy') throw new Error(`${session.id} was paid in ${charge.currency}`);
  const ofPayment = { payment_intent: intent.id, limit: 100 };
  const [refunds, disputes] = await Promise.all([
    stripe.refunds.list(ofPayment).autoPagingToArray({ limit: 1000 }),
    stripe.disputes.list(ofPayment),
  ]);
  return {
    status: 'paid',
    paidAt: new Date(charge.created * 1000),
    amountJpy: charge.amount,
    memo: memoOf(session.metadata),
    refunds: refunds.map(({ id, amount, metadata, status }) => ({
      id,
      amountJpy: amount,
      ours: Boolean(metadata?.refundKey),
      memo: memoOf(metadata),
      failed: status === 'failed' || status === 'canceled',
    })),
    disputes: disputes.data.flatMap(({ id, amount, status }) => {
      const state = disputeStates[status];
      return state ? [{ id, amountJpy: amount, state }] : [];
    }),
  };
}

export const stripeCheckouts = (
  stripe: Stripe,
): Pick<Payments, 'createCheckout' | 'readCheckout' | 'refund'> => ({
  async createCheckout({ purchaseId, lines, terms, legalNotice, locale, returnUrl, expiresAt, memo }) {
    const { id, url } = await stripe.checkout.sessions.create(
      {
        mode: 'payment',
        client_reference_id: purchaseId,
        metadata: { purchaseId, ...memoFields(memo) },
        line_items: lines.map(({ name, amountJpy }) => ({
          quantity: 1,
          price_data: { currency: 'jpy', unit_amount: amountJpy, product_data: { name } },
        })),
        // These stay open for days, long after the clip and its price may have changed.
        excluded_payment_method_types: ['konbini', 'customer_balance'],
        adaptive_pricing: { enabled: false },
        custom_text: {
          submit: { message: [...terms, `[${legalNotice.label}](${legalNotice.url})`].join('\n') },
        },
        locale,
        success_url: returnUrl,
        cancel_url: returnUrl,
        expires_at: secondsOf(expiresAt),
      },
      { idempotencyKey: `checkout-${purchaseId}` },
    );
    if (!url) throw new Error(`${id} has no page`);
    return { url, reference: id };
  },
  async readCheckout(reference) {
    const session = await stripe.checkout.sessions.retrieve(reference, {
      expand: ['payment_intent.latest_charge'],
    });
    if (session.payment_status === 'paid') return readPayment(stripe, session);
    // A complete session is still unpaid while a delayed method is processing, and after that has failed.
    const intent = session.payment_intent as Stripe.PaymentIntent | null;
    const gaveUp = intent?.status === 'requires_payment_method' || intent?.status === 'canceled';
    return {
      status: session.status === 'expired' || (session.status === 'complete' && gaveUp) ? 'failed' : 'open',
    };
  },
  async refund({ key, reference, amountJpy, memo }) {
    const intentId = idOf((await stripe.checkout.sessions.retrieve(reference)).payment_intent);
    if (!intentId) throw new Error(`${reference} has no payment to refund`);
    await stripe.refunds.create(
      { payment_intent: intentId, amount: amountJpy, metadata: { refundKey: key, ...memoFields(memo) } },
      { idempotencyKey: `refund-${key}` },
    );
  },
});
