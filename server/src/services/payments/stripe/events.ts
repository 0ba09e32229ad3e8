import Stripe from 'stripe';
import type { ServiceTools } from '../../tools.ts';
import { badSignature, type PaymentEvent, type Payments } from '../payments.ts';
import { idOf } from './checkouts.ts';

/** The platform's endpoint subscribes to these, and the connected accounts' endpoint to `account.updated`. */
const PLATFORM_EVENTS: Stripe.Event.Type[] = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  'charge.refunded',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.closed',
  'transfer.created',
  'transfer.reversed',
];
const TOLERANCE_S = 300;

export function stripeEvents(
  stripe: Stripe,
  secrets: string[],
  { clock }: ServiceTools,
): Pick<Payments, 'readWebhook' | 'eventsSince'> {
  async function translate({ id: eventId, data }: Stripe.Event): Promise<PaymentEvent | null> {
    const about = (subject: PaymentEvent['subject'], id: string | undefined): PaymentEvent | null =>
      id ? { eventId, subject, id } : null;
    const { object } = data;
    switch (object.object) {
      case 'checkout.session':
        return about('checkout', object.metadata?.purchaseId);
      case 'charge':
      case 'refund':
      case 'dispute': {
        const intentId = idOf(object.payment_intent);
        if (!intentId) return null;
        const sessions = await stripe.checkout.sessions.list({ payment_intent: intentId, limit: 1 });
        return about('checkout', sessions.data[0]?.metadata?.purchaseId);
      }
      case 'transfer':
        return about('payout', object.metadata.payoutId);
      case 'account':
        return about('account', object.id);
      default:
        return null;
    }
  }

  function verify(body: Buffer, header: string): Stripe.Event {
    for (const secret of secrets) {
      try {
        return stripe.webhooks.constructEvent(
          body,
          header,
          secret,
          TOLERANCE_S,
          undefined,
          clock.now().getTime(),
        );
      } catch (error) {
        if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
      }
    }
    throw badSignature();
  }

  return {
    readWebhook: async (body, headers) => translate(verify(body, String(headers['stripe-signature']))),
    async eventsSince(time) {
      const created = { gte: Math.floor(time.getTime() / 1000) };
      const events: PaymentEvent[] = [];
      for await (const event of stripe.events.list({ created, types: PLATFORM_EVENTS, limit: 100 })) {
        const translated = await translate(event);
        if (translated) events.push(translated);
      }
      return events.reverse();
    },
  };
}
