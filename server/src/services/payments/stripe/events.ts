import Stripe from 'stripe';
import { z } from 'zod';
import type { ServiceTools } from '../../tools.ts';
import { badSignature, type PaymentEvent, type Payments } from '../payments.ts';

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

/** An endpoint may be pinned to an older API version than the SDK, so only fields that all versions have are read. */
const eventObject = z.object({
  id: z.string().optional(),
  metadata: z.record(z.string(), z.string()).nullish(),
  payment_intent: z.string().nullish(),
});

export function stripeEvents(
  stripe: Stripe,
  secrets: string[],
  { clock }: Pick<ServiceTools, 'clock'>,
): Pick<Payments, 'readWebhook' | 'eventsSince'> {
  async function translate({ id: eventId, type, data }: Stripe.Event): Promise<PaymentEvent | null> {
    const about = (subject: PaymentEvent['subject'], id: string | undefined): PaymentEvent | null =>
      id ? { eventId, subject, id } : null;
    const { id, metadata, payment_intent: intentId } = eventObject.parse(data.object);
    if (type === 'account.updated') return about('account', id);
    if (!PLATFORM_EVENTS.includes(type)) return null;
    if (type.startsWith('checkout.')) return about('checkout', metadata?.purchaseId);
    if (type.startsWith('transfer.')) return about('payout', metadata?.payoutId);
    if (!intentId) return null;
    const sessions = await stripe.checkout.sessions.list({ payment_intent: intentId, limit: 1 });
    return about('checkout', sessions.data[0]?.metadata?.purchaseId);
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
